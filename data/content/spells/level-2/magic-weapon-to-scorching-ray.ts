import type { SpellEntry } from '@/types/spell';

export const magicWeaponToScorchingRay: SpellEntry[] = [
  {
    id: 'magic-weapon',
    name: 'Magic Weapon',
    level: 2,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['paladin', 'ranger', 'sorcerer', 'wizard'],
    text: `Your touch turns one nonmagical weapon into a magic weapon for the duration.

- **Bonus:** +1 to its attack rolls and damage rolls.
- **Ends early:** when you cast this spell again.`,
    higherLevels: 'The bonus is +2 with a slot of level 3–5, or +3 with a slot of level 6 or higher.',
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'melee',
          name: 'Melee weapon',
          effects: [
            {
              op: 'add',
              target: 'attack',
              value: { from: 'slotTable', steps: { 2: 1, 3: 2, 6: 3 } },
              attackTags: [['weapon', 'melee']],
            },
            {
              op: 'add',
              target: 'damage',
              value: { from: 'slotTable', steps: { 2: 1, 3: 2, 6: 3 } },
              attackTags: [['weapon', 'melee']],
            },
          ],
        },
        {
          id: 'ranged',
          name: 'Ranged weapon',
          effects: [
            {
              op: 'add',
              target: 'attack',
              value: { from: 'slotTable', steps: { 2: 1, 3: 2, 6: 3 } },
              attackTags: [['weapon', 'ranged']],
            },
            {
              op: 'add',
              target: 'damage',
              value: { from: 'slotTable', steps: { 2: 1, 3: 2, 6: 3 } },
              attackTags: [['weapon', 'ranged']],
            },
          ],
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'mind-spike',
    name: 'Mind Spike',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: false, s: true, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Psionic force pierces the mind of one creature you can see within range.

- **Wisdom save:** 3d8 Psychic damage, or half on a success.
- **Also on a failure:** for the duration, you know where the target is whenever you are both on the same plane of existence.
- **While you know where it is:** it can't become [hidden](rule:hide) from you, and being [Invisible](rule:invisible) gives it no benefit against you.`,
    higherLevels: '+1d8 damage per slot level above 2.',
    save: 'wis',
    rolls: [{ kind: 'damage', dice: { count: 3, size: 8 }, damageTypes: ['psychic'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'mirror-image',
    name: 'Mirror Image',
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Three illusory copies of you share your space for the duration. They follow your movements and actions and keep trading places, so nobody can tell which is you.

- **When a creature's attack roll hits you:** roll 1d6 per duplicate left. If any die shows 3 or more, the hit destroys one duplicate and doesn't strike you.
- **Other damage and effects:** the duplicates ignore them all.
- **Unaffected creatures:** those that are [Blinded](rule:blinded) or have [Blindsight](rule:blindsight) or [Truesight](rule:truesight).
- **Ends early:** when the last duplicate is destroyed.`,
    rolls: [{ kind: 'other', label: 'Per duplicate', dice: { count: 1, size: 6 } }],
  },
  {
    id: 'misty-step',
    name: 'Misty Step',
    level: 2,
    school: 'conjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `You [teleport](rule:teleportation) in a brief swirl of silver mist.

- **Destination:** an unoccupied space you can see, at most 30 feet away.`,
  },
  {
    id: 'moonbeam',
    name: 'Moonbeam',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: true, material: 'a leaf of moonseed' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A shaft of pale silver light falls on a point within range.

- **Area:** a [Cylinder](rule:cylinder) with a 5-foot radius, 40 feet high, filled with [Dim Light](rule:dim-light) for the duration.
- **Constitution save:** made by every creature in the area when it appears. A creature also saves when the area moves into its space, when it enters the area, and when it ends its turn there, but only once per turn.
- **Failure:** 2d10 Radiant damage. A [shape-shifted](rule:shape-shifting) creature (one under [Polymorph](spell:polymorph), say) also returns to its true form, and can't shape-shift until it is out of the Cylinder.
- **Success:** half damage and nothing else.
- **[Magic](rule:magic) action, on later turns:** move the Cylinder up to 60 feet.`,
    higherLevels: '+1d10 damage per slot level above 2.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 10 }, damageTypes: ['radiant'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'pass-without-trace',
    name: 'Pass without Trace',
    level: 2,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'the ashes of burned mistletoe' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `An aura of concealment surrounds you for the duration.

- **Area:** 30-foot [Emanation](rule:emanation).
- **You and the creatures you pick, while in it:** get +10 on Dexterity ([Stealth](rule:stealth)) checks and leave no tracks.`,
    activeEffect: { effects: [{ op: 'add', target: 'skill.stealth', value: 10 }], endsOn: 'short' },
  },
  {
    id: 'phantasmal-force',
    name: 'Phantasmal Force',
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a little fleece' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `You plant an [illusion](rule:illusions) in the mind of one creature you can see within range.

- **Intelligence save:** on a failure, the target alone perceives your phantasm for the duration.
- **The phantasm:** an object, creature, or other phenomenon that fits in a 10-foot [Cube](rule:cube), complete with sound, temperature, and other sensations.
- **Belief:** while affected, the target takes it for real and explains away anything illogical that comes of interacting with it. If it falls through a phantasmal bridge and lives, it still believes in the bridge and blames the fall on something else.
- **Damage:** on each of your turns, a phantasm of a dangerous creature or hazard can deal 2d8 Psychic damage to the target, if the target is in its area or within 5 feet of it. To the target, the damage feels like a type that suits the illusion.
- **Examining it:** the target can take the [Study](rule:study) action for an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc). On a success, it recognizes the illusion and the spell ends.`,
    save: 'int',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 8 }, damageTypes: ['psychic'] }],
  },
  {
    id: 'prayer-of-healing',
    name: 'Prayer of Healing',
    level: 2,
    school: 'abjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '30 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `Your prayer restores up to five creatures you pick, which have to stay within range for the whole casting.

- **Each target:** regains 2d8 Hit Points and gets the benefits of a [Short Rest](rule:short-rest).
- **Limit:** this spell can't affect the same creature again until it has finished a [Long Rest](rule:long-rest).`,
    higherLevels: '+1d8 healing per slot level above 2.',
    rolls: [{ kind: 'healing', dice: { count: 2, size: 8 }, perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'protection-from-poison',
    name: 'Protection from Poison',
    level: 2,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'paladin', 'ranger'],
    text: `A creature you touch stops being [Poisoned](rule:poisoned). For the duration, it also has:

- **[Advantage](rule:advantage)** on saves to avoid or end that condition.
- **[Resistance](rule:resistance)** to Poison damage.`,
    activeEffect: {
      effects: [
        { op: 'resistance', target: 'poison' },
        { op: 'advantage', target: 'save', circumstance: 'to avoid or end the Poisoned condition' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'ray-of-enfeeblement',
    name: 'Ray of Enfeeblement',
    level: 2,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['warlock', 'wizard'],
    text: `A draining beam strikes one creature within range, which makes a **Constitution save**.

- **Success:** its next attack roll has [Disadvantage](rule:disadvantage) if made before your next turn starts.
- **Failure:** for the duration, its Strength-based [D20 Tests](rule:d20-test) have Disadvantage, and it subtracts 1d8 from every damage roll it makes.
- **Repeat saves after a failure:** whenever its turn ends. A success ends the spell.`,
    save: 'con',
    rolls: [{ kind: 'other', label: 'Damage penalty', dice: { count: 1, size: 8 } }],
    activeEffect: {
      effects: [
        { op: 'disadvantage', target: 'check.str' },
        { op: 'disadvantage', target: 'save.str' },
        { op: 'disadvantage', target: 'attack', attackTags: [['usesStr']] },
        { op: 'bonusDie', target: 'damage', dice: { count: 1, size: 8 }, isPenalty: true },
        { op: 'bonusDie', target: 'spell.damage', dice: { count: 1, size: 8 }, isPenalty: true },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'rope-trick',
    name: 'Rope Trick',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a length of rope' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `A rope you touch leads up to an extradimensional hideout that lasts for the duration.

- **The rope:** one end rises until the rope hangs straight up from the ground or meets a ceiling.
- **The way in:** an [Invisible](rule:invisible) portal, 3 feet by 5 feet, opens at the top, reached by climbing the rope. The rope can be pulled inside or let back down.
- **Capacity:** eight creatures, each Medium or smaller.
- **Shelter:** no attack, spell, or other effect crosses in or out. Those inside can look out through the portal.
- **When the spell ends:** everything inside drops out.`,
  },
  {
    id: 'scorching-ray',
    name: 'Scorching Ray',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Three rays of fire fly at targets within range. They can share a target or be split among several.

- **Ranged [spell attack](rule:spell-attack), one per ray:** 2d6 Fire damage on a hit.`,
    higherLevels: 'One more ray per slot level above 2.',
    attack: 'ranged',
    rolls: [
      {
        kind: 'damage',
        label: 'Ray',
        dice: { count: 2, size: 6 },
        damageTypes: ['fire'],
        repeatCount: 3,
        perSlotLevel: { repeatCount: 1 },
      },
    ],
  },
];
