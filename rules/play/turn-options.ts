import type { ActionDef } from '@/types/feature';
import type { Sheet } from '@/types/sheet';

export type TurnFilter = 'all' | 'action' | 'bonus' | 'reaction';

type TurnOptions = Pick<Sheet, 'attacks' | 'actions' | 'spells'>;

/** A Reaction makes one melee attack, and a Bonus Action makes the Light property's extra attack. */
function filterAttacks({ attacks }: Sheet, filter: TurnFilter): Sheet['attacks'] {
  if (filter === 'reaction') {
    return attacks
      .filter(({ weapon, formAction }) => !weapon?.isRanged && formAction?.attack?.kind !== 'ranged')
      .map((attack) => ({ ...attack, attackCount: 1 }));
  }
  if (filter !== 'bonus') return attacks;
  return attacks.flatMap((attack) =>
    attack.lightAttackDamage ? [{ ...attack, damage: attack.lightAttackDamage, attackCount: 1 }] : [],
  );
}

/** What the character can do with one part of their turn. Riders come with any attack. */
export function filterTurnOptions(sheet: Sheet, filter: TurnFilter): TurnOptions {
  if (filter === 'all') return sheet;
  const attacks = filterAttacks(sheet, filter);
  const isOffered = ({ actionType, isRider }: ActionDef): boolean =>
    actionType === filter || (isRider === true && actionType === 'free' && attacks.length > 0);
  return {
    attacks,
    actions: sheet.actions.filter(({ definition }) => isOffered(definition)),
    spells: sheet.spells.filter(({ spell, status }) => spell.castingKind === filter && status !== 'spellbook'),
  };
}

/** Whether a player reaches for the action in the middle of a fight. The others restore resources or are reminders. */
export function isCombatAction({ actionType, costs = [], gains = [], activeEffect }: ActionDef): boolean {
  if (gains.length > 0) return false;
  return actionType !== 'free' || costs.length > 0 || activeEffect !== undefined;
}
