import { getClassLevel, getLevelTable } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import { metamagicOptions, SORCERY_POINTS } from '@/data/content/classes/metamagic';
import type { ClassDef } from '@/types/character-option';
import type { ActionDef } from '@/types/feature';

const INNATE_SORCERY = createCounter('sorcerer/innate-sorcery', 'Innate Sorcery', 2, 'long');
const SORCEROUS_RESTORATION = createCounter('sorcerer/sorcerous-restoration', 'Sorcerous Restoration', 1, 'long');

const SLOT_CREATION_ROWS = [
  { slotLevel: 1, pointCost: 2, minLevel: 2 },
  { slotLevel: 2, pointCost: 3, minLevel: 3 },
  { slotLevel: 3, pointCost: 5, minLevel: 5 },
  { slotLevel: 4, pointCost: 6, minLevel: 7 },
  { slotLevel: 5, pointCost: 7, minLevel: 9 },
];

const SLOT_CREATION_ACTIONS = SLOT_CREATION_ROWS.map(({ slotLevel, pointCost, minLevel }): ActionDef => ({
  id: `create-spell-slot-${slotLevel}`,
  name: `Create Level ${slotLevel} Slot`,
  actionType: 'bonus',
  summary: `Turn ${pointCost} Sorcery Points into a level ${slotLevel} slot.`,
  minLevel,
  costs: [createCost(SORCERY_POINTS, pointCost)],
  gains: [{ kind: 'createSlot', level: slotLevel }],
}));

