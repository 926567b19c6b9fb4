import uniqBy from 'lodash/uniqBy';

import type { Sheet, SheetAction } from '@/types/sheet';

export type TurnFilter = 'all' | 'action' | 'bonus' | 'reaction';

type TurnOptions = Pick<Sheet, 'attacks' | 'actions' | 'spells'>;

/** A Light weapon's extra attack needs a second Light weapon, and an Opportunity Attack needs a melee attack. */
function filterAttacks({ attacks }: Sheet, filter: TurnFilter): Sheet['attacks'] {
  if (filter === 'reaction') return attacks.filter(({ weapon }) => !weapon?.isRanged);
  if (filter !== 'bonus') return attacks;
  const lightAttacks = attacks.filter(({ lightAttackDamage }) => lightAttackDamage);
  return lightAttacks.length > 1 ? lightAttacks : [];
}

/** What the character can do with one part of their turn. Riders come with any attack. */
export function filterTurnOptions(sheet: Sheet, filter: TurnFilter): TurnOptions {
  if (filter === 'all') return sheet;
  const attacks = filterAttacks(sheet, filter);
  return {
    attacks,
    actions: sheet.actions.filter(
      ({ definition }) =>
        definition.actionType === filter ||
        (definition.isRider && definition.actionType === 'free' && attacks.length > 0),
    ),
    spells: sheet.spells.filter(({ spell, status }) => spell.castingKind === filter && status !== 'spellbook'),
  };
}

/** The riders that add damage to a hit at no cost. Of those that share a roll's label, the first stands for all. */
export function listFreeRiders({ actions }: Sheet): SheetAction[] {
  const riders = actions.filter(
    ({ definition, rolls, unmetReason }) =>
      definition.isRider && !definition.costs?.length && !unmetReason && rolls[0]?.kind === 'damage',
  );
  return uniqBy(riders, ({ definition, rolls }) => rolls[0].label ?? definition.id);
}
