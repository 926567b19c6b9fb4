import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExpertiseFeature,
  createFeatures,
  createSubclassFeature,
  createSwappableMasteryFeature,
  createEvasionFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { NO_SPELLCASTING } from '@/data/content/classes/builders/spellcasting';
import { createColumn } from '@/data/content/classes/builders/tables';
import {
  createLanguageChoice,
  createProficiencies,
  createSkillChoice,
  listItems,
} from '@/data/content/classes/builders/training';
import { createCunningStrike, createSneakAttackRoll } from '@/data/content/classes/sneak-attack';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceDef } from '@/types/feature';
import type { SkillId } from '@/types/game';

const CLASS_SKILL_IDS: SkillId[] = [
  'acrobatics',
  'athletics',
  'deception',
  'insight',
  'intimidation',
  'investigation',
  'perception',
  'persuasion',
  'sleight-of-hand',
  'stealth',
];
const SUGGESTED_SKILL_IDS: SkillId[] = [
  'stealth',
  'sleight-of-hand',
  'perception',
  'investigation',
  'acrobatics',
  'deception',
];

const STROKE_OF_LUCK = createCounter('rogue/stroke-of-luck', 'Stroke of Luck', 1, 'short');

function createClassSkillChoice(count: number): ChoiceDef {
  return createSkillChoice({
    id: 'rogue/skills',
    name: 'Rogue Skills',
    count,
    skillIds: CLASS_SKILL_IDS,
    suggestedSkillIds: SUGGESTED_SKILL_IDS,
  });
}

