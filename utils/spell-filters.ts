import type { CastingKind, SpellSchool } from '@/types/game';
import type { Spell } from '@/types/spell';

/** An empty list, like `false`, does not narrow the result. */
export interface SpellFilters {
  classIds: string[];
  castingKinds: CastingKind[];
  levels: number[];
  schools: SpellSchool[];
  isConcentration: boolean;
  isRitual: boolean;
}

export const EMPTY_SPELL_FILTERS: SpellFilters = {
  classIds: [],
  castingKinds: [],
  levels: [],
  schools: [],
  isConcentration: false,
  isRitual: false,
};

export function hasActiveFilters(filters: SpellFilters): boolean {
  return Object.values(filters).some((value) => (Array.isArray(value) ? value.length > 0 : value));
}

export function matchesFilters(spell: Spell, filters: SpellFilters): boolean {
  return (
    (filters.classIds.length === 0 || filters.classIds.some((classId) => spell.classes.includes(classId))) &&
    (filters.castingKinds.length === 0 || filters.castingKinds.includes(spell.castingKind)) &&
    (filters.levels.length === 0 || filters.levels.includes(spell.level)) &&
    (filters.schools.length === 0 || filters.schools.includes(spell.school)) &&
    (!filters.isConcentration || spell.concentration) &&
    (!filters.isRitual || spell.ritual)
  );
}
