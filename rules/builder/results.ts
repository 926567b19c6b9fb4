import type { Character } from '@/types/character';

/** `reason` is in the player's words. */
export interface Refusal {
  isAllowed: false;
  reason: string;
}

export type RuleCheck = { isAllowed: true } | Refusal;
export type EditResult = { isAllowed: true; character: Character } | Refusal;

export function refuse(reason: string): Refusal {
  return { isAllowed: false, reason };
}

export function createRuleCheck(problem: string | undefined): RuleCheck {
  return problem ? refuse(problem) : { isAllowed: true };
}
