import type { SpellEntry } from '@/types/spell';

export const polymorphToWallOfFire: SpellEntry[] = [
  {
    id: 'polymorph',
    name: 'Polymorph',
    level: 4,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: "a caterpillar's cocoon" },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'wizard'],
    text: `Turn a creature you can see within range into a Beast.

- **Wisdom save:** On a failure, it [shape-shifts](rule:shape-shifting) until the spell ends.
- **The form:** Any Beast you pick whose [Challenge Rating](rule:challenge-rating) is no higher than the target's. Use the target's level if it has no Challenge Rating.
- **Statistics:** It uses the Beast's stat block, keeping only its own alignment, personality, creature type, Hit Points and [Hit Point Dice](rule:hit-point-dice).
- **[Temporary Hit Points](rule:temporary-hit-points):** It gains as many as the Beast has Hit Points, and loses any that are left when the spell ends.
- **Limits:** It can't speak or cast spells, and can do only what the new body allows.
- **Gear:** Everything merges into the form, where it can't be used and gives no benefit.
- **Ends early:** When the target has no Temporary Hit Points left.`,
    save: 'wis',
  },
  {
    id: 'private-sanctum',
    name: 'Private Sanctum',
    level: 4,
    school: 'abjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a thin lead sheet' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Ward a [Cube](rule:cube) within range, from 5 to 100 feet on a side. As you cast, pick any of these protections:

- **Sound:** None crosses the ward's edge.
- **Sight:** The edge looks dark and foggy, and can't be seen through, even with [Darkvision](rule:darkvision).
- **Sensors:** Those made by [Divination](rule:schools-of-magic) spells can neither appear inside nor cross the edge.
- **Targeting:** Divination spells can't target creatures inside.
- **[Teleportation](rule:teleportation):** Nothing teleports in or out.
- **Planar travel:** It is blocked inside.

**Making it last:** Cast it on one spot daily for 365 days, and it remains until dispelled.`,
    higherLevels: 'The Cube can be 100 feet larger per slot level above 4.',
  },
  {
    id: 'resilient-sphere',
    name: 'Resilient Sphere',
    level: 4,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a glass sphere' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['wizard'],
    text: `Seal a Large or smaller creature or object within range inside a shimmering, weightless globe just big enough to hold it.

- **Dexterity save, if unwilling:** On a failure, the creature is sealed in until the spell ends.
- **The barrier:** No object, energy or spell effect crosses it in either direction, though a creature inside can breathe.
- **Damage:** The globe is immune to all of it. Attacks and effects from outside can't damage what is inside, and a creature inside can't damage anything outside.
- **Moving it:** As an action, the creature inside can roll the globe at up to half its [Speed](rule:speed). Others can pick it up and move it.
- **Destroying it:** [Disintegrate](spell:disintegrate) aimed at the globe destroys it and leaves the contents unharmed.`,
    save: 'dex',
  },
  {
    id: 'secret-chest',
    name: 'Secret Chest',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material:
        'a chest of rare materials, 3 by 2 by 2 feet and worth at least 5,000 GP, plus a Tiny replica in the same materials worth at least 50 GP',
      costGp: 5050,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Touch the chest and its replica to stow the chest, contents and all, on the Ethereal Plane.

- **Capacity:** 12 cubic feet (3 feet by 2 feet by 2 feet) of nonliving material.
- **Recall it:** While the chest is on the Ethereal Plane, touch the replica as a [Magic](rule:magic) action. The chest arrives on the ground in an unoccupied space within 5 feet of you.
- **Send it back:** Touch both chest and replica as a Magic action.
- **The spell ends:** If you cast it again or the replica is destroyed. After 60 days, the end of each day also brings a cumulative 5 percent chance that it ends.
- **Stranded:** A chest that is on the Ethereal Plane when the spell ends stays there until you or someone else finds it.`,
  },
  {
    id: 'stone-shape',
    name: 'Stone Shape',
    level: 4,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'soft clay' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'wizard'],
    text: `Mold stone you touch into whatever shape you want.

- **Target:** A Medium or smaller stone object, or a section of stone measuring at most 5 feet in every dimension.
- **Examples:** Make a weapon, statue or coffer from a rock; open a small passage through a wall 5 feet thick; seal a stone door by reshaping it or its frame.
- **Detail:** At most two hinges and a latch, and no finer mechanisms.`,
  },
  {
    id: 'stoneskin',
    name: 'Stoneskin',
    level: 4,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'diamond dust worth at least 100 GP, consumed by the casting',
      costGp: 100,
      isConsumed: true,
    },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Touch one willing creature. It gains [Resistance](rule:resistance) to Bludgeoning, Piercing and Slashing damage while the spell lasts.`,
    activeEffect: {
      effects: [
        { op: 'resistance', target: 'bludgeoning' },
        { op: 'resistance', target: 'piercing' },
        { op: 'resistance', target: 'slashing' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'vitriolic-sphere',
    name: 'Vitriolic Sphere',
    level: 4,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'a drop of bile' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A glowing ball of acid, 1 foot across, flies to a spot within range and bursts. Every creature in the area makes a Dexterity save.

- **Area:** 20-foot-radius [Sphere](rule:sphere).
- **Failure:** 10d4 Acid damage now, and 5d4 more Acid damage when the creature's next turn ends.
- **Success:** Half the initial damage, and none later.`,
    higherLevels: '+2d4 initial damage per slot level above 4.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Initial',
        dice: { count: 10, size: 4 },
        damageTypes: ['acid'],
        perSlotLevel: { diceCount: 2 },
      },
      { kind: 'damage', label: 'End of next turn', dice: { count: 5, size: 4 }, damageTypes: ['acid'] },
    ],
  },
  {
    id: 'wall-of-fire',
    name: 'Wall of Fire',
    level: 4,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a lump of charcoal' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `An opaque wall of flame rises from a solid surface within range.

- **Shape:** Up to 60 feet long, or a ring up to 20 feet in diameter. Either is up to 20 feet high and 1 foot thick.
- **Dexterity save, every creature in the wall as it appears:** 5d8 Fire damage, or half on a success.
- **The hot side:** Pick one side as you cast. A creature that ends its turn within 10 feet of that side takes 5d8 Fire damage, with no save. The other side is harmless.
- **Inside the wall:** A creature takes that same damage the first time it enters the wall on a turn, or when it ends its turn there.`,
    higherLevels: '+1d8 damage per slot level above 4.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 5, size: 8 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
];
