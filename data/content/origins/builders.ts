import { ABILITY_NAMES } from '@/constants/labels';
import type { ChoiceDef, FeatureDef, SpellGrant } from '@/types/feature';

const SPELL_ABILITIES = ['int', 'wis', 'cha'] as const;

export function createSpellAbilityChoice(choiceId: string): ChoiceDef {
  return {
    id: choiceId,
    name: 'Spellcasting ability',
    kind: 'option',
    count: 1,
    options: SPELL_ABILITIES.map((ability) => ({ id: ability, name: ABILITY_NAMES[ability], spellAbility: ability })),
  };
}

/** Text only: the engine reads the range from `Species.darkvision`. */
export function createDarkvisionTrait(speciesId: string, rangeFeet: number): FeatureDef {
  return {
    id: `${speciesId}/darkvision`,
    level: 1,
    name: 'Darkvision',
    text: `Your [Darkvision](rule:darkvision) reaches ${rangeFeet} feet.`,
  };
}

/** The spells that a lineage grants at character levels 3 and 5, each with one free use per Long Rest. */
export function createLineageSpellGrants(level3SpellId: string, level5SpellId: string): SpellGrant[] {
  return [
    { spellId: level3SpellId, minLevel: 3, freeUses: { count: 1, refresh: 'long' } },
    { spellId: level5SpellId, minLevel: 5, freeUses: { count: 1, refresh: 'long' } },
  ];
}
