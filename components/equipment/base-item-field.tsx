import groupBy from 'lodash/groupBy';
import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { ChipPickerSheet } from '@/components/equipment/chip-picker-sheet';
import type { CustomItemValues } from '@/components/equipment/custom-item-schema';
import { type ItemBonus, isSameBonusKind } from '@/components/equipment/item-bonuses';
import { formatItemType } from '@/components/equipment/item-format';
import { ItemIcon } from '@/components/equipment/item-icon';
import { AppChip } from '@/components/ui/app-chip';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Row } from '@/components/ui/stack';
import { officialContent } from '@/data/content';
import { getContentIndex } from '@/rules';
import type { Item } from '@/types/item';

const MAGIC_BONUSES = [1, 2, 3];
const MAGIC_BONUS_TARGETS: Partial<Record<Item['kind'], string[]>> = { weapon: ['attack', 'damage'], armor: ['ac'] };
const BASE_ITEMS_BY_TYPE = groupBy(
  officialContent.items.filter(({ kind }) => kind in MAGIC_BONUS_TARGETS),
  formatItemType,
);

/** The weapon or armor that a custom item is based on, with its +1, +2 and +3 versions one tap away. */
export function BaseItemField(): ReactElement {
  const { control, getValues, setValue } = useFormContext<CustomItemValues>();
  const [baseItemId, bonuses] = useWatch({ control, name: ['baseItemId', 'bonuses'] });
  const [isPicking, setIsPicking] = useState(false);
  const baseItem = getContentIndex(officialContent).items.get(baseItemId);
  const targets = (baseItem && MAGIC_BONUS_TARGETS[baseItem.kind]) ?? [];

  /** Leaves a name that the player typed as it is. */
  function suggestName(name: string): void {
    const plainName = getValues('name').replace(/^\+\d /, '');
    if (plainName === '' || plainName === baseItem?.name)
      setValue('name', name, { shouldDirty: true, shouldValidate: name !== '' });
  }

  function pickBaseItem(item: Item | undefined): void {
    suggestName(item?.name ?? '');
    setValue('baseItemId', item?.id ?? '', { shouldDirty: true });
  }

  function applyMagicBonus(value: number): void {
    const added = targets.map((target): ItemBonus => ({ op: 'add', target, value }));
    const kept = bonuses.filter((bonus) => !added.some((other) => isSameBonusKind(bonus, other)));
    setValue('bonuses', [...added, ...kept], { shouldDirty: true });
    suggestName(`+${value} ${baseItem?.name}`);
  }

  const magicChips = MAGIC_BONUSES.map((value) => (
    <AppChip
      key={value}
      label={`+${value}`}
      accessibilityLabel={`Make it +${value}`}
      isSelected={targets.every((target) => bonuses.some((bonus) => bonus.target === target && bonus.value === value))}
      onPress={() => applyMagicBonus(value)}
    />
  ));
  const groups = [
    {
      title: 'Cloak, ring, wand…',
      options: [{ label: 'No weapon or armor', value: undefined, isSelected: !baseItem }],
    },
    ...Object.entries(BASE_ITEMS_BY_TYPE).map(([title, items]) => ({
      title,
      options: items.map((item) => ({ label: item.name, value: item, isSelected: item === baseItem })),
    })),
  ];
  return (
    <>
      <RowGroup>
        <ListRow
          title="Based on"
          subtitle={baseItem?.name ?? 'No weapon or armor'}
          leading={<ItemIcon item={baseItem} isActive />}
          hasChevron
          onPress={() => setIsPicking(true)}
        />
        {targets.length > 0 && <ListRow title="Magic bonus" accessory={<Row gap="xs">{magicChips}</Row>} />}
      </RowGroup>
      {isPicking && (
        <ChipPickerSheet<Item | undefined>
          title="Based on"
          groups={groups}
          onPick={pickBaseItem}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
