import { officialContent } from '@/data/content';
import {
  addStartingEquipment,
  applySuggestedPicks,
  assignStandardArray,
  createCharacterDraft,
  getContentIndex,
} from '@/rules';
import type { Character } from '@/types/character';

export interface SampleCharacterOptions {
  id: string;
  name: string;
  /** Levels by class id. The first key is the starting class. */
  classLevels: Record<string, number>;
  speciesId?: string;
  backgroundId?: string;
  /** Default: the standard array in the starting class's suggested order. */
  abilities?: Character['abilities'];
}

const CREATED_AT = '2026-01-01T00:00:00.000Z';

/** A finished character with its starting equipment equipped and every choice filled. Default: a Human Soldier. */
export function createSampleCharacter({
  id,
  name,
  classLevels,
  speciesId = 'human',
  backgroundId = 'soldier',
  abilities,
}: SampleCharacterOptions): Character {
  const levels = Object.entries(classLevels).flatMap(([classId, length]) =>
    Array.from({ length }, () => ({ classId })),
  );
  const startingClass = getContentIndex(officialContent).classes.get(levels[0].classId);
  const { builder: _builder, ...draft } = createCharacterDraft(id, CREATED_AT);
  const character: Character = {
    ...draft,
    name,
    speciesId,
    backgroundId,
    levels,
    abilities: abilities ?? assignStandardArray(startingClass?.suggestedAbilityOrder),
    scoreMethod: abilities ? 'manual' : 'standardArray',
    draft: false,
  };
  return addStartingEquipment(applySuggestedPicks(character, officialContent).character, officialContent);
}

const SAMPLE_PARTY: SampleCharacterOptions[] = [
  {
    id: 'sample-maelis',
    name: 'Maelis',
    classLevels: { wizard: 3, paladin: 2 },
    backgroundId: 'sage',
    abilities: { str: 13, dex: 12, con: 12, int: 14, wis: 8, cha: 14 },
  },
  { id: 'sample-brakka', name: 'Brakka Stonejaw', classLevels: { barbarian: 5 }, speciesId: 'orc' },
  {
    id: 'sample-odette',
    name: 'Sister Odette',
    classLevels: { cleric: 5 },
    speciesId: 'dwarf',
    backgroundId: 'acolyte',
  },
  { id: 'sample-vesper', name: 'Vesper', classLevels: { warlock: 5 }, speciesId: 'tiefling', backgroundId: 'acolyte' },
  {
    id: 'sample-pip',
    name: 'Pip Underbough',
    classLevels: { rogue: 4 },
    speciesId: 'halfling',
    backgroundId: 'criminal',
  },
  { id: 'sample-thalia', name: 'Thalia Mossbrook', classLevels: { druid: 6 }, speciesId: 'elf', backgroundId: 'sage' },
];

/** A party of six, created a minute apart, so that lists keep this order and the free tier keeps Maelis. */
export function createSampleCharacters(): Character[] {
  return SAMPLE_PARTY.map((options, index) => ({
    ...createSampleCharacter(options),
    createdAt: new Date(Date.parse(CREATED_AT) + index * 60_000).toISOString(),
  }));
}
