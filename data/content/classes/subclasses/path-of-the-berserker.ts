import { RAGE, RAGE_DAMAGE } from '@/data/content/classes/barbarian';
import { createDice } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import type { Subclass } from '@/types/character-option';

const INTIMIDATING_PRESENCE = createCounter('barbarian/intimidating-presence', 'Intimidating Presence', 1, 'long');

export const pathOfTheBerserker: Subclass = {
  id: 'path-of-the-berserker',
  classId: 'barbarian',
  name: 'Path of the Berserker',
  source: 'official',
  summary: 'Pure fury, with more damage, no fear and a blow for every blow.',
  alwaysPrepared: [],
  features: createFeatures('path-of-the-berserker', [
    {
      level: 3,
      name: 'Frenzy',
      text: `When you use Reckless Attack during a Rage, your first Strength attack to hit on that turn deals extra damage.

**Damage:** one d6 per point of your Rage Damage bonus, of the weapon's or [Unarmed Strike](rule:unarmed-strike)'s type.`,
      actions: [
        {
          id: 'frenzy',
          name: 'Frenzy',
          actionType: 'free',
          isRider: true,
          requires: ['active:rage', 'active:reckless-attack'],
          summary: 'On your first Strength hit of the turn, while raging and reckless.',
          rolls: [{ kind: 'damage', dice: createDice(RAGE_DAMAGE, 6) }],
        },
      ],
    },
    {
      level: 6,
      name: 'Mindless Rage',
      text: 'Starting a Rage ends [Charmed](rule:charmed) and [Frightened](rule:frightened) on you, and you have [Immunity](rule:immunity) to both until it is over.',
      effects: [
        { op: 'immunity', target: 'charmed', requires: ['active:rage'] },
        { op: 'immunity', target: 'frightened', requires: ['active:rage'] },
      ],
    },
    {
      level: 10,
      name: 'Retaliation',
      text: 'A creature that damages you from within 5 feet opens itself to your [Reaction](rule:reaction): one melee attack against it with a weapon or an [Unarmed Strike](rule:unarmed-strike).',
      actions: [
        {
          id: 'retaliation',
          name: 'Retaliation',
          actionType: 'reaction',
          summary: 'Make a melee attack against a creature within 5 feet that damaged you.',
        },
      ],
    },
    {
      level: 14,
      name: 'Intimidating Presence',
      text: `Terrify those around you as a [Bonus Action](rule:bonus-action).

- **Targets:** any creatures you pick in a 30-foot [Emanation](rule:emanation) from you.
- **Wisdom save** (DC 8 + your Strength modifier + your Proficiency Bonus): on a failure, [Frightened](rule:frightened) for 1 minute. A target saves again as each of its turns ends, and a success frees it.

**Uses:** one per [Long Rest](rule:long-rest). Spending a use of Rage (no action) restores it.`,
      resources: [INTIMIDATING_PRESENCE],
      actions: [
        {
          id: 'intimidating-presence',
          name: 'Intimidating Presence',
          actionType: 'bonus',
          summary: 'Frighten creatures you pick within 30 feet for 1 minute.',
          costs: [createCost(INTIMIDATING_PRESENCE)],
          save: { ability: 'wis', dcAbility: 'str' },
        },
        createRestoreAction(
          'restore-intimidating-presence',
          INTIMIDATING_PRESENCE,
          createCost(RAGE),
          'Spend a use of Rage to regain the use.',
        ),
      ],
    },
  ]),
};
