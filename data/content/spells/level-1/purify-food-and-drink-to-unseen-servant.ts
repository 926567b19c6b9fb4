import type { SpellEntry } from '@/types/spell';

export const purifyFoodAndDrinkToUnseenServant: SpellEntry[] = [
  {
    id: 'purify-food-and-drink',
    name: 'Purify Food and Drink',
    level: 1,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '10 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['cleric', 'druid', 'paladin'],
    text: `Nonmagical food and drink are cleansed of poison and rot.

- **Area:** 5-foot-radius [Sphere](rule:sphere) around a point within range.`,
  },
  {
    id: 'ray-of-sickness',
    name: 'Ray of Sickness',
    level: 1,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `A sickly green ray flies at one creature within range.

- **Ranged [spell attack](rule:spell-attack):** 2d8 Poison damage on a hit.
- **Also on a hit:** the target is [Poisoned](rule:poisoned) until your next turn ends.`,
    higherLevels: '+1d8 damage per slot level above 1.',
    attack: 'ranged',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 8 }, damageTypes: ['poison'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'sanctuary',
    name: 'Sanctuary',
    level: 1,
    school: 'abjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a shard of mirror glass' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `A ward turns attackers away from one creature within range for the duration.

- **Wisdom save:** made by any creature that aims an attack roll or a damaging spell at the warded one.
- **Failure:** it has to pick a new target, or else the attack or spell is lost.
- **Limit:** [areas of effect](rule:area-of-effect) ignore the ward.
- **Ends early:** when the warded creature casts a spell, deals damage, or makes an attack roll.`,
    save: 'wis',
  },
  {
    id: 'searing-smite',
    name: 'Searing Smite',
    level: 1,
    school: 'evocation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    trigger: 'Cast it right after you hit a target with a Melee weapon or an Unarmed Strike.',
    range: 'Self',
    components: { v: true, s: false, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['paladin'],
    text: `The hit you just landed keeps searing its target.

- **Extra damage:** the attack adds 1d6 Fire damage.
- **Whenever the target's turn starts, for the duration:** it takes 1d6 Fire damage, then makes a Constitution save. A success ends the spell, and a failure leaves it going.`,
    higherLevels: '+1d6 to both the extra damage and the damage each turn, per slot level above 1.',
    save: 'con',
    rolls: [
      {
        kind: 'damage',
        label: 'Extra damage',
        dice: { count: 1, size: 6 },
        damageTypes: ['fire'],
        perSlotLevel: { diceCount: 1 },
      },
      {
        kind: 'damage',
        label: 'Each turn',
        dice: { count: 1, size: 6 },
        damageTypes: ['fire'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'shield',
    name: 'Shield',
    level: 1,
    school: 'abjuration',
    castingTime: 'Reaction',
    castingKind: 'reaction',
    trigger: 'Cast it when an attack roll hits you or the Magic Missile spell targets you.',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '1 round',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `An unseen barrier of force guards you until your next turn starts.

- **[AC](rule:armor-class):** +5, which also counts against the attack that triggered the spell.
- **[Magic Missile](spell:magic-missile):** deals you no damage.`,
    activeEffect: { effects: [{ op: 'add', target: 'ac', value: 5 }], endsOn: 'short' },
  },
  {
    id: 'shield-of-faith',
    name: 'Shield of Faith',
    level: 1,
    school: 'abjuration',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a scroll of prayer' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `A glimmering field guards one creature you pick within range.

- **For the duration:** +2 to its [AC](rule:armor-class).`,
    activeEffect: { effects: [{ op: 'add', target: 'ac', value: 2 }], endsOn: 'short' },
  },
  {
    id: 'silent-image',
    name: 'Silent Image',
    level: 1,
    school: 'illusion',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a little fleece' },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `A purely visual [illusion](rule:illusions) appears at a spot within range for the duration.

- **The image:** an object, a creature, or anything else visible that fits in a 15-foot [Cube](rule:cube). It has no sound, smell, or other sensory effect.
- **[Magic](rule:magic) action:** move it to any spot within range. You can change its look on the way so that the motion seems natural, making a creature appear to walk, for instance.
- **Touching it:** things pass through, so physical interaction exposes it.
- **Examining it:** a creature that takes the [Study](rule:study) action sees the image is false if it passes an Intelligence ([Investigation](rule:investigation)) check against your [spell save DC](rule:spell-save-dc).
- **Once recognized:** that creature can see through the image.`,
  },
  {
    id: 'sleep',
    name: 'Sleep',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'rose petals or a pinch of sand' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'sorcerer', 'wizard'],
    text: `Drowsiness overtakes the creatures you pick in a 5-foot-radius [Sphere](rule:sphere) around a point within range.

- **First Wisdom save:** on a failure, the target is [Incapacitated](rule:incapacitated) until its next turn ends, and then saves again.
- **Second save:** on a failure, it is [Unconscious](rule:unconscious) for the duration.
- **Ends for a target:** when it takes damage, or when someone within 5 feet spends an action to shake it awake.
- **Automatic success:** creatures that don't sleep (elves, for example) and those with [Immunity](rule:immunity) to [Exhaustion](rule:exhaustion).`,
    save: 'wis',
  },
  {
    id: 'speak-with-animals',
    name: 'Speak with Animals',
    level: 1,
    school: 'divination',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '10 minutes',
    concentration: false,
    ritual: true,
    classes: ['bard', 'druid', 'ranger', 'warlock'],
    text: `For the duration, you understand Beasts and can talk with them.

- **Swaying them:** every skill option of the [Influence](rule:influence) action works on them.
- **What they know:** most have little to offer beyond survival and companionship. Any Beast can at least tell you about places and monsters nearby, including what it has perceived in the past day.`,
  },
  {
    id: 'thunderwave',
    name: 'Thunderwave',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'sorcerer', 'wizard'],
    text: `A wave of thunder rolls out from you, with a boom heard within 300 feet.

- **Area:** 15-foot [Cube](rule:cube) from you. Every creature in it makes a **Constitution save**.
- **Failure:** 2d8 Thunder damage, and it is pushed 10 feet away from you.
- **Success:** half damage and no push.
- **Objects:** unsecured ones wholly inside the area are also pushed 10 feet away from you.`,
    higherLevels: '+1d8 damage per slot level above 1.',
    save: 'con',
    rolls: [{ kind: 'damage', dice: { count: 2, size: 8 }, damageTypes: ['thunder'], perSlotLevel: { diceCount: 1 } }],
  },
  {
    id: 'unseen-servant',
    name: 'Unseen Servant',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: true, material: 'a little string and a little wood' },
    duration: '1 hour',
    concentration: false,
    ritual: true,
    classes: ['bard', 'warlock', 'wizard'],
    text: `An [Invisible](rule:invisible) force does simple chores for you for the duration. It appears on the ground in an unoccupied space within range.

- **The servant:** Medium, with no mind or shape. AC 10, 1 Hit Point, Strength 2. It can't attack.
- **[Bonus Action](rule:bonus-action), once on each of your turns:** order it by thought to move up to 15 feet and interact with an object.
- **Tasks:** simple ones a human could manage, like fetching, cleaning, mending, folding clothes, lighting fires, serving food, or pouring drinks. It does its best until the task is done, then awaits another order.
- **Ends early:** when it drops to 0 Hit Points, or when you give it a task that would take it over 60 feet from you.`,
    summonId: 'unseen-servant',
  },
];
