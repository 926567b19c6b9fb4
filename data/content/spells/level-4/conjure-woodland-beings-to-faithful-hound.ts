import type { SpellEntry } from '@/types/spell';

export const conjureWoodlandBeingsToFaithfulHound: SpellEntry[] = [
  {
    id: 'conjure-woodland-beings',
    name: 'Conjure Woodland Beings',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Nature spirits dart about in a 10-foot [Emanation](rule:emanation) around you until the spell ends.

- **Wisdom save:** 5d8 Force damage, or half on a success.
- **Who saves:** You may force the save on a creature you can see when the Emanation moves into its space, or when it enters the Emanation or ends its turn there. No creature saves more than once per turn.
- **Slip away:** While the spell lasts, you can [Disengage](rule:disengage) as a [Bonus Action](rule:bonus-action).`,
    higherLevels: '+1d8 damage per slot level above 4.',
    save: 'wis',
    rolls: [{ kind: 'damage', dice: { count: 5, size: 8 }, damageTypes: ['force'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'control-water',
    name: 'Control Water',
    level: 4,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'water mixed with dust' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'wizard'],
    text: `Command all the water in a [Cube](rule:cube) of your choice, up to 100 feet on a side.

Pick one effect below. On later turns, a [Magic](rule:magic) action repeats it or switches to another. An effect lasts until you switch or the spell ends.

### Flood

- All standing water in the area rises by up to 20 feet.
- **In a large body of water:** You get a 20-foot-tall wave instead, which crosses the area from one side to the other and crashes. While Flood lasts, the wave comes again at the start of your next turn.
- **Huge or smaller vehicles:** The wave carries those in its path to the far side, and each one it strikes has a 25 percent chance to capsize.

### Part Water

A trench opens across the whole area, with a wall of water on each side. When the effect ends, the trench slowly refills to the normal level during the next round.

### Redirect Flow

Flowing water in the area runs in the direction you pick, even over obstacles, up walls or in other improbable ways. Once outside the area, it follows the terrain again.

### Whirlpool

The area must be at least 50 feet square and 25 feet deep. A whirlpool forms at its center: 25 feet tall, 5 feet wide at the bottom and up to 50 feet wide at the top.

- **Pull:** Creatures in the water within 25 feet of it are drawn 10 feet toward it.
- **Strength save:** 2d8 Bludgeoning damage, or half on a success. A creature saves the first time it enters the whirlpool on a turn, and when it ends its turn there.
- **Swimming away:** A creature must first spend an action and pass a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc).`,
    save: 'str',
    rolls: [{ kind: 'damage', label: 'Whirlpool', dice: { count: 2, size: 8 }, damageTypes: ['bludgeoning'] }],
  },
  {
    id: 'death-ward',
    name: 'Death Ward',
    level: 4,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `Guard a creature you touch against death. Whichever of these happens first ends the spell:

- **It would drop to 0 Hit Points:** It drops to 1 Hit Point instead.
- **An effect would kill it outright without dealing damage:** The effect is negated for it.`,
  },
  {
    id: 'dimension-door',
    name: 'Dimension Door',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '500 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `[Teleport](rule:teleportation) to the exact spot you want within range.

- **Destination:** Somewhere you can see, can picture, or can give as a distance and direction ("200 feet straight down," or "300 feet northwest, rising at 45 degrees").
- **Passenger:** One willing creature within 5 feet of you can come too. It lands within 5 feet of your destination space.
- **Blocked arrival:** If either of you would land in a space that a creature occupies or that objects fill completely, the teleportation fails, and you and any passenger each take 4d6 Force damage.`,
    rolls: [{ kind: 'damage', label: 'Blocked arrival', dice: { count: 4, size: 6 }, damageTypes: ['force'] }],
  },
  {
    id: 'divination',
    name: 'Divination',
    level: 4,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'incense worth at least 25 GP, consumed by the casting',
      costGp: 25,
      isConsumed: true,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'druid', 'wizard'],
    text: `Put one question to a god or a god's servants.

- **The question:** It must concern a specific goal, event or activity due within 7 days.
- **The answer:** The GM replies truthfully, perhaps in a brief phrase or a cryptic rhyme. The reply ignores circumstances that could change it, such as other spells being cast.
- **Repeat castings:** Until you finish a [Long Rest](rule:long-rest), each casting after the first adds a cumulative 25 percent chance of no answer.`,
  },
  {
    id: 'dominate-beast',
    name: 'Dominate Beast',
    level: 4,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer'],
    text: `Take control of one Beast you can see within range.

- **Wisdom save:** On a failure, it is [Charmed](rule:charmed) until the spell ends. It has [Advantage](rule:advantage) on the save if you or your allies are fighting it.
- **Repeat save:** Each time it takes damage. Success ends the spell for it.
- **Commands:** While you share a plane of existence, a telepathic link lets you give the Charmed target orders on your turn, with no action ("Guard that door"). On its turn it obeys as best it can.
- **Without orders:** Once it finishes an order and gets no new one, it moves and acts as it pleases, putting its own safety first.
- **Reactions:** Ordering it to take a [Reaction](rule:reaction) costs your own Reaction.`,
    higherLevels:
      'You can keep [Concentration](rule:concentration) for up to 10 minutes with a level 5 slot, 1 hour with level 6, or 8 hours with level 7 or higher.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'fabricate',
    name: 'Fabricate',
    level: 4,
    school: 'transmutation',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Turn raw materials you can see within range into a product of the same material: trees into a wooden bridge, hemp into rope, wool into clothes.

- **Size:** Given enough material, up to a Large object that fits in a 10-foot [Cube](rule:cube) or in eight connected 5-foot Cubes.
- **Metal, stone and other minerals:** Up to a Medium object that fits in a 5-foot Cube.
- **Quality:** The product is as good as its raw materials.
- **Skilled work:** Weapons, armor and other items that take great skill require [proficiency](rule:proficiency) with the Artisan's Tools that craft them.
- **Never:** Creatures or magic items.`,
  },
  {
    id: 'faithful-hound',
    name: 'Faithful Hound',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a silver whistle' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `A phantom watchdog takes up a post in an unoccupied space you can see within range.

- **The hound:** Intangible, invulnerable and visible only to you, with 30 feet of [Truesight](rule:truesight).
- **Alarm:** Set a password as you cast. The hound barks loudly when a Small or larger creature comes within 30 feet of it without saying the password first.
- **Bite, at the start of each of your turns:** One enemy within 5 feet of the hound makes a Dexterity save and takes 4d8 Force damage on a failure.
- **[Magic](rule:magic) action, on later turns:** Move the hound up to 30 feet.
- **Ends early:** The hound vanishes if you and it are ever more than 300 feet apart.`,
    save: 'dex',
    rolls: [{ kind: 'damage', label: 'Bite', dice: { count: 4, size: 8 }, damageTypes: ['force'] }],
  },
];
