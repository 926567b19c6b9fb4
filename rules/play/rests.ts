import { endMatchingEffects } from '@/rules/play/active-effects';
import { restCompanions } from '@/rules/play/companions';
import { endConcentration, findKnownSpell } from '@/rules/play/concentration';
import { createSlotCounts, getMaxHp } from '@/rules/play/create-play-state';
import { spendHitDie, type HitDieRoll } from '@/rules/play/hit-dice';
import { markAlive } from '@/rules/play/life-status';
import { adjustResource } from '@/rules/play/resources';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export interface ShortRestOptions {
  hitDice?: HitDieRoll[];
  /** Overrides `doesConcentrationOutlastShortRest`, for a spell whose duration grew with its slot. */
  keepsConcentration?: boolean;
}

/** Matches a spell duration of more than 1 hour: "Up to 8 hours", "Up to 1 day", "Until dispelled". */
const LONG_DURATION_PATTERN = /hours|day|until/i;

/** Why no rest can start, in the player's words. */
export function getRestBlockReason({ hp, lifeStatus }: PlayState): string | undefined {
  if (hp > 0 && lifeStatus === 'alive') return undefined;
  return lifeStatus === 'dead' ? 'The dead cannot rest.' : 'You need at least 1 Hit Point to start a rest.';
}

export function doesConcentrationOutlastShortRest(playState: PlayState, sheet: Sheet): boolean {
  return LONG_DURATION_PATTERN.test(findKnownSpell(sheet, playState.concentratingOn)?.duration ?? '');
}

export function applyShortRest(playState: PlayState, sheet: Sheet, options: ShortRestOptions = {}): PlayState {
  if (getRestBlockReason(playState)) return playState;

  const exhaustionLevel = Math.max(0, playState.exhaustionLevel - (sheet.flags.exhaustionOnShortRest ? 1 : 0));
  let nextState: PlayState = { ...restCompanions(playState, sheet, 'short'), pactUsed: 0, exhaustionLevel };
  for (const { id, max, refresh, shortRestAmount } of sheet.resources) {
    nextState = adjustResource(nextState, sheet, id, refresh === 'short' ? max : shortRestAmount);
  }
  for (const hitDie of options.hitDice ?? []) nextState = spendHitDie(nextState, sheet, hitDie);

  const keepsConcentration = options.keepsConcentration ?? doesConcentrationOutlastShortRest(playState, sheet);
  return endMatchingEffects(
    keepsConcentration ? nextState : endConcentration(nextState),
    sheet,
    (definition, { isOwnConcentration }) => definition?.endsOn === 'short' && !isOwnConcentration,
  );
}

export function applyLongRest(playState: PlayState, sheet: Sheet): PlayState {
  if (getRestBlockReason(playState)) return playState;

  const restedState: PlayState = {
    ...markAlive(endConcentration(playState), getMaxHp(sheet)),
    tempHp: 0,
    slotsUsed: createSlotCounts(),
    slotsCreated: createSlotCounts(),
    pactUsed: 0,
    resourceUsed: {},
    hitDiceUsed: {},
    exhaustionLevel: Math.max(0, playState.exhaustionLevel - 1),
    hasHeroicInspiration: playState.hasHeroicInspiration || sheet.flags.inspirationOnLongRest !== undefined,
  };
  return endMatchingEffects(
    restCompanions(restedState, sheet, 'long'),
    sheet,
    (definition) => definition?.endsOn !== 'manual',
  );
}
