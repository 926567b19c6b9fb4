import type { SpellEntry } from '@/types/spell';

export const bladeBarrierToEyebite: SpellEntry[] = [
  {
    id: 'blade-barrier',
    name: 'Blade Barrier',
    level: 6,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '90 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `Spinning blades of magical energy form a wall within range until the spell ends.

- **Shape:** Straight and up to 100 feet long, or a ring up to 60 feet in diameter. Either is up to 20 feet high and 5 feet thick.
- **The wall:** It gives Three-Quarters [Cover](rule:cover), and its space is [Difficult Terrain](rule:difficult-terrain).
- **Dexterity save:** 6d10 Force damage, or half on a success.
- **Who saves:** Every creature in the wall's space when you cast, and any that enters it or ends its turn there. No creature saves more than once per turn.`,
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 6, size: 10 }, damageTypes: ['force'] }],
  },
  {
    id: 'chain-lightning',
    name: 'Chain Lightning',
    level: 6,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: { v: true, s: true, m: true, material: 'three silver pins' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Lightning strikes a target you can see within range, then forks to as many as three others you pick within 30 feet of it.

- **Targets:** Creatures or objects. None can be the target of more than one bolt.
- **Dexterity save, each target:** 10d8 Lightning damage, or half on a success.`,
    higherLevels: 'One more bolt forks from the first target to a new one per slot level above 6.',
    save: 'dex',
    rolls: [{ kind: 'damage', dice: { count: 10, size: 8 }, damageTypes: ['lightning'] }],
  },
  {
    id: 'circle-of-death',
    name: 'Circle of Death',
    level: 6,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '150 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a black pearl worth at least 500 GP, crushed to powder',
      costGp: 500,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `Negative energy spreads from a point you pick within range.

- **Area:** 60-foot-radius [Sphere](rule:sphere).
- **Constitution save, every creature in the area:** 8d8 Necrotic damage, or half on a success.`,
    higherLevels: '+2d8 damage per slot level above 6.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 8, size: 8 }, damageTypes: ['necrotic'], perSlotLevel: { diceCount: 2 } }],
  },
  {
    id: 'conjure-fey',
    name: 'Conjure Fey',
    level: 6,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `A Medium spirit of the Feywild, looking like any Fey you choose, appears in an unoccupied space you can see within range and stays until the spell ends.

- **As it appears:** You can make one melee [spell attack](rule:spell-attack) on a creature within 5 feet of it.
- **Hit:** Psychic damage of 3d12 + your spellcasting ability modifier, and the target is [Frightened](rule:frightened) of both you and the spirit until your next turn starts.
- **[Bonus Action](rule:bonus-action), on later turns:** [Teleport](rule:teleportation) the spirit to an unoccupied space you can see within 30 feet of where it was, and make the attack on a creature within 5 feet of it.`,
    higherLevels: '+1d12 damage per slot level above 6.',
    attack: 'melee',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 3, size: 12 },
        addsSpellcastingModifier: true,
        damageTypes: ['psychic'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'contingency',
    name: 'Contingency',
    level: 6,
    school: 'abjuration',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: 'Self',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a statuette of you, set with gems and worth at least 1,500 GP',
      costGp: 1500,
    },
    duration: '10 days',
    concentration: false,
    ritual: false,
    classes: ['wizard'],
    text: `Store a second spell that takes effect on you when a trigger occurs.

- **The stored spell:** One you can cast, of level 5 or lower, that takes an action to cast and can target you. You cast it as part of this spell and spend a [spell slot](rule:spell-slots) for each, but it does nothing yet.
- **The trigger:** Describe it as you cast. You might store [Water Breathing](spell:water-breathing) for when you are submerged in water or a similar liquid.
- **When it first occurs:** The stored spell takes effect right afterward, whether you want it to or not, and Contingency ends. It affects only you, even if it could normally target others.
- **One at a time:** Casting Contingency again ends the one already on you.
- **Ends early:** If the statuette is ever not on your person.`,
  },
  {
    id: 'create-undead',
    name: 'Create Undead',
    level: 6,
    school: 'necromancy',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '10 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a black onyx worth at least 150 GP for each corpse',
      costGp: 150,
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'warlock', 'wizard'],
    text: `Raise up to three Medium or Small Humanoid corpses within range as Ghouls under your control. The spell can be cast only at night.

- **[Bonus Action](rule:bonus-action), on each of your turns:** Mentally give one order to any of this spell's creatures within 120 feet of you; all that you address get the same order.
- **Orders:** Set a creature's action and movement for its next turn, or give a general order such as guarding a place. It keeps at an order until the task is done. Without orders, it takes the [Dodge](rule:dodge) action and moves only to escape harm.
- **Control:** It lasts 24 hours, after which the creature drops all your orders.
- **Renewing control:** Cast the spell on the creature again before that time is up to get another 24 hours. Such a casting renews up to three creatures you raised with this spell, and raises no new ones.`,
    higherLevels:
      'You can raise, or renew control of, four Ghouls with a level 7 slot. With level 8: five Ghouls, or two Ghasts or Wights. With level 9: six Ghouls, three Ghasts or Wights, or two Mummies.',
    summonId: 'create-undead',
  },
  {
    id: 'disintegrate',
    name: 'Disintegrate',
    level: 6,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'dust and a lodestone' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A green ray strikes one thing you can see within range: a creature, a nonmagical object, or something made of magical force, like a [Wall of Force](spell:wall-of-force).

- **Dexterity save, for a creature:** 10d6 + 40 Force damage on a failure.
- **If that drops it to 0 Hit Points:** It turns to gray dust, along with everything nonmagical it wears and carries. Only [True Resurrection](spell:true-resurrection) or [Wish](spell:wish) can bring it back.
- **An object or creation of force:** A Large or smaller one disintegrates automatically. A Huge or larger one loses a 10-foot [Cube](rule:cube) of itself.`,
    higherLevels: '+3d6 damage per slot level above 6.',
    save: 'dex',
    rolls: [
      {
        kind: 'damage',
        dice: { count: 10, size: 6 },
        bonus: 40,
        damageTypes: ['force'],
        perSlotLevel: { diceCount: 3 },
      },
    ],
  },
  {
    id: 'eyebite',
    name: 'Eyebite',
    level: 6,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Your eyes turn to black voids, and your gaze afflicts one creature you can see within 60 feet.

- **Wisdom save:** On a failure, it suffers the effect you pick below until the spell ends.
- **[Magic](rule:magic) action, on each of your turns:** Target another creature. One that has succeeded on a save against this casting can't be targeted again.

### Effects

- **Asleep:** It is [Unconscious](rule:unconscious). Any damage wakes it, as does another creature using an action to shake it.
- **Panicked:** It is [Frightened](rule:frightened), and on each of its turns must [Dash](rule:dash) away from you by the safest and shortest route. The effect ends if it reaches a space at least 60 feet from you where it can't see you.
- **Sickened:** It is [Poisoned](rule:poisoned).`,
    save: 'wis',
  },
];
