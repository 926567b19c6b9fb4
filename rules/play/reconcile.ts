import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import { removeCompanions } from '@/rules/play/companions';
import { applyIncapacitation, endConcentration } from '@/rules/play/concentration';
import { clampCount } from '@/rules/play/counts';
import { getMaxHp } from '@/rules/play/create-play-state';
import { getHitDiceCount } from '@/rules/play/hit-dice';
import { applyHealing } from '@/rules/play/hit-points';
import { findResource } from '@/rules/play/resources';
import { getSlotPool } from '@/rules/play/slots';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** The count of a resource that `sheet` lacks is kept, so that unequipping an item does not recharge it. */
function clampToSheet(playState: PlayState, sheet: Sheet): PlayState {
  const limits = {
    hp: Math.min(playState.hp, getMaxHp(sheet)),
    slotsUsed: playState.slotsUsed.map((usedCount, level) =>
      clampCount(usedCount, getSlotPool(playState, sheet, { kind: 'slot', level }).max),
    ),
    pactUsed: clampCount(playState.pactUsed, sheet.pactSlots.count),
    resourceUsed: mapValues(playState.resourceUsed, (usedCount, resourceId) =>
      clampCount(usedCount, findResource(sheet, resourceId)?.max),
    ),
    hitDiceUsed: mapValues(playState.hitDiceUsed, (usedCount, dieSize) =>
      clampCount(usedCount, getHitDiceCount(playState, sheet, Number(dieSize)).max),
    ),
  };
  const clampedState = { ...playState, ...limits };
  return isEqual(clampedState, playState) ? playState : clampedState;
}

function endUnsustainableEffects(playState: PlayState, sheet: Sheet): PlayState {
  if (sheet.conditions.includes('incapacitated')) return applyIncapacitation(playState, sheet);
  return sheet.flags.noConcentration === undefined ? playState : endConcentration(playState);
}

function removeBoundCompanions(playState: PlayState, sheet: Sheet): PlayState {
  if (playState.lifeStatus !== 'dead') return playState;
  return removeCompanions(playState, sheet, ({ definition }) => definition.endsOnSummonerDeath === true);
}

/**
 * Fits `playState` to `nextSheet`. Current HP rises by any gain in the maximum, counts are clamped, and concentration ends
 * if the sheet forbids it. Returns `playState` itself when nothing changes.
 */
export function reconcilePlayState(playState: PlayState, previousSheet: Sheet, nextSheet: Sheet): PlayState {
  const healedState = applyHealing(playState, nextSheet, getMaxHp(nextSheet) - getMaxHp(previousSheet));
  const clampedState = clampToSheet(healedState, nextSheet);
  return removeBoundCompanions(endUnsustainableEffects(clampedState, nextSheet), nextSheet);
}
