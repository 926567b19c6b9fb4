import { SPELL_SCHOOLS } from '@/constants/game';
import { createThirdCasting } from '@/rules/homebrew/third-casting';
import type { Background, Feat, Species, Subclass } from '@/types/character-option';
import type { HomebrewEntries, HomebrewKind, HomebrewRecord } from '@/types/record';
import type { Spell } from '@/types/spell';

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

const emberPsalm: Spell = {
  id: 'ember-psalm',
  name: 'Ember Psalm',
  level: 2,
  school: 'evocation',
  castingTime: 'Action',
  castingKind: 'action',
  range: '60 feet',
  components: { v: true, s: false, m: true, material: 'a candle stub' },
  duration: 'Instantaneous',
  concentration: false,
  ritual: false,
  classes: ['bard', 'cleric'],
  text: `A sung verse falls as embers on one creature that you can see.

- **Wisdom save:** 3d8 Fire damage, or half on a success.
- On a failure it is also [Frightened](rule:frightened) until your next turn starts.`,
  higherLevels: '+1d8 damage per slot level above 2.',
  save: 'wis',
  rolls: [{ kind: 'damage', dice: { count: 3, size: 8 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  imageKey: 'fire/lyre',
  source: 'homebrew',
  updatedAt: TIMESTAMP,
};

const rimeLattice: Spell = {
  ...emberPsalm,
  id: 'rime-lattice',
  name: 'Rime Lattice',
  level: 1,
  school: 'abjuration',
  range: 'Self',
  components: { v: true, s: true, m: false },
  duration: 'Up to 10 minutes',
  concentration: true,
  classes: ['druid', 'wizard'],
  text: 'Frost knits itself over your clothes. You gain +1 Armor Class and [Resistance](rule:resistance) to Cold damage.',
  higherLevels: undefined,
  save: undefined,
  rolls: undefined,
  activeEffect: {
    effects: [
      { op: 'add', target: 'ac', value: 1 },
      { op: 'resistance', target: 'cold' },
    ],
    endsOn: 'short',
  },
  imageKey: 'frost/crystal-cluster',
};

const bannerDuelist: Subclass = {
  id: 'banner-duelist',
  name: 'Banner Duelist',
  summary: 'Turns every exchange of blows into a performance.',
  source: 'homebrew',
  classId: 'fighter',
  alwaysPrepared: [],
  features: [
    {
      id: 'banner-duelist/bravado',
      level: 3,
      name: 'Bravado',
      text: 'Spend a Bravado Die on a hit to add it to the damage and use a flourish that you know.',
      resources: [
        {
          id: 'banner-duelist/bravado-dice',
          name: 'Bravado Dice',
          kind: 'dice',
          max: 4,
          refresh: 'short',
          dieSize: { from: 'levelTable', classId: 'fighter', steps: { 3: 8, 10: 10 } },
        },
      ],
      choices: [
        {
          id: 'banner-duelist/flourishes',
          name: 'Flourishes',
          kind: 'option',
          count: 2,
          options: [
            { id: 'cloak-snap', name: 'Cloak Snap', text: 'The target cannot take Reactions this turn.' },
            { id: 'low-bow', name: 'Low Bow', text: 'Step 10 feet away without provoking attacks.' },
            { id: 'rallying-cry', name: 'Rallying Cry', text: 'An ally gains the roll as Temporary Hit Points.' },
          ],
        },
      ],
    },
    {
      id: 'banner-duelist/first-to-the-field',
      level: 7,
      name: 'First to the Field',
      text: 'Add your Charisma modifier to [Initiative](rule:initiative).',
      effects: [{ op: 'add', target: 'initiative', value: { from: 'abilityModifier', ability: 'cha' } }],
    },
  ],
};

const inkfinger: Subclass = {
  id: 'inkfinger',
  name: 'Inkfinger',
  summary: 'A forger who learned magic from the pages they copied.',
  source: 'homebrew',
  classId: 'rogue',
  alwaysPrepared: [{ level: 3, spellIds: ['illusory-script'] }],
  spellcasting: createThirdCasting(),
  features: [
    {
      id: 'inkfinger/steady-hand',
      level: 3,
      name: 'Steady Hand',
      text: "You gain proficiency with Calligrapher's Supplies.",
      effects: [{ op: 'proficiency', target: 'tool.calligraphers-supplies' }],
    },
  ],
};

const ironrootVigor: Feat = {
  id: 'ironroot-vigor',
  name: 'Ironroot Vigor',
  summary: 'More Hit Points at every level.',
  source: 'homebrew',
  category: 'origin',
  text: 'Your [Hit Point](rule:hit-points) maximum rises by 2 for each of your levels.',
  effects: [{ op: 'add', target: 'hp.max', value: { from: 'characterLevel', multiplier: 2 } }],
};

const deepwellEyes: Feat = {
  id: 'deepwell-eyes',
  name: 'Deepwell Eyes',
  summary: 'See farther in the dark.',
  source: 'homebrew',
  category: 'origin',
  text: 'Your [Darkvision](rule:darkvision) reaches 30 feet farther.',
  effects: [{ op: 'extend', target: 'sense.darkvision', value: 30 }],
};

const lighthouseKeeper: Background = {
  id: 'lighthouse-keeper',
  name: 'Lighthouse Keeper',
  summary: 'You kept a lamp burning through years of storms.',
  source: 'homebrew',
  abilityOptions: ['str', 'con', 'wis'],
  skills: ['perception', 'survival'],
  featId: ironrootVigor.id,
  toolIds: ['navigators-tools'],
  startingEquipment: [
    { id: 'a', items: [{ itemId: 'navigators-tools', quantity: 1 }], gp: 20 },
    { id: 'b', items: [], gp: 50 },
  ],
};

const mothkin: Species = {
  id: 'mothkin',
  name: 'Mothkin',
  summary: 'Soft-winged night folk who are drawn to every flame.',
  source: 'homebrew',
  speed: 30,
  size: ['small'],
  darkvision: 60,
  traits: [
    {
      id: 'mothkin/lamp-lure',
      level: 1,
      name: 'Lamp Lure',
      text: 'You know [Dancing Lights](spell:dancing-lights).',
      grantedSpells: [{ spellId: 'dancing-lights' }],
    },
    {
      id: 'mothkin/dusk-wings',
      level: 5,
      name: 'Dusk Wings',
      text: 'You have a [Fly Speed](rule:fly-speed) of 20 feet unless you wear Heavy armor.',
      effects: [{ op: 'set', target: 'speed.fly', value: 20, requires: ['noHeavyArmor'] }],
    },
  ],
};

export function wrapSampleEntry<Kind extends HomebrewKind>(kind: Kind, entry: HomebrewEntries[Kind]): HomebrewRecord {
  return { id: entry.id, updatedAt: TIMESTAMP, deleted: false, kind, entry } as HomebrewRecord;
}

export function createSampleHomebrew(): HomebrewRecord[] {
  return [
    wrapSampleEntry('spell', emberPsalm),
    wrapSampleEntry('spell', rimeLattice),
    wrapSampleEntry('subclass', bannerDuelist),
    wrapSampleEntry('subclass', inkfinger),
    wrapSampleEntry('background', lighthouseKeeper),
    wrapSampleEntry('feat', ironrootVigor),
    wrapSampleEntry('feat', deepwellEyes),
    wrapSampleEntry('species', mothkin),
  ];
}

const IMAGE_KEYS = ['fire/flame', 'storm/lightning-helix', 'astral/moon', 'forest/stag-head', 'graveyard/raven'];

/** A large library, named "Cinder Verse 1" and so on, for measuring search and scrolling. */
export function createManySampleSpells(spellCount: number): HomebrewRecord[] {
  return Array.from({ length: spellCount }, (_, index) =>
    wrapSampleEntry('spell', {
      ...emberPsalm,
      id: `cinder-verse-${index + 1}`,
      name: `Cinder Verse ${index + 1}`,
      level: index % 10,
      school: SPELL_SCHOOLS[index % SPELL_SCHOOLS.length],
      imageKey: IMAGE_KEYS[index % IMAGE_KEYS.length],
    }),
  );
}
