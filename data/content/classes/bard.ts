import { SKILL_IDS } from '@/constants/game';
import { createDice, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExpertiseFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature, FULL_CASTER_PREPARED } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import { INSTRUMENT_IDS } from '@/data/content/equipment/tool-ids';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceDef, ResourceDef } from '@/types/feature';
import type { SkillId } from '@/types/game';

const BARDIC_DIE_SIZES = { 1: 6, 5: 8, 10: 10, 15: 12 };
const SUGGESTED_SKILL_IDS: SkillId[] = [
  'persuasion',
  'performance',
  'perception',
  'deception',
  'insight',
  'acrobatics',
];

export const BARDIC_DIE = createDice(1, getLevelTable('bard', BARDIC_DIE_SIZES));

export const BARDIC_INSPIRATION: ResourceDef = {
  id: 'bard/bardic-inspiration',
  name: 'Bardic Inspiration',
  kind: 'dice',
  max: getModifier('cha', { minimum: 1 }),
  refresh: 'long',
  dieSize: BARDIC_DIE.size,
};

function createTrainingChoices(count: number): ChoiceDef[] {
  return [
    createSkillChoice({
      id: 'bard/skills',
      name: 'Bard Skills',
      count,
      skillIds: SKILL_IDS,
      suggestedSkillIds: SUGGESTED_SKILL_IDS,
    }),
    {
      kind: 'proficiency',
      id: 'bard/instruments',
      name: 'Musical Instruments',
      count,
      targets: INSTRUMENT_IDS.map((instrumentId) => `tool.${instrumentId}`),
      suggested: ['tool.lute', 'tool.flute', 'tool.drum'],
    },
  ];
}

