import { createDice } from '@/data/content/classes/builders/amounts';
import { createFeatures } from '@/data/content/classes/builders/features';
import { HUNTERS_MARK_ROLL } from '@/data/content/classes/ranger';
import type { Subclass } from '@/types/character-option';
import type { ChoiceOptionDef, FeatureDef } from '@/types/feature';

const PREY_OPTIONS: ChoiceOptionDef[] = [
  {
    id: 'colossus-slayer',
    name: 'Colossus Slayer',
    text: 'Once per turn, a weapon hit deals +1d8 damage to a creature that is below its Hit Point maximum.',
    actions: [
      {
        id: 'colossus-slayer',
        name: 'Colossus Slayer',
        actionType: 'free',
        isRider: true,
        summary: 'Once per turn, on a weapon hit against a wounded creature.',
        rolls: [{ kind: 'damage', dice: createDice(1, 8) }],
      },
    ],
  },
  {
    id: 'horde-breaker',
    name: 'Horde Breaker',
    text: "Once on each of your turns, follow a weapon attack with another from that weapon. The new target must be within 5 feet of the first, within the weapon's range, and one that you haven't attacked this turn.",
    actions: [
      {
        id: 'horde-breaker',
        name: 'Horde Breaker',
        actionType: 'free',
        summary: 'Once on your turn, also attack a new creature within 5 feet of your target.',
      },
    ],
  },
];

const TACTICS_OPTIONS: ChoiceOptionDef[] = [
  {
    id: 'escape-the-horde',
    name: 'Escape the Horde',
    text: 'Every [Opportunity Attack](rule:opportunity-attacks) on you is rolled with [Disadvantage](rule:disadvantage).',
  },
  {
    id: 'multiattack-defense',
    name: 'Multiattack Defense',
    text: 'Once a creature hits you with an attack roll, the rest of its attack rolls against you that turn have Disadvantage.',
  },
];

function createSwappableOptionFeature(
  level: number,
  name: string,
  choiceId: string,
  options: ChoiceOptionDef[],
): Omit<FeatureDef, 'id'> {
  return {
    level,
    name,
    text: `Pick one. You can switch after each [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest).

${options.map((option) => `- **${option.name}:** ${option.text}`).join('\n')}`,
    choices: [{ kind: 'option', id: choiceId, name, count: 1, options, suggested: options.map((option) => option.id) }],
  };
}

export const hunter: Subclass = {
  id: 'hunter',
  classId: 'ranger',
  name: 'Hunter',
  source: 'official',
  summary: 'A monster slayer who reads weaknesses and adapts tactics at every rest.',
  alwaysPrepared: [],
  features: createFeatures('hunter', [
    {
      level: 3,
      name: "Hunter's Lore",
      text: `You know every [Immunity](rule:immunity), [Resistance](rule:resistance) and [Vulnerability](rule:vulnerability) of a creature while your [Hunter's Mark](spell:hunters-mark) is on it, or that it has none.`,
    },
    createSwappableOptionFeature(3, "Hunter's Prey", 'ranger/hunters-prey', PREY_OPTIONS),
    createSwappableOptionFeature(7, 'Defensive Tactics', 'ranger/defensive-tactics', TACTICS_OPTIONS),
    {
      level: 11,
      name: "Superior Hunter's Prey",
      text: `Once per turn, damaging the target of your [Hunter's Mark](spell:hunters-mark) lets you deal the spell's extra damage to a second creature too. You must see it, and it must be within 30 feet of the first.`,
      actions: [
        {
          id: 'superior-hunters-prey',
          name: "Superior Hunter's Prey",
          actionType: 'free',
          isRider: true,
          summary: 'Once per turn, also damage a creature within 30 feet of your marked target.',
          rolls: [HUNTERS_MARK_ROLL],
        },
      ],
    },
    {
      level: 15,
      name: "Superior Hunter's Defense",
      text: 'Use your [Reaction](rule:reaction) as you take damage to gain [Resistance](rule:resistance) to its type. That covers this damage and lasts for the rest of the turn.',
      actions: [
        {
          id: 'superior-hunters-defense',
          name: "Superior Hunter's Defense",
          actionType: 'reaction',
          summary: 'Resist the damage you are taking, and its type for the rest of the turn.',
        },
      ],
    },
  ]),
};
