import { findSummonOffer, type SummonOffer } from '@/rules/creatures/summons';
import { findActionSummon, performAction, type ActionInput } from '@/rules/play/actions';
import { endActiveEffect, startActiveEffect, startTurn } from '@/rules/play/active-effects';
import { castSpell, findSpellSummon, type CastInput } from '@/rules/play/casting';
import { damageCompanion, dismissCompanion, healCompanion, type CompanionHpInput } from '@/rules/play/companions';
import { endConcentration } from '@/rules/play/concentration';
import { addCondition, removeCondition, setExhaustionLevel } from '@/rules/play/conditions';
import { applyDeathSave, setDeathSaveCount, type DeathSaveOutcome } from '@/rules/play/death-saves';
import { applyHealing, setTemporaryHp } from '@/rules/play/hit-points';
import { markStable, reviveCharacter } from '@/rules/play/life-status';
import { reconcilePlayState } from '@/rules/play/reconcile';
import { adjustResource } from '@/rules/play/resources';
import { applyLongRest, applyShortRest, type ShortRestOptions } from '@/rules/play/rests';
import { applyRescuableDamage, type RescuableDamageOptions } from '@/rules/play/self-rescue';
import { adjustSlots, type SlotRef } from '@/rules/play/slots';
import type { ConditionId } from '@/types/game';
import type { ActiveEffect, PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** Everything that a player can do in Play. A `delta` is added to what remains. */
export type PlayCommand =
  | ({ type: 'damage'; amount: number } & RescuableDamageOptions)
  | { type: 'heal'; amount: number }
  | { type: 'setTemporaryHp'; amount: number; replacesHigher?: boolean }
  | { type: 'deathSave'; outcome: DeathSaveOutcome }
  | { type: 'setDeathSaveCount'; counter: 'success' | 'fail'; count: number }
  | { type: 'stabilize' }
  | { type: 'revive' }
  | { type: 'endConcentration' }
  | { type: 'addCondition'; conditionId: ConditionId }
  | { type: 'removeCondition'; conditionId: ConditionId }
  | { type: 'setExhaustion'; level: number }
  | { type: 'setInspiration'; hasInspiration: boolean }
  | { type: 'startEffect'; effect: ActiveEffect }
  | { type: 'endEffect'; effectId: string }
  | { type: 'startTurn' }
  | { type: 'adjustSlots'; slot: SlotRef; delta: number }
  | { type: 'adjustResource'; resourceId: string; delta: number }
  | ({ type: 'cast' } & CastInput)
  | ({ type: 'performAction' } & ActionInput)
  | ({ type: 'shortRest' } & ShortRestOptions)
  | { type: 'longRest' }
  | ({ type: 'damageCompanion' | 'healCompanion' } & CompanionHpInput)
  | { type: 'dismissCompanion'; companionId: string };

export type SummonCommand = Extract<PlayCommand, { type: 'cast' | 'performAction' }>;

export type SheetDeriver = (playState: PlayState) => Sheet;

function applyCommand(playState: PlayState, sheet: Sheet, command: PlayCommand): PlayState {
  switch (command.type) {
    case 'damage':
      return applyRescuableDamage(playState, sheet, command.amount, command);
    case 'heal':
      return applyHealing(playState, sheet, command.amount);
    case 'setTemporaryHp':
      return setTemporaryHp(playState, command.amount, command);
    case 'deathSave':
      // A death save is made at the start of a turn.
      return applyDeathSave(
        playState.lifeStatus === 'dying' ? startTurn(playState, sheet) : playState,
        sheet,
        command.outcome,
      );
    case 'setDeathSaveCount':
      return setDeathSaveCount(playState, sheet, command.counter, command.count);
    case 'stabilize':
      return markStable(playState);
    case 'revive':
      return reviveCharacter(playState);
    case 'endConcentration':
      return endConcentration(playState);
    case 'addCondition':
      return addCondition(playState, sheet, command.conditionId);
    case 'removeCondition':
      return removeCondition(playState, command.conditionId);
    case 'setExhaustion':
      return setExhaustionLevel(playState, sheet, command.level);
    case 'setInspiration':
      return { ...playState, hasHeroicInspiration: command.hasInspiration };
    case 'startEffect':
      return startActiveEffect(playState, command.effect);
    case 'endEffect':
      return endActiveEffect(playState, command.effectId);
    case 'startTurn':
      return startTurn(playState, sheet);
    case 'adjustSlots':
      return adjustSlots(playState, sheet, command.slot, command.delta);
    case 'adjustResource':
      return adjustResource(playState, sheet, command.resourceId, command.delta);
    case 'cast':
      return castSpell(playState, sheet, command);
    case 'performAction':
      return performAction(playState, sheet, command);
    case 'shortRest':
      return applyShortRest(playState, sheet, command);
    case 'longRest':
      return applyLongRest(playState, sheet);
    case 'damageCompanion':
      return damageCompanion(playState, sheet, command);
    case 'healCompanion':
      return healCompanion(playState, sheet, command);
    case 'dismissCompanion':
      return dismissCompanion(playState, sheet, command.companionId);
  }
}

/** Returns what `command` lets the player summon, or `undefined` when it summons nothing. */
export function findCommandOffer(playState: PlayState, sheet: Sheet, command: SummonCommand): SummonOffer | undefined {
  const casting =
    command.type === 'cast' ? findSpellSummon(playState, sheet, command) : findActionSummon(playState, sheet, command);
  return casting && findSummonOffer(sheet, casting);
}

/** Reconciling can end an effect, which changes the sheet again, so it repeats until nothing changes. */
function settlePlayState(playState: PlayState, previousSheet: Sheet, getSheet: SheetDeriver): PlayState {
  const nextSheet = getSheet(playState);
  const reconciledState = reconcilePlayState(playState, previousSheet, nextSheet);
  return reconciledState === playState ? playState : settlePlayState(reconciledState, nextSheet, getSheet);
}

/**
 * Applies `command` and whatever follows from the sheet that results: a condition that ends concentration, an effect that
 * changes maximum HP. Returns `playState` itself when the rules refuse the command.
 */
export function runPlayCommand(playState: PlayState, command: PlayCommand, getSheet: SheetDeriver): PlayState {
  const sheet = getSheet(playState);
  const nextState = applyCommand(playState, sheet, command);
  return nextState === playState ? playState : settlePlayState(nextState, sheet, getSheet);
}
