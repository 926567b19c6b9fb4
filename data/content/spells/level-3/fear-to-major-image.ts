import type { SpellEntry } from '@/types/spell';

export const fearToMajorImage: SpellEntry[] = [
  {
    id: 'fear',
    name: 'Fear',
    level: 3,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'one white feather' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Terror sweeps over a 30-foot [Cone](rule:cone).

- **Wisdom save, every creature in the area:** on a failure, it drops what it holds and is [Frightened](rule:frightened) for the duration.
- **While Frightened:** on each of its turns, it takes the [Dash](rule:dash) action and flees from you by the safest route, unless it has nowhere to go.
- **Repeat saves:** whenever it ends its turn in a space with no line of sight to you. A success ends the spell for that creature.`,
    save: 'wis',
  },
  {
    id: 'fireball',
    name: 'Fireball',
    level: 3,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'bat guano and sulfur, rolled into a ball' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A fiery blast at a point you pick within range.

- **Area:** 20-foot-radius [Sphere](rule:sphere).
- **Dexterity save, every creature in the area:** 8d6 Fire damage, or half on a success.
- **Objects:** flammable ones there start [burning](rule:burning) unless worn or carried.`,
    higherLevels: '+1d6 damage per slot level above 3.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 8, size: 6 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'fly',
    name: 'Fly',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'one feather' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Your touch lets a willing creature fly.

- **For the duration:** it has a [Fly Speed](rule:fly-speed) of 60 feet and can [hover](rule:hover).
- **When the spell ends:** a target still in the air [falls](rule:falling), unless it has a way to stop the fall.`,
    higherLevels: 'One more target per slot level above 3.',
    activeEffect: { effects: [{ op: 'set', target: 'speed.fly', value: 60 }], endsOn: 'short' },
  },
  {
    id: 'gaseous-form',
    name: 'Gaseous Form',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a scrap of gauze' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Your touch makes a willing creature [shape-shift](rule:shape-shifting) into a cloud of mist for the duration, along with all it wears and carries.

- **Movement:** a [Fly Speed](rule:fly-speed) of 10 feet is its only way to move, and it can [hover](rule:hover). It can enter and stay in another creature's space and slip through narrow openings. Liquids count as solid surfaces for it.
- **Defenses:** [Resistance](rule:resistance) to Bludgeoning, Piercing, and Slashing damage, and [Immunity](rule:immunity) to being [Prone](rule:prone).
- **Saves:** [Advantage](rule:advantage) on Strength, Dexterity, and Constitution saves.
- **It can't:** attack, cast spells, talk, or handle objects. Nothing it carried or held can be dropped, used, or interacted with in any other way.
- **Ends for a target:** when it drops to 0 Hit Points, or takes a [Magic](rule:magic) action to end the spell on itself.`,
    higherLevels: 'One more target per slot level above 3.',
    activeEffect: {
      effects: [
        { op: 'override', target: 'speed.fly', value: 10 },
        { op: 'override', target: 'speed.walk', value: 0 },
        { op: 'override', target: 'speed.swim', value: 0 },
        { op: 'override', target: 'speed.climb', value: 0 },
        { op: 'override', target: 'speed.burrow', value: 0 },
        { op: 'resistance', target: 'bludgeoning' },
        { op: 'resistance', target: 'piercing' },
        { op: 'resistance', target: 'slashing' },
        { op: 'immunity', target: 'prone' },
        { op: 'advantage', target: 'save.str' },
        { op: 'advantage', target: 'save.dex' },
        { op: 'advantage', target: 'save.con' },
        { op: 'flag', target: 'noSpellcasting' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'glyph-of-warding',
    name: 'Glyph of Warding',
    level: 3,
    school: 'abjuration',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'diamond powder worth at least 200 GP, consumed by the casting',
      costGp: 200,
      isConsumed: true,
    },
    duration: 'Until dispelled or triggered',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'wizard'],
    text: `You draw a glyph that waits to release its magic. As you draw it, set its trigger and make it either an explosive rune or a spell glyph.

- **Placement:** on a surface, like a table or part of a floor, or hidden inside an object that closes, like a book or chest. It covers an area at most 10 feet across.
- **Moving it:** taking the surface or object over 10 feet from the place of casting breaks the glyph. The spell ends untriggered.
- **Noticing it:** it is almost imperceptible, and takes a successful Wisdom ([Perception](rule:perception)) check against your [spell save DC](rule:spell-save-dc).

### The trigger

The trigger is your choice, and the spell ends once it goes off.

- **Common on a surface:** touching or stepping on the glyph, lifting an object that covers it, or coming within a set distance.
- **Common inside an object:** opening the object or seeing the glyph.
- **Refinements:** you can limit it to certain [creature types](rule:creature-type), such as Aberrations. You can also exempt creatures that meet conditions you set, such as saying a password.

### Explosive Rune

- **Pick the type as you create it:** Acid, Cold, Fire, Lightning, or Thunder.
- **Area when triggered:** 20-foot-radius [Sphere](rule:sphere) centered on the glyph.
- **Dexterity save, every creature in the area:** 5d8 damage of that type, or half on a success.

### Spell Glyph

As part of making the glyph, cast a [prepared spell](rule:prepared-spells) of level 3 or lower that targets one creature or an area. It does nothing yet, and takes effect when the glyph is triggered.

- **A spell with a target:** aims at the creature that set off the glyph.
- **A spell with an area:** centers on that creature.
- **Summoned [Hostile](rule:hostile) creatures, harmful objects, or traps:** appear as near the intruder as they can and attack it.
- **A [Concentration](rule:concentration) spell:** runs for its full duration.`,
    higherLevels:
      'An explosive rune deals +1d8 damage per slot level above 3. A spell glyph can hold a spell of any level up to that of the slot you spend on Glyph of Warding.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Explosive Rune',
        dice: { count: 5, size: 8 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning', 'thunder'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'haste',
    name: 'Haste',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a sliver of licorice root' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `One willing creature you can see within range is quickened for the duration.

- **[Speed](rule:speed):** doubled.
- **[Armor Class](rule:armor-class):** +2.
- **Dexterity saves:** made with [Advantage](rule:advantage).
- **One extra action on each of its turns:** only for [Attack](rule:attack) (a single attack), [Dash](rule:dash), [Disengage](rule:disengage), [Hide](rule:hide), or [Utilize](rule:utilize).
- **When the spell ends:** lethargy leaves it [Incapacitated](rule:incapacitated), with Speed 0, until its next turn ends.`,
    activeEffect: {
      effects: [
        { op: 'multiply', target: 'speed', value: 2 },
        { op: 'add', target: 'ac', value: 2 },
        { op: 'advantage', target: 'save.dex' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'hypnotic-pattern',
    name: 'Hypnotic Pattern',
    level: 3,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: false, s: true, m: true, material: 'confetti, a pinch' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Swirling colors flash for a moment in a 30-foot [Cube](rule:cube) within range.

- **Wisdom save, every creature in the area that can see them:** on a failure, it is [Charmed](rule:charmed) for the duration.
- **While Charmed:** it is [Incapacitated](rule:incapacitated) and its [Speed](rule:speed) is 0.
- **Ends for a creature:** when it takes any damage, or when someone else spends an action to shake it out of the trance.`,
    save: 'wis',
    activeEffect: {
      effects: [{ op: 'override', target: 'speed', value: 0 }],
      conditions: ['charmed', 'incapacitated'],
      endsOn: 'short',
    },
  },
  {
    id: 'lightning-bolt',
    name: 'Lightning Bolt',
    level: 3,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a crystal rod and a little fur' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Lightning shoots from you in a direction you pick.

- **Area:** a [Line](rule:line) 100 feet long and 5 feet wide.
- **Dexterity save, every creature in the area:** 8d6 Lightning damage, or half on a success.`,
    higherLevels: '+1d6 damage per slot level above 3.',
    save: 'dex',
    rolls: [
      { kind: 'damage', dice: { count: 8, size: 6 }, damageTypes: ['lightning'], perSlotLevel: { diceCount: 1 } },
    ],
  },
  {
    id: 'magic-circle',
    name: 'Magic Circle',
    level: 3,
    school: 'abjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '10 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'salt and silver powder worth at least 100 GP, consumed by the casting',
      costGp: 100,
      isConsumed: true,
    },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin', 'warlock', 'wizard'],
    text: `A magical barrier holds back certain kinds of creature.

- **Area:** a [Cylinder](rule:cylinder) with a 10-foot radius, 20 feet tall, centered on a point on the ground that you can see within range. Runes glow where it meets the floor or another surface.
- **Pick one or more types:** Celestials, Elementals, Fey, Fiends, or Undead.

For a creature of a type you picked:

- **Entering:** it can't go in willingly by nonmagical means. To get in by [teleportation](rule:teleportation) or interplanar travel, it first has to pass a Charisma save.
- **Attacking:** its attack rolls against targets inside have [Disadvantage](rule:disadvantage).
- **Influence:** it can't [possess](rule:possession) targets inside or make them [Charmed](rule:charmed) or [Frightened](rule:frightened).

**Reversed circle:** with any casting, you can turn the magic around, so that it keeps such a creature from leaving and protects the targets outside.`,
    higherLevels: '+1 hour of duration per slot level above 3.',
    save: 'cha',
    activeEffect: {
      effects: [
        {
          op: 'immunity',
          target: 'charmed',
          circumstance: 'when a creature of a type that the circle wards against would cause it',
        },
        {
          op: 'immunity',
          target: 'frightened',
          circumstance: 'when a creature of a type that the circle wards against would cause it',
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'major-image',
    name: 'Major Image',
    level: 3,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a little fleece' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `A lifelike [illusion](rule:illusions) appears for the duration, at a spot you can see within range.

- **The image:** an object, a creature, or anything else visible that fits in a 20-foot [Cube](rule:cube). It has the sounds, smells, and temperature of the real thing, but never deals damage or causes conditions.
- **[Magic](rule:magic) action, while you are within range of it:** move it to any other spot within range. You can change its look on the way so that the motion seems natural, making a creature appear to walk, for instance. In the same way, you can vary its sounds over time, even enough to hold a conversation.
- **Touching it:** things pass through, so physical interaction exposes it.
- **Examining it:** a creature that takes the [Study](rule:study) action sees the image is false if it passes an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).
- **Once recognized:** that creature can see through the image, and finds its other sensory qualities faint.`,
    higherLevels:
      'With a slot of level 4 or higher, the spell needs no [Concentration](rule:concentration) and lasts until dispelled.',
  },
];
