import isEqual from 'lodash/isEqual';

import type { SummonCasting } from '@/rules/creatures/summons';
import { isEmptyVariant, startActiveEffect } from '@/rules/play/active-effects';
import { summonCompanions } from '@/rules/play/companions';
import { endConcentration } from '@/rules/play/concentration';
import type { UseCount } from '@/rules/play/counts';
import { getIncapacityReason } from '@/rules/play/life-status';
import { adjustResource, getResourceCount } from '@/rules/play/resources';
import { adjustSlots, getSlotName, listSlotPools, type SlotPool, type SlotRef } from '@/rules/play/slots';
import type { PlayState } from '@/types/play-state';
import type { CastableSpell, Sheet } from '@/types/sheet';
import type { Spell } from '@/types/spell';

export type SpellPayment = SlotRef | { kind: 'cantrip' } | { kind: 'ritual' } | { kind: 'free'; resourceId?: string };

/** `label` and `disabledReason` are in the player's words. */
export interface CastOption {
  payment: SpellPayment;
  label: string;
  /** The level at which the spell takes effect. */
  slotLevel: number;
  /** Absent when the option is unlimited. */
  count?: UseCount;
  disabledReason?: string;
}

export interface CastInput {
  /** The id of an entry of `sheet.spells`. */
  castableId: string;
  payment: SpellPayment;
  /** Switches on the spell's active effect for this character. */
  targetsSelf?: boolean;
  variantId?: string;
  /** One entry for each creature that the spell summons. */
  creatureIds?: string[];
}

/** Why the character cannot cast `spell` however it is paid for. */
export function getCastBlockReason(
  playState: Pick<PlayState, 'lifeStatus'>,
  sheet: Sheet,
  spell: Spell,
): string | undefined {
  const { noSpellcasting, noConcentration } = sheet.flags;
  const incapacityReason = getIncapacityReason(playState, sheet);
  if (incapacityReason) return incapacityReason;
  if (noSpellcasting) return `No spellcasting: ${noSpellcasting}`;
  if (sheet.form && (spell.components.costGp || spell.components.isConsumed)) {
    return `No costly or consumed materials: ${sheet.form.actionName}`;
  }
  return spell.concentration && noConcentration ? `No Concentration: ${noConcentration}` : undefined;
}

export function replacesConcentration(playState: PlayState, spell: Spell): boolean {
  return spell.concentration && playState.concentratingOn !== undefined;
}

/** Whether the player must answer something first. Only a cantrip can do without. */
export function needsCastInput(playState: PlayState, spell: Spell): boolean {
  return spell.level > 0 || Boolean(spell.activeEffect?.variants?.length) || replacesConcentration(playState, spell);
}

/** The level of the slot that `payment` spends, or `undefined` when it spends none. */
export function getPaymentLevel(sheet: Sheet, payment: SpellPayment): number | undefined {
  if (payment.kind === 'pact') return sheet.pactSlots.level;
  return payment.kind === 'slot' ? payment.level : undefined;
}

/** The level of the character's cheapest cast of the spell, which for a pact caster is the level of their slots. */
export function getLowestCastLevel(sheet: Sheet, { spell, canUseSlots, freeUses }: CastableSpell): number {
  const castsAtOwnLevel = spell.level === 0 || !canUseSlots || freeUses.length > 0 || sheet.spellSlots[spell.level] > 0;
  return castsAtOwnLevel ? spell.level : Math.max(spell.level, sheet.pactSlots.level);
}

function listFreeOptions(playState: PlayState, sheet: Sheet, { spell, freeUses }: CastableSpell): CastOption[] {
  return freeUses.map(({ sourceLabel, resourceId }) => {
    const count = resourceId === undefined ? undefined : getResourceCount(playState, sheet, resourceId);
    return {
      payment: resourceId === undefined ? { kind: 'free' } : { kind: 'free', resourceId },
      label: `Free use (${sourceLabel})`,
      slotLevel: spell.level,
      count,
      disabledReason: count?.remaining === 0 ? 'No uses left' : undefined,
    };
  });
}

function getSlotDisabledReason(pool: SlotPool, castable: CastableSpell): string | undefined {
  if (castable.status === 'spellbook') return 'Not prepared';
  if (pool.level < castable.spell.level) return 'Below the level of the spell';
  return pool.remaining === 0 ? 'No slots left' : undefined;
}

