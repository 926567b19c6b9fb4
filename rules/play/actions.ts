import { resolveActionRolls } from '@/rules/action-rolls';
import type { SummonCasting } from '@/rules/creatures/summons';
import { getCostBlockReason, payActionCost, type CostInput } from '@/rules/play/action-costs';
import { applyActionGain, getEmptyGainReason } from '@/rules/play/action-gains';
import { startActiveEffect } from '@/rules/play/active-effects';
import { summonCompanions } from '@/rules/play/companions';
import { applyHealing, setTemporaryHp } from '@/rules/play/hit-points';
import { getIncapacityReason } from '@/rules/play/life-status';
import { findResource, getResourceCount } from '@/rules/play/resources';
import { getSlotPool } from '@/rules/play/slots';
import type { ActionDef } from '@/types/feature';
import type { PlayState } from '@/types/play-state';
import type { ResolvedRoll, Sheet, SheetAction, SheetResource } from '@/types/sheet';

export interface ActionInput extends CostInput {
  actionId: string;
  /** One entry for each slot that a `recoverSlots` gain returns. */
  recoveredSlotLevels?: number[];
  /** A variant of the action's effect, or one of its `forms`. */
  variantId?: string;
  /** One entry for each creature that the action summons. */
  creatureIds?: string[];
  /** Gives this character the fixed healing or Temporary Hit Points that the action could give anyone. */
  targetsSelf?: boolean;
}

export function findAction(sheet: Sheet, actionId: string): SheetAction | undefined {
  return sheet.actions.find(({ definition }) => definition.id === actionId);
}

/** The pool from which `action` spends an amount of the player's choice. */
export function findChosenAmountResource(sheet: Sheet, { definition }: SheetAction): SheetResource | undefined {
  const cost = definition.costs?.find((entry) => entry.kind === 'resource' && entry.amount === 'chosen');
  return cost?.kind === 'resource' ? findResource(sheet, cost.resourceId) : undefined;
}

export function findChosenAmountAction(sheet: Sheet, resourceId: string): SheetAction | undefined {
  return sheet.actions.find((action) => findChosenAmountResource(sheet, action)?.id === resourceId);
}

/** The action that spending one use of `resource` stands for: the one of the same name, such as Rage. */
export function findResourceAction(sheet: Sheet, resource: SheetResource): SheetAction | undefined {
  return sheet.actions.find(
    ({ definition: { name, costs = [] } }) =>
      name === resource.name &&
      costs.some((cost) => cost.kind === 'resource' && cost.resourceId === resource.id && cost.amount === 1),
  );
}

export function isRestorativeRoll({ kind }: Pick<ResolvedRoll, 'kind'>): boolean {
  return kind === 'healing' || kind === 'temporaryHp';
}

/** Whether the player must pick a slot, a Hit Die, an amount, slots to recover, a variant or a form first. */
export function needsActionInput({ costs = [], gains = [], activeEffect, formChoiceId }: ActionDef): boolean {
  return (
    formChoiceId !== undefined ||
    costs.some((cost) => cost.kind !== 'resource' || cost.amount === 'chosen') ||
    gains.some(({ kind }) => kind === 'recoverSlots') ||
    (activeEffect?.variants?.length ?? 0) > 0
  );
}

/** Whether performing the action changes the play state. Any other action is only a reminder, a DC or a roll. */
export function changesPlayState({ costs = [], gains = [], rolls = [], activeEffect, summonId }: ActionDef): boolean {
  const hasFixedSelfRoll = rolls.some((roll) => roll.isSelf && !roll.dice && isRestorativeRoll(roll));
  return (
    costs.length > 0 || gains.length > 0 || activeEffect !== undefined || summonId !== undefined || hasFixedSelfRoll
  );
}

