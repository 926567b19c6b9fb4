import { readModifier } from '@/rules/amounts';
import { clampCount, getUseCount, type UseCount } from '@/rules/play/counts';
import { applyHealing } from '@/rules/play/hit-points';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface HitDieRoll {
  size: number;
  roll: number;
}

export function getHitDiceCount(playState: PlayState, sheet: Sheet, dieSize: number): UseCount {
  return getUseCount(sheet.hitDice.find(({ size }) => size === dieSize)?.count ?? 0, playState.hitDiceUsed[dieSize]);
}

/** The die sizes of which at least one Hit Die remains. */
export function listAvailableHitDieSizes(playState: PlayState, sheet: Sheet): number[] {
  return sheet.hitDice.map(({ size }) => size).filter((size) => getHitDiceCount(playState, sheet, size).remaining > 0);
}

export function getHitDieBonus(sheet: Sheet): number {
  return readModifier(sheet, 'con');
}

export function getHitDieHealing(sheet: Sheet, { size, roll }: HitDieRoll): number {
  return Math.max(1, clampCount(roll, size) + getHitDieBonus(sheet));
}

/** Returns `playState` itself when no die of that size remains. */
export function spendHitDie(playState: PlayState, sheet: Sheet, hitDie: HitDieRoll): PlayState {
  const { remaining, max } = getHitDiceCount(playState, sheet, hitDie.size);
  if (remaining === 0) return playState;
  const hitDiceUsed = { ...playState.hitDiceUsed, [hitDie.size]: max - remaining + 1 };
  return applyHealing({ ...playState, hitDiceUsed }, sheet, getHitDieHealing(sheet, hitDie));
}
