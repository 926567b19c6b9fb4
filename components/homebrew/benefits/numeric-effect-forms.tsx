import type { ReactElement } from 'react';

import { AmountField } from '@/components/homebrew/fields/amount-field';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { createOptions, type FieldOption } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import type { VALUE_SCALES } from '@/components/homebrew/fields/value-scales';
import { ABILITY_TARGETS, BONUS_TARGETS, getTargetName, SENSE_TARGETS, SPEED_TARGETS } from '@/rules/homebrew/targets';
import type { AttackTag, NumericEffect } from '@/types/effect';

type NumericFormProps = ItemFormProps<NumericEffect>;

const MAX_ABILITY_CAP = 30;
const BONUS_OPTIONS = createOptions(BONUS_TARGETS);
const ABILITY_TARGET_OPTIONS = createOptions(ABILITY_TARGETS);
const SPEED_OPTIONS = createOptions({ ...SPEED_TARGETS, 'speed.walk': 'Walking Speed' } as typeof SPEED_TARGETS);
const SENSE_OPTIONS = createOptions(SENSE_TARGETS);
const SPEED_OPERATIONS = createOptions<NumericEffect['op']>({ add: 'Increase it', set: 'Gain it' });
const SENSE_OPERATIONS = createOptions<NumericEffect['op']>({ set: 'Gain it', extend: 'Extend it' });
const ATTACK_TAG_OPTIONS: FieldOption<AttackTag | undefined>[] = [
  { value: undefined, label: 'All' },
  ...createOptions<AttackTag>({ melee: 'Melee', ranged: 'Ranged', weapon: 'Weapon', unarmed: 'Unarmed' }),
];

function ValueField({
  item,
  onChange,
  label,
  scale,
}: NumericFormProps & { label: string; scale: keyof typeof VALUE_SCALES }): ReactElement {
  return (
    <AmountField label={label} scale={scale} amount={item.value} onChange={(value) => onChange({ ...item, value })} />
  );
}

export function BonusForm(props: NumericFormProps): ReactElement {
  const { item, onChange } = props;
  const tags = item.attackTags?.flat() ?? [];
  return (
    <>
      <DropdownField
        label="Applies to"
        options={BONUS_OPTIONS}
        value={item.target}
        placeholder={getTargetName(item.target)}
        onChange={(target) => onChange({ ...item, target, attackTags: undefined, spellMatch: undefined })}
      />
      {(item.target === 'attack' || item.target === 'damage') && tags.length <= 1 && (
        <SingleChipField
          label="Which attacks"
          options={ATTACK_TAG_OPTIONS}
          value={tags[0]}
          onChange={(tag) => onChange({ ...item, attackTags: tag && [[tag]] })}
        />
      )}
      <ValueField {...props} label="Bonus" scale="bonus" />
    </>
  );
}

export function AbilityIncreaseForm(props: NumericFormProps): ReactElement {
  const { item, onChange } = props;
  return (
    <>
      <SingleChipField
        label="Ability"
        options={ABILITY_TARGET_OPTIONS}
        value={item.target}
        onChange={(target) => onChange({ ...item, target })}
      />
      <ValueField {...props} label="Increase" scale="bonus" />
      <StepperRow
        label="Highest score"
        value={item.cap ?? MAX_ABILITY_CAP}
        min={1}
        max={MAX_ABILITY_CAP}
        onChange={(cap) => onChange({ ...item, cap })}
      />
    </>
  );
}

/** Everyone can walk, so that speed is usually increased, and the others gained. */
function getSpeedDefaults(target: string): Pick<NumericEffect, 'op' | 'value'> {
  return target === 'speed.walk' ? { op: 'add', value: 10 } : { op: 'set', value: 30 };
}

/** Edits a speed or a sense, which differ only in their options. */
export function DistanceForm(props: NumericFormProps): ReactElement {
  const { item, onChange } = props;
  const isSpeed = item.target.startsWith('speed.');

  function changeTarget(target: string): void {
    if (target === item.target) return;
    onChange(isSpeed ? { ...item, target, ...getSpeedDefaults(target) } : { ...item, target });
  }

  return (
    <>
      <SingleChipField
        label={isSpeed ? 'Speed' : 'Sense'}
        options={isSpeed ? SPEED_OPTIONS : SENSE_OPTIONS}
        value={item.target}
        onChange={changeTarget}
      />
      <SingleChipField
        label="Change"
        hint={
          item.op === 'set'
            ? 'If the character already has it, the higher one counts.'
            : 'Adds to what the character has.'
        }
        options={isSpeed ? SPEED_OPERATIONS : SENSE_OPERATIONS}
        value={item.op}
        onChange={(op) => onChange({ ...item, op })}
      />
      <ValueField
        {...props}
        label="Distance"
        scale={isSpeed && item.target !== 'speed.walk' ? 'specialSpeed' : 'feet'}
      />
    </>
  );
}
