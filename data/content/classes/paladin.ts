import { getClassLevel, getLevelTable, getModifier } from '@/data/content/classes/builders/amounts';
import {
  createAbilityScoreFeatures,
  createEpicBoonFeature,
  createExtraAttackFeature,
  createFeatures,
  createFightingStyleChoice,
  createSubclassFeature,
  createSwappableMasteryFeature,
} from '@/data/content/classes/builders/features';
import { createCost, createCounter } from '@/data/content/classes/builders/resources';
import { createSpellcastingFeature, HALF_CASTER_PREPARED } from '@/data/content/classes/builders/spellcasting';
import { createColumn, expandLevelSteps } from '@/data/content/classes/builders/tables';
import { createProficiencies, createSkillChoice, listItems } from '@/data/content/classes/builders/training';
import type { ClassDef } from '@/types/character-option';
import type { ChoiceOptionDef, ResourceDef } from '@/types/feature';

const CHANNEL_DIVINITY_USES = { 3: 2, 11: 3 };

const LAY_ON_HANDS: ResourceDef = {
  id: 'paladin/lay-on-hands',
  name: 'Lay On Hands',
  kind: 'pool',
  max: getClassLevel('paladin', { multiplier: 5 }),
  refresh: 'long',
};

export const PALADIN_CHANNEL_DIVINITY: ResourceDef = {
  ...createCounter(
    'paladin/channel-divinity',
    'Channel Divinity',
    getLevelTable('paladin', CHANNEL_DIVINITY_USES),
    'long',
  ),
  shortRestAmount: 1,
};

const BLESSED_WARRIOR: ChoiceOptionDef = {
  id: 'blessed-warrior',
  name: 'Blessed Warrior',
  text: 'Learn two Cleric cantrips. They are Paladin spells for you, cast with Charisma. Each time you gain a Paladin level, you can swap one for another Cleric cantrip.',
  choices: [
    {
      kind: 'spell',
      id: 'paladin/blessed-warrior',
      name: 'Blessed Warrior Cantrips',
      count: 2,
      use: 'prepared',
      filter: { classIds: ['cleric'], minLevel: 0, maxLevel: 0 },
      suggested: ['guidance', 'sacred-flame'],
    },
  ],
};

