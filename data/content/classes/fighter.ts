import { createDice, getClassLevel, getLevelTable } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExtraAttackFeature,
  createFeatures,
  createFightingStyleChoice,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { NO_SPELLCASTING } from '@/data/content/classes/builders/spellcasting';
import { createColumn } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { ResourceDef } from '@/types/feature';

const SECOND_WIND_USES = { 1: 2, 4: 3, 10: 4 };
const MASTERY_COUNTS = { 1: 3, 4: 4, 10: 5, 16: 6 };

const SECOND_WIND: ResourceDef = {
  ...createCounter('fighter/second-wind', 'Second Wind', getLevelTable('fighter', SECOND_WIND_USES), 'long'),
  shortRestAmount: 1,
};
const ACTION_SURGE = createCounter(
  'fighter/action-surge',
  'Action Surge',
  getLevelTable('fighter', { 2: 1, 17: 2 }),
  'short',
);
const INDOMITABLE = createCounter(
  'fighter/indomitable',
  'Indomitable',
  getLevelTable('fighter', { 9: 1, 13: 2, 17: 3 }),
  'long',
);

export const fighter: ClassDef = {
  id: 'fighter',
  name: 'Fighter',
  source: 'official',
  summary: 'A master of every weapon and armor, and the easiest class to learn.',
  hitDie: 10,
  primaryAbility: ['str', 'dex'],
  primaryAbilityRule: 'any',
  suggestedAbilityOrder: ['str', 'dex', 'con', 'cha', 'wis', 'int'],
  startingTraining: {
    effects: createProficiencies(
      'save.str',
      'save.con',
      'weapon.simple',
      'weapon.martial',
      'armor.light',
      'armor.medium',
      'armor.heavy',
      'armor.shield',
    ),
    choices: [
      createSkillChoice({
        id: 'fighter/skills',
        name: 'Fighter Skills',
        count: 2,
        skillIds: [
          'acrobatics',
          'animal-handling',
          'athletics',
          'history',
          'insight',
          'intimidation',
          'perception',
          'persuasion',
          'survival',
        ],
        suggestedSkillIds: ['athletics', 'perception', 'survival', 'acrobatics'],
      }),
    ],
  },
  multiclassTraining: {
    effects: createProficiencies('weapon.martial', 'armor.light', 'armor.medium', 'armor.shield'),
    choices: [],
  },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({ 'chain-mail': 1, greatsword: 1, flail: 1, javelin: 8, 'dungeoneers-pack': 1 }),
      gp: 4,
    },
    {
      id: 'b',
      items: listItems({
        'studded-leather-armor': 1,
        scimitar: 1,
        shortsword: 1,
        longbow: 1,
        arrows: 20,
        quiver: 1,
        'dungeoneers-pack': 1,
      }),
      gp: 11,
    },
    { id: 'c', items: [], gp: 155 },
  ],
  ...NO_SPELLCASTING,
  suggestedSpellIds: [],
  tableColumns: [createColumn('Second Wind', SECOND_WIND_USES), createColumn('Weapon Mastery', MASTERY_COUNTS)],
  features: createFeatures('fighter', [
    {
      level: 1,
      name: 'Fighting Style',
      text: 'Take one Fighting Style feat. Each time you gain a Fighter level, you can swap it for another.',
      choices: [createFightingStyleChoice('fighter/fighting-style', ['defense', 'great-weapon-fighting'])],
    },
    {
      level: 1,
      name: 'Second Wind',
      text: `Heal yourself for 1d10 + your Fighter level as a [Bonus Action](rule:bonus-action).

**Uses:** 2, then 3 at Fighter level 4 and 4 at level 10. A [Short Rest](rule:short-rest) restores one and a [Long Rest](rule:long-rest) restores all.`,
      resources: [SECOND_WIND],
      actions: [
        {
          id: 'second-wind',
          name: 'Second Wind',
          actionType: 'bonus',
          summary: 'Heal yourself for 1d10 + your Fighter level.',
          costs: [createCost(SECOND_WIND)],
          rolls: [{ kind: 'healing', dice: createDice(1, 10), bonus: getClassLevel('fighter'), isSelf: true }],
        },
      ],
    },
    {
      level: 1,
      name: 'Weapon Mastery',
      text: `Pick three kinds of Simple or Martial weapon. Their [mastery properties](rule:weapon-mastery) work for you.

- **More kinds:** one each at Fighter levels 4, 10 and 16.
- **Changing them:** after a [Long Rest](rule:long-rest), you can swap one pick.`,
      choices: [
        {
          kind: 'weaponMastery',
          id: 'fighter/weapon-mastery',
          name: 'Weapon Mastery',
          count: getLevelTable('fighter', MASTERY_COUNTS),
          suggested: ['greatsword', 'flail', 'javelin', 'longbow', 'scimitar', 'shortsword', 'longsword'],
        },
      ],
    },
    {
      level: 2,
      name: 'Action Surge',
      text: `Take one extra action on your turn. It can't be the [Magic](rule:magic) action.

**Uses:** one, or two from Fighter level 17, but never twice in a turn. A [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest) restores them.`,
      resources: [ACTION_SURGE],
      actions: [
        {
          id: 'action-surge',
          name: 'Action Surge',
          actionType: 'free',
          summary: 'Take one extra action this turn, other than Magic.',
          costs: [createCost(ACTION_SURGE)],
        },
      ],
    },
    {
      level: 2,
      name: 'Tactical Mind',
      text: 'After failing an [ability check](rule:ability-check), you can spend a use of Second Wind to add 1d10 to it instead of healing. You keep the use if the check fails anyway.',
      actions: [
        {
          id: 'tactical-mind',
          name: 'Tactical Mind',
          actionType: 'free',
          summary: 'Add 1d10 to a failed ability check. Keep the use if it still fails.',
          costs: [createCost(SECOND_WIND)],
          rolls: [{ kind: 'other', dice: createDice(1, 10) }],
        },
      ],
    },
    createSubclassFeature('Fighter', 'champion'),
    ...createAbilityScoreFeatures('fighter', [4, 6, 8, 12, 14, 16]),
    createExtraAttackFeature(),
    {
      level: 5,
      name: 'Tactical Shift',
      text: 'Using Second Wind as a [Bonus Action](rule:bonus-action) also lets you move up to half your Speed, provoking no [Opportunity Attacks](rule:opportunity-attacks).',
      actions: [
        {
          id: 'tactical-shift',
          name: 'Tactical Shift',
          actionType: 'free',
          summary: 'With Second Wind, move half your Speed without Opportunity Attacks.',
        },
      ],
    },
    {
      level: 9,
      name: 'Indomitable',
      text: `Reroll a failed [saving throw](rule:saving-throw), adding your Fighter level. The new result stands.

**Uses:** one per [Long Rest](rule:long-rest), then two at Fighter level 13 and three at level 17.`,
      resources: [INDOMITABLE],
      actions: [
        {
          id: 'indomitable',
          name: 'Indomitable',
          actionType: 'free',
          summary: 'Reroll a failed save and add your Fighter level.',
          costs: [createCost(INDOMITABLE)],
          rolls: [{ kind: 'other', label: 'Bonus to the reroll', bonus: getClassLevel('fighter') }],
        },
      ],
    },
    {
      level: 9,
      name: 'Tactical Master',
      text: 'On any attack with a weapon that you have mastered, you can use [Push](rule:push-mastery), [Sap](rule:sap-mastery) or [Slow](rule:slow-mastery) in place of its own mastery property.',
      actions: [
        {
          id: 'tactical-master',
          name: 'Tactical Master',
          actionType: 'free',
          summary: "Use Push, Sap or Slow in place of a mastered weapon's property.",
        },
      ],
    },
    {
      level: 11,
      name: 'Two Extra Attacks',
      text: 'The [Attack](rule:attack) action gives you three attacks on your turn.',
      effects: [{ op: 'set', target: 'attack.count', value: 3 }],
    },
    { level: 13, name: 'Indomitable', text: 'You now have two uses of Indomitable per [Long Rest](rule:long-rest).' },
    {
      level: 13,
      name: 'Studied Attacks',
      text: 'Missing a creature with an attack roll gives your next attack roll against it [Advantage](rule:advantage), if you make that roll before your next turn ends.',
      effects: [
        { op: 'advantage', target: 'attack', circumstance: 'on your next attack against a creature you just missed' },
      ],
    },
    {
      level: 17,
      name: 'Action Surge',
      text: 'You now have two uses of Action Surge between rests, limited to one in a turn.',
    },
    { level: 17, name: 'Indomitable', text: 'You now have three uses of Indomitable per [Long Rest](rule:long-rest).' },
    createEpicBoonFeature('fighter', 'Boon of Combat Prowess'),
    {
      level: 20,
      name: 'Three Extra Attacks',
      text: 'The [Attack](rule:attack) action gives you four attacks on your turn.',
      effects: [{ op: 'set', target: 'attack.count', value: 4 }],
    },
  ]),
};
