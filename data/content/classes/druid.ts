import { createDice, getClassLevel, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createFeatures,
  createSubclassFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter, createRestoreAction } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature, FULL_CASTER_PREPARED } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import { KNOWN_FORMS } from '@/data/content/classes/known-forms';
import type { ClassDef } from '@/types/character-option';
import type { ActionDef, ChoiceOptionDef, ResourceDef } from '@/types/feature';

const WILD_SHAPE_USES = { 2: 2, 6: 3, 17: 4 };
const SLOT_LEVELS_PER_WILD_SHAPE_USE = 2;

export const WILD_SHAPE: ResourceDef = {
  ...createCounter('druid/wild-shape', 'Wild Shape', getLevelTable('druid', WILD_SHAPE_USES), 'long'),
  shortRestAmount: 1,
};
const WILD_RESURGENCE = createCounter('druid/wild-resurgence', 'Wild Resurgence', 1, 'long');
const NATURE_MAGICIAN = createCounter('druid/nature-magician', 'Nature Magician', 1, 'long');

const MAGICIAN: ChoiceOptionDef = {
  id: 'magician',
  name: 'Magician',
  text: 'Learn one more Druid cantrip, and add your Wisdom modifier (at least +1) to Intelligence checks with [Arcana](rule:arcana) or [Nature](rule:nature).',
  extraCantripCount: 1,
  effects: [
    { op: 'add', target: 'skill.arcana', value: getModifier('wis', { minimum: 1 }) },
    { op: 'add', target: 'skill.nature', value: getModifier('wis', { minimum: 1 }) },
  ],
};

const WARDEN: ChoiceOptionDef = {
  id: 'warden',
  name: 'Warden',
  text: 'Gain Martial weapon proficiency and Medium [armor training](rule:armor-training).',
  effects: createProficiencies('weapon.martial', 'armor.medium'),
};

const POTENT_SPELLCASTING: ChoiceOptionDef = {
  id: 'potent-spellcasting',
  name: 'Potent Spellcasting',
  text: 'Your Druid cantrips deal extra damage equal to your Wisdom modifier.',
  effects: [
    { op: 'add', target: 'spell.damage', value: getModifier('wis'), spellMatch: { classId: 'druid', maxLevel: 0 } },
  ],
};

const PRIMAL_STRIKE: ChoiceOptionDef = {
  id: 'primal-strike',
  name: 'Primal Strike',
  text: "Once on each of your turns, an attack roll that hits a creature with a weapon or your Wild Shape form's attack can deal +1d8 damage. Pick Cold, Fire, Lightning or Thunder each time.",
  actions: [
    {
      id: 'primal-strike',
      name: 'Primal Strike',
      actionType: 'free',
      isRider: true,
      summary: 'Once on your turn, when a weapon or Beast attack hits.',
      rolls: [
        {
          kind: 'damage',
          dice: createDice(getLevelTable('druid', { 7: 1, 15: 2 }), 8),
          damageTypes: ['cold', 'fire', 'lightning', 'thunder'],
        },
      ],
    },
  ],
};

function createNatureMagicianAction(useCount: number): ActionDef {
  const slotLevel = useCount * SLOT_LEVELS_PER_WILD_SHAPE_USE;
  return {
    id: `nature-magician-${slotLevel}`,
    name: `Nature Magician: Level ${slotLevel} Slot`,
    actionType: 'free',
    summary: `Turn ${useCount} of your Wild Shape uses into a level ${slotLevel} slot.`,
    costs: [createCost(WILD_SHAPE, useCount), createCost(NATURE_MAGICIAN)],
    gains: [{ kind: 'createSlot', level: slotLevel }],
  };
}

