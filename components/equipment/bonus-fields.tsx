import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';

import { ChipPickerSheet } from '@/components/equipment/chip-picker-sheet';
import type { CustomItemValues } from '@/components/equipment/custom-item-schema';
import {
  BONUS_GROUPS,
  findBonusKind,
  formatBonusAmount,
  isSameBonusKind,
  type ItemBonus,
} from '@/components/equipment/item-bonuses';
import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';

const MAX_AMOUNT = 300;

export function BonusFields(): ReactElement {
  const { field } = useController<CustomItemValues, 'bonuses'>({ name: 'bonuses' });
  const [isPicking, setIsPicking] = useState(false);
  const bonuses = field.value;
  const hasKind = (bonus: ItemBonus): boolean => bonuses.some((other) => isSameBonusKind(bonus, other));

  function renderBonus(bonus: ItemBonus, index: number): ReactElement {
    const { label = '', step } = findBonusKind(bonus) ?? {};
    const controls = (
      <Row gap="xs">
        <Stepper
          label={label}
          value={bonus.value}
          min={bonus.op === 'add' ? -MAX_AMOUNT : 0}
          max={MAX_AMOUNT}
          step={step}
          formatValue={(value) => formatBonusAmount(bonus.op, value)}
          onChange={(value) => field.onChange(bonuses.map((other) => (other === bonus ? { ...bonus, value } : other)))}
        />
        <IconAction
          icon="close"
          label={`Remove ${label}`}
          color="secondaryText"
          onPress={() => field.onChange(bonuses.filter((other) => other !== bonus))}
        />
      </Row>
    );
    return <ListRow key={index} title={label} accessory={controls} />;
  }

  function addBonus(bonus: ItemBonus): void {
    if (!hasKind(bonus)) field.onChange([...bonuses, bonus]);
  }

  const groups = BONUS_GROUPS.map(({ title, kinds }) => ({
    title,
    options: kinds.map(({ label, initialBonus }) => ({
      label,
      value: initialBonus,
      isSelected: hasKind(initialBonus),
    })),
  }));
  return (
    <Section title="Bonuses">
      <RowGroup>
        {bonuses.map(renderBonus)}
        <ListRow title="Add a bonus" icon="plus" color="goldText" onPress={() => setIsPicking(true)} />
      </RowGroup>
      {isPicking && (
        <ChipPickerSheet title="Add a bonus" groups={groups} onPick={addBonus} onClose={() => setIsPicking(false)} />
      )}
    </Section>
  );
}
