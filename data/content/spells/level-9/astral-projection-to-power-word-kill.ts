import type { SpellEntry } from '@/types/spell';

export const astralProjectionToPowerWordKill: SpellEntry[] = [
  {
    id: 'astral-projection',
    name: 'Astral Projection',
    level: 9,
    school: 'necromancy',
    castingTime: '1 hour',
    castingKind: 'hour',
    range: '10 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material:
        'for each target, a jacinth worth at least 1,000 GP and a silver bar worth at least 100 GP, all consumed by the casting',
      costGp: 1100,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'warlock', 'wizard'],
    text: `You and up to eight willing creatures within range travel the Astral Plane in astral form. If you are already on that plane, the spell ends at once.

- **The body:** Each target's stays behind in suspended animation: [Unconscious](rule:unconscious), not aging, and needing no food or air.
- **The astral form:** It is nearly identical to the body, with the same game statistics and copies of its possessions.
- **The silver cord:** It trails from between the form's shoulder blades and fades from sight after 1 foot. Only an effect that says so can cut it, and cutting it kills both body and form.
- **Leaving the Astral Plane:** The target's body and possessions follow along the cord at once, and it is back in its body on the new plane.
- **Kept separate:** Damage and other effects on the form don't reach the body, and the reverse is also true.

### Ending the spell

- **For one target:** When its body or its astral form drops to 0 Hit Points.
- **For everyone:** When you dismiss it as a [Magic](rule:magic) action.
- **Afterward:** A target that isn't dead is back in its body and out of suspended animation.`,
  },
  {
    id: 'foresight',
    name: 'Foresight',
    level: 9,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: "a hummingbird's feather" },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'warlock', 'wizard'],
    text: `A willing creature you touch glimpses the next few moments until the spell ends.

- **Its rolls:** It has [Advantage](rule:advantage) on [D20 Tests](rule:d20-test).
- **Attacks on it:** Other creatures roll with [Disadvantage](rule:disadvantage).
- **Ends early:** If you cast this spell again.`,
    activeEffect: { effects: [{ op: 'advantage', target: 'd20' }], endsOn: 'long' },
  },
  {
    id: 'gate',
    name: 'Gate',
    level: 9,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a diamond worth at least 5,000 GP', costGp: 5000 },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'sorcerer', 'warlock', 'wizard'],
    text: `Open a portal from an unoccupied space you can see within range to an exact place on another plane of existence.

- **The portal:** A circle 5 to 20 feet in diameter, facing any way you like. It stays until the spell ends, and shows its destination.
- **Passing through:** On both planes it has a front and a back, and only the front works. Whatever goes in instantly arrives in the unoccupied space closest to the portal on the other plane.
- **Planar rulers:** Deities and other rulers of planes can stop the portal from opening in their presence or anywhere in their domains.

### Calling a creature

As you cast, you can say a specific creature's name. A title, nickname or pseudonym won't do.

- **If it is on another plane:** The portal opens beside it and brings it to the closest unoccupied space on your side.
- **No control:** You have no special power over it. The GM decides what it does, whether that is helping, attacking or leaving.`,
  },
  {
    id: 'imprisonment',
    name: 'Imprisonment',
    level: 9,
    school: 'abjuration',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a statuette of the target worth at least 5,000 GP',
      costGp: 5000,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: false,
    classes: ['warlock', 'wizard'],
    text: `Bind a creature you can see within range in a magical prison. It makes a Wisdom save.

- **Success:** Nothing happens, and it is immune to this spell for 24 hours.
- **Failure:** It is imprisoned. It stops aging, needs no air, food or drink, and can't [teleport](rule:teleportation). [Divination](rule:schools-of-magic) spells can neither locate nor perceive it.

### The prison

Pick one, which holds until the spell ends:

- **Burial:** It is entombed underground in a hollow globe of magical force just big enough for it. Nothing gets in or out.
- **Chaining:** Chains anchored in the ground leave it [Restrained](rule:restrained), and nothing can move it.
- **Hedged Prison:** It is shut in a demiplane warded against teleportation and planar travel. You choose the form: a labyrinth, cage, tower or similar.
- **Minimus Containment:** It shrinks to 1 inch tall inside an indestructible gem or similar object. Light gets through, so it can see out and others can see in. Nothing else does, by any means.
- **Slumber:** It is [Unconscious](rule:unconscious), and nothing can wake it.

### Ending the spell

- **The trigger:** As you cast, name an observable action that ends the spell, such as someone defeating a certain monster. It can be simple or elaborate, but the GM must agree that it is highly likely within the next decade.
- **[Dispel Magic](spell:dispel-magic):** It works only when cast with a level 9 slot, on the prison or on the component used to make it.`,
    save: 'wis',
  },
  {
    id: 'mass-heal',
    name: 'Mass Heal',
    level: 9,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Healing pours from you into any number of creatures you can see within range.

- **Healing:** Share out up to 700 Hit Points among them as you like.
- **Conditions:** Each creature healed stops being [Blinded](rule:blinded), [Deafened](rule:deafened) and [Poisoned](rule:poisoned).`,
    rolls: [{ kind: 'healing', label: 'Shared among targets', bonus: 700 }],
  },
  {
    id: 'meteor-swarm',
    name: 'Meteor Swarm',
    level: 9,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '1 mile',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Flaming orbs crash down at four different points you can see within range.

- **Area:** A 40-foot-radius [Sphere](rule:sphere) around each point.
- **Dexterity save, every creature in the area:** 20d6 Fire damage plus 20d6 Bludgeoning damage, or half on a success. A creature caught in several Spheres is affected just once.
- **Objects:** Nonmagical ones in the area take the damage too, unless worn or carried. Those that are flammable also start [burning](rule:burning).`,
    save: 'dex',
    rolls: [
      { kind: 'damage', label: 'Fire', dice: { count: 20, size: 6 }, damageTypes: ['fire'] },
      { kind: 'damage', label: 'Impact', dice: { count: 20, size: 6 }, damageTypes: ['bludgeoning'] },
    ],
  },
  {
    id: 'power-word-heal',
    name: 'Power Word Heal',
    level: 9,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric'],
    text: `A single word restores one creature you can see within range.

- **Healing:** It regains all its Hit Points.
- **Conditions:** It stops being [Charmed](rule:charmed), [Frightened](rule:frightened), [Paralyzed](rule:paralyzed), [Poisoned](rule:poisoned) or [Stunned](rule:stunned).
- **If it is [Prone](rule:prone):** It can stand up with its [Reaction](rule:reaction).`,
  },
  {
    id: 'power-word-kill',
    name: 'Power Word Kill',
    level: 9,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Command one creature you can see within range to die. There is no save.

- **100 Hit Points or fewer:** It dies.
- **More than 100:** It takes 12d12 Psychic damage.`,
    rolls: [{ kind: 'damage', label: 'Above 100 Hit Points', dice: { count: 12, size: 12 }, damageTypes: ['psychic'] }],
  },
];
