import type { SpellEntry } from '@/types/spell';

export const alarmToCreateOrDestroyWater: SpellEntry[] = [
  {
    id: 'alarm',
    name: 'Alarm',
    level: 1,
    school: 'abjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'silver wire and a bell' },
    duration: '8 hours',
    concentration: false,
    ritual: true,
    classes: ['ranger', 'wizard'],
    text: `A ward warns you of intruders for the duration.

- **Target:** a door, a window, or an area that fits in a 20-foot [Cube](rule:cube), within range.
- **Trigger:** any time a creature touches or enters the warded area. As you cast, you can name creatures that don't set it off.

Pick the kind of alarm as you cast:

- **Audible Alarm:** a handbell rings for 10 seconds, heard within 60 feet of the warded area.
- **Mental Alarm:** a ping sounds in your mind, provided you are within 1 mile of the warded area. It wakes you from sleep.`,
  },
  {
    id: 'animal-friendship',
    name: 'Animal Friendship',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a scrap of food' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'ranger'],
    text: `You win over one Beast you can see within range.

- **Wisdom save:** on a failure, it is [Charmed](rule:charmed) for the duration.
- **Ends early:** when you or an ally of yours damages it.`,
    higherLevels: 'One more Beast per slot level above 1.',
    save: 'wis',
  },
  {
    id: 'bane',
    name: 'Bane',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'one drop of blood' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'warlock'],
    text: `You hinder up to three creatures that you pick and can see within range.

- **Charisma save, each target:** nothing happens on a success.
- **Failure:** for the duration, it subtracts 1d4 from every attack roll and saving throw it makes.`,
    higherLevels: 'One more target per slot level above 1.',
    save: 'cha',
    rolls: [{ kind: 'other', label: 'Penalty', dice: { count: 1, size: 4 } }],
    activeEffect: {
      effects: [
        { op: 'bonusDie', target: 'attack', dice: { count: 1, size: 4 }, isPenalty: true },
        { op: 'bonusDie', target: 'save', dice: { count: 1, size: 4 }, isPenalty: true },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'bless',
    name: 'Bless',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a Holy Symbol worth at least 5 GP', costGp: 5 },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `Your blessing aids up to three creatures within range.

- **For the duration:** each target adds 1d4 to every attack roll and saving throw it makes.`,
    higherLevels: 'One more target per slot level above 1.',
    rolls: [{ kind: 'other', label: 'Bonus', dice: { count: 1, size: 4 } }],
    activeEffect: {
      effects: [
        { op: 'bonusDie', target: 'attack', dice: { count: 1, size: 4 } },
        { op: 'bonusDie', target: 'save', dice: { count: 1, size: 4 } },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'burning-hands',
    name: 'Burning Hands',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A sheet of fire fans out from you.

- **Area:** 15-foot [Cone](rule:cone).
- **Dexterity save, every creature in the area:** 3d6 Fire damage, or half on a success.
- **Objects:** flammable ones there start [burning](rule:burning) unless worn or carried.`,
    higherLevels: '+1d6 damage per slot level above 1.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 6 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'charm-person',
    name: 'Charm Person',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'warlock', 'wizard'],
    text: `You beguile one Humanoid you can see within range.

- **Wisdom save:** made with [Advantage](rule:advantage) if you or your allies are fighting the target.
- **Failure:** it is [Charmed](rule:charmed), and [Friendly](rule:friendly) to you while Charmed. This lasts for the duration, or until it takes damage from you or your allies.
- **Afterward:** once the spell ends, it knows that you Charmed it.`,
    higherLevels: 'One more target per slot level above 1.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['charmed'], endsOn: 'short' },
  },
  {
    id: 'chromatic-orb',
    name: 'Chromatic Orb',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'a diamond worth at least 50 GP', costGp: 50 },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `You throw an orb of energy that may bounce from one target to another.

- **Pick the type first:** Acid, Cold, Fire, Lightning, Poison, or Thunder.
- **Ranged [spell attack](rule:spell-attack), one target within range:** 3d8 damage of that type on a hit.
- **Leap:** when two or more of the d8s match, the orb jumps to another target you pick within 30 feet of the last one. Roll the attack and the damage anew.
- **Limit:** one leap, unless you used a slot of level 2 or higher.`,
    higherLevels:
      "+1d8 damage per slot level above 1. The slot's level is the most times the orb can leap, and one casting never targets the same creature twice.",
    attack: 'ranged',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 3, size: 8 },
        damageTypes: ['acid', 'cold', 'fire', 'lightning', 'poison', 'thunder'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'color-spray',
    name: 'Color Spray',
    level: 1,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a pinch of brightly colored sand' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `A burst of flashing colors dazzles those before you.

- **Area:** 15-foot [Cone](rule:cone) from you.
- **Constitution save, every creature in the area:** on a failure, it is [Blinded](rule:blinded) until your next turn ends.`,
    save: 'con',
  },
  {
    id: 'command',
    name: 'Command',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'paladin'],
    text: `You give a one-word order to a creature you can see within range.

**Wisdom save:** on a failure, it obeys on its next turn. Pick the order:

- **Approach:** it comes toward you along the shortest, most direct route. Getting within 5 feet of you ends its turn.
- **Drop:** it lets go of everything it holds, and its turn ends.
- **Flee:** it uses its turn to get away from you in the fastest way it has.
- **Grovel:** it falls [Prone](rule:prone), and its turn ends.
- **Halt:** it stays where it is that turn, with no action and no [Bonus Action](rule:bonus-action).`,
    higherLevels: 'One more target per slot level above 1.',
    save: 'wis',
  },
  {
    id: 'comprehend-languages',
    name: 'Comprehend Languages',
    level: 1,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'soot and salt, a pinch' },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Every language makes sense to you for the duration.

- **Spoken or signed:** you grasp the literal meaning of what you hear or see signed.
- **Written:** you understand writing you can see while you touch the surface that bears it. A page takes about 1 minute.
- **Limit:** symbols and secret messages aren't decoded.`,
  },
  {
    id: 'create-or-destroy-water',
    name: 'Create or Destroy Water',
    level: 1,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'sand mixed with water' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `You make water appear or vanish within range. Pick one:

- **Create Water:** up to 10 gallons of clean water appear in an open container. Or that water rains down in a 30-foot [Cube](rule:cube) and puts out the exposed flames in it.
- **Destroy Water:** up to 10 gallons of water vanish from an open container. Or the fog in a 30-foot Cube vanishes.`,
    higherLevels:
      'Per slot level above 1, either 10 more gallons are created or destroyed, or the Cube is 5 feet larger.',
  },
];