export const paladin: ClassDef = {
  id: 'paladin',
  name: 'Paladin',
  source: 'official',
  summary: 'An armored champion who heals with a touch and smites with a blade.',
  hitDie: 10,
  primaryAbility: ['str', 'cha'],
  primaryAbilityRule: 'all',
  suggestedAbilityOrder: ['str', 'cha', 'con', 'wis', 'dex', 'int'],
  startingTraining: {
    effects: createProficiencies(
      'save.wis',
      'save.cha',
      'weapon.simple',
      'weapon.martial',
      'armor.light',
      'armor.medium',
      'armor.heavy',
      'armor.shield',
    ),
    choices: [
      createSkillChoice({
        id: 'paladin/skills',
        name: 'Paladin Skills',
        count: 2,
        skillIds: ['athletics', 'insight', 'intimidation', 'medicine', 'persuasion', 'religion'],
        suggestedSkillIds: ['athletics', 'persuasion', 'insight', 'intimidation'],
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
      items: listItems({
        'chain-mail': 1,
        shield: 1,
        longsword: 1,
        javelin: 6,
        'holy-symbol-emblem': 1,
        'priests-pack': 1,
      }),
      gp: 9,
    },
    { id: 'b', items: [], gp: 150 },
  ],
  casterType: 'half',
  spellAbility: 'cha',
  preparedByLevel: HALF_CASTER_PREPARED,
  cantripsByLevel: expandLevelSteps({}),
  suggestedSpellIds: [
    'heroism',
    'searing-smite',
    'bless',
    'cure-wounds',
    'command',
    'lesser-restoration',
    'shining-smite',
    'revivify',
    'remove-curse',
    'daylight',
    'death-ward',
    'banishment',
    'greater-restoration',
    'raise-dead',
    'dispel-evil-and-good',
    'divine-favor',
    'magic-weapon',
    'detect-magic',
    'aura-of-life',
  ],
  tableColumns: [createColumn('Channel Divinity', CHANNEL_DIVINITY_USES)],
  features: createFeatures('paladin', [
    {
      level: 1,
      name: 'Lay On Hands',
      text: `You have a pool of healing worth 5 × your Paladin level in Hit Points. A [Long Rest](rule:long-rest) refills it.

As a [Bonus Action](rule:bonus-action), touch yourself or another creature and spend from the pool:

- **Heal:** 1 Hit Point per point, up to all that is left.
- **Cure:** 5 points end the [Poisoned](rule:poisoned) condition. Those points heal nothing.`,
      resources: [LAY_ON_HANDS],
      actions: [
        {
          id: 'lay-on-hands',
          name: 'Lay On Hands',
          actionType: 'bonus',
          summary: 'Touch a creature to heal 1 Hit Point per point spent.',
          costs: [createCost(LAY_ON_HANDS, 'chosen')],
          rolls: [{ kind: 'healing', bonus: { from: 'spentAmount' } }],
        },
        {
          id: 'lay-on-hands-cure',
          name: 'Lay On Hands: Cure Poison',
          actionType: 'bonus',
          summary: 'End Poisoned on a creature you touch. Healing can share the Bonus Action.',
          costs: [createCost(LAY_ON_HANDS, 5)],
        },
      ],
    },
    createSpellcastingFeature({
      className: 'Paladin',
      ability: 'cha',
      focus: 'a Holy Symbol',
      startingPreparedCount: 2,
      swapRule: 'oneOnLongRest',
    }),
    createSwappableMasteryFeature('paladin', ['longsword', 'javelin', 'greatsword', 'warhammer']),
    {
      level: 2,
      name: 'Fighting Style',
      text: `Take one Fighting Style feat, or Blessed Warrior in its place.

**Blessed Warrior:** ${BLESSED_WARRIOR.text}`,
      choices: [
        createFightingStyleChoice('paladin/fighting-style', ['defense', 'great-weapon-fighting'], [BLESSED_WARRIOR]),
      ],
    },
    {
      level: 2,
      name: "Paladin's Smite",
      text: '[Divine Smite](spell:divine-smite) is always prepared, and once per [Long Rest](rule:long-rest) it costs you no slot.',
      grantedSpells: [{ spellId: 'divine-smite', freeUses: { count: 1, refresh: 'long' } }],
    },
    {
      level: 3,
      name: 'Channel Divinity',
      text: `Each use powers one Paladin Channel Divinity effect. You start with Divine Sense, and later features add more.

- **Uses:** 2, or 3 from Paladin level 11. A [Short Rest](rule:short-rest) restores one and a [Long Rest](rule:long-rest) restores all.
- **Save DC:** your Paladin [spell save DC](rule:spell-save-dc).

### Divine Sense

Take a [Bonus Action](rule:bonus-action). For 10 minutes, or until you are [Incapacitated](rule:incapacitated), you sense within 60 feet:

- Where each Celestial, Fiend and Undead is, and which of those types it is.
- The presence of consecrated or desecrated places and objects, such as those under [Hallow](spell:hallow).`,
      resources: [PALADIN_CHANNEL_DIVINITY],
      actions: [
        {
          id: 'divine-sense',
          name: 'Divine Sense',
          actionType: 'bonus',
          summary: 'Locate Celestials, Fiends and Undead within 60 feet for 10 minutes.',
          costs: [createCost(PALADIN_CHANNEL_DIVINITY)],
          activeEffect: { effects: [], endsOn: 'short', endsWhenIncapacitated: true },
        },
      ],
    },
    createSubclassFeature('Paladin', 'oath-of-devotion'),
    ...createAbilityScoreFeatures('paladin'),
    createExtraAttackFeature(),
    {
      level: 5,
      name: 'Faithful Steed',
      text: '[Find Steed](spell:find-steed) is always prepared, and once per [Long Rest](rule:long-rest) it costs you no slot.',
      grantedSpells: [{ spellId: 'find-steed', freeUses: { count: 1, refresh: 'long' } }],
    },
    {
      level: 6,
      name: 'Aura of Protection',
      text: `An unseen aura fills a 10-foot [Emanation](rule:emanation) around you, unless you are [Incapacitated](rule:incapacitated).

- **Saves:** you and allies inside add your Charisma modifier (at least +1) to every saving throw.
- **Several Paladins:** a creature in more than one such aura picks a single one to benefit from.`,
      effects: [
        { op: 'add', target: 'save', value: getModifier('cha', { minimum: 1 }), requires: ['notIncapacitated'] },
      ],
    },
    {
      level: 9,
      name: 'Abjure Foes',
      text: `Present your Holy Symbol or weapon as a [Magic](rule:magic) action, spending one Paladin Channel Divinity.

- **Targets:** creatures you can see within 60 feet, up to your Charisma modifier (at least one).
- **Wisdom save:** on a failure, [Frightened](rule:frightened) for 1 minute. Any damage ends it.
- **While Frightened by this:** on each turn the target gets just one of a move, an action or a [Bonus Action](rule:bonus-action).`,
      actions: [
        {
          id: 'abjure-foes',
          name: 'Abjure Foes',
          actionType: 'action',
          summary: 'Frighten creatures within 60 feet, as many as your Charisma modifier.',
          costs: [createCost(PALADIN_CHANNEL_DIVINITY)],
          save: { ability: 'wis', dcAbility: 'spellcasting' },
        },
      ],
    },
    {
      level: 10,
      name: 'Aura of Courage',
      text: 'Your Aura of Protection gives you and allies in it [Immunity](rule:immunity) to being [Frightened](rule:frightened). An ally who walks in already Frightened ignores the condition while inside.',
      effects: [{ op: 'immunity', target: 'frightened', requires: ['notIncapacitated'] }],
    },
    {
      level: 11,
      name: 'Radiant Strikes',
      text: 'Every attack roll that hits with a Melee weapon or an [Unarmed Strike](rule:unarmed-strike) deals +1d8 Radiant damage.',
      effects: [
        {
          op: 'bonusDie',
          target: 'damage',
          dice: { count: 1, size: 8 },
          damageType: 'radiant',
          attackTags: [['weapon', 'melee'], ['unarmed']],
        },
      ],
    },
    {
      level: 14,
      name: 'Restoring Touch',
      text: `Lay On Hands can also end any of these on the creature: [Blinded](rule:blinded), [Charmed](rule:charmed), [Deafened](rule:deafened), [Frightened](rule:frightened), [Paralyzed](rule:paralyzed) and [Stunned](rule:stunned).

Each condition costs 5 points from the pool, and those points heal nothing.`,
      actions: [
        {
          id: 'restoring-touch',
          name: 'Restoring Touch',
          actionType: 'bonus',
          summary: 'With Lay On Hands, end Blinded, Charmed, Deafened, Frightened, Paralyzed or Stunned.',
          costs: [createCost(LAY_ON_HANDS, 5)],
        },
      ],
    },
    { level: 18, name: 'Aura Expansion', text: 'Aura of Protection grows to a 30-foot [Emanation](rule:emanation).' },
    createEpicBoonFeature('paladin', 'Boon of Truesight'),
  ]),
};
