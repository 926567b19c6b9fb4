import sum from 'lodash/sum';

import { resolveAmount, type AmountOptions } from '@/rules/amounts';
import { adjustResource, findResource, getResourceCount } from '@/rules/play/resources';
import { adjustSlots, createSlot, listSlotPools, type SlotPool } from '@/rules/play/slots';
import type { Amount } from '@/types/effect';
import type { ActionGain } from '@/types/feature';
import type { PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

export type SlotRecoveryGain = Extract<ActionGain, { kind: 'recoverSlots' }>;

export interface GainContext extends AmountOptions {
  /** One entry for each slot that a `recoverSlots` gain returns. */
  recoveredSlotLevels?: number[];
}

function resolveGainAmount(amount: Amount | 'all', sheet: Sheet, context: GainContext): number {
  return amount === 'all' ? Infinity : Math.max(0, resolveAmount(amount, sheet, context));
}

/** The pools with a spent slot that `gain` could return. */
export function listRecoverablePools(playState: PlayState, sheet: Sheet, gain: SlotRecoveryGain): SlotPool[] {
  const maxLevel = Math.min(gain.maxSlotLevel, resolveAmount(gain.levelBudget, sheet));
  return listSlotPools(playState, sheet).filter(
    ({ slot, level, remaining, max }) => slot.kind === 'slot' && level <= maxLevel && remaining < max,
  );
}

function recoverSlots(
  playState: PlayState,
  sheet: Sheet,
  gain: SlotRecoveryGain,
  slotLevels: number[],
): PlayState | undefined {
  if (slotLevels.length === 0 || sum(slotLevels) > resolveAmount(gain.levelBudget, sheet)) return undefined;
  let nextState = playState;
  for (const slotLevel of slotLevels) {
    const pool = listRecoverablePools(nextState, sheet, gain).find(({ level }) => level === slotLevel);
    if (!pool) return undefined;
    nextState = adjustSlots(nextState, sheet, pool.slot, 1);
  }
  return nextState;
}

/** Returns `undefined` when `context.recoveredSlotLevels` is not a legal selection. */
export function applyActionGain(
  playState: PlayState,
  sheet: Sheet,
  gain: ActionGain,
  context: GainContext,
): PlayState | undefined {
  switch (gain.kind) {
    case 'resource':
      return adjustResource(playState, sheet, gain.resourceId, resolveGainAmount(gain.amount, sheet, context));
    case 'resourceUpTo': {
      const { remaining } = getResourceCount(playState, sheet, gain.resourceId);
      const shortfall = Math.max(0, resolveGainAmount(gain.amount, sheet, context) - remaining);
      return adjustResource(playState, sheet, gain.resourceId, shortfall);
    }
    case 'pactSlots':
      return adjustSlots(playState, sheet, { kind: 'pact' }, resolveGainAmount(gain.amount, sheet, context));
    case 'recoverSlots':
      return recoverSlots(playState, sheet, gain, context.recoveredSlotLevels ?? []);
    case 'heroicInspiration':
      return playState.hasHeroicInspiration ? playState : { ...playState, hasHeroicInspiration: true };
    case 'createSlot':
      return createSlot(playState, sheet, gain.level);
  }
}

/** Why `gain` would restore nothing, in the player's words. */
export function getEmptyGainReason(playState: PlayState, sheet: Sheet, gain: ActionGain): string | undefined {
  if (gain.kind === 'recoverSlots') {
    return listRecoverablePools(playState, sheet, gain).length === 0 ? 'No spent slots to recover' : undefined;
  }
  if (applyActionGain(playState, sheet, gain, { slotLevel: 1, spentAmount: 1 }) !== playState) return undefined;
  if (gain.kind === 'heroicInspiration') return 'You already have Heroic Inspiration';
  const resourceName = 'resourceId' in gain ? findResource(sheet, gain.resourceId)?.name : 'pact slots';
  return `No ${resourceName ?? 'uses'} to regain`;
}
