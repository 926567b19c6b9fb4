import { SPELL_LEVELS } from '@/constants/game';
import { getAdjustedUsedCount, getUseCount, type UseCount } from '@/rules/play/counts';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export type SlotRef = { kind: 'slot'; level: number } | { kind: 'pact' };

export interface SlotPool extends UseCount {
  slot: SlotRef;
  level: number;
}

function replaceAt(counts: number[], index: number, count: number): number[] {
  return counts.map((existingCount, existingIndex) => (existingIndex === index ? count : existingCount));
}

export function getSlotPool(playState: PlayState, sheet: Sheet, slot: SlotRef): SlotPool {
  if (slot.kind === 'pact') {
    return { slot, level: sheet.pactSlots.level, ...getUseCount(sheet.pactSlots.count, playState.pactUsed) };
  }
  const max = (sheet.spellSlots[slot.level] ?? 0) + (playState.slotsCreated[slot.level] ?? 0);
  return { slot, level: slot.level, ...getUseCount(max, playState.slotsUsed[slot.level]) };
}

/** Every kind of slot that the character has, spent or not: spell slots from the lowest level up, then pact slots. */
export function listSlotPools(playState: PlayState, sheet: Sheet): SlotPool[] {
  const slots: SlotRef[] = [...SPELL_LEVELS.map((level): SlotRef => ({ kind: 'slot', level })), { kind: 'pact' }];
  return slots.map((slot) => getSlotPool(playState, sheet, slot)).filter(({ max }) => max > 0);
}

export function getSlotName({ slot, level }: Pick<SlotPool, 'slot' | 'level'>): string {
  return slot.kind === 'pact' ? `Pact slot (level ${level})` : `Level ${level} slot`;
}

/** Adds `delta` to the slots that remain, within 0 and the maximum. */
export function adjustSlots(playState: PlayState, sheet: Sheet, slot: SlotRef, delta: number): PlayState {
  const pool = getSlotPool(playState, sheet, slot);
  const usedCount = getAdjustedUsedCount(pool, delta);
  if (usedCount === pool.max - pool.remaining) return playState;
  if (slot.kind === 'pact') return { ...playState, pactUsed: usedCount };
  return { ...playState, slotsUsed: replaceAt(playState.slotsUsed, slot.level, usedCount) };
}

/** Returns a spent slot of `level`, or adds one that lasts until the next Long Rest. */
export function createSlot(playState: PlayState, sheet: Sheet, level: number): PlayState {
  if (playState.slotsUsed[level] > 0) return adjustSlots(playState, sheet, { kind: 'slot', level }, 1);
  return { ...playState, slotsCreated: replaceAt(playState.slotsCreated, level, playState.slotsCreated[level] + 1) };
}
