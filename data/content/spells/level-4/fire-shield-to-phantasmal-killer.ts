import type { SpellEntry } from '@/types/spell';

export const fireShieldToPhantasmalKiller: SpellEntry[] = [
  {
    id: 'fire-shield',
    name: 'Fire Shield',
    level: 4,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a firefly or a little phosphorus' },
    duration: '10 minutes',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Thin flames wrap your body until the spell ends, as a warm or a chill shield (your choice).

- **Warm shield:** You have [Resistance](rule:resistance) to Cold damage, and it strikes back for 2d8 Fire damage.
- **Chill shield:** You have Resistance to Fire damage, and it strikes back for 2d8 Cold damage.
- **Striking back:** The shield deals its damage to a creature within 5 feet of you each time that creature hits you with a melee attack roll.
- **Light:** [Bright Light](rule:bright-light) in a 10-foot radius, and [Dim Light](rule:dim-light) for 10 feet beyond that.`,
    rolls: [
      { kind: 'damage', label: 'Warm shield', dice: { count: 2, size: 8 }, damageTypes: ['fire'] },
      { kind: 'damage', label: 'Chill shield', dice: { count: 2, size: 8 }, damageTypes: ['cold'] },
    ],
    activeEffect: {
      effects: [],
      variants: [
        { id: 'warm', name: 'Warm shield', effects: [{ op: 'resistance', target: 'cold' }] },
        { id: 'chill', name: 'Chill shield', effects: [{ op: 'resistance', target: 'fire' }] },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'freedom-of-movement',
    name: 'Freedom of Movement',
    level: 4,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a leather strap' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'ranger'],
    text: `A willing creature you touch moves unhindered until the spell ends.

- **Terrain:** [Difficult Terrain](rule:difficult-terrain) doesn't affect its movement.
- **Magic:** No spell or other [magical effect](rule:magical-effect) can lower its [Speed](rule:speed) or make it [Paralyzed](rule:paralyzed) or [Restrained](rule:restrained).
- **Swimming:** It gains a [Swim Speed](rule:swim-speed) equal to its Speed.
- **Nonmagical restraints:** For 5 feet of movement, it automatically slips out of one, such as manacles or a creature that has it [Grappled](rule:grappled).`,
    higherLevels: 'One more target per slot level above 4.',
    activeEffect: {
      effects: [
        { op: 'set', target: 'speed.swim', value: { from: 'value', key: 'speed.walk' } },
        { op: 'immunity', target: 'paralyzed', circumstance: 'from spells and other magical effects' },
        { op: 'immunity', target: 'restrained', circumstance: 'from spells and other magical effects' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'giant-insect',
    name: 'Giant Insect',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A giant centipede, spider or wasp appears in an unoccupied space you can see within range. Pick the form as you cast; it decides parts of the stat block below.

- **In combat:** It is an ally to you and your allies, and acts right after you on your [Initiative](rule:initiative) count.
- **Commands:** It follows your spoken orders, which cost you no action. Without any, it takes the [Dodge](rule:dodge) action and moves to stay out of danger.
- **Vanishes:** At 0 Hit Points, or when the spell ends.

### Giant Insect

Large Beast, Unaligned

| Statistic | Value |
| --- | --- |
| AC | 11 + spell level |
| HP | 30, +10 per spell level above 4 |
| Speed | 40 ft., [Climb](rule:climb-speed) 40 ft., [Fly](rule:fly-speed) 40 ft. (wasp only) |
| Senses | [Darkvision](rule:darkvision) 60 ft., [Passive Perception](rule:passive-perception) 12 |
| Languages | Understands those you know |
| CR | None (XP 0); its [Proficiency Bonus](rule:proficiency-bonus) equals yours |

| Ability | Score | Mod | Save |
| --- | --- | --- | --- |
| Str | 17 | +3 | +3 |
| Dex | 13 | +1 | +1 |
| Con | 15 | +2 | +2 |
| Int | 4 | −3 | −3 |
| Wis | 14 | +2 | +2 |
| Cha | 3 | −4 | −4 |

- **Spider Climb (trait):** It needs no ability check to climb difficult surfaces, ceilings included.
- **Multiattack (action):** As many attacks as half the spell level, rounded down.
- **Poison Jab (action):** Melee attack roll with your [spell attack modifier](rule:spell-attack-modifier), reach 10 feet. On a hit, 1d6 + 3 + spell level Piercing damage and 1d4 Poison damage.
- **Web Bolt (action, spider only):** Ranged attack roll with your spell attack modifier, range 60 feet. On a hit, 1d10 + 3 + spell level Bludgeoning damage, and the target's [Speed](rule:speed) is 0 until the insect's next turn starts.
- **Venomous Spew ([Bonus Action](rule:bonus-action), centipede only):** One creature it can see within 10 feet makes a Constitution save against your [spell save DC](rule:spell-save-dc). On a failure, that creature is [Poisoned](rule:poisoned) until the insect's next turn starts.`,
    higherLevels: "Wherever the stat block says spell level, use the slot's level.",
    rolls: [
      {
        kind: 'damage',
        label: 'Poison Jab',
        dice: { count: 1, size: 6 },
        bonus: 7,
        damageTypes: ['piercing'],
        perSlotLevel: { bonus: 1 },
      },
      { kind: 'damage', label: 'Poison Jab venom', dice: { count: 1, size: 4 }, damageTypes: ['poison'] },
      {
        kind: 'damage',
        label: 'Web Bolt',
        dice: { count: 1, size: 10 },
        bonus: 7,
        damageTypes: ['bludgeoning'],
        perSlotLevel: { bonus: 1 },
      },
    ],
    summonId: 'giant-insect',
  },
  {
    id: 'greater-invisibility',
    name: 'Greater Invisibility',
    level: 4,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Touch a creature to make it [Invisible](rule:invisible) for as long as the spell lasts.`,
    activeEffect: { effects: [], conditions: ['invisible'], endsOn: 'short' },
  },
  {
    id: 'guardian-of-faith',
    name: 'Guardian of Faith',
    level: 4,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: false, m: false },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `A Large spectral sentinel, in a form that suits your deity or pantheon, hovers in an unoccupied space you can see within range.

- **The guardian:** It is invulnerable and occupies its space.
- **Dexterity save:** 20 Radiant damage, or half on a success.
- **Who saves:** An enemy that starts its turn within 10 feet of the guardian, or moves to a space that close for the first time on a turn.
- **Ends early:** The guardian disappears once it has dealt 60 damage in total.`,
    save: 'dex',
    rolls: [{ kind: 'damage', bonus: 20, damageTypes: ['radiant'] }],
  },
  {
    id: 'hallucinatory-terrain',
    name: 'Hallucinatory Terrain',
    level: 4,
    school: 'illusion',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'a mushroom' },
    duration: '24 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'warlock', 'wizard'],
    text: `Disguise the natural terrain in a 150-foot [Cube](rule:cube) within range as natural terrain of another kind. A road could pass for a swamp or a crevasse, a pond for a meadow, a cliff for a gentle slope.

- **What changes:** How the terrain looks, sounds and smells. Creatures, equipment and built structures there stay as they are.
- **Touch:** The terrain feels the same as before, so creatures that walk in will probably notice the [illusion](rule:illusions).
- **Examining it:** Where touch doesn't give it away, a creature can take the [Study](rule:study) action and disbelieve it by passing an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).
- **Once seen through:** To that creature, the illusion is a faint image laid over the true terrain.`,
  },
  {
    id: 'ice-storm',
    name: 'Ice Storm',
    level: 4,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '300 feet',
    components: { v: true, s: true, m: true, material: 'a mitten' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `Hail pounds the area around a point within range.

- **Area:** [Cylinder](rule:cylinder) with a 20-foot radius, 40 feet high.
- **Dexterity save, every creature in the area:** 2d10 Bludgeoning damage plus 4d6 Cold damage, or half on a success.
- **Terrain:** The ground there is [Difficult Terrain](rule:difficult-terrain) until your next turn ends.`,
    higherLevels: '+1d10 Bludgeoning damage per slot level above 4.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        label: 'Hail',
        dice: { count: 2, size: 10 },
        damageTypes: ['bludgeoning'],
        perSlotLevel: { diceCount: 1 },
      },
      { kind: 'damage', label: 'Cold', dice: { count: 4, size: 6 }, damageTypes: ['cold'] },
    ],
  },
  {
    id: 'locate-creature',
    name: 'Locate Creature',
    level: 4,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'bloodhound fur' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger', 'wizard'],
    text: `Name or describe a creature familiar to you. While it is within 1,000 feet, you sense which way it lies and, if it is moving, which way it is heading.

- **What you can seek:** A particular creature you know, or the closest one of a given kind (a human, a unicorn), provided you have seen such a creature from within 30 feet at least once.
- **Changed form:** The spell can't find a creature that is in another form, as with [Flesh to Stone](spell:flesh-to-stone) or [Polymorph](spell:polymorph).
- **Lead:** Any thickness of it across the direct path between you hides the creature.`,
  },
  {
    id: 'phantasmal-killer',
    name: 'Phantasmal Killer',
    level: 4,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'wizard'],
    text: `A creature you can see within range faces an [illusion](rule:illusions) of its worst fears, which nobody else sees. It makes a Wisdom save.

- **Failure:** 4d10 Psychic damage, and [Disadvantage](rule:disadvantage) on ability checks and attack rolls until the spell ends.
- **Success:** Half damage, and the spell ends.
- **Repeat save, at the end of each of its turns:** Failure deals the Psychic damage again. Success ends the spell.`,
    higherLevels: '+1d10 damage per slot level above 4.',
    save: 'wis',
    rolls: [{ kind: 'damage', dice: { count: 4, size: 10 }, damageTypes: ['psychic'], perSlotLevel: { diceCount: 1 } }],
    activeEffect: {
      effects: [
        { op: 'disadvantage', target: 'check' },
        { op: 'disadvantage', target: 'attack' },
      ],
      endsOn: 'short',
    },
  },
];
