import type { ActiveEffectDef, Amount, Effect } from '@/types/effect';
import type { ActiveEffect, PlayState } from '@/types/play-state';
import type { Sheet } from '@/types/sheet';

/** An effect never stacks with itself, so it replaces an earlier one of the same id. */
export function startActiveEffect(playState: PlayState, effect: ActiveEffect): PlayState {
  if (playState.lifeStatus === 'dead') return playState;
  const otherEffects = playState.activeEffects.filter(({ id }) => id !== effect.id);
  return { ...playState, activeEffects: [...otherEffects, effect] };
}

export function removeActiveEffects(playState: PlayState, shouldEnd: (effect: ActiveEffect) => boolean): PlayState {
  if (!playState.activeEffects.some(shouldEnd)) return playState;
  return { ...playState, activeEffects: playState.activeEffects.filter((effect) => !shouldEnd(effect)) };
}

/** Concentration continues, because the spell may have other targets. */
export function endActiveEffect(playState: PlayState, effectId: string): PlayState {
  return removeActiveEffects(playState, ({ id }) => id === effectId);
}

/** Also looks among the character's actions and spells, so that a sheet derived without a play state is enough. */
function findEffectDefinition(sheet: Sheet, { id }: ActiveEffect): ActiveEffectDef | undefined {
  return (
    sheet.activeEffects.find((effect) => effect.id === id)?.definition ??
    sheet.actions.find(({ definition }) => definition.id === id)?.definition.activeEffect ??
    sheet.spells.find(({ spell }) => spell.id === id)?.spell.activeEffect
  );
}

/** Ends the effects that match `shouldEnd`. `definition` is `undefined` for an effect that `sheet` does not know. */
export function endMatchingEffects(
  playState: PlayState,
  sheet: Sheet,
  shouldEnd: (definition: ActiveEffectDef | undefined, effect: ActiveEffect) => boolean,
): PlayState {
  return removeActiveEffects(playState, (effect) => shouldEnd(findEffectDefinition(sheet, effect), effect));
}

/** Ends the effects that last until the start of the character's next turn. */
export function startTurn(playState: PlayState, sheet: Sheet): PlayState {
  const endingIds = sheet.activeEffects.filter(({ definition }) => definition.endsNextTurn).map(({ id }) => id);
  return removeActiveEffects(playState, ({ id }) => endingIds.includes(id));
}

/** The effects of `activeEffect` and of all its variants. */
export function listAllEffects({ effects, variants = [] }: ActiveEffectDef): Effect[] {
  return [...effects, ...variants.flatMap((variant) => variant.effects)];
}

/** Whether the variant `variantId` leaves its target with no effect and no condition. */
export function isEmptyVariant({ effects, conditions = [], variants }: ActiveEffectDef, variantId?: string): boolean {
  const variant = variants?.find(({ id }) => id === variantId);
  return variant !== undefined && effects.length + conditions.length + variant.effects.length === 0;
}

function readsSlotLevel(amount: Amount): boolean {
  if (typeof amount === 'number') return false;
  return amount.from === 'sum' ? amount.parts.some(readsSlotLevel) : ['slotLevel', 'slotTable'].includes(amount.from);
}

/** Whether a higher slot changes the numbers that the effect gives its target. */
export function scalesWithSlotLevel(activeEffect: ActiveEffectDef): boolean {
  return listAllEffects(activeEffect).some((effect) => 'value' in effect && readsSlotLevel(effect.value));
}
