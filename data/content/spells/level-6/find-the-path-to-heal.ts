import type { SpellEntry } from '@/types/spell';

export const findThePathToHeal: SpellEntry[] = [
  {
    id: 'find-the-path',
    name: 'Find the Path',
    level: 6,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'cards, runes or another set of divination tools worth at least 100 GP',
      costGp: 100,
    },
    duration: 'Up to 1 day',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid'],
    text: `Name a location you are familiar with, and sense the most direct physical route to it.

- **What you know:** While the spell lasts and you are on the destination's plane of existence, you know its distance and direction. At every choice of paths on the way, you know which is most direct.
- **The spell fails:** If the destination is on another plane, moves (a mobile fortress), or isn't specific ("a dragon's lair").`,
  },
  {
    id: 'flesh-to-stone',
    name: 'Flesh to Stone',
    level: 6,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: "a cockatrice's feather" },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `One creature you can see within range begins turning to stone. It makes a Constitution save; Constructs succeed automatically.

- **Success:** Its [Speed](rule:speed) is 0 until your next turn starts.
- **Failure:** It is [Restrained](rule:restrained) until the spell ends, and repeats the save at the end of each of its turns. Count successes and failures, in any order, until either reaches three.
- **Three successes:** The spell ends.
- **Three failures:** It becomes stone and is [Petrified](rule:petrified) until the spell ends.
- **Making it last:** Keep [Concentration](rule:concentration) for the whole duration, and it stays Petrified until [Greater Restoration](spell:greater-restoration) or similar magic ends the condition.`,
    save: 'con',
    activeEffect: { effects: [], conditions: ['restrained'], endsOn: 'short' },
  },
  {
    id: 'forbiddance',
    name: 'Forbiddance',
    level: 6,
    school: 'abjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'ruby dust worth at least 1,000 GP', costGp: 1000 },
    duration: '1 day',
    concentration: false,
    ritual: true,
    classes: ['cleric'],
    text: `Ward a place against magical travel and unwanted creatures.

- **Area:** Up to 40,000 square feet of floor, to a height of 30 feet. It can't overlap another Forbiddance.
- **No magical entry:** Creatures can't [teleport](rule:teleportation) in or enter by a portal, such as one from [Gate](spell:gate). Planar travel is barred too, so there is no way in through the Astral Plane, Ethereal Plane, Feywild, Shadowfell or [Plane Shift](spell:plane-shift).
- **Unwanted creatures:** As you cast, pick one or more of Aberrations, Celestials, Elementals, Fey, Fiends and Undead, and pick Radiant or Necrotic. Such a creature takes 5d10 damage of that type the first time it enters the area on a turn, or when it ends its turn there.
- **Password:** You may set one as you cast. The spell doesn't damage a creature that says it while entering.
- **Making it last:** Cast it in one place daily for 30 days, and it remains until dispelled. The last casting consumes the ruby dust.`,
    rolls: [{ kind: 'damage', dice: { count: 5, size: 10 }, damageTypes: ['radiant', 'necrotic'] }],
  },
  {
    id: 'freezing-sphere',
    name: 'Freezing Sphere',
    level: 6,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'a tiny crystal sphere' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `An icy globe flies to a point you pick within range and explodes.

- **Area:** 60-foot-radius [Sphere](rule:sphere).
- **Constitution save, every creature in the area:** 10d6 Cold damage, or half on a success.
- **Striking a body of water:** An area 30 feet square freezes 6 inches deep for 1 minute. Creatures swimming on its surface are caught in the ice and [Restrained](rule:restrained). As an action, one can break free by passing a Strength ([Athletics](rule:athletics)) check against your [spell save DC](rule:spell-save-dc).

### Holding the globe

You can finish the casting without firing. The globe then rests in your hand, cool to the touch and about as big as a sling bullet.

- **Throwing it:** At any time, you or a creature you hand it to can throw it up to 40 feet, or launch it from a sling to the sling's normal range. It shatters on impact, with the spell's usual effect.
- **Setting it down:** You can do so without shattering it.
- **Time limit:** If still intact after 1 minute, it explodes.`,
    higherLevels: '+1d6 damage per slot level above 6.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 10, size: 6 }, damageTypes: ['cold'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'globe-of-invulnerability',
    name: 'Globe of Invulnerability',
    level: 6,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a glass bead' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A shimmering barrier forms in a 10-foot [Emanation](rule:emanation) around you. It doesn't move, and stands until the spell ends.

- **Blocked:** Spells of level 5 or lower cast from outside affect nothing inside. They can still target creatures and objects there, but to no effect.
- **Areas of effect:** The areas of those spells leave out the space inside the barrier.`,
    higherLevels: 'The highest spell level it blocks rises by 1 per slot level above 6.',
  },
  {
    id: 'guards-and-wards',
    name: 'Guards and Wards',
    level: 6,
    school: 'abjuration',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a silver rod worth at least 10 GP', costGp: 10 },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `Fill a stronghold with magical defenses.

- **Area:** Up to 2,500 square feet of floor, up to 20 feet high. Lay it out as a single 50-foot square, a hundred contiguous 5-foot squares, or twenty-five contiguous 10-foot squares.
- **Exceptions:** As you cast, you can name individuals whom the effects ignore. You can also set a password; anyone who says it aloud within 5 feet of the area becomes immune to them.
- **Dispelling:** [Dispel Magic](spell:dispel-magic) can't end the spell itself, but each of the four effects below can be dispelled. The spell ends once all four are.
- **Making it last:** Cast it on one area daily for 365 days, and it remains until all its effects are dispelled.

### Corridors

Fog leaves every warded corridor [Heavily Obscured](rule:heavily-obscured). Wherever an intersection or branch offers a choice, any creature but you has a 50 percent chance of believing that it is heading opposite to the way it chose.

### Doors

Every door is magically locked, as with [Arcane Lock](spell:arcane-lock). You can also disguise up to ten doors as blank wall with an [illusion](rule:illusions).

### Stairs

Every staircase is choked from top to bottom with webs, as with [Web](spell:web). While the spell lasts, destroyed strands grow back in 10 minutes.

### One other spell effect

Place one of these in the area:

- **[Dancing Lights](spell:dancing-lights)** in four corridors, repeating a simple program while the wards last.
- **[Magic Mouth](spell:magic-mouth)** in two places.
- **[Stinking Cloud](spell:stinking-cloud)** in two places. While the wards last, dispersed vapors come back within 10 minutes.
- **[Gust of Wind](spell:gust-of-wind)** in one corridor or room, blowing nonstop while the wards last.
- **[Suggestion](spell:suggestion)** in one 5-foot square. Any creature that enters it gets the suggestion mentally.`,
  },
  {
    id: 'harm',
    name: 'Harm',
    level: 6,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Virulent magic ravages a creature you can see within range. It makes a Constitution save.

- **Failure:** 14d6 Necrotic damage, and its Hit Point maximum drops by the Necrotic damage it took. This can't bring the maximum below 1.
- **Success:** Half damage, and nothing else.`,
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 14, size: 6 }, damageTypes: ['necrotic'] }],
  },
  {
    id: 'heal',
    name: 'Heal',
    level: 6,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid'],
    text: `Positive energy floods a creature you can see within range.

- **Healing:** It regains 70 Hit Points.
- **Conditions:** It stops being [Blinded](rule:blinded), [Deafened](rule:deafened) and [Poisoned](rule:poisoned).`,
    higherLevels: '+10 healing per slot level above 6.',
    rolls: [{ kind: 'healing', bonus: 70, perSlotLevel: { bonus: 10 } }],
  },
];
