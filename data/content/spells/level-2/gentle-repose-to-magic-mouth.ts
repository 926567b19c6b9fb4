import type { SpellEntry } from '@/types/spell';

export const gentleReposeToMagicMouth: SpellEntry[] = [
  {
    id: 'gentle-repose',
    name: 'Gentle Repose',
    level: 2,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: '2 Copper Pieces, consumed by the casting',
      costGp: 0.02,
      isConsumed: true,
    },
    duration: '10 days',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'paladin', 'wizard'],
    text: `Your touch preserves a corpse or other remains for the duration.

- **Protection:** the remains neither decay nor can become Undead.
- **More time to revive:** days under this spell aren't counted toward the time limit of spells like [Raise Dead](spell:raise-dead).`,
  },
  {
    id: 'gust-of-wind',
    name: 'Gust of Wind',
    level: 2,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'the seed of a legume' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Strong wind blows from you for the duration, in a direction you pick.

- **Area:** a [Line](rule:line) 60 feet long and 10 feet wide.
- **Strength save:** made by every creature in the Line as you cast, and by any that ends its turn there. A failure pushes it 15 feet away from you along the Line.
- **Headwind:** in the Line, each 1 foot moved toward you costs 2 feet of movement.
- **Gases and flames:** the wind scatters gas and vapor, and blows out candles and similar unprotected flames in the area. Protected flames, like a lantern's, thrash about and have a 50 percent chance of going out.
- **[Bonus Action](rule:bonus-action), on later turns:** point the Line in a new direction from you.`,
    save: 'str',
  },
  {
    id: 'heat-metal',
    name: 'Heat Metal',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a flame and a piece of iron' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'druid'],
    text: `One manufactured metal object you can see within range turns red-hot. A metal weapon or a suit of Medium or Heavy metal armor would do.

- **As you cast:** every creature touching it takes 2d8 Fire damage.
- **[Bonus Action](rule:bonus-action), on each later turn while the spell lasts:** deal that damage again, provided the object is within range.
- **Constitution save:** made by a creature that takes the damage while holding or wearing the object. On a failure, it drops the object if it can.
- **If it doesn't drop the object:** its attack rolls and ability checks have [Disadvantage](rule:disadvantage) until your next turn starts.`,
    higherLevels: '+1d8 damage per slot level above 2.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 8 }, damageTypes: ['fire'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'hold-person',
    name: 'Hold Person',
    level: 2,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a straight bit of iron' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'sorcerer', 'warlock', 'wizard'],
    text: `You lock one Humanoid you can see within range in place.

- **Wisdom save:** on a failure, it is [Paralyzed](rule:paralyzed) for the duration.
- **Repeat saves:** whenever its turn ends. A success ends the spell for that target.`,
    higherLevels: 'One more Humanoid per slot level above 2.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['paralyzed'], endsOn: 'short' },
  },
  {
    id: 'invisibility',
    name: 'Invisibility',
    level: 2,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'an eyelash set in gum arabic' },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'warlock', 'wizard'],
    text: `Your touch makes a creature [Invisible](rule:invisible) for the duration.

- **Ends early:** right after the target casts a spell, deals damage, or makes an attack roll.`,
    higherLevels: 'One more target per slot level above 2.',
    activeEffect: { effects: [], conditions: ['invisible'], endsOn: 'short' },
  },
  {
    id: 'knock',
    name: 'Knock',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: false, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `You undo what keeps an object shut.

- **Target:** one object you can see within range that bars access by mundane or magical means, such as a door, box, chest, padlock, or set of manacles.
- **Mundane lock, stuck, or barred:** it is unlocked, freed, or unbarred. Of several locks, just one opens.
- **[Arcane Lock](spell:arcane-lock):** that spell is suppressed for 10 minutes, and the object can be opened and closed in that time.
- **Noise:** as you cast, the object gives a loud knock that carries 300 feet.`,
  },
  {
    id: 'lesser-restoration',
    name: 'Lesser Restoration',
    level: 2,
    school: 'abjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger'],
    text: `Your touch rids a creature of one condition.

- **Pick one:** [Blinded](rule:blinded), [Deafened](rule:deafened), [Paralyzed](rule:paralyzed), or [Poisoned](rule:poisoned).`,
  },
  {
    id: 'levitate',
    name: 'Levitate',
    level: 2,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a spring made of metal' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `One target that you pick and can see within range floats straight up as far as 20 feet, and hangs there for the duration.

- **Target:** a creature, or a loose object of up to 500 pounds.
- **Constitution save, if the creature is unwilling:** on a success, nothing happens.
- **Its own movement:** only by pushing or pulling on a fixed object or surface in reach, like a wall or ceiling. That works like [climbing](rule:climbing).
- **Changing altitude:** on your turn, you can raise or lower it by up to 20 feet. For yourself, that is part of your move. For another target it takes a [Magic](rule:magic) action, and the target has to stay within range.
- **When the spell ends:** a target still in the air drifts gently to the ground.`,
    save: 'con',
  },
  {
    id: 'locate-animals-or-plants',
    name: 'Locate Animals or Plants',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: "a bloodhound's fur" },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['bard', 'druid', 'ranger'],
    text: `You find the nearest animal or plant of a kind.

- **Name or describe:** one specific kind of Beast, Plant creature, or nonmagical plant.
- **You learn:** which way the nearest one is and how far, if there is one within 5 miles.`,
  },
  {
    id: 'locate-object',
    name: 'Locate Object',
    level: 2,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: true, material: 'a twig with a fork' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger', 'wizard'],
    text: `You name or describe an object familiar to you, and sense which way it lies if it is within 1,000 feet of you. If it is moving, you also know which way it is going.

- **A specific object:** one you know and have seen at least once from within 30 feet.
- **Or a kind of object:** the nearest one of that kind, such as a type of clothing, jewelry, furniture, tool, or weapon.
- **Blocked by:** lead of any thickness in the direct path from you to the object.`,
  },
  {
    id: 'magic-mouth',
    name: 'Magic Mouth',
    level: 2,
    school: 'illusion',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '30 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'jade dust worth at least 10 GP, consumed by the casting',
      costGp: 10,
      isConsumed: true,
    },
    duration: 'Until dispelled',
    concentration: false,
    ritual: true,
    classes: ['bard', 'wizard'],
    text: `An object holds a message and speaks it when a trigger you set occurs.

- **Target:** an object you can see within range that no other creature is wearing or carrying.
- **Message:** you say up to 25 words, which can be spread over as much as 10 minutes.
- **Trigger:** as broad or precise as you like, but it has to rest on something seen or heard within 30 feet of the object. A creature coming that close would do, or a silver bell ringing there.
- **Delivery:** a magical mouth forms on the object and speaks in your voice, as loudly as you did. On an object with a mouth or something like one, such as a statue, it forms there, so the words seem to come from that mouth.
- **Once or repeating:** decide as you cast whether the spell ends after one delivery or stays and speaks at every trigger.`,
  },
];
