import type { ReactElement } from 'react';

import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DiceField } from '@/components/homebrew/fields/dice-field';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { FieldFrame } from '@/components/homebrew/fields/field-frame';
import { FormSwitch } from '@/components/homebrew/fields/form-controls';
import { DAMAGE_TYPE_OPTIONS, type FieldOption, ROLL_KIND_OPTIONS } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { FormTextField } from '@/components/homebrew/fields/text-fields';
import { bindScale, VALUE_SCALES } from '@/components/homebrew/fields/value-scales';
import { RowGroup } from '@/components/ui/row-group';
import { joinPath } from '@/hooks/homebrew/use-form-field';
import type { SpellRoll } from '@/types/spell';

const NO_DICE = { count: 0, size: 6 };
const MAX_REPEAT_COUNT = 20;

const CANTRIP_SCALING_OPTIONS: FieldOption<SpellRoll['cantripScaling']>[] = [
  { value: undefined, label: 'No change' },
  { value: 'diceCount', label: 'One more die' },
  { value: 'repeatCount', label: 'One more roll' },
];

const SLOT_SCALING_LABELS = { diceCount: 'Extra dice', bonus: 'Extra bonus', repeatCount: 'Extra rolls' };

function SlotScalingFields({ item, onChange }: ItemFormProps<SpellRoll>): ReactElement {
  const keys = Object.keys(SLOT_SCALING_LABELS) as (keyof typeof SLOT_SCALING_LABELS)[];
  return (
    <FieldFrame label="For each higher slot level">
      {keys.map((key) => (
        <StepperRow
          key={key}
          label={SLOT_SCALING_LABELS[key]}
          value={item.perSlotLevel?.[key] ?? 0}
          min={0}
          max={MAX_REPEAT_COUNT}
          onChange={(count) => onChange({ ...item, perSlotLevel: { ...item.perSlotLevel, [key]: count } })}
        />
      ))}
    </FieldFrame>
  );
}

export function SpellRollForm({
  isCantrip,
  ...props
}: ItemFormProps<SpellRoll> & { isCantrip: boolean }): ReactElement {
  const { path, item, onChange } = props;
  return (
    <>
      <SingleChipField
        label="Kind"
        options={ROLL_KIND_OPTIONS}
        value={item.kind}
        onChange={(kind) => onChange({ ...item, kind, damageTypes: kind === 'damage' ? item.damageTypes : undefined })}
      />
      <DiceField
        dice={item.dice ?? NO_DICE}
        minCount={0}
        onChange={(dice) => onChange({ ...item, dice: dice.count > 0 ? dice : undefined })}
      />
      {item.kind === 'damage' && (
        <MultiDropdownField
          label="Damage type"
          hint="With several, the caster picks one."
          options={DAMAGE_TYPE_OPTIONS}
          values={item.damageTypes ?? []}
          onChange={(damageTypes) => onChange({ ...item, damageTypes })}
        />
      )}
      <StepperRow
        label="Flat bonus"
        {...bindScale(VALUE_SCALES.bonus, item.bonus ?? 0, (bonus) => onChange({ ...item, bonus }))}
      />
      <StepperRow
        label="Rolls, one per dart or ray"
        value={item.repeatCount ?? 1}
        min={1}
        max={MAX_REPEAT_COUNT}
        onChange={(repeatCount) => onChange({ ...item, repeatCount })}
      />
      <RowGroup>
        <FormSwitch path={joinPath(path, 'addsSpellcastingModifier')} title="Add spellcasting modifier" />
      </RowGroup>
      {isCantrip ? (
        <SingleChipField
          label="At levels 5, 11 and 17"
          options={CANTRIP_SCALING_OPTIONS}
          value={item.cantripScaling}
          onChange={(cantripScaling) => onChange({ ...item, cantripScaling })}
        />
      ) : (
        <SlotScalingFields {...props} />
      )}
      <FormTextField
        path={joinPath(path, 'label')}
        label="Label"
        limit="sentence"
        hint="Optional. Tells several rolls apart."
      />
    </>
  );
}