/** An action that only restores is refused while there is nothing to restore, so that its cost is not wasted. */
function getNoBenefitReason(playState: PlayState, sheet: Sheet, definition: ActionDef): string | undefined {
  if (definition.rolls?.length || definition.activeEffect) return undefined;
  const reasons = (definition.gains ?? []).map((gain) => getEmptyGainReason(playState, sheet, gain));
  return reasons.includes(undefined) ? undefined : reasons[0];
}

/** Why the action is unavailable, in the player's words. One that takes no action still works while Incapacitated. */
export function getActionBlockReason(playState: PlayState, sheet: Sheet, action: SheetAction): string | undefined {
  const { actionType, requiresEmptyResourceId, summonId, costs = [] } = action.definition;
  const incapacityReason = getIncapacityReason(playState, sheet);
  if (incapacityReason && (actionType !== 'free' || playState.lifeStatus === 'dead')) return incapacityReason;
  if (action.unmetReason) return action.unmetReason;
  if (summonId && sheet.flags.noSpellcasting) return `No spellcasting: ${sheet.flags.noSpellcasting}`;
  if (requiresEmptyResourceId && getResourceCount(playState, sheet, requiresEmptyResourceId).remaining > 0) {
    return `Only with no ${findResource(sheet, requiresEmptyResourceId)?.name} left`;
  }
  const costReason = costs.map((cost) => getCostBlockReason(playState, sheet, cost)).find(Boolean);
  return costReason ?? getNoBenefitReason(playState, sheet, action.definition);
}

/** A roll with dice is left to the player, who applies its result. */
function applyFixedRoll(playState: PlayState, sheet: Sheet, roll: ResolvedRoll): PlayState {
  if (roll.dice || !isRestorativeRoll(roll)) return playState;
  return roll.kind === 'healing' ? applyHealing(playState, sheet, roll.bonus) : setTemporaryHp(playState, roll.bonus);
}

/** Returns `undefined` when the action summons nothing. */
export function findActionSummon(playState: PlayState, sheet: Sheet, input: ActionInput): SummonCasting | undefined {
  const action = findAction(sheet, input.actionId);
  if (!action?.definition.summonId) return undefined;
  const slotLevel = input.slot ? getSlotPool(playState, sheet, input.slot).level : 1;
  return {
    summonId: action.definition.summonId,
    slotLevel,
    spellAbility: action.spellAbility,
    classId: action.classId,
  };
}

/** Pays every cost and applies every gain, or returns `playState` itself when any of them is illegal. */
export function performAction(playState: PlayState, sheet: Sheet, input: ActionInput): PlayState {
  const action = findAction(sheet, input.actionId);
  if (!action || getActionBlockReason(playState, sheet, action)) return playState;
  if (action.forms && !action.forms.some(({ id }) => id === input.variantId)) return playState;

  const { definition, spellAbility } = action;
  const { chosenAmount: spentAmount, recoveredSlotLevels } = input;
  const slotLevel = input.slot && getSlotPool(playState, sheet, input.slot).level;
  const gainContext = { slotLevel, spentAmount, spellAbility, recoveredSlotLevels };
  let nextState: PlayState | undefined = { ...playState };
  for (const cost of definition.costs ?? []) nextState &&= payActionCost(nextState, sheet, cost, input);
  for (const gain of definition.gains ?? []) nextState &&= applyActionGain(nextState, sheet, gain, gainContext);
  const casting = findActionSummon(playState, sheet, input);
  if (casting) nextState &&= summonCompanions(nextState, sheet, casting, input.creatureIds);
  if (!nextState) return playState;

  for (const roll of resolveActionRolls(action, sheet, slotLevel, spentAmount)) {
    if (roll.isSelf || input.targetsSelf) nextState = applyFixedRoll(nextState, sheet, roll);
  }
  if (!definition.activeEffect) return nextState;
  const variantId = input.variantId ?? definition.activeEffect.variants?.[0]?.id;
  return startActiveEffect(nextState, { id: definition.id, sourceKind: 'action', slotLevel, variantId, spellAbility });
}
