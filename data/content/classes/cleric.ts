import { createDice, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature, FULL_CASTER_PREPARED } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceOptionDef, ResourceDef } from '@/types/feature';

const CHANNEL_DIVINITY_USES = { 2: 2, 6: 3, 18: 4 };

export const CLERIC_CHANNEL_DIVINITY: ResourceDef = {
  ...createCounter(
    'cleric/channel-divinity',
    'Channel Divinity',
    getLevelTable('cleric', CHANNEL_DIVINITY_USES),
    'long',
  ),
  shortRestAmount: 1,
};
const DIVINE_INTERVENTION = createCounter('cleric/divine-intervention', 'Divine Intervention', 1, 'long');

const DIVINE_SPARK_DICE = createDice(getLevelTable('cleric', { 2: 1, 7: 2, 13: 3, 18: 4 }), 8);

const PROTECTOR: ChoiceOptionDef = {
  id: 'protector',
  name: 'Protector',
  text: 'Gain Martial weapon proficiency and Heavy [armor training](rule:armor-training).',
  effects: createProficiencies('weapon.martial', 'armor.heavy'),
};

const THAUMATURGE: ChoiceOptionDef = {
  id: 'thaumaturge',
  name: 'Thaumaturge',
  text: 'Learn one more Cleric cantrip, and add your Wisdom modifier (at least +1) to Intelligence checks with [Arcana](rule:arcana) or [Religion](rule:religion).',
  extraCantripCount: 1,
  effects: [
    { op: 'add', target: 'skill.arcana', value: getModifier('wis', { minimum: 1 }) },
    { op: 'add', target: 'skill.religion', value: getModifier('wis', { minimum: 1 }) },
  ],
};

const DIVINE_STRIKE: ChoiceOptionDef = {
  id: 'divine-strike',
  name: 'Divine Strike',
  text: 'Once on each of your turns, a weapon attack roll that hits a creature can deal +1d8 damage, Necrotic or Radiant as you choose.',
  actions: [
    {
      id: 'divine-strike',
      name: 'Divine Strike',
      actionType: 'free',
      isRider: true,
      summary: 'Once on your turn, when a weapon attack hits.',
      rolls: [
        {
          kind: 'damage',
          dice: createDice(getLevelTable('cleric', { 7: 1, 14: 2 }), 8),
          damageTypes: ['necrotic', 'radiant'],
        },
      ],
    },
  ],
};

const POTENT_SPELLCASTING: ChoiceOptionDef = {
  id: 'potent-spellcasting',
  name: 'Potent Spellcasting',
  text: 'Your Cleric cantrips deal extra damage equal to your Wisdom modifier.',
  effects: [
    { op: 'add', target: 'spell.damage', value: getModifier('wis'), spellMatch: { classId: 'cleric', maxLevel: 0 } },
  ],
  actions: [
    {
      id: 'potent-spellcasting-vitality',
      name: 'Potent Spellcasting',
      actionType: 'free',
      minLevel: 14,
      summary: 'When a Cleric cantrip deals damage, you or a creature within 60 feet gains Temporary Hit Points.',
      rolls: [{ kind: 'temporaryHp', bonus: getModifier('wis', { multiplier: 2, minimum: 0 }) }],
    },
  ],
};

