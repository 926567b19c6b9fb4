import { clampCount } from '@/rules/play/counts';
import { findConditionImmunity } from '@/rules/play/defenses';
import { markDead } from '@/rules/play/life-status';
import type { ConditionId } from '@/types/game';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export const FATAL_EXHAUSTION_LEVEL = 6;

export function setExhaustionLevel(playState: PlayState, sheet: Sheet, level: number): PlayState {
  const exhaustionLevel = clampCount(level, FATAL_EXHAUSTION_LEVEL);
  if (exhaustionLevel === playState.exhaustionLevel) return playState;
  const nextState = { ...playState, exhaustionLevel };
  return exhaustionLevel === FATAL_EXHAUSTION_LEVEL ? markDead(nextState, sheet) : nextState;
}

/** Adding Exhaustion raises its level by 1. A condition that the character is immune to is refused. */
export function addCondition(playState: PlayState, sheet: Sheet, conditionId: ConditionId): PlayState {
  if (findConditionImmunity(sheet, conditionId) || playState.conditions.includes(conditionId)) return playState;
  if (conditionId === 'exhaustion') return setExhaustionLevel(playState, sheet, playState.exhaustionLevel + 1);
  return { ...playState, conditions: [...playState.conditions, conditionId] };
}

export function removeCondition(playState: PlayState, conditionId: ConditionId): PlayState {
  if (!playState.conditions.includes(conditionId)) return playState;
  return { ...playState, conditions: playState.conditions.filter((id) => id !== conditionId) };
}
