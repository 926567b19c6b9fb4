import { listAllEffects } from '@/rules/play/active-effects';
import type { ActiveEffectDef, Effect } from '@/types/effect';
import type { Spell } from '@/types/spell';

function isBenefit(effect: Effect): boolean {
  switch (effect.op) {
    case 'disadvantage':
    case 'autoFail':
    case 'vulnerability':
    case 'override':
    case 'flag':
      return false;
    case 'bonusDie':
      return !effect.isPenalty;
    case 'add':
      return typeof effect.value !== 'number' || effect.value > 0;
    case 'multiply':
      return typeof effect.value !== 'number' || effect.value > 1;
    default:
      return true;
  }
}

/** Whether the effect gives its target a benefit, and no condition other than Invisible. */
export function isHelpfulEffect(activeEffect: ActiveEffectDef): boolean {
  const { conditions = [] } = activeEffect;
  if (conditions.length > 0) return conditions.every((conditionId) => conditionId === 'invisible');
  return listAllEffects(activeEffect).some(isBenefit);
}

export function isCastOnSelfOnly({ range }: Spell): boolean {
  return range.startsWith('Self');
}

/** Whether the effect changes nothing by itself, and only lists what applies in a circumstance. */
export function isReminderEffect(activeEffect: ActiveEffectDef): boolean {
  return !activeEffect.conditions?.length && listAllEffects(activeEffect).every(({ circumstance }) => circumstance);
}

/** A spell that forces a save is aimed at others, so its caster gets only a helpful reminder (Conjure Animals). */
export function isCastOnSelfByDefault(spell: Spell): boolean {
  const { activeEffect, cannotTargetCaster, save } = spell;
  if (!activeEffect || cannotTargetCaster) return false;
  if (isCastOnSelfOnly(spell)) return true;
  if (save !== undefined) return isHelpfulEffect(activeEffect) && isReminderEffect(activeEffect);
  return isHelpfulEffect(activeEffect) || isReminderEffect(activeEffect);
}
