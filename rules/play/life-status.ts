import { startTurn } from '@/rules/play/active-effects';
import { applyIncapacitation } from '@/rules/play/concentration';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export const DEATH_SAVE_LIMIT = 3;

const NO_DEATH_SAVES: PlayState['deathSaves'] = { success: 0, fail: 0 };

export function markAlive(playState: PlayState, hp: number): PlayState {
  return { ...playState, hp, lifeStatus: 'alive', deathSaves: NO_DEATH_SAVES };
}

export function markDying(playState: PlayState, sheet: Sheet): PlayState {
  return applyIncapacitation({ ...playState, hp: 0, lifeStatus: 'dying' }, sheet);
}

export function markStable(playState: PlayState): PlayState {
  if (playState.lifeStatus !== 'dying') return playState;
  return { ...playState, lifeStatus: 'stable', deathSaves: NO_DEATH_SAVES };
}

export function markDead(playState: PlayState, sheet: Sheet): PlayState {
  return applyIncapacitation({ ...startTurn(playState, sheet), hp: 0, tempHp: 0, lifeStatus: 'dead' }, sheet);
}

/** Returns a dead character to life with 1 HP and one level of Exhaustion fewer. */
export function reviveCharacter(playState: PlayState): PlayState {
  if (playState.lifeStatus !== 'dead') return playState;
  return { ...markAlive(playState, 1), exhaustionLevel: Math.max(0, playState.exhaustionLevel - 1) };
}

/** Why the character can take no action, Bonus Action or Reaction, in the player's words. */
export function getIncapacityReason(playState: Pick<PlayState, 'lifeStatus'>, sheet: Sheet): string | undefined {
  if (playState.lifeStatus === 'dead') return 'You are dead';
  if (playState.lifeStatus !== 'alive') return 'You are Unconscious';
  return sheet.conditions.includes('incapacitated') ? 'You are Incapacitated' : undefined;
}
