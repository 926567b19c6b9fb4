import type { SpellEntry } from '@/types/spell';

export const holdMonsterToReincarnate: SpellEntry[] = [
  {
    id: 'hold-monster',
    name: 'Hold Monster',
    level: 5,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'a straight bit of iron' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Lock a creature you can see within range in place.

- **Wisdom save:** On a failure, it is [Paralyzed](rule:paralyzed) until the spell ends.
- **Repeat save:** At the end of each of its turns. Success ends the spell for it.`,
    higherLevels: 'One more target per slot level above 5.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['paralyzed'], endsOn: 'short' },
  },
  {
    id: 'insect-plague',
    name: 'Insect Plague',
    level: 5,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'a locust' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer'],
    text: `Locusts swarm around a point you pick within range until the spell ends.

- **Area:** 20-foot-radius [Sphere](rule:sphere), which is [Lightly Obscured](rule:lightly-obscured) and [Difficult Terrain](rule:difficult-terrain).
- **Constitution save:** 4d10 Piercing damage, or half on a success.
- **Who saves:** Every creature in the swarm as it appears, and any that enters it for the first time on a turn or ends its turn there. No creature saves more than once per turn.`,
    higherLevels: '+1d10 damage per slot level above 5.',
    save: 'con',
    rolls: [
      { kind: 'damage', dice: { count: 4, size: 10 }, damageTypes: ['piercing'], perSlotLevel: { diceCount: 1 } },
    ],
  },
  {
    id: 'legend-lore',
    name: 'Legend Lore',
    level: 5,
    school: 'divination',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material:
        'incense worth at least 250 GP, plus four strips of ivory worth at least 50 GP each; only the incense is consumed',
      costGp: 450,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'wizard'],
    text: `Name or describe a famous person, place or object, and the GM gives you a short account of its significant lore.

- **What you learn:** Perhaps key details, amusing discoveries or secrets that were never widely known. The more you knew already, the more exact and detailed the account.
- **Accuracy:** It is true, though the GM may wrap it in poetry or figurative language.
- **Not actually famous:** The spell fails, and you hear a sad trombone.`,
  },
  {
    id: 'mass-cure-wounds',
    name: 'Mass Cure Wounds',
    level: 5,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid'],
    text: `Healing spreads from a point you can see within range.

- **Targets:** Up to six creatures you pick in a 30-foot-radius [Sphere](rule:sphere) around that point.
- **Healing:** Each regains 5d8 + your spellcasting ability modifier Hit Points.`,
    higherLevels: '+1d8 healing per slot level above 5.',
    rolls: [
      { kind: 'healing', dice: { count: 5, size: 8 }, addsSpellcastingModifier: true, perSlotLevel: { diceCount: 1 } },
    ],
  },
  {
    id: 'mislead',
    name: 'Mislead',
    level: 5,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: false, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'warlock', 'wizard'],
    text: `You turn [Invisible](rule:invisible) just as an illusory double takes your place.

- **Your invisibility:** It ends right after you make an attack roll, deal damage or cast a spell.
- **The double:** Intangible and invulnerable, it stays until the spell ends. You can see and hear through it as though you stood in its place.
- **[Magic](rule:magic) action:** Move the double up to twice your [Speed](rule:speed), and have it gesture, talk and act however you like.`,
    activeEffect: { effects: [], conditions: ['invisible'], endsOn: 'short' },
  },
  {
    id: 'modify-memory',
    name: 'Modify Memory',
    level: 5,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `Rewrite a memory of one creature you can see within range.

- **Wisdom save:** It has [Advantage](rule:advantage) if you are fighting it.
- **Failure:** It is [Charmed](rule:charmed) until the spell ends. Meanwhile it is also [Incapacitated](rule:incapacitated) and unaware of its surroundings, but it hears you.
- **Ends early:** If it takes any damage or another spell targets it. No memory changes.

### Changing the memory

While it is Charmed, pick an event it experienced in the past 24 hours that took 10 minutes or less. You can erase the memory for good, make it perfectly clear, alter its details, or create a memory of a different event.

- **Describe the change aloud:** It works only if the target understands your language. Its own mind supplies whatever you leave out.
- **When it takes hold:** As the spell ends, provided you finished the description. Otherwise nothing changes.

### Limits

- The new memory may not change how the target behaves, especially when it goes against its nature, alignment or beliefs.
- The target writes off an illogical memory (a pleasant swim in acid) as a bad dream, and the GM may rule one too absurd to have any effect.
- [Remove Curse](spell:remove-curse) or [Greater Restoration](spell:greater-restoration) on the target brings back the true memory.`,
    higherLevels:
      "The event can be up to 7 days old with a level 6 slot, 30 days with level 7, 365 days with level 8, or from any point in the target's past with level 9.",
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed', 'incapacitated'], endsOn: 'short' },
  },
  {
    id: 'passwall',
    name: 'Passwall',
    level: 5,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a pinch of sesame seeds' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Open a passage through a wall, floor, ceiling or other surface of wood, plaster or stone, at a point you can see within range.

- **Size:** Your choice, up to 5 feet wide, 8 feet tall and 20 feet deep. The surrounding structure stays stable.
- **When the spell ends:** The passage closes. Creatures and objects still inside are pushed out unharmed, to the unoccupied space closest to the surface you cast it on.`,
  },
  {
    id: 'planar-binding',
    name: 'Planar Binding',
    level: 5,
    school: 'abjuration',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: '60 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a jewel worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'warlock', 'wizard'],
    text: `Force a Celestial, Elemental, Fey or Fiend into your service. It has to stay within range for the whole casting, so it is usually summoned into an inverted [Magic Circle](spell:magic-circle) first.

- **Charisma save, as the casting ends:** On a failure, it is bound to serve you until the spell ends.
- **Summoned or created by another spell:** That spell is extended to last as long as this one.
- **Service:** It must obey you as well as it can, for instance by joining an adventure, guarding a place or carrying a message. A [Hostile](rule:hostile) creature tries to bend your orders to its own ends.
- **Finishing early:** With its orders complete, it comes to tell you so if you are on its plane of existence. If not, it goes back to where you bound it and waits for the spell to end.`,
    higherLevels:
      'It lasts 10 days with a level 6 slot, 30 days with level 7, 180 days with level 8, or 366 days with level 9.',
    save: 'cha',
  },
  {
    id: 'raise-dead',
    name: 'Raise Dead',
    level: 5,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a diamond worth at least 500 GP, consumed by the casting',
      costGp: 500,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'paladin'],
    text: `A dead creature you touch comes back to life with 1 Hit Point.

- **Requirements:** It died no more than 10 days ago, and wasn't Undead at the time.
- **Mended:** All mortal wounds close, and poisons that affected it at death are neutralized.
- **Not mended:** Missing body parts. The spell fails if it lacks a part or organ it needs to live, such as its head.
- **The ordeal:** It has a −4 penalty to [D20 Tests](rule:d20-test). Each [Long Rest](rule:long-rest) it finishes shrinks the penalty by 1, down to 0.`,
    activeEffect: {
      effects: [],
      variants: [
        { id: 'penalty-4', name: '−4 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -4 }] },
        { id: 'penalty-3', name: '−3 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -3 }] },
        { id: 'penalty-2', name: '−2 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -2 }] },
        { id: 'penalty-1', name: '−1 to D20 Tests', effects: [{ op: 'add', target: 'd20', value: -1 }] },
      ],
      endsOn: 'manual',
    },
  },
  {
    id: 'reincarnate',
    name: 'Reincarnate',
    level: 5,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'rare oils worth at least 1,000 GP, consumed by the casting',
      costGp: 1000,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid'],
    text: `Touch a Humanoid that died no more than 10 days ago, or a piece of it. A new body forms, and the soul is called into it.

- **Species:** Roll 1d10 on the table, unless the GM picks another playable species. The creature makes any choices that the species offers.
- **What it keeps:** The memory of its former life and all its capabilities, except that the new species' traits replace the old one's.

| 1d10 | Species |
| --- | --- |
| 1 | Roll again |
| 2 | Dragonborn |
| 3 | Dwarf |
| 4 | Elf |
| 5 | Gnome |
| 6 | Goliath |
| 7 | Halfling |
| 8 | Human |
| 9 | Orc |
| 10 | Tiefling |`,
    rolls: [{ kind: 'other', label: 'Species', dice: { count: 1, size: 10 } }],
  },
];
