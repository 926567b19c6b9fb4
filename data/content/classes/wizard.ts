import { getClassLevel } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceDef } from '@/types/feature';

const ARCANE_RECOVERY = createCounter('wizard/arcane-recovery', 'Arcane Recovery', 1, 'long');

function createSpellMasteryChoice(spellLevel: number, suggested: string[]): ChoiceDef {
  return {
    kind: 'spell',
    id: `wizard/spell-mastery-${spellLevel}`,
    name: `Spell Mastery (level ${spellLevel})`,
    count: 1,
    filter: { from: 'spellbook', minLevel: spellLevel, maxLevel: spellLevel, isAction: true },
    use: 'prepared',
    freeUses: 'atWill',
    suggested,
  };
}

export const wizard: ClassDef = {
  id: 'wizard',
  name: 'Wizard',
  source: 'official',
  summary: 'A scholar with a growing spellbook and a spell for every problem.',
  hitDie: 6,
  primaryAbility: ['int'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['int', 'wis', 'con', 'dex', 'cha', 'str'],
  startingTraining: {
    effects: createProficiencies('save.int', 'save.wis', 'weapon.simple'),
    choices: [
      createSkillChoice({
        id: 'wizard/skills',
        name: 'Wizard Skills',
        count: 2,
        skillIds: ['arcana', 'history', 'insight', 'investigation', 'medicine', 'nature', 'religion'],
        suggestedSkillIds: ['arcana', 'investigation', 'history', 'insight'],
      }),
    ],
  },
  multiclassTraining: { effects: [], choices: [] },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({ dagger: 2, 'arcane-focus-staff': 1, robe: 1, spellbook: 1, 'scholars-pack': 1 }),
      gp: 5,
    },
    { id: 'b', items: [], gp: 55 },
  ],
  casterType: 'full',
  spellAbility: 'int',
  preparedByLevel: [4, 5, 6, 7, 9, 10, 11, 12, 14, 15, 16, 16, 17, 18, 19, 21, 22, 23, 24, 25],
  cantripsByLevel: expandLevelSteps({ 1: 3, 4: 4, 10: 5 }),
  spellbook: { startingCount: 6, countPerLevel: 2 },
  suggestedSpellIds: [
    'light',
    'mage-hand',
    'ray-of-frost',
    'fire-bolt',
    'minor-illusion',
    'prestidigitation',
    'message',
    'mage-armor',
    'magic-missile',
    'sleep',
    'thunderwave',
    'feather-fall',
    'misty-step',
    'web',
    'fireball',
    'counterspell',
    'fly',
    'dimension-door',
    'polymorph',
    'wall-of-force',
    'cone-of-cold',
    'hold-monster',
    'disintegrate',
    'teleport',
    'forcecage',
    'maze',
    'sunburst',
    'wish',
    'meteor-swarm',
    'detect-magic',
    'shield',
    'find-familiar',
    'invisibility',
    'hold-person',
    'haste',
    'banishment',
    'greater-invisibility',
    'telekinesis',
    'chain-lightning',
    'globe-of-invulnerability',
    'true-seeing',
    'plane-shift',
    'finger-of-death',
    'mind-blank',
    'power-word-stun',
    'foresight',
    'time-stop',
    'dispel-magic',
    'hypnotic-pattern',
    'identify',
    'mirror-image',
    'scrying',
    'true-polymorph',
  ],
  tableColumns: [],
  features: createFeatures('wizard', [
    {
      level: 1,
      name: 'Spellcasting',
      text: `You cast Wizard spells with Intelligence. Your spellbook or an Arcane Focus can be your [Spellcasting Focus](rule:spellcasting-focus) for them.

- **Cantrips:** you know 3 from the Wizard list, and learn one more at Wizard levels 4 and 10. After a [Long Rest](rule:long-rest), you can swap one of these for another Wizard cantrip.
- **Slots:** your Wizard level sets your [spell slots](rule:spell-slots). A Long Rest restores them all.
- **Prepared spells:** you start with 4 spells [prepared](rule:prepared-spells), and the number grows with the class table. Each must be in your spellbook and of a level that you have slots for.
- **Changing them:** after a Long Rest, you can swap any number of them for others in the book.
- **Always prepared:** spells that other Wizard features keep prepared are Wizard spells for you, and don't use up that number.

### Your spellbook

A Tiny object of 100 pages and 3 pounds, with whatever look you like, holds your level 1+ spells. Nobody else can read it without casting [Identify](spell:identify).

- **At level 1:** it holds six level 1 Wizard spells that you pick.
- **Each later Wizard level:** add two Wizard spells of levels that you have slots for.
- **Copying a spell you find:** it must be a level 1+ Wizard spell of a level that you can prepare. Spend 2 hours and 50 GP per spell level.
- **Making a backup:** copying from your book into another takes 1 hour and 10 GP per spell level.
- **If the book is lost:** write your prepared Wizard spells into a new one at the backup rate. The rest must be found again.`,
    },
    {
      level: 1,
      name: 'Ritual Adept',
      text: 'Every spell in your spellbook with the [Ritual](rule:ritual) tag can be cast as a Ritual, prepared or not. You have to read from the book as you cast.',
      effects: [{ op: 'flag', target: 'ritualsFromSpellbook' }],
    },
    {
      level: 1,
      name: 'Arcane Recovery',
      text: `Study your spellbook to get spent slots back at the end of a [Short Rest](rule:short-rest).

- **Amount:** slots whose levels add up to at most half your Wizard level, rounded up. At Wizard 4, that is one level 2 slot or two level 1 slots.
- **Limit:** no slot above level 5.
- **Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [ARCANE_RECOVERY],
      actions: [
        {
          id: 'arcane-recovery',
          name: 'Arcane Recovery',
          actionType: 'free',
          summary: 'After a Short Rest, recover slots totaling half your Wizard level.',
          costs: [createCost(ARCANE_RECOVERY)],
          gains: [
            {
              kind: 'recoverSlots',
              levelBudget: getClassLevel('wizard', { multiplier: 0.5, roundsUp: true }),
              maxSlotLevel: 5,
            },
          ],
        },
      ],
    },
    {
      level: 2,
      name: 'Scholar',
      text: 'Gain [Expertise](rule:expertise) in one field that you are already proficient in: [Arcana](rule:arcana), [History](rule:history), [Investigation](rule:investigation), [Medicine](rule:medicine), [Nature](rule:nature) or [Religion](rule:religion).',
      choices: [
        {
          kind: 'expertise',
          id: 'wizard/scholar',
          name: 'Scholar',
          count: 1,
          skillIds: ['arcana', 'history', 'investigation', 'medicine', 'nature', 'religion'],
          suggested: ['skill.arcana', 'skill.investigation'],
        },
      ],
    },
    createSubclassFeature('Wizard', 'evoker'),
    ...createAbilityScoreFeatures('wizard'),
    {
      level: 5,
      name: 'Memorize Spell',
      text: 'After a [Short Rest](rule:short-rest), you can study your spellbook to swap one level 1+ Wizard spell that you prepared through Spellcasting for a different level 1+ spell in the book.',
    },
    {
      level: 18,
      name: 'Spell Mastery',
      text: `Pick one level 1 spell and one level 2 spell from your spellbook, each with a casting time of an action.

- Both are always prepared.
- **At will:** casting either at its lowest level costs no slot. A higher level still takes one.
- **Changing them:** after a [Long Rest](rule:long-rest), you can study the book to swap one for another eligible spell of its level.`,
      choices: [
        createSpellMasteryChoice(1, ['magic-missile', 'mage-armor']),
        createSpellMasteryChoice(2, ['invisibility', 'mirror-image', 'web']),
      ],
    },
    createEpicBoonFeature('wizard', 'Boon of Spell Recall'),
    {
      level: 20,
      name: 'Signature Spells',
      text: `Pick two level 3 spells from your spellbook. Both are always prepared.

Each has one free casting at level 3, which returns after a [Short Rest](rule:short-rest) or [Long Rest](rule:long-rest). A higher level takes a slot.`,
      choices: [
        {
          kind: 'spell',
          id: 'wizard/signature-spells',
          name: 'Signature Spells',
          count: 2,
          filter: { from: 'spellbook', minLevel: 3, maxLevel: 3 },
          use: 'prepared',
          freeUses: { count: 1, refresh: 'short' },
          suggested: ['fireball', 'counterspell', 'fly'],
        },
      ],
    },
  ]),
};