export const sorcerer: ClassDef = {
  id: 'sorcerer',
  name: 'Sorcerer',
  source: 'official',
  summary: 'A born caster who bends a short list of spells with Metamagic.',
  hitDie: 6,
  primaryAbility: ['cha'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['cha', 'con', 'dex', 'wis', 'str', 'int'],
  startingTraining: {
    effects: createProficiencies('save.con', 'save.cha', 'weapon.simple'),
    choices: [
      createSkillChoice({
        id: 'sorcerer/skills',
        name: 'Sorcerer Skills',
        count: 2,
        skillIds: ['arcana', 'deception', 'insight', 'intimidation', 'persuasion', 'religion'],
        suggestedSkillIds: ['persuasion', 'arcana', 'deception', 'insight'],
      }),
    ],
  },
  multiclassTraining: { effects: [], choices: [] },
  startingEquipment: [
    { id: 'a', items: listItems({ spear: 1, dagger: 2, 'arcane-focus-crystal': 1, 'dungeoneers-pack': 1 }), gp: 28 },
    { id: 'b', items: [], gp: 50 },
  ],
  casterType: 'full',
  spellAbility: 'cha',
  preparedByLevel: [2, 4, 6, 7, 9, 10, 11, 12, 14, 15, 16, 16, 17, 17, 18, 18, 19, 20, 21, 22],
  cantripsByLevel: expandLevelSteps({ 1: 4, 4: 5, 10: 6 }),
  suggestedSpellIds: [
    'light',
    'prestidigitation',
    'shocking-grasp',
    'sorcerous-burst',
    'fire-bolt',
    'mage-hand',
    'minor-illusion',
    'message',
    'burning-hands',
    'detect-magic',
    'shield',
    'magic-missile',
    'scorching-ray',
    'misty-step',
    'hold-person',
    'fireball',
    'counterspell',
    'haste',
    'polymorph',
    'dimension-door',
    'cone-of-cold',
    'hold-monster',
    'telekinesis',
    'chain-lightning',
    'teleport',
    'sunburst',
    'wish',
    'meteor-swarm',
    'disintegrate',
    'greater-invisibility',
    'sleep',
    'mage-armor',
    'web',
    'banishment',
  ],
  tableColumns: [createColumn('Sorcery Points', (level) => (level >= 2 ? level : 0))],
  features: createFeatures('sorcerer', [
    createSpellcastingFeature({
      className: 'Sorcerer',
      ability: 'cha',
      focus: 'an Arcane Focus',
      startingCantripCount: 4,
      startingPreparedCount: 2,
      swapRule: 'oneOnLevelUp',
    }),
    {
      level: 1,
      name: 'Innate Sorcery',
      text: `A [Bonus Action](rule:bonus-action) lets your inner magic loose for 1 minute. Your Sorcerer spells gain:

- +1 to their [spell save DC](rule:spell-save-dc).
- [Advantage](rule:advantage) on their attack rolls.

**Uses:** 2 per [Long Rest](rule:long-rest).`,
      resources: [INNATE_SORCERY],
      actions: [
        {
          id: 'innate-sorcery',
          name: 'Innate Sorcery',
          actionType: 'bonus',
          summary: 'For 1 minute, Sorcerer spells gain +1 DC and Advantage on attacks.',
          costs: [createCost(INNATE_SORCERY)],
          activeEffect: {
            effects: [
              { op: 'add', target: 'save.dc.sorcerer', value: 1 },
              { op: 'advantage', target: 'spell.attack.sorcerer' },
            ],
            endsOn: 'short',
          },
        },
      ],
    },
    {
      level: 2,
      name: 'Font of Magic',
      text: `Sorcery Points fuel Metamagic and other features. Your maximum equals your Sorcerer level and can't be exceeded. A [Long Rest](rule:long-rest) restores them all.

- **Slot to points (no action):** spend a [spell slot](rule:spell-slots) for points equal to its level.
- **Points to slot ([Bonus Action](rule:bonus-action)):** buy one slot, of level 5 at most, from the table. It lasts until you finish a Long Rest.

| Slot level | Points | Sorcerer level |
| --- | --- | --- |
${SLOT_CREATION_ROWS.map((row) => `| ${row.slotLevel} | ${row.pointCost} | ${row.minLevel}+ |`).join('\n')}`,
      resources: [SORCERY_POINTS],
      actions: [
        {
          id: 'convert-spell-slot',
          name: 'Convert Slot to Points',
          actionType: 'free',
          summary: 'Spend a slot for Sorcery Points equal to its level.',
          costs: [{ kind: 'slot' }],
          gains: [{ kind: 'resource', resourceId: SORCERY_POINTS.id, amount: { from: 'slotLevel' } }],
        },
        ...SLOT_CREATION_ACTIONS,
      ],
    },
    {
      level: 2,
      name: 'Metamagic',
      text: `Pick two Metamagic options. Each reshapes one casting of a spell for a price in Sorcery Points.

- **One per spell,** unless an option says that it combines.
- **More options:** two at Sorcerer level 10, and two at level 17.
- **Changing them:** each time you gain a Sorcerer level, you can swap one for an option that you don't have.`,
      choices: [
        {
          kind: 'option',
          id: 'sorcerer/metamagic',
          name: 'Metamagic',
          count: getLevelTable('sorcerer', { 2: 2, 10: 4, 17: 6 }),
          options: metamagicOptions,
          suggested: [
            'quickened-spell',
            'empowered-spell',
            'careful-spell',
            'heightened-spell',
            'twinned-spell',
            'subtle-spell',
          ],
        },
      ],
    },
    createSubclassFeature('Sorcerer', 'draconic-sorcery'),
    ...createAbilityScoreFeatures('sorcerer'),
    {
      level: 5,
      name: 'Sorcerous Restoration',
      text: `At the end of a [Short Rest](rule:short-rest), you can take back spent Sorcery Points, up to half your Sorcerer level (rounded down).

**Uses:** one per [Long Rest](rule:long-rest).`,
      resources: [SORCEROUS_RESTORATION],
      actions: [
        {
          id: 'sorcerous-restoration',
          name: 'Sorcerous Restoration',
          actionType: 'free',
          summary: 'After a Short Rest, regain Sorcery Points up to half your Sorcerer level.',
          costs: [createCost(SORCEROUS_RESTORATION)],
          gains: [
            { kind: 'resource', resourceId: SORCERY_POINTS.id, amount: getClassLevel('sorcerer', { multiplier: 0.5 }) },
          ],
        },
      ],
    },
    {
      level: 7,
      name: 'Sorcery Incarnate',
      text: `- **Out of Innate Sorcery uses:** pay 2 Sorcery Points as part of its [Bonus Action](rule:bonus-action) to activate it anyway.
- **While it is active:** each spell that you cast can take two Metamagic options.`,
      actions: [
        createRestoreAction(
          'sorcery-incarnate',
          INNATE_SORCERY,
          createCost(SORCERY_POINTS, 2),
          'Spend 2 Sorcery Points for a use, as you activate Innate Sorcery.',
        ),
      ],
    },
    { level: 10, name: 'Metamagic', text: 'Learn two more Metamagic options, for a total of four.' },
    { level: 17, name: 'Metamagic', text: 'Learn two more Metamagic options, for a total of six.' },
    createEpicBoonFeature('sorcerer', 'Boon of Dimensional Travel'),
    {
      level: 20,
      name: 'Arcane Apotheosis',
      text: 'During Innate Sorcery, one Metamagic option on each of your turns costs no Sorcery Points.',
      actions: [
        {
          id: 'arcane-apotheosis',
          requires: ['active:innate-sorcery'],
          name: 'Arcane Apotheosis',
          actionType: 'free',
          summary: 'During Innate Sorcery, use one Metamagic option per turn for free.',
        },
      ],
    },
  ]),
};