export const cleric: ClassDef = {
  id: 'cleric',
  name: 'Cleric',
  source: 'official',
  summary: 'An armored priest who heals, protects and calls down divine power.',
  hitDie: 8,
  primaryAbility: ['wis'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['wis', 'str', 'con', 'cha', 'int', 'dex'],
  startingTraining: {
    effects: createProficiencies(
      'save.wis',
      'save.cha',
      'weapon.simple',
      'armor.light',
      'armor.medium',
      'armor.shield',
    ),
    choices: [
      createSkillChoice({
        id: 'cleric/skills',
        name: 'Cleric Skills',
        count: 2,
        skillIds: ['history', 'insight', 'medicine', 'persuasion', 'religion'],
        suggestedSkillIds: ['insight', 'medicine', 'religion', 'persuasion'],
      }),
    ],
  },
  multiclassTraining: { effects: createProficiencies('armor.light', 'armor.medium', 'armor.shield'), choices: [] },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({ 'chain-shirt': 1, shield: 1, mace: 1, 'holy-symbol-amulet': 1, 'priests-pack': 1 }),
      gp: 7,
    },
    { id: 'b', items: [], gp: 110 },
  ],
  casterType: 'full',
  spellAbility: 'wis',
  preparedByLevel: FULL_CASTER_PREPARED,
  cantripsByLevel: expandLevelSteps({ 1: 3, 4: 4, 10: 5 }),
  suggestedSpellIds: [
    'guidance',
    'sacred-flame',
    'thaumaturgy',
    'spare-the-dying',
    'light',
    'resistance',
    'mending',
    'bless',
    'cure-wounds',
    'guiding-bolt',
    'shield-of-faith',
    'healing-word',
    'spiritual-weapon',
    'hold-person',
    'prayer-of-healing',
    'spirit-guardians',
    'dispel-magic',
    'beacon-of-hope',
    'banishment',
    'guardian-of-faith',
    'flame-strike',
    'raise-dead',
    'commune',
    'heal',
    'harm',
    'divine-word',
    'holy-aura',
    'mass-heal',
    'resurrection',
    'heroes-feast',
    'command',
    'sanctuary',
    'detect-magic',
    'silence',
    'freedom-of-movement',
  ],
  tableColumns: [createColumn('Channel Divinity', CHANNEL_DIVINITY_USES)],
  features: createFeatures('cleric', [
    createSpellcastingFeature({
      className: 'Cleric',
      ability: 'wis',
      focus: 'a Holy Symbol',
      startingCantripCount: 3,
      startingPreparedCount: 4,
      swapRule: 'anyOnLongRest',
    }),
    {
      level: 1,
      name: 'Divine Order',
      text: `Pick your calling.

- **Protector:** ${PROTECTOR.text}
- **Thaumaturge:** ${THAUMATURGE.text}`,
      choices: [
        {
          kind: 'option',
          id: 'cleric/divine-order',
          name: 'Divine Order',
          count: 1,
          options: [PROTECTOR, THAUMATURGE],
          suggested: ['protector'],
        },
      ],
    },
    {
      level: 2,
      name: 'Channel Divinity',
      text: `Each use powers one Cleric Channel Divinity effect. You start with the two below, and later features add more.

- **Uses:** 2, then 3 at Cleric level 6 and 4 at level 18. A [Short Rest](rule:short-rest) restores one and a [Long Rest](rule:long-rest) restores all.
- **Save DC:** your Cleric [spell save DC](rule:spell-save-dc).

### Divine Spark

As a [Magic](rule:magic) action, aim your Holy Symbol at a creature other than you that you can see within 30 feet. Roll 1d8 + your Wisdom modifier and pick one:

- **Heal** it by the total.
- **Constitution save:** it takes the total as Necrotic or Radiant damage (you choose), or half, rounded down, on a success.

The roll becomes 2d8 at Cleric level 7, 3d8 at 13 and 4d8 at 18.

### Turn Undead

Present your Holy Symbol as a Magic action.

- **Wisdom save, each Undead you pick within 30 feet:** on a failure, it is [Frightened](rule:frightened) and [Incapacitated](rule:incapacitated) for 1 minute, and spends its turns getting as far from you as it can.
- **Ends early:** on a creature that takes any damage, or on all of them if you are Incapacitated or die.`,
      resources: [CLERIC_CHANNEL_DIVINITY],
      actions: [
        {
          id: 'divine-spark-heal',
          name: 'Divine Spark: Heal',
          actionType: 'action',
          summary: 'Heal another creature you can see within 30 feet.',
          costs: [createCost(CLERIC_CHANNEL_DIVINITY)],
          rolls: [{ kind: 'healing', dice: DIVINE_SPARK_DICE, bonus: getModifier('wis') }],
        },
        {
          id: 'divine-spark-harm',
          name: 'Divine Spark: Harm',
          actionType: 'action',
          summary: 'Damage a creature you can see within 30 feet. Half on a save.',
          costs: [createCost(CLERIC_CHANNEL_DIVINITY)],
          save: { ability: 'con', dcAbility: 'spellcasting' },
          rolls: [
            {
              kind: 'damage',
              dice: DIVINE_SPARK_DICE,
              bonus: getModifier('wis'),
              damageTypes: ['necrotic', 'radiant'],
            },
          ],
        },
        {
          id: 'turn-undead',
          name: 'Turn Undead',
          actionType: 'action',
          summary: 'Undead within 30 feet are Frightened and Incapacitated for 1 minute.',
          costs: [createCost(CLERIC_CHANNEL_DIVINITY)],
          save: { ability: 'wis', dcAbility: 'spellcasting' },
        },
      ],
    },
    createSubclassFeature('Cleric', 'life-domain'),
    ...createAbilityScoreFeatures('cleric'),
    {
      level: 5,
      name: 'Sear Undead',
      text: `Turn Undead can also burn. Roll one d8 per point of your Wisdom modifier (at least 1d8), and every Undead that failed the save takes the total as Radiant damage. They stay turned despite this damage.`,
      actions: [
        {
          id: 'sear-undead',
          name: 'Sear Undead',
          actionType: 'free',
          summary: 'Damage each Undead that fails its save against Turn Undead.',
          rolls: [
            { kind: 'damage', dice: createDice(getModifier('wis', { minimum: 1 }), 8), damageTypes: ['radiant'] },
          ],
        },
      ],
    },
    {
      level: 7,
      name: 'Blessed Strikes',
      text: `Pick one. If a subclass from an older book gives you either option too, only this pick applies.

- **Divine Strike:** ${DIVINE_STRIKE.text}
- **Potent Spellcasting:** ${POTENT_SPELLCASTING.text}`,
      choices: [
        {
          kind: 'option',
          id: 'cleric/blessed-strikes',
          name: 'Blessed Strikes',
          count: 1,
          options: [DIVINE_STRIKE, POTENT_SPELLCASTING],
          suggested: ['potent-spellcasting'],
        },
      ],
    },
    {
      level: 10,
      name: 'Divine Intervention',
      text: `With one [Magic](rule:magic) action, name any Cleric spell up to level 5 and cast it, using no slot and no Material components. A spell cast as a [Reaction](rule:reaction) doesn't qualify.

**Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [DIVINE_INTERVENTION],
      actions: [
        {
          id: 'divine-intervention',
          name: 'Divine Intervention',
          actionType: 'action',
          summary: 'Cast any Cleric spell up to level 5, with no slot or materials.',
          costs: [createCost(DIVINE_INTERVENTION)],
        },
      ],
    },
    {
      level: 14,
      name: 'Improved Blessed Strikes',
      text: `Your Blessed Strikes pick improves.

- **Divine Strike:** it now deals 2d8.
- **Potent Spellcasting:** when a Cleric cantrip that you cast damages a creature, you can give [Temporary Hit Points](rule:temporary-hit-points) worth twice your Wisdom modifier to yourself or one creature within 60 feet.`,
    },
    createEpicBoonFeature('cleric', 'Boon of Fate'),
    {
      level: 20,
      name: 'Greater Divine Intervention',
      text: 'Divine Intervention can now cast [Wish](spell:wish). After that, it takes 2d4 [Long Rests](rule:long-rest) to come back.',
      actions: [
        {
          id: 'greater-divine-intervention',
          name: 'Greater Divine Intervention',
          actionType: 'action',
          summary: 'Cast Wish. Divine Intervention then needs 2d4 Long Rests.',
          costs: [createCost(DIVINE_INTERVENTION)],
          rolls: [{ kind: 'other', label: 'Long Rests to wait', dice: createDice(2, 4) }],
        },
      ],
    },
  ]),
};
