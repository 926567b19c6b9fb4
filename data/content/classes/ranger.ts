import { createDice, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExpertiseFeature,
  createExtraAttackFeature,
  createFeatures,
  createFightingStyleChoice,
  createSubclassFeature,
  createSwappableMasteryFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature, HALF_CASTER_PREPARED } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import {
  createLanguageChoice,
  createProficiencies,
  createSkillChoice,
  listItems,
} from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceDef, ChoiceOptionDef, FeatureRoll } from '@/types/feature';
import type { SkillId } from '@/types/game';

const FAVORED_ENEMY_USES = { 1: 2, 5: 3, 9: 4, 13: 5, 17: 6 };
const CLASS_SKILL_IDS: SkillId[] = [
  'animal-handling',
  'athletics',
  'insight',
  'investigation',
  'nature',
  'perception',
  'stealth',
  'survival',
];
const SUGGESTED_SKILL_IDS: SkillId[] = ['perception', 'stealth', 'survival', 'nature', 'athletics'];

const FAVORED_ENEMY = createCounter(
  'ranger/favored-enemy',
  'Favored Enemy',
  getLevelTable('ranger', FAVORED_ENEMY_USES),
  'long',
);
const TIRELESS = createCounter('ranger/tireless', 'Tireless', getModifier('wis', { minimum: 1 }), 'long');
const NATURES_VEIL = createCounter('ranger/natures-veil', "Nature's Veil", getModifier('wis', { minimum: 1 }), 'long');

export const HUNTERS_MARK_ROLL: FeatureRoll = {
  kind: 'damage',
  dice: createDice(1, getLevelTable('ranger', { 1: 6, 20: 10 })),
  damageTypes: ['force'],
};

const DRUIDIC_WARRIOR: ChoiceOptionDef = {
  id: 'druidic-warrior',
  name: 'Druidic Warrior',
  text: 'Learn two Druid cantrips. They are Ranger spells for you, cast with Wisdom. Each time you gain a Ranger level, you can swap one for another Druid cantrip.',
  choices: [
    {
      kind: 'spell',
      id: 'ranger/druidic-warrior',
      name: 'Druidic Warrior Cantrips',
      count: 2,
      use: 'prepared',
      filter: { classIds: ['druid'], minLevel: 0, maxLevel: 0 },
      suggested: ['guidance', 'starry-wisp'],
    },
  ],
};

function createClassSkillChoice(count: number): ChoiceDef {
  return createSkillChoice({
    id: 'ranger/skills',
    name: 'Ranger Skills',
    count,
    skillIds: CLASS_SKILL_IDS,
    suggestedSkillIds: SUGGESTED_SKILL_IDS,
  });
}

