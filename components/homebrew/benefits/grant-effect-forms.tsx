import type { ReactElement } from 'react';

import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { MultiChipField, SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DiceField } from '@/components/homebrew/fields/dice-field';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import {
  ABILITY_OPTIONS,
  createCapitalizedOptions,
  createOptions,
  DAMAGE_TYPE_OPTIONS,
  type FieldOption,
  PROFICIENCY_OPTIONS,
} from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { CONDITION_IDS } from '@/constants/game';
import { getTargetName, ROLL_TARGETS } from '@/rules/homebrew/targets';
import type {
  ArmorFormulaEffect,
  BonusDieEffect,
  DefenseEffect,
  ProficiencyEffect,
  RollModeEffect,
} from '@/types/effect';

const ROLL_OPTIONS = createOptions(ROLL_TARGETS);
const BONUS_DIE_OPTIONS = createOptions<string>({ damage: 'Weapon damage', ...ROLL_TARGETS });
const RANK_OPTIONS = createCapitalizedOptions<ProficiencyEffect['op']>(['proficiency', 'expertise']);
const ROLL_MODE_OPTIONS = createCapitalizedOptions<RollModeEffect['op']>(['advantage', 'disadvantage']);
const DEFENSE_OPTIONS = createCapitalizedOptions<DefenseEffect['op']>(['resistance', 'immunity', 'vulnerability']);
const DAMAGE_OPTIONS: FieldOption<DefenseEffect['target']>[] = [
  ...DAMAGE_TYPE_OPTIONS,
  { value: 'all', label: 'All damage' },
];
const IMMUNITY_OPTIONS = [...DAMAGE_OPTIONS, ...createCapitalizedOptions(CONDITION_IDS)];

export function ArmorFormulaForm({ item, onChange }: ItemFormProps<ArmorFormulaEffect>): ReactElement {
  return (
    <>
      <StepperRow
        label="Base Armor Class"
        value={item.base}
        min={1}
        max={30}
        onChange={(base) => onChange({ ...item, base })}
      />
      <MultiChipField
        label="Add modifiers"
        hint="The character uses whichever Armor Class comes out best."
        options={ABILITY_OPTIONS}
        values={item.abilities}
        onChange={(abilities) => onChange({ ...item, abilities })}
      />
    </>
  );
}

export function ProficiencyForm({ item, onChange }: ItemFormProps<ProficiencyEffect>): ReactElement {
  const isSkill = (target: string): boolean => target.startsWith('skill.');
  return (
    <>
      <DropdownField
        label="Proficient in"
        options={PROFICIENCY_OPTIONS}
        value={item.target}
        onChange={(target) => onChange({ ...item, target, op: isSkill(target) ? item.op : 'proficiency' })}
      />
      {isSkill(item.target) && (
        <SingleChipField
          label="Rank"
          options={RANK_OPTIONS}
          value={item.op}
          onChange={(op) => onChange({ ...item, op })}
        />
      )}
    </>
  );
}

export function DefenseForm({ item, onChange }: ItemFormProps<DefenseEffect>): ReactElement {
  function changeOperation(op: DefenseEffect['op']): void {
    const isTargetValid = op === 'immunity' || DAMAGE_OPTIONS.some(({ value }) => value === item.target);
    onChange({ ...item, op, target: isTargetValid ? item.target : DAMAGE_OPTIONS[0].value });
  }

  return (
    <>
      <SingleChipField label="Defense" options={DEFENSE_OPTIONS} value={item.op} onChange={changeOperation} />
      <DropdownField
        label="Against"
        options={item.op === 'immunity' ? IMMUNITY_OPTIONS : DAMAGE_OPTIONS}
        value={item.target}
        onChange={(target) => onChange({ ...item, target })}
      />
    </>
  );
}

export function RollModeForm({ item, onChange }: ItemFormProps<RollModeEffect>): ReactElement {
  return (
    <>
      <SingleChipField
        label="Roll with"
        options={ROLL_MODE_OPTIONS}
        value={item.op}
        onChange={(op) => onChange({ ...item, op })}
      />
      <DropdownField
        label="Applies to"
        options={ROLL_OPTIONS}
        value={item.target}
        placeholder={getTargetName(item.target)}
        onChange={(target) => onChange({ ...item, target })}
      />
    </>
  );
}

export function BonusDieForm({ item, onChange }: ItemFormProps<BonusDieEffect>): ReactElement {
  return (
    <>
      <DropdownField
        label="Applies to"
        options={BONUS_DIE_OPTIONS}
        value={item.target}
        placeholder={getTargetName(item.target)}
        onChange={(target) => onChange({ ...item, target })}
      />
      <DiceField dice={item.dice} minCount={1} onChange={(dice) => onChange({ ...item, dice })} />
    </>
  );
}
