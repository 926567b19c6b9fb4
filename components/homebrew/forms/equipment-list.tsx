import without from 'lodash/without';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { CardListField, type ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { createEntryOptions } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { WholeNumberField } from '@/components/homebrew/fields/text-fields';
import { AppButton } from '@/components/ui/app-button';
import { Column } from '@/components/ui/stack';
import { officialContent } from '@/data/content';
import { useAppendItem } from '@/hooks/homebrew/use-form-field';
import { getContentIndex } from '@/rules';
import { describeEquipment, getItemName } from '@/rules/homebrew/describe-entry';
import type { EquipmentPackage } from '@/types/character-option';

const PACKAGE_IDS = ['a', 'b', 'c'];
const ITEM_OPTIONS = createEntryOptions(officialContent.items);
const CONTENT_INDEX = getContentIndex(officialContent);

function EquipmentPackageForm({ item: equipment, onChange }: ItemFormProps<EquipmentPackage>): ReactElement {
  const { items, gp } = equipment;

  function changeItemIds(itemIds: string[]): void {
    const nextItems = itemIds.map((itemId) => items.find((item) => item.itemId === itemId) ?? { itemId, quantity: 1 });
    onChange({ ...equipment, items: nextItems });
  }

  function changeQuantity(itemId: string, quantity: number): void {
    onChange({ ...equipment, items: items.map((item) => (item.itemId === itemId ? { ...item, quantity } : item)) });
  }

  return (
    <>
      <MultiDropdownField
        label="Items"
        placeholder="None"
        options={ITEM_OPTIONS}
        values={items.map(({ itemId }) => itemId)}
        onChange={changeItemIds}
      />
      {items.map(({ itemId, quantity }) => (
        <StepperRow
          key={itemId}
          label={getItemName(itemId, CONTENT_INDEX)}
          value={quantity}
          min={1}
          max={99}
          onChange={(count) => changeQuantity(itemId, count)}
        />
      ))}
      <WholeNumberField label="Gold Pieces" value={gp} onChange={(amount) => onChange({ ...equipment, gp: amount })} />
    </>
  );
}

export function EquipmentList(): ReactElement {
  const appendItem = useAppendItem();
  const packages: EquipmentPackage[] = useWatch({ name: 'startingEquipment' });
  const [openPath, setOpenPath] = useState<string>();
  const [unusedId] = without(PACKAGE_IDS, ...packages.map(({ id }) => id));
  return (
    <Column gap="sm">
      <CardListField<EquipmentPackage>
        path="startingEquipment"
        openPath={openPath}
        onOpen={setOpenPath}
        describeItem={(equipment) => ({
          icon: 'bag-personal-outline',
          title: `Package ${equipment.id.toUpperCase()}`,
          detail: describeEquipment(equipment, CONTENT_INDEX),
        })}
        renderForm={(props) => <EquipmentPackageForm {...props} />}
      />
      {unusedId && (
        <AppButton
          label="Add a package"
          icon="plus"
          variant="outlined"
          onPress={() => setOpenPath(appendItem('startingEquipment', { id: unusedId, items: [], gp: 0 }))}
        />
      )}
    </Column>
  );
}
