import { officialContent } from '@/data/content';
import { createCharacterDraft } from '@/rules/builder/draft';
import type { AbilityScores, Character } from '@/types/character';

export interface CharacterOptions {
  /** Levels by class id. The first key is the starting class. */
  classLevels: Record<string, number>;
  abilities?: Partial<AbilityScores>;
  speciesId?: string;
  backgroundId?: string;
  /** By class id, or a list of official subclass ids. */
  subclassIds?: Record<string, string> | string[];
  /** Each is also the id of its inventory entry. */
  equippedItemIds?: string[];
  selections?: Character['selections'];
  preparedSpellIds?: Character['preparedSpellIds'];
}

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

function createSubclassSelections(subclassIds: CharacterOptions['subclassIds'] = {}): Character['selections'] {
  const entries = Array.isArray(subclassIds)
    ? officialContent.subclasses.filter(({ id }) => subclassIds.includes(id)).map(({ classId, id }) => [classId, id])
    : Object.entries(subclassIds);
  return Object.fromEntries(entries.map(([classId, subclassId]) => [`${classId}/subclass`, [subclassId]]));
}

/** Defaults: scores of 10, a Human Soldier, fixed Hit Points, no items, and every other choice open. */
export function buildCharacter(options: CharacterOptions): Character {
  const { builder: _builder, ...draft } = createCharacterDraft('test-character', TIMESTAMP);
  return {
    ...draft,
    name: 'Test Character',
    draft: false,
    speciesId: options.speciesId ?? 'human',
    backgroundId: options.backgroundId ?? 'soldier',
    abilities: { ...draft.abilities, ...options.abilities },
    scoreMethod: 'manual',
    levels: Object.entries(options.classLevels).flatMap(([classId, length]) =>
      Array.from({ length }, () => ({ classId })),
    ),
    selections: { ...createSubclassSelections(options.subclassIds), ...options.selections },
    preparedSpellIds: options.preparedSpellIds ?? {},
    items: (options.equippedItemIds ?? []).map((itemId) => ({ id: itemId, itemId, quantity: 1, isEquipped: true })),
  };
}
