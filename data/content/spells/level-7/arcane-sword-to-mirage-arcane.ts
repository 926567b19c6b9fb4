import type { SpellEntry } from '@/types/spell';

export const arcaneSwordToMirageArcane: SpellEntry[] = [
  {
    id: 'arcane-sword',
    name: 'Arcane Sword',
    level: 7,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: 'a tiny sword worth at least 250 GP', costGp: 250 },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `A spectral sword hovers within range until the spell ends.

- **As it appears:** Make a melee [spell attack](rule:spell-attack) on a target within 5 feet of it.
- **Hit:** Force damage of 4d12 + your spellcasting ability modifier.
- **[Bonus Action](rule:bonus-action), on later turns:** Move the sword up to 30 feet to a spot you can see, and attack again, at the same target or another.`,
    attack: 'melee',
    rolls: [{ kind: 'damage', dice: { count: 4, size: 12 }, addsSpellcastingModifier: true, damageTypes: ['force'] }],
  },
  {
    id: 'conjure-celestial',
    name: 'Conjure Celestial',
    level: 7,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `A spirit of the Upper Planes descends on a point within range as a pillar of light that heals or burns.

- **Area:** [Cylinder](rule:cylinder) with a 10-foot radius, 40 feet high, full of [Bright Light](rule:bright-light) until the spell ends.
- **Moving it:** When you move on your turn, you can move the Cylinder up to 30 feet as well.
- **Who is affected:** As you cast, pick one light below for each creature you can see in the Cylinder. Later, you may pick one for a creature you can see when the Cylinder moves into its space, or when it enters the Cylinder or ends its turn there. No creature is affected more than once per turn.

### The two lights

- **Healing Light:** It regains 4d12 + your spellcasting ability modifier Hit Points.
- **Searing Light:** It makes a Dexterity save: 6d12 Radiant damage, or half on a success.`,
    higherLevels: '+1d12 healing and +1d12 damage per slot level above 7.',
    save: 'dex',
    rolls: [
      {
        kind: 'healing',
        label: 'Healing Light',
        dice: { count: 4, size: 12 },
        addsSpellcastingModifier: true,
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Searing Light',
        dice: { count: 6, size: 12 },
        damageTypes: ['radiant'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'delayed-blast-fireball',
    name: 'Delayed Blast Fireball',
    level: 7,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'bat guano and sulfur, rolled into a ball' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A glowing yellow bead forms at a point you pick within range, gathers power, and explodes when the spell ends.

- **Damage:** It starts at 12d6, and grows by 1d6 each time your turn ends with the spell still going.
- **Area:** 20-foot-radius [Sphere](rule:sphere) around that point.
- **Dexterity save, every creature in the area:** The accumulated total as Fire damage, or half on a success.
- Flammable objects in the blast start [burning](rule:burning) unless worn or carried.

### Touching the bead

A creature that touches it before the spell ends makes a Dexterity save.

- **Failure:** The spell ends and the bead explodes.
- **Success:** The creature can throw it up to 40 feet. If it then enters a creature's space or hits a solid object, the spell ends and it explodes.`,
    higherLevels: '+1d6 starting damage per slot level above 7.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Base damage',
        dice: { count: 12, size: 6 },
        damageTypes: ['fire'],
        perSlotLevel: { diceCount: 1 },
      },
      { kind: 'damage', label: 'Each turn delayed', dice: { count: 1, size: 6 }, damageTypes: ['fire'] },
    ],
  },
  {
    id: 'divine-word',
    name: 'Divine Word',
    level: 7,
    school: 'evocation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '30 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Speak a word that carries the might of the Upper Planes. Each creature you pick within range makes a Charisma save.

**Failure:** A target with 50 Hit Points or fewer suffers the effect for its current Hit Points.

| Hit Points | Effect |
| --- | --- |
| 0–20 | Dies |
| 21–30 | [Blinded](rule:blinded), [Deafened](rule:deafened) and [Stunned](rule:stunned) for 1 hour |
| 31–40 | Blinded and Deafened for 10 minutes |
| 41–50 | Deafened for 1 minute |

**Celestials, Elementals, Fey and Fiends:** Whatever its Hit Points, one that fails is driven back to its plane of origin, unless it is already there. For 24 hours, nothing less than [Wish](spell:wish) lets it return to the plane you are on.`,
    save: 'cha',
  },
  {
    id: 'etherealness',
    name: 'Etherealness',
    level: 7,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'warlock', 'wizard'],
    text: `Step into the Border Ethereal, where the Ethereal Plane overlaps your own, and stay there until the spell ends.

- **Movement:** You can go in any direction. Each foot up or down costs one extra foot.
- **Perception:** You perceive the plane you left in gray, and can see no farther than 60 feet into it.
- **Interaction:** Only creatures, objects and effects on the Ethereal Plane can affect you or be affected by you. Creatures elsewhere can't perceive or interact with you, unless a feature lets them.
- **Returning:** When the spell ends, you reappear at the matching spot on the plane you left. If it is occupied, you are pushed to the closest unoccupied space and take 2 Force damage per foot moved.
- **Ends at once:** If you cast it on the Ethereal Plane, or on a plane that doesn't border it, like the Outer Planes.`,
    higherLevels:
      'Per slot level above 7, you can target up to three willing creatures, counting yourself. They must be within 10 feet of you as you cast.',
  },
  {
    id: 'finger-of-death',
    name: 'Finger of Death',
    level: 7,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Negative energy tears into a creature you can see within range.

- **Constitution save:** 7d8 + 30 Necrotic damage, or half on a success.
- **If it kills a Humanoid:** When your next turn starts, the body rises as a Zombie that obeys your spoken orders.`,
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 7, size: 8 }, bonus: 30, damageTypes: ['necrotic'] }],
    summonId: 'finger-of-death',
  },
  {
    id: 'fire-storm',
    name: 'Fire Storm',
    level: 7,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'sorcerer'],
    text: `Flames rage across an area you lay out within range.

- **Area:** Up to ten 10-foot [Cubes](rule:cube) in any arrangement, with each Cube adjoining at least one other.
- **Dexterity save, every creature in the area:** 7d10 Fire damage, or half on a success.
- Flammable objects there start [burning](rule:burning) unless worn or carried.`,
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 7, size: 10 }, damageTypes: ['fire'] }],
  },
  {
    id: 'forcecage',
    name: 'Forcecage',
    level: 7,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '100 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'ruby dust worth at least 1,500 GP, consumed by the casting',
      costGp: 1500,
      isConsumed: true,
    },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'warlock', 'wizard'],
    text: `An [Invisible](rule:invisible), immobile [Cube](rule:cube) of magical force closes around an area you pick within range. Choose its form:

- **Cage:** Up to 20 feet on a side, with bars 1/2 inch thick and 1/2 inch apart.
- **Box:** Up to 10 feet on a side, with solid walls that stop all matter and all spells cast into or out of it.

### Either form

- **Who is trapped:** Every creature entirely inside as you cast. One that is partly inside, or too big to fit, is pushed away from the center until it is fully outside.
- **Escape:** Nonmagical means can't get a creature out. The prison also reaches into the Ethereal Plane, which stops ethereal travel.
- **Charisma save, before leaving by [teleportation](rule:teleportation) or interplanar travel:** On a success, the magic can take the creature out. On a failure, it stays inside and the spell or effect is wasted.
- **Dispelling:** [Dispel Magic](spell:dispel-magic) can't end this spell.`,
    save: 'cha',
  },
  {
    id: 'magnificent-mansion',
    name: 'Magnificent Mansion',
    level: 7,
    school: 'conjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'a tiny door worth at least 15 GP', costGp: 15 },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `A shimmering door, 5 feet wide and 10 feet tall, appears within range and leads to an extradimensional home until the spell ends.

- **The door:** While it is open, you and any creatures you designate as you cast can enter. From within 30 feet, you can open or close it with no action. It can't be perceived while closed.
- **The rooms:** A grand foyer opens onto many chambers, with clean, fresh, warm air. The floor plan, furniture and decor are your choice, within 50 contiguous 10-foot [Cubes](rule:cube).
- **Food:** Enough for a nine-course banquet for as many as 100 people.
- **Nothing leaves:** Furnishings and other objects that the spell made turn to smoke if taken outside.
- **Servants:** 100 nearly transparent, invulnerable servants obey you and wait on everyone who enters. You choose their looks and dress. They can do tasks a human could (fetching, cleaning, mending, serving), but can't attack, take any action that would directly harm a creature, or leave.
- **When the spell ends:** Creatures and objects still inside are put out in the unoccupied spaces closest to the entrance.`,
  },
  {
    id: 'mirage-arcane',
    name: 'Mirage Arcane',
    level: 7,
    school: 'illusion',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Sight',
    components: { v: true, s: true, m: false },
    duration: '10 days',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'wizard'],
    text: `Disguise terrain up to 1 mile square as terrain of another kind, to sight, hearing, smell and even touch. A road could pass for a swamp or a crevasse, a pond for a meadow, a cliff for a gentle slope.

- **Structures:** You can change how they look, or add some where there are none.
- **Creatures:** The spell can't disguise, hide or add any.
- **Movement:** The [illusion](rule:illusions) can make clear ground [Difficult Terrain](rule:difficult-terrain), do the reverse, or hinder movement in other ways.
- **Taking a piece:** An illusory rock, stick or other piece vanishes as soon as it leaves the area.
- **[Truesight](rule:truesight):** It shows the true terrain, but the rest of the illusion holds. Such a creature knows of the illusion and can still physically interact with it.`,
  },
];