export const bard: ClassDef = {
  id: 'bard',
  name: 'Bard',
  source: 'official',
  summary: 'A performer who inspires allies and has a skill or spell for everything.',
  hitDie: 8,
  primaryAbility: ['cha'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['cha', 'dex', 'int', 'con', 'wis', 'str'],
  startingTraining: {
    effects: createProficiencies('save.dex', 'save.cha', 'weapon.simple', 'armor.light'),
    choices: createTrainingChoices(3),
  },
  multiclassTraining: { effects: createProficiencies('armor.light'), choices: createTrainingChoices(1) },
  startingEquipment: [
    {
      id: 'a',
      items: [
        ...listItems({ 'leather-armor': 1, dagger: 2, 'entertainers-pack': 1 }),
        { itemId: 'lute', quantity: 1, choiceId: 'bard/instruments' },
      ],
      gp: 19,
    },
    { id: 'b', items: [], gp: 90 },
  ],
  casterType: 'full',
  spellAbility: 'cha',
  preparedByLevel: FULL_CASTER_PREPARED,
  cantripsByLevel: expandLevelSteps({ 1: 2, 4: 3, 10: 4 }),
  suggestedSpellIds: [
    'dancing-lights',
    'vicious-mockery',
    'mage-hand',
    'minor-illusion',
    'starry-wisp',
    'message',
    'charm-person',
    'color-spray',
    'dissonant-whispers',
    'healing-word',
    'faerie-fire',
    'suggestion',
    'shatter',
    'hypnotic-pattern',
    'dispel-magic',
    'mass-healing-word',
    'polymorph',
    'dimension-door',
    'hold-monster',
    'greater-restoration',
    'mass-cure-wounds',
    'irresistible-dance',
    'forcecage',
    'dominate-monster',
    'foresight',
    'mass-suggestion',
    'teleport',
    'true-polymorph',
    'invisibility',
    'cure-wounds',
    'thunderwave',
    'greater-invisibility',
  ],
  tableColumns: [createColumn('Bardic Die', BARDIC_DIE_SIZES, (size) => `d${size}`)],
  features: createFeatures('bard', [
    {
      level: 1,
      name: 'Bardic Inspiration',
      text: `As a [Bonus Action](rule:bonus-action), give a Bardic Inspiration die to someone else within 60 feet who can see or hear you. Nobody can hold more than one.

- **Using it:** within 1 hour, after failing a [D20 Test](rule:d20-test), the holder can roll the die and add it, which may turn the result into a success. The die is then gone.
- **The die:** a d6, then a d8 at Bard level 5, a d10 at 10 and a d12 at 15.
- **Uses:** your Charisma modifier (at least 1) per [Long Rest](rule:long-rest).`,
      resources: [BARDIC_INSPIRATION],
      actions: [
        {
          id: 'bardic-inspiration',
          name: 'Bardic Inspiration',
          actionType: 'bonus',
          summary: 'Give a creature within 60 feet a die to add to one failed D20 Test.',
          costs: [createCost(BARDIC_INSPIRATION)],
        },
      ],
    },
    createSpellcastingFeature({
      className: 'Bard',
      ability: 'cha',
      focus: 'a Musical Instrument',
      startingCantripCount: 2,
      startingPreparedCount: 4,
      swapRule: 'oneOnLevelUp',
    }),
    createExpertiseFeature('bard', 2, SUGGESTED_SKILL_IDS),
    {
      level: 2,
      name: 'Jack of All Trades',
      text: `Checks with a skill that you aren't proficient in gain half your [Proficiency Bonus](rule:proficiency-bonus), rounded down, unless the bonus already applies some other way.

So without [Athletics](rule:athletics), your Strength (Athletics) checks still get half.`,
      effects: [{ op: 'halfProficiency', target: 'skill' }],
    },
    createSubclassFeature('Bard', 'college-of-lore'),
    ...createAbilityScoreFeatures('bard'),
    {
      level: 5,
      name: 'Font of Inspiration',
      text: `- A [Short Rest](rule:short-rest) now restores all your Bardic Inspiration, as a [Long Rest](rule:long-rest) does.
- You can trade any [spell slot](rule:spell-slots) for one spent use (no action).`,
      resources: [{ ...BARDIC_INSPIRATION, refresh: 'short' }],
      actions: [
        {
          id: 'font-of-inspiration',
          name: 'Font of Inspiration',
          actionType: 'free',
          summary: 'Spend a slot to regain one Bardic Inspiration.',
          costs: [{ kind: 'slot' }],
          gains: [{ kind: 'resource', resourceId: BARDIC_INSPIRATION.id, amount: 1 }],
        },
      ],
    },
    {
      level: 7,
      name: 'Countercharm',
      text: `Your [Reaction](rule:reaction) makes a failed save be rolled again, with [Advantage](rule:advantage).

**Trigger:** you or a creature within 30 feet fails a save against something that causes [Charmed](rule:charmed) or [Frightened](rule:frightened).`,
      actions: [
        {
          id: 'countercharm',
          name: 'Countercharm',
          actionType: 'reaction',
          summary: 'A failed save against Charmed or Frightened within 30 feet is rerolled with Advantage.',
        },
      ],
    },
    createExpertiseFeature('bard', 9, SUGGESTED_SKILL_IDS),
    {
      level: 10,
      name: 'Magical Secrets',
      text: `The Cleric, Druid and Wizard lists open to you alongside the Bard's. You can pick from any of the four:

- Each time a Bard level, this one included, raises your number of [prepared spells](rule:prepared-spells).
- Each time you swap a spell prepared as a Bard.

Whatever you pick is a Bard spell for you.`,
      extraSpellLists: ['cleric', 'druid', 'wizard'],
    },
    {
      level: 18,
      name: 'Superior Inspiration',
      text: 'Rolling [Initiative](rule:initiative) with fewer than two uses of Bardic Inspiration brings you back up to two.',
      actions: [
        {
          id: 'superior-inspiration',
          name: 'Superior Inspiration',
          actionType: 'free',
          summary: 'On rolling Initiative, refill Bardic Inspiration to two uses.',
          gains: [{ kind: 'resourceUpTo', resourceId: BARDIC_INSPIRATION.id, amount: 2 }],
        },
      ],
    },
    createEpicBoonFeature('bard', 'Boon of Spell Recall'),
    {
      level: 20,
      name: 'Words of Creation',
      text: '[Power Word Heal](spell:power-word-heal) and [Power Word Kill](spell:power-word-kill) are always prepared. Each casting of either can also affect a second creature within 10 feet of the first.',
      grantedSpells: [{ spellId: 'power-word-heal' }, { spellId: 'power-word-kill' }],
    },
  ]),
};