export const ranger: ClassDef = {
  id: 'ranger',
  name: 'Ranger',
  source: 'official',
  summary: 'A wilderness hunter who marks prey and mixes weapons with nature magic.',
  hitDie: 10,
  primaryAbility: ['dex', 'wis'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['dex', 'wis', 'con', 'str', 'cha', 'int'],
  startingTraining: {
    effects: createProficiencies(
      'save.str',
      'save.dex',
      'weapon.simple',
      'weapon.martial',
      'armor.light',
      'armor.medium',
      'armor.shield',
    ),
    choices: [createClassSkillChoice(3)],
  },
  multiclassTraining: {
    effects: createProficiencies('weapon.martial', 'armor.light', 'armor.medium', 'armor.shield'),
    choices: [createClassSkillChoice(1)],
  },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({
        'studded-leather-armor': 1,
        scimitar: 1,
        shortsword: 1,
        longbow: 1,
        arrows: 20,
        quiver: 1,
        'druidic-focus-mistletoe': 1,
        'explorers-pack': 1,
      }),
      gp: 7,
    },
    { id: 'b', items: [], gp: 150 },
  ],
  casterType: 'half',
  spellAbility: 'wis',
  preparedByLevel: HALF_CASTER_PREPARED,
  cantripsByLevel: expandLevelSteps({}),
  suggestedSpellIds: [
    'cure-wounds',
    'ensnaring-strike',
    'goodberry',
    'longstrider',
    'entangle',
    'pass-without-trace',
    'spike-growth',
    'conjure-animals',
    'revivify',
    'dispel-magic',
    'freedom-of-movement',
    'conjure-woodland-beings',
    'greater-restoration',
    'tree-stride',
    'commune-with-nature',
    'lesser-restoration',
    'speak-with-animals',
    'fog-cloud',
    'stoneskin',
  ],
  tableColumns: [createColumn('Favored Enemy', FAVORED_ENEMY_USES)],
  features: createFeatures('ranger', [
    createSpellcastingFeature({
      className: 'Ranger',
      ability: 'wis',
      focus: 'a Druidic Focus',
      startingPreparedCount: 2,
      swapRule: 'oneOnLongRest',
    }),
    {
      level: 1,
      name: 'Favored Enemy',
      text: `[Hunter's Mark](spell:hunters-mark) is always prepared, and some castings cost no slot.

**Free castings:** 2 per [Long Rest](rule:long-rest), plus one each at Ranger levels 5, 9, 13 and 17.`,
      resources: [FAVORED_ENEMY],
      grantedSpells: [{ spellId: 'hunters-mark', freeUses: { resourceId: FAVORED_ENEMY.id } }],
      actions: [
        {
          id: 'hunters-mark-damage',
          name: "Hunter's Mark Damage",
          actionType: 'free',
          isRider: true,
          summary: 'On each attack roll that hits your marked target.',
          rolls: [HUNTERS_MARK_ROLL],
        },
      ],
    },
    createSwappableMasteryFeature('ranger', ['longbow', 'shortsword', 'scimitar', 'rapier']),
    {
      level: 2,
      name: 'Deft Explorer',
      text: `- **Expertise:** one skill that you are proficient in gains [Expertise](rule:expertise). It can't be one that has it already.
- **Languages:** learn any two, standard or rare.`,
      choices: [
        {
          kind: 'expertise',
          id: 'ranger/2/expertise',
          name: 'Expertise',
          count: 1,
          suggested: SUGGESTED_SKILL_IDS.map((skillId) => `skill.${skillId}`),
        },
        createLanguageChoice('ranger/languages', 'Deft Explorer Languages', 2, ['sylvan', 'elvish', 'goblin', 'giant']),
      ],
    },
    {
      level: 2,
      name: 'Fighting Style',
      text: `Take one Fighting Style feat, or Druidic Warrior in its place.

**Druidic Warrior:** ${DRUIDIC_WARRIOR.text}`,
      choices: [
        createFightingStyleChoice('ranger/fighting-style', ['archery', 'two-weapon-fighting'], [DRUIDIC_WARRIOR]),
      ],
    },
    createSubclassFeature('Ranger', 'hunter'),
    ...createAbilityScoreFeatures('ranger'),
    createExtraAttackFeature(),
    {
      level: 6,
      name: 'Roving',
      text: `- Out of Heavy armor, you have 10 feet more [Speed](rule:speed).
- Your [Climb Speed](rule:climb-speed) and [Swim Speed](rule:swim-speed) match your Speed.`,
      effects: [
        { op: 'add', target: 'speed.walk', value: 10, requires: ['noHeavyArmor'] },
        { op: 'set', target: 'speed.climb', value: { from: 'value', key: 'speed.walk' } },
        { op: 'set', target: 'speed.swim', value: { from: 'value', key: 'speed.walk' } },
      ],
    },
    createExpertiseFeature('ranger', 9, SUGGESTED_SKILL_IDS),
    {
      level: 10,
      name: 'Tireless',
      text: `- **Temporary Hit Points:** a [Magic](rule:magic) action gives you 1d8 + your Wisdom modifier (at least 1) [Temporary Hit Points](rule:temporary-hit-points). You have as many uses per [Long Rest](rule:long-rest) as your Wisdom modifier (at least 1).
- **Decrease Exhaustion:** each [Short Rest](rule:short-rest) removes 1 level of [Exhaustion](rule:exhaustion).`,
      effects: [{ op: 'flag', target: 'exhaustionOnShortRest' }],
      resources: [TIRELESS],
      actions: [
        {
          id: 'tireless',
          name: 'Tireless',
          actionType: 'action',
          summary: 'Gain Temporary Hit Points.',
          costs: [createCost(TIRELESS)],
          rolls: [{ kind: 'temporaryHp', dice: createDice(1, 8), bonus: getModifier('wis'), isSelf: true }],
        },
      ],
    },
    {
      level: 13,
      name: 'Relentless Hunter',
      text: `Damage never ends your [Concentration](rule:concentration) on [Hunter's Mark](spell:hunters-mark).`,
    },
    {
      level: 14,
      name: "Nature's Veil",
      text: `Turn [Invisible](rule:invisible) as a [Bonus Action](rule:bonus-action). It lasts until your next turn ends.

**Uses:** your Wisdom modifier (at least 1) per [Long Rest](rule:long-rest).`,
      resources: [NATURES_VEIL],
      actions: [
        {
          id: 'natures-veil',
          name: "Nature's Veil",
          actionType: 'bonus',
          summary: 'Turn Invisible until the end of your next turn.',
          costs: [createCost(NATURES_VEIL)],
          activeEffect: { effects: [], conditions: ['invisible'], endsOn: 'short' },
        },
      ],
    },
    {
      level: 17,
      name: 'Precise Hunter',
      text: `Attack the current target of your [Hunter's Mark](spell:hunters-mark) with [Advantage](rule:advantage).`,
      effects: [{ op: 'advantage', target: 'attack', circumstance: "against the target of your Hunter's Mark" }],
    },
    {
      level: 18,
      name: 'Feral Senses',
      text: 'You gain [Blindsight](rule:blindsight) out to 30 feet.',
      effects: [{ op: 'set', target: 'sense.blindsight', value: 30 }],
    },
    createEpicBoonFeature('ranger', 'Boon of Dimensional Travel'),
    {
      level: 20,
      name: 'Foe Slayer',
      text: `[Hunter's Mark](spell:hunters-mark) now rolls a d10 for its damage in place of the d6.`,
      effects: [{ op: 'set', target: 'spell.damageDie', value: 10, spellMatch: { spellId: 'hunters-mark' } }],
    },
  ]),
};
