import type { Character } from '@/types/character';

/** Returns a draft with nothing chosen and every score at 10. */
export function createCharacterDraft(id: string, timestamp: string): Character {
  return {
    id,
    name: '',
    speciesId: '',
    backgroundId: '',
    abilities: { str: 10, dex: 10, con: 10, int: 10, wis: 10, cha: 10 },
    scoreMethod: 'standardArray',
    levels: [],
    selections: {},
    preparedSpellIds: {},
    copiedSpellIds: {},
    items: [],
    coins: { cp: 0, sp: 0, ep: 0, gp: 0, pp: 0 },
    adjustments: [],
    customCounters: [],
    roundsHalfCastersDown: false,
    biography: '',
    notes: '',
    draft: true,
    builder: { stepIndex: 0 },
    createdAt: timestamp,
    updatedAt: timestamp,
    deleted: false,
  };
}
