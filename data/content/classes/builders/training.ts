import { languages } from '@/data/content/origins/languages';
import type { EquipmentPackage } from '@/types/character-option';
import type { Effect } from '@/types/effect';
import type { ChoiceDef } from '@/types/feature';
import type { SkillId } from '@/types/game';

export function createProficiencies(...targets: string[]): Effect[] {
  return targets.map((target) => ({ op: 'proficiency', target }));
}

interface SkillChoiceOptions {
  id: string;
  name: string;
  count: number;
  skillIds: SkillId[];
  suggestedSkillIds: SkillId[];
}

export function createSkillChoice({ id, name, count, skillIds, suggestedSkillIds }: SkillChoiceOptions): ChoiceDef {
  return {
    kind: 'proficiency',
    id,
    name,
    count,
    targets: skillIds.map((skillId) => `skill.${skillId}`),
    suggested: suggestedSkillIds.map((skillId) => `skill.${skillId}`),
  };
}

/** Offers every language, standard or rare. */
export function createLanguageChoice(id: string, name: string, count: number, suggestedIds: string[]): ChoiceDef {
  return {
    kind: 'proficiency',
    id,
    name,
    count,
    targets: languages.map((language) => `language.${language.id}`),
    suggested: suggestedIds.map((languageId) => `language.${languageId}`),
  };
}

export function listItems(quantityByItemId: Record<string, number>): EquipmentPackage['items'] {
  return Object.entries(quantityByItemId).map(([itemId, quantity]) => ({ itemId, quantity }));
}
