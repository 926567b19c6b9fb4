import { performAction } from '@/rules/play/actions';
import { applyDamage, type DamageOptions } from '@/rules/play/hit-points';
import type { PlayState } from '@/types/play-state';
import type { Sheet, SheetAction } from '@/types/sheet';

export interface RescuableDamageOptions extends DamageOptions {
  /** An entry of `listSelfRescueActions` to use if the damage drops the character to 0 HP. */
  rescueActionId?: string;
}

/** The actions that can keep a character from 0 HP: a fixed healing of oneself that takes no action. */
export function listSelfRescueActions({ actions }: Sheet): SheetAction[] {
  return actions.filter(
    ({ definition: { actionType, requires = [] }, rolls }) =>
      actionType === 'free' &&
      !requires.includes('notIncapacitated') &&
      rolls.some(({ kind, isSelf, dice }) => kind === 'healing' && isSelf && !dice),
  );
}

/** A rescued character never falls Unconscious, so their concentration and active effects continue. */
export function applyRescuableDamage(
  playState: PlayState,
  sheet: Sheet,
  damageAmount: number,
  options: RescuableDamageOptions,
): PlayState {
  const damagedState = applyDamage(playState, sheet, damageAmount, options);
  if (!options.rescueActionId || playState.hp === 0 || damagedState.lifeStatus !== 'dying') return damagedState;
  const emptyState = { ...playState, hp: 0, tempHp: damagedState.tempHp };
  const rescuedState = performAction(emptyState, sheet, { actionId: options.rescueActionId });
  return rescuedState.hp > 0 ? rescuedState : damagedState;
}
