import isEqual from 'lodash/isEqual';

import { listAvailableHitDieSizes, spendHitDie, type HitDieRoll } from '@/rules/play/hit-dice';
import { adjustResource, findResource, getResourceCount } from '@/rules/play/resources';
import { adjustSlots, listSlotPools, type SlotPool, type SlotRef } from '@/rules/play/slots';
import type { ActionCost } from '@/types/feature';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export type SlotCost = Extract<ActionCost, { kind: 'slot' }>;

export interface CostInput {
  /** Pays a resource cost whose amount is `chosen`. */
  chosenAmount?: number;
  /** Pays a slot cost. */
  slot?: SlotRef;
  /** Pays a Hit Die cost. */
  hitDie?: HitDieRoll;
}

/** The pools, empty ones included, whose slots are of the kind and level that `cost` accepts. */
export function listEligibleSlotPools(playState: PlayState, sheet: Sheet, cost: SlotCost): SlotPool[] {
  return listSlotPools(playState, sheet).filter(
    ({ slot, level }) => level >= (cost.minLevel ?? 1) && (slot.kind === 'pact' || !cost.isPactOnly),
  );
}

/** Why `cost` cannot be paid whatever the player picks, in the player's words. */
export function getCostBlockReason(playState: PlayState, sheet: Sheet, cost: ActionCost): string | undefined {
  if (cost.kind === 'slot') {
    if (listEligibleSlotPools(playState, sheet, cost).some(({ remaining }) => remaining > 0)) return undefined;
    if (cost.isPactOnly) return 'No pact slots left';
    return (cost.minLevel ?? 1) > 1 ? `No slots of level ${cost.minLevel} or higher left` : 'No spell slots left';
  }
  if (cost.kind === 'hitDie')
    return listAvailableHitDieSizes(playState, sheet).length > 0 ? undefined : 'No Hit Dice left';
  const { remaining } = getResourceCount(playState, sheet, cost.resourceId);
  if (remaining >= (cost.amount === 'chosen' ? 1 : cost.amount)) return undefined;
  const resourceName = findResource(sheet, cost.resourceId)?.name ?? 'uses';
  return remaining === 0 ? `No ${resourceName} left` : `Needs ${cost.amount} ${resourceName}`;
}

/** Returns `undefined` when `input` does not pay `cost`. */
export function payActionCost(
  playState: PlayState,
  sheet: Sheet,
  cost: ActionCost,
  input: CostInput,
): PlayState | undefined {
  if (cost.kind === 'slot') {
    const pool = listEligibleSlotPools(playState, sheet, cost).find(({ slot }) => isEqual(slot, input.slot));
    return pool && pool.remaining > 0 ? adjustSlots(playState, sheet, pool.slot, -1) : undefined;
  }
  if (cost.kind === 'hitDie') {
    const nextState = input.hitDie && spendHitDie(playState, sheet, input.hitDie);
    return nextState === playState ? undefined : nextState;
  }
  const amount = cost.amount === 'chosen' ? (input.chosenAmount ?? 0) : cost.amount;
  const { remaining } = getResourceCount(playState, sheet, cost.resourceId);
  const isPayable = Number.isInteger(amount) && amount >= 1 && amount <= remaining;
  return isPayable ? adjustResource(playState, sheet, cost.resourceId, -amount) : undefined;
}
