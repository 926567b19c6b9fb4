import { clampCount } from '@/rules/play/counts';
import { DEATH_SAVE_LIMIT, markAlive, markDead, markStable } from '@/rules/play/life-status';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export type DeathSaveOutcome = 'success' | 'failure' | 'natural20' | 'natural1';

export const DEATH_SAVE_DC = 10;

export function getDeathSaveOutcome(naturalRoll: number, total: number, flags: Sheet['flags'] = {}): DeathSaveOutcome {
  if (naturalRoll >= (flags.deathSaveCriticalOn18 ? 18 : 20)) return 'natural20';
  if (naturalRoll === 1) return 'natural1';
  return total >= DEATH_SAVE_DC ? 'success' : 'failure';
}

export function setDeathSaveCount(
  playState: PlayState,
  sheet: Sheet,
  counter: 'success' | 'fail',
  count: number,
): PlayState {
  if (playState.lifeStatus !== 'dying') return playState;
  const deathSaves = { ...playState.deathSaves, [counter]: clampCount(count, DEATH_SAVE_LIMIT) };
  const nextState = { ...playState, deathSaves };
  if (deathSaves.fail === DEATH_SAVE_LIMIT) return markDead(nextState, sheet);
  return deathSaves.success === DEATH_SAVE_LIMIT ? markStable(nextState) : nextState;
}

export function addDeathSaveFailures(playState: PlayState, sheet: Sheet, failureCount: number): PlayState {
  return setDeathSaveCount(playState, sheet, 'fail', playState.deathSaves.fail + failureCount);
}

export function applyDeathSave(playState: PlayState, sheet: Sheet, outcome: DeathSaveOutcome): PlayState {
  if (playState.lifeStatus !== 'dying') return playState;
  switch (outcome) {
    case 'natural20':
      return markAlive(playState, 1);
    case 'success':
      return setDeathSaveCount(playState, sheet, 'success', playState.deathSaves.success + 1);
    case 'failure':
      return addDeathSaveFailures(playState, sheet, 1);
    case 'natural1':
      return addDeathSaveFailures(playState, sheet, 2);
  }
}
