import { createDice, getModifier } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { FOCUS_POINTS, MARTIAL_ARTS_DIE } from '@/data/content/classes/monk';
import type { Subclass } from '@/types/character-option';

const WHOLENESS_OF_BODY = createCounter(
  'monk/wholeness-of-body',
  'Wholeness of Body',
  getModifier('wis', { minimum: 1 }),
  'long',
);

export const warriorOfTheOpenHand: Subclass = {
  id: 'warrior-of-the-open-hand',
  classId: 'monk',
  name: 'Warrior of the Open Hand',
  source: 'official',
  summary: 'A bare-handed master who shoves, trips and heals through focus.',
  alwaysPrepared: [],
  features: createFeatures('warrior-of-the-open-hand', [
    {
      level: 3,
      name: 'Open Hand Technique',
      text: `Each Flurry of Blows hit can add one effect:

- **Addle:** the target makes no [Opportunity Attacks](rule:opportunity-attacks) until its next turn starts.
- **Push (Strength save):** on a failure, you move it up to 15 feet away from you.
- **Topple (Dexterity save):** on a failure, it falls [Prone](rule:prone).`,
      actions: [
        {
          id: 'open-hand-addle',
          name: 'Open Hand: Addle',
          actionType: 'free',
          isRider: true,
          summary: 'On a Flurry hit, stop Opportunity Attacks until its next turn.',
        },
        {
          id: 'open-hand-push',
          name: 'Open Hand: Push',
          actionType: 'free',
          isRider: true,
          summary: 'On a Flurry hit, push the target up to 15 feet.',
          save: { ability: 'str', dcAbility: 'wis' },
        },
        {
          id: 'open-hand-topple',
          name: 'Open Hand: Topple',
          actionType: 'free',
          isRider: true,
          summary: 'On a Flurry hit, knock the target Prone.',
          save: { ability: 'dex', dcAbility: 'wis' },
        },
      ],
    },
    {
      level: 6,
      name: 'Wholeness of Body',
      text: `As a [Bonus Action](rule:bonus-action), heal yourself by one Martial Arts die + your Wisdom modifier (at least 1 Hit Point).

**Uses:** your Wisdom modifier (at least 1) per [Long Rest](rule:long-rest).`,
      resources: [WHOLENESS_OF_BODY],
      actions: [
        {
          id: 'wholeness-of-body',
          name: 'Wholeness of Body',
          actionType: 'bonus',
          summary: 'Heal yourself.',
          costs: [createCost(WHOLENESS_OF_BODY)],
          rolls: [{ kind: 'healing', dice: MARTIAL_ARTS_DIE, bonus: getModifier('wis'), isSelf: true }],
        },
      ],
    },
    {
      level: 11,
      name: 'Fleet Step',
      text: 'Right after any other [Bonus Action](rule:bonus-action), you can use Step of the Wind as well.',
      actions: [
        {
          id: 'fleet-step',
          name: 'Fleet Step',
          actionType: 'free',
          summary: 'Use Step of the Wind right after a different Bonus Action.',
        },
      ],
    },
    {
      level: 17,
      name: 'Quivering Palm',
      text: `Spend 4 Focus Points when an [Unarmed Strike](rule:unarmed-strike) hits a creature to plant undetectable vibrations in it. They last one day per Monk level and do nothing until you trigger them.

- **Triggering them:** take an action, or give up one attack of the [Attack](rule:attack) action on your turn. You must both be on the same plane, and the vibrations then end.
- **Constitution save:** 10d12 Force damage, or half on a success.
- **Limit:** one creature at a time. You can release it unharmed (no action).`,
      actions: [
        {
          id: 'quivering-palm',
          name: 'Quivering Palm',
          actionType: 'free',
          isRider: true,
          summary: 'On an Unarmed Strike hit, plant lethal vibrations.',
          costs: [createCost(FOCUS_POINTS, 4)],
        },
        {
          id: 'trigger-quivering-palm',
          name: 'Trigger Quivering Palm',
          actionType: 'action',
          summary: 'End the vibrations with an action or in place of one attack. Half on a save.',
          save: { ability: 'con', dcAbility: 'wis' },
          rolls: [{ kind: 'damage', dice: createDice(10, 12), damageTypes: ['force'] }],
        },
      ],
    },
  ]),
};