export const druid: ClassDef = {
  id: 'druid',
  name: 'Druid',
  source: 'official',
  summary: 'A nature priest who commands the elements and takes animal form.',
  hitDie: 8,
  primaryAbility: ['wis'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['wis', 'con', 'int', 'dex', 'cha', 'str'],
  startingTraining: {
    effects: createProficiencies(
      'save.int',
      'save.wis',
      'weapon.simple',
      'tool.herbalism-kit',
      'armor.light',
      'armor.shield',
    ),
    choices: [
      createSkillChoice({
        id: 'druid/skills',
        name: 'Druid Skills',
        count: 2,
        skillIds: ['animal-handling', 'arcana', 'insight', 'medicine', 'nature', 'perception', 'religion', 'survival'],
        suggestedSkillIds: ['perception', 'nature', 'survival', 'animal-handling'],
      }),
    ],
  },
  multiclassTraining: { effects: createProficiencies('armor.light', 'armor.shield'), choices: [] },
  startingEquipment: [
    {
      id: 'a',
      items: listItems({
        'leather-armor': 1,
        shield: 1,
        sickle: 1,
        'druidic-focus-staff': 1,
        'explorers-pack': 1,
        'herbalism-kit': 1,
      }),
      gp: 9,
    },
    { id: 'b', items: [], gp: 50 },
  ],
  casterType: 'full',
  spellAbility: 'wis',
  preparedByLevel: FULL_CASTER_PREPARED,
  cantripsByLevel: expandLevelSteps({ 1: 2, 4: 3, 10: 4 }),
  suggestedSpellIds: [
    'druidcraft',
    'produce-flame',
    'guidance',
    'shillelagh',
    'starry-wisp',
    'mending',
    'resistance',
    'animal-friendship',
    'cure-wounds',
    'faerie-fire',
    'thunderwave',
    'healing-word',
    'moonbeam',
    'pass-without-trace',
    'call-lightning',
    'conjure-animals',
    'revivify',
    'polymorph',
    'wall-of-fire',
    'mass-cure-wounds',
    'greater-restoration',
    'conjure-elemental',
    'heal',
    'fire-storm',
    'sunburst',
    'shapechange',
    'sunbeam',
    'reverse-gravity',
    'foresight',
    'entangle',
    'spike-growth',
    'dispel-magic',
    'goodberry',
  ],
  tableColumns: [createColumn('Wild Shape', WILD_SHAPE_USES)],
  features: createFeatures('druid', [
    createSpellcastingFeature({
      className: 'Druid',
      ability: 'wis',
      focus: 'a Druidic Focus',
      startingCantripCount: 2,
      startingPreparedCount: 4,
      swapRule: 'anyOnLongRest',
    }),
    {
      level: 1,
      name: 'Druidic',
      text: `You know the Druids' secret language, and [Speak with Animals](spell:speak-with-animals) is always prepared.

**Hidden messages:** anyone who knows Druidic notices the ones you leave in it. Others need a DC 15 Intelligence ([Investigation](rule:investigation)) check to notice one, and magic to read it.`,
      effects: createProficiencies('language.druidic'),
      grantedSpells: [{ spellId: 'speak-with-animals' }],
    },
    {
      level: 1,
      name: 'Primal Order',
      text: `Pick your calling.

- **Magician:** ${MAGICIAN.text}
- **Warden:** ${WARDEN.text}`,
      choices: [
        {
          kind: 'option',
          id: 'druid/primal-order',
          name: 'Primal Order',
          count: 1,
          options: [MAGICIAN, WARDEN],
          suggested: ['magician'],
        },
      ],
    },
    {
      level: 2,
      name: 'Wild Shape',
      text: `[Shape-shift](rule:shape-shifting) into a Beast form that you know as a [Bonus Action](rule:bonus-action).

- **Duration:** half your Druid level in hours.
- **Ends early** if you leave it as a Bonus Action, use Wild Shape again, are [Incapacitated](rule:incapacitated) or die.
- **Uses:** 2, then 3 at Druid level 6 and 4 at level 17. A [Short Rest](rule:short-rest) restores one and a [Long Rest](rule:long-rest) restores all.

### Known forms

Pick Beasts within these limits on [Challenge Rating](rule:challenge-rating) and [Fly Speed](rule:fly-speed). Rat, Riding Horse, Spider and Wolf make a good start, and your GM may allow Beasts from other sources. After a Long Rest, you can swap one form.

| Level | Forms | Max CR | Flying |
| --- | --- | --- | --- |
| 2 | 4 | 1/4 | No |
| 4 | 6 | 1/2 | No |
| 8 | 8 | 1 | Yes |

### In a form

- **On shifting:** gain [Temporary Hit Points](rule:temporary-hit-points) equal to your Druid level.
- **You keep** your personality, memories, speech, creature type, Hit Points, Hit Point Dice, class features, feats and languages, and your Intelligence, Wisdom and Charisma. Everything else comes from the Beast's stat block.
- **Skills and saves:** you keep your proficiencies, with your own Proficiency Bonus, and add the Beast's. Where its listed modifier is higher, use that.
- **Spells:** you can't cast any. Those already cast carry on, and so does [Concentration](rule:concentration).
- **Handling objects:** you can do only what the form's limbs allow.
- **Equipment:** you choose whether it drops in your space, merges into you or is worn. Merged gear does nothing. Worn gear works normally but never resizes or reshapes, so the GM rules on what the form can wear, and the rest drops or merges.`,
      choices: [KNOWN_FORMS],
      resources: [WILD_SHAPE],
      actions: [
        {
          id: 'wild-shape',
          name: 'Wild Shape',
          actionType: 'bonus',
          summary: 'Become a Beast that you know.',
          costs: [createCost(WILD_SHAPE)],
          rolls: [{ kind: 'temporaryHp', bonus: getClassLevel('druid'), isSelf: true }],
          activeEffect: { effects: [], endsOn: 'long', endsWhenIncapacitated: true },
          formChoiceId: KNOWN_FORMS.id,
        },
      ],
    },
    {
      level: 2,
      name: 'Wild Companion',
      text: `Cast [Find Familiar](spell:find-familiar) as a [Magic](rule:magic) action with no Material components, paying with either a spell slot or a use of Wild Shape.

This familiar is Fey, and it leaves when your next [Long Rest](rule:long-rest) ends.`,
      actions: [
        {
          id: 'wild-companion',
          name: 'Wild Companion (Wild Shape)',
          actionType: 'action',
          summary: 'Spend a Wild Shape use to cast Find Familiar.',
          costs: [createCost(WILD_SHAPE)],
          summonId: 'wild-companion',
        },
        {
          id: 'wild-companion-slot',
          name: 'Wild Companion (Slot)',
          actionType: 'action',
          summary: 'Spend a slot to cast Find Familiar.',
          costs: [{ kind: 'slot' }],
          summonId: 'wild-companion',
        },
      ],
    },
    createSubclassFeature('Druid', 'circle-of-the-land'),
    ...createAbilityScoreFeatures('druid'),
    {
      level: 5,
      name: 'Wild Resurgence',
      text: `Trade between Wild Shape and [spell slots](rule:spell-slots). Neither trade takes an action.

- **Slot to Wild Shape:** with no uses left, spend any slot for one use. Once on each of your turns.
- **Wild Shape to slot:** spend one use for a level 1 slot. Once per [Long Rest](rule:long-rest).`,
      resources: [WILD_RESURGENCE],
      actions: [
        createRestoreAction(
          'wild-resurgence-use',
          WILD_SHAPE,
          { kind: 'slot' },
          'Once on your turn, spend a slot for one Wild Shape use.',
        ),
        {
          id: 'wild-resurgence-slot',
          name: 'Wild Resurgence: Level 1 Slot',
          actionType: 'free',
          summary: 'Spend a Wild Shape use for a level 1 slot.',
          costs: [createCost(WILD_SHAPE), createCost(WILD_RESURGENCE)],
          gains: [{ kind: 'createSlot', level: 1 }],
        },
      ],
    },
    {
      level: 7,
      name: 'Elemental Fury',
      text: `Pick one.

- **Potent Spellcasting:** ${POTENT_SPELLCASTING.text}
- **Primal Strike:** ${PRIMAL_STRIKE.text}`,
      choices: [
        {
          kind: 'option',
          id: 'druid/elemental-fury',
          name: 'Elemental Fury',
          count: 1,
          options: [POTENT_SPELLCASTING, PRIMAL_STRIKE],
          suggested: ['potent-spellcasting'],
        },
      ],
    },
    {
      level: 15,
      name: 'Improved Elemental Fury',
      text: `Your Elemental Fury pick improves.

- **Potent Spellcasting:** Druid cantrips with a range of at least 10 feet reach 300 feet farther.
- **Primal Strike:** it now deals 2d8.`,
    },
    {
      level: 18,
      name: 'Beast Spells',
      text: 'Wild Shape no longer stops your casting. The exception is a spell whose Material [component](rule:components) has a price or is consumed.',
      effects: [{ op: 'flag', target: 'castsInBeastForm' }],
    },
    createEpicBoonFeature('druid', 'Boon of Dimensional Travel'),
    {
      level: 20,
      name: 'Archdruid',
      text: `- **Evergreen Wild Shape:** rolling [Initiative](rule:initiative) with no Wild Shape uses gives one back.
- **Nature Magician:** once per [Long Rest](rule:long-rest), turn any number of Wild Shape uses into one spell slot (no action). Each use is worth 2 levels, so two make a level 4 slot.
- **Longevity:** you age one year in every ten.`,
      resources: [NATURE_MAGICIAN],
      actions: [
        {
          id: 'evergreen-wild-shape',
          name: 'Evergreen Wild Shape',
          actionType: 'free',
          summary: 'On rolling Initiative with no Wild Shape uses, regain one.',
          requiresEmptyResourceId: WILD_SHAPE.id,
          gains: [{ kind: 'resource', resourceId: WILD_SHAPE.id, amount: 1 }],
        },
        ...[1, 2, 3, 4].map(createNatureMagicianAction),
      ],
    },
  ]),
};
