import capitalize from 'lodash/capitalize';
import sortBy from 'lodash/sortBy';

import { ABILITY_NAMES } from '@/constants/labels';
import { DAMAGE_TYPES, SPELL_LEVELS } from '@/constants/game';
import { officialContent } from '@/data/content';
import { getContentIndex, getProficiencyName } from '@/rules';
import { ROLL_KIND_NAMES } from '@/rules/homebrew/describe-benefits';
import { formatDieSize } from '@/rules/homebrew/describe-formula';
import { groupProficiencyTargets } from '@/rules/homebrew/targets';
import type { Ability } from '@/types/game';
import type { Spell } from '@/types/spell';
import { formatLevelAndSchool } from '@/utils/spell-format';

export interface FieldOption<Value = string> {
  value: Value;
  label: string;
  subtitle?: string;
  isHomebrew?: boolean;
}

export function createOptions<Value extends string>(labels: Partial<Record<Value, string>>): FieldOption<Value>[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }) as FieldOption<Value>);
}

export function createCapitalizedOptions<Value extends string>(values: readonly Value[]): FieldOption<Value>[] {
  return values.map((value) => ({ value, label: capitalize(value) }));
}

export function createEntryOptions(entries: { id: string; name: string; source?: string }[]): FieldOption[] {
  return entries.map(({ id, name, source }) => ({ value: id, label: name, isHomebrew: source === 'homebrew' }));
}

export function createSpellOptions(spells: Spell[]): FieldOption[] {
  return sortBy(spells, ['level', 'name']).map((spell) => ({
    value: spell.id,
    label: spell.name,
    subtitle: formatLevelAndSchool(spell),
    isHomebrew: spell.source === 'homebrew',
  }));
}

export const DIE_SIZES = [4, 6, 8, 10, 12, 20, 100];

export const ABILITY_OPTIONS = createOptions(ABILITY_NAMES);
export const SAVE_OPTIONS = [{ value: undefined, label: 'None' }, ...ABILITY_OPTIONS];
export const CASTING_ABILITY_OPTIONS = ABILITY_OPTIONS.filter(({ value }) => ['int', 'wis', 'cha'].includes(value));
export const MODIFIER_OPTIONS = createOptions<Ability | 'spellcasting'>({
  ...ABILITY_NAMES,
  spellcasting: 'Spellcasting ability',
});
export const CLASS_OPTIONS = createEntryOptions(officialContent.classes);
export const CASTER_CLASS_OPTIONS = createEntryOptions(
  officialContent.classes.filter(({ casterType }) => casterType !== 'none'),
);
export const DAMAGE_TYPE_OPTIONS = createCapitalizedOptions(DAMAGE_TYPES);
export const DIE_SIZE_OPTIONS = DIE_SIZES.map((size) => ({ value: size, label: formatDieSize(size) }));
export const ROLL_KIND_OPTIONS = createOptions(ROLL_KIND_NAMES);
export const SPELL_LEVEL_OPTIONS = SPELL_LEVELS.map((level): FieldOption<number> => ({
  value: level,
  label: level === 0 ? 'Cantrip' : `Level ${level}`,
}));
export const PROFICIENCY_OPTIONS = Object.entries(groupProficiencyTargets(officialContent)).flatMap(
  ([subtitle, targets]) =>
    targets.map((value): FieldOption => ({
      value,
      label: getProficiencyName(value, getContentIndex(officialContent)),
      subtitle,
    })),
);
