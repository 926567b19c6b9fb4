import type { ActiveEffectDef, Amount } from '@/types/effect';
import type { ActiveEffect, PlayState } from '@/types/play-state';
import type { Sheet, SheetActiveEffect } from '@/types/sheet';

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

/** Ends the effects whose entry in `sheet` matches `shouldEnd`. */
export function endMatchingEffects(
  playState: PlayState,
  sheet: Sheet,
  shouldEnd: (effect: SheetActiveEffect) => boolean,
): PlayState {
  const endingIds = sheet.activeEffects.filter(shouldEnd).map(({ id }) => id);
  return removeActiveEffects(playState, ({ id }) => endingIds.includes(id));
}

function readsSlotLevel(amount: Amount): boolean {
  if (typeof amount === 'number') return false;
  return amount.from === 'sum' ? amount.parts.some(readsSlotLevel) : ['slotLevel', 'slotTable'].includes(amount.from);
}

/** Whether a higher slot changes the numbers that the effect gives its target. */
export function scalesWithSlotLevel({ effects, variants = [] }: ActiveEffectDef): boolean {
  const allEffects = [...effects, ...variants.flatMap((variant) => variant.effects)];
  return allEffects.some((effect) => 'value' in effect && readsSlotLevel(effect.value));
}
