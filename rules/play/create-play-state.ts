import { SPELL_LEVELS } from '@/constants/game';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** Older than any stamped change, so a play state that was never touched loses every sync conflict. */
const INITIAL_UPDATED_AT = new Date(0).toISOString();

export function getMaxHp(sheet: Sheet): number {
  return Math.max(1, sheet.computedValues['hp.max'].total);
}

export function createSlotCounts(): number[] {
  return SPELL_LEVELS.map(() => 0);
}

/** A fully rested character. */
export function createPlayState(sheet: Sheet): PlayState {
  return {
    id: sheet.characterId,
    characterId: sheet.characterId,
    updatedAt: INITIAL_UPDATED_AT,
    deleted: false,
    hp: getMaxHp(sheet),
    tempHp: 0,
    slotsUsed: createSlotCounts(),
    slotsCreated: createSlotCounts(),
    pactUsed: 0,
    conditions: [],
    exhaustionLevel: 0,
    deathSaves: { success: 0, fail: 0 },
    lifeStatus: 'alive',
    resourceUsed: {},
    hitDiceUsed: {},
    activeEffects: [],
    hasHeroicInspiration: false,
  };
}