export const rogue: ClassDef = {
  id: 'rogue',
  name: 'Rogue',
  source: 'official',
  summary: 'A stealthy expert who turns one well-placed hit into heavy damage.',
  hitDie: 8,
  primaryAbility: ['dex'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['dex', 'int', 'con', 'str', 'wis', 'cha'],
  startingTraining: {
    effects: createProficiencies(
      'save.dex',
      'save.int',
      'weapon.simple',
      'weapon.martial-finesse',
      'weapon.martial-light',
      'tool.thieves-tools',
      'armor.light',
    ),
    choices: [createClassSkillChoice(4)],
  },
  multiclassTraining: {
    effects: createProficiencies('tool.thieves-tools', 'armor.light'),
    choices: [createClassSkillChoice(1)],
  },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({
        'leather-armor': 1,
        dagger: 2,
        shortsword: 1,
        shortbow: 1,
        arrows: 20,
        quiver: 1,
        'thieves-tools': 1,
        'burglars-pack': 1,
      }),
      gp: 8,
    },
    { id: 'b', items: [], gp: 100 },
  ],
  ...NO_SPELLCASTING,
  suggestedSpellIds: [],
  tableColumns: [
    createColumn(
      'Sneak Attack',
      (level) => Math.ceil(level / 2),
      (diceCount) => `${diceCount}d6`,
    ),
  ],
  features: createFeatures('rogue', [
    createExpertiseFeature('rogue', 1, SUGGESTED_SKILL_IDS),
    {
      level: 1,
      name: 'Sneak Attack',
      text: `Once per turn, add damage when an attack roll with a [Finesse](rule:finesse-property) or Ranged weapon hits a creature. One of these must be true:

- The roll had [Advantage](rule:advantage).
- The roll had no [Disadvantage](rule:disadvantage), and an ally who isn't [Incapacitated](rule:incapacitated) is within 5 feet of the target.

**Damage:** 1d6 of the weapon's type, plus 1d6 at every odd Rogue level after the first.`,
      actions: [
        {
          id: 'sneak-attack',
          name: 'Sneak Attack',
          actionType: 'free',
          isRider: true,
          summary: 'Once per turn, on a Finesse or Ranged hit with Advantage or an ally beside the target.',
          rolls: [createSneakAttackRoll()],
        },
      ],
    },
    {
      level: 1,
      name: "Thieves' Cant",
      text: "Learn Thieves' Cant and one more language, standard or rare.",
      effects: createProficiencies('language.thieves-cant'),
      choices: [createLanguageChoice('rogue/language', 'Rogue Language', 1, ['undercommon', 'goblin', 'halfling'])],
    },
    createSwappableMasteryFeature('rogue', ['dagger', 'shortbow', 'shortsword', 'rapier']),
    {
      level: 2,
      name: 'Cunning Action',
      text: '[Dash](rule:dash), [Disengage](rule:disengage) or [Hide](rule:hide) as a [Bonus Action](rule:bonus-action) on your turn.',
      actions: [
        { id: 'cunning-action', name: 'Cunning Action', actionType: 'bonus', summary: 'Dash, Disengage or Hide.' },
      ],
    },
    createSubclassFeature('Rogue', 'thief'),
    {
      level: 3,
      name: 'Steady Aim',
      text: `If you haven't moved this turn, a [Bonus Action](rule:bonus-action) gives [Advantage](rule:advantage) to your next attack roll in it. Your Speed is then 0 for the rest of the turn.`,
      actions: [
        {
          id: 'steady-aim',
          name: 'Steady Aim',
          actionType: 'bonus',
          summary: "Advantage on your next attack this turn, if you don't move at all.",
        },
      ],
    },
    ...createAbilityScoreFeatures('rogue', [4, 8, 10, 12, 16]),
    {
      level: 5,
      name: 'Cunning Strike',
      text: `Give up Sneak Attack dice, before rolling them, to add one effect right after the damage. Saves have a DC of 8 + your Dexterity modifier + your Proficiency Bonus.

- **Poison (1d6), Constitution save:** on a failure, [Poisoned](rule:poisoned) for 1 minute. The target saves again as each of its turns ends, and a success frees it. You must be carrying a Poisoner's Kit.
- **Trip (1d6), Dexterity save:** on a failure, a Large or smaller target falls [Prone](rule:prone).
- **Withdraw (1d6):** move up to half your Speed at once, provoking no [Opportunity Attacks](rule:opportunity-attacks).`,
      actions: [
        createCunningStrike({
          id: 'poison',
          name: 'Poison',
          diceCost: 1,
          saveAbility: 'con',
          summary: "Poisoned for 1 minute. Needs a Poisoner's Kit.",
        }),
        createCunningStrike({
          id: 'trip',
          name: 'Trip',
          diceCost: 1,
          saveAbility: 'dex',
          summary: 'A Large or smaller target falls Prone.',
        }),
        createCunningStrike({
          id: 'withdraw',
          name: 'Withdraw',
          diceCost: 1,
          summary: 'Move half your Speed without Opportunity Attacks.',
        }),
      ],
    },
    {
      level: 5,
      name: 'Uncanny Dodge',
      text: `Use your [Reaction](rule:reaction) to take half damage, rounded down, from an attack roll that hits you. You must be able to see the attacker.`,
      actions: [
        {
          id: 'uncanny-dodge',
          name: 'Uncanny Dodge',
          actionType: 'reaction',
          summary: 'Halve the damage of a hit from an attacker you can see.',
        },
      ],
    },
    createExpertiseFeature('rogue', 6, SUGGESTED_SKILL_IDS),
    createEvasionFeature('rogue'),
    {
      level: 7,
      name: 'Reliable Talent',
      text: 'On an [ability check](rule:ability-check) with a skill or tool that you are proficient in, any d20 below 10 can count as 10.',
      effects: [{ op: 'flag', target: 'reliableTalent' }],
    },
    {
      level: 11,
      name: 'Improved Cunning Strike',
      text: 'One Sneak Attack can now carry two Cunning Strike effects. Give up the dice for both.',
    },
    {
      level: 14,
      name: 'Devious Strikes',
      text: `Cunning Strike gains three more effects.

- **Daze (2d6), Constitution save:** on a failure, the target's next turn allows just one of a move, an action or a [Bonus Action](rule:bonus-action).
- **Knock Out (6d6), Constitution save:** on a failure, [Unconscious](rule:unconscious) for 1 minute or until it takes any damage. It saves again as each of its turns ends, and a success wakes it.
- **Obscure (3d6), Dexterity save:** on a failure, [Blinded](rule:blinded) until its next turn ends.`,
      actions: [
        createCunningStrike({
          id: 'daze',
          name: 'Daze',
          diceCost: 2,
          saveAbility: 'con',
          summary: 'Its next turn is one move, action or Bonus Action.',
        }),
        createCunningStrike({
          id: 'knock-out',
          name: 'Knock Out',
          diceCost: 6,
          saveAbility: 'con',
          summary: 'Unconscious for 1 minute or until damaged.',
        }),
        createCunningStrike({
          id: 'obscure',
          name: 'Obscure',
          diceCost: 3,
          saveAbility: 'dex',
          summary: 'Blinded until its next turn ends.',
        }),
      ],
    },
    {
      level: 15,
      name: 'Slippery Mind',
      text: 'Become proficient in Wisdom and Charisma saves.',
      effects: createProficiencies('save.wis', 'save.cha'),
    },
    {
      level: 18,
      name: 'Elusive',
      text: 'Attack rolls against you never have [Advantage](rule:advantage), except while you are [Incapacitated](rule:incapacitated).',
    },
    createEpicBoonFeature('rogue', 'Boon of the Night Spirit'),
    {
      level: 20,
      name: 'Stroke of Luck',
      text: `Change the roll of a failed [D20 Test](rule:d20-test) to a 20.

**Uses:** one per [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest).`,
      resources: [STROKE_OF_LUCK],
      actions: [
        {
          id: 'stroke-of-luck',
          name: 'Stroke of Luck',
          actionType: 'free',
          summary: 'Turn a failed D20 Test into a 20.',
          costs: [createCost(STROKE_OF_LUCK)],
        },
      ],
    },
  ]),
};