/** Lower spell slots are omitted. A lower pact slot is listed, because its level is easy to forget. */
function listSlotOptions(playState: PlayState, sheet: Sheet, castable: CastableSpell): CastOption[] {
  if (!castable.canUseSlots) return [];
  return listSlotPools(playState, sheet)
    .filter(({ slot, level }) => slot.kind === 'pact' || level >= castable.spell.level)
    .map((pool) => ({
      payment: pool.slot,
      label: getSlotName(pool),
      slotLevel: Math.max(pool.level, castable.spell.level),
      count: { remaining: pool.remaining, max: pool.max },
      disabledReason: getSlotDisabledReason(pool, castable),
    }));
}

function listPaymentOptions(playState: PlayState, sheet: Sheet, castable: CastableSpell): CastOption[] {
  const { spell } = castable;
  if (spell.level === 0) return [{ payment: { kind: 'cantrip' }, label: 'Cantrip', slotLevel: 0 }];
  const ritualOptions: CastOption[] = spell.ritual
    ? [{ payment: { kind: 'ritual' }, label: 'Ritual (10 minutes longer)', slotLevel: spell.level }]
    : [];
  return [
    ...listFreeOptions(playState, sheet, castable),
    ...ritualOptions,
    ...listSlotOptions(playState, sheet, castable),
  ];
}

/** Every way to pay for `castable`, cheapest first. An illegal option has a `disabledReason`. */
export function listCastOptions(playState: PlayState, sheet: Sheet, castable: CastableSpell): CastOption[] {
  const blockReason = getCastBlockReason(playState, sheet, castable.spell);
  return listPaymentOptions(playState, sheet, castable).map((option) => ({
    ...option,
    disabledReason: blockReason ?? option.disabledReason,
  }));
}

export function findCastable(sheet: Sheet, castableId: string): CastableSpell | undefined {
  return sheet.spells.find(({ id }) => id === castableId);
}

function findCastOption(playState: PlayState, sheet: Sheet, input: CastInput): CastOption | undefined {
  const castable = findCastable(sheet, input.castableId);
  const options = castable ? listCastOptions(playState, sheet, castable) : [];
  return options.find(({ payment }) => isEqual(payment, input.payment));
}

/** Returns `undefined` when the cast summons nothing. */
export function findSpellSummon(playState: PlayState, sheet: Sheet, input: CastInput): SummonCasting | undefined {
  const castable = findCastable(sheet, input.castableId);
  const option = findCastOption(playState, sheet, input);
  if (!castable?.spell.summonId || !option) return undefined;
  return {
    summonId: castable.spell.summonId,
    slotLevel: option.slotLevel,
    spellAbility: castable.ability,
    classId: castable.classId,
    isOwnConcentration: castable.spell.concentration,
  };
}

function paySpellCost(playState: PlayState, sheet: Sheet, payment: SpellPayment): PlayState {
  if (payment.kind === 'slot' || payment.kind === 'pact') return adjustSlots(playState, sheet, payment, -1);
  if (payment.kind === 'free' && payment.resourceId) return adjustResource(playState, sheet, payment.resourceId, -1);
  return { ...playState };
}

/** Returns `playState` itself when the cast is illegal, and a new object otherwise, even if nothing was spent. */
export function castSpell(playState: PlayState, sheet: Sheet, input: CastInput): PlayState {
  const castable = findCastable(sheet, input.castableId);
  const option = findCastOption(playState, sheet, input);
  if (!castable || !option || option.disabledReason) return playState;

  const { spell } = castable;
  const paidState = paySpellCost(playState, sheet, option.payment);
  const castState = spell.concentration
    ? { ...endConcentration(paidState), concentratingOn: spell.id, concentrationSlotLevel: option.slotLevel }
    : paidState;
  const casting = findSpellSummon(playState, sheet, input);
  const nextState = casting ? summonCompanions(castState, sheet, casting, input.creatureIds) : castState;
  if (!nextState) return playState;
  if (!spell.activeEffect || !input.targetsSelf) return nextState;
  const variantId = input.variantId ?? spell.activeEffect.variants?.[0]?.id;
  if (!spell.concentration && isEmptyVariant(spell.activeEffect, variantId)) return nextState;
  return startActiveEffect(nextState, {
    id: spell.id,
    sourceKind: 'spell',
    slotLevel: option.slotLevel,
    variantId,
    spellAbility: castable.ability,
    isOwnConcentration: spell.concentration,
  });
}
