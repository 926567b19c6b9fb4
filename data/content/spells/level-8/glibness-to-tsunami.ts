import type { SpellEntry } from '@/types/spell';

export const glibnessToTsunami: SpellEntry[] = [
  {
    id: 'glibness',
    name: 'Glibness',
    level: 8,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'warlock'],
    text: `Your words come effortlessly until the spell ends.

- **Charisma checks:** You can treat the number you rolled as a 15.
- **Lie detection:** Magic that tests your honesty reports that you are truthful, whatever you say.`,
  },
  {
    id: 'holy-aura',
    name: 'Holy Aura',
    level: 8,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a reliquary worth at least 1,000 GP', costGp: 1000 },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `A holy aura fills a 30-foot [Emanation](rule:emanation) around you until the spell ends. Creatures you choose are protected while inside it:

- **Saves:** They have [Advantage](rule:advantage) on every saving throw.
- **Attacks on them:** Other creatures roll with [Disadvantage](rule:disadvantage).
- **Fiends and Undead:** One that hits a protected creature with a melee attack roll makes a Constitution save. On a failure, the attacker is [Blinded](rule:blinded) until its own next turn ends.`,
    save: 'con',
    activeEffect: { effects: [{ op: 'advantage', target: 'save' }], endsOn: 'short' },
  },
  {
    id: 'incendiary-cloud',
    name: 'Incendiary Cloud',
    level: 8,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Smoke and embers churn around a point within range.

- **Area:** 20-foot-radius [Sphere](rule:sphere), [Heavily Obscured](rule:heavily-obscured).
- **Dexterity save:** 10d8 Fire damage, or half on a success.
- **Who saves:** Every creature in the cloud as it appears, any whose space it moves into, and any that enters it or ends its turn there. No creature saves more than once per turn.
- **Drift:** As each of your turns starts, the cloud rolls 10 feet away from you in a direction you pick.
- **Ends early:** If strong wind, like that of [Gust of Wind](spell:gust-of-wind), scatters it.`,
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 10, size: 8 }, damageTypes: ['fire'] }],
  },
  {
    id: 'maze',
    name: 'Maze',
    level: 8,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `Send a creature you can see within range to a demiplane labyrinth, with no save. It stays until it escapes or the spell ends.

- **Escaping:** It can take the [Study](rule:study) action to try a DC 20 Intelligence ([Investigation](rule:investigation)) check. Success gets it out and ends the spell.
- **Return:** When the spell ends, it comes back to the space it left or, if that is taken, the closest unoccupied one.`,
  },
  {
    id: 'mind-blank',
    name: 'Mind Blank',
    level: 8,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `Seal the mind of one willing creature you touch until the spell ends.

- **[Immunity](rule:immunity):** To Psychic damage and to being [Charmed](rule:charmed).
- **Unreadable:** Nothing can sense its emotions or alignment, read its thoughts, or locate it by magic.
- **Proof against spells:** No spell, [Wish](spell:wish) included, can learn about it, watch it from afar or control its mind.`,
    activeEffect: {
      effects: [
        { op: 'immunity', target: 'psychic' },
        { op: 'immunity', target: 'charmed' },
      ],
      endsOn: 'manual',
    },
  },
  {
    id: 'power-word-stun',
    name: 'Power Word Stun',
    level: 8,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `A single word overwhelms one creature you can see within range. There is no initial save.

- **150 Hit Points or fewer:** It is [Stunned](rule:stunned). It makes a Constitution save at the end of each of its turns, and a success ends the condition.
- **More than 150:** Its [Speed](rule:speed) is 0 until your next turn starts.`,
    save: 'con',
    activeEffect: { effects: [], conditions: ['stunned'], endsOn: 'short' },
  },
  {
    id: 'sunburst',
    name: 'Sunburst',
    level: 8,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'a bit of sunstone' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer', 'wizard'],
    text: `Dazzling sunlight flares at a point you pick within range. Every creature in the area makes a Constitution save.

- **Area:** 60-foot-radius [Sphere](rule:sphere).
- **Failure:** 12d6 Radiant damage, and the creature is [Blinded](rule:blinded) for 1 minute.
- **Success:** Half damage, and nothing else.
- **Repeat save:** A creature that the spell Blinded saves again at the end of each of its turns. Success ends the effect for it.
- **[Darkness](rule:darkness):** Any in the area that a spell created is dispelled.`,
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 12, size: 6 }, damageTypes: ['radiant'] }],
    activeEffect: { effects: [], conditions: ['blinded'], endsOn: 'short' },
  },
  {
    id: 'tsunami',
    name: 'Tsunami',
    level: 8,
    school: 'conjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '1 mile',
    components: { v: true, s: true, m: false },
    duration: 'Up to 6 rounds',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A wall of water, up to 300 feet long, 300 feet high and 50 feet thick, rises at a point you pick within range.

**Strength save, every creature in the wall as it appears:** 6d10 Bludgeoning damage, or half on a success.

### On each of your later turns

- **Start of the turn:** The wall rolls 50 feet away from you, carrying the creatures in it.
- **Strength save:** Each Huge or smaller creature in the wall, or whose space it moves into, takes 5d10 Bludgeoning damage on a failure. No creature takes this damage more than once per round.
- **End of the turn:** The wall loses 50 feet of height, and its damage in later rounds drops by 1d10. The spell ends when the height is 0 feet.

### Caught in the wall

- **[Swimming](rule:swimming):** A creature can swim, but can't move at all unless it passes a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc).
- **Leaving:** Once out of the wall, it [falls](rule:falling) to the ground below.`,
    save: 'str',
    rolls: [
      { kind: 'damage', label: 'Wall appears', dice: { count: 6, size: 10 }, damageTypes: ['bludgeoning'] },
      { kind: 'damage', label: 'Wall first moves', dice: { count: 5, size: 10 }, damageTypes: ['bludgeoning'] },
    ],
  },
];
