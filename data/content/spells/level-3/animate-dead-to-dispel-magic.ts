import type { SpellEntry } from '@/types/spell';

export const animateDeadToDispelMagic: SpellEntry[] = [
  {
    id: 'animate-dead',
    name: 'Animate Dead',
    level: 3,
    school: 'necromancy',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: '10 feet',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'one drop of blood, a scrap of flesh, and a pinch of bone dust',
    },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'wizard'],
    text: `You raise an Undead servant from the remains of a Medium or Small Humanoid within range. A pile of bones becomes a **Skeleton** and a corpse becomes a **Zombie**, each with that monster's stat block.

### Giving orders

- **[Bonus Action](rule:bonus-action), on each of your turns:** give a mental order to a creature you made with this spell that is within 60 feet of you. If you control several, any number of them can get the same order at once.
- **The order:** either its action and movement for its next turn, or something general like guarding a room or corridor. It keeps at an order until the task is done.
- **With no orders:** it takes the [Dodge](rule:dodge) action and moves only to stay out of harm's way.

### Keeping control

- **Time limit:** your control lasts 24 hours. After that, it no longer obeys any order you gave.
- **Renewing:** cast this spell on it again before those 24 hours run out to get another 24 hours. Such a casting animates nothing new, but renews your control of up to four creatures you animated with this spell.`,
    higherLevels:
      'Per slot level above 3, you animate or renew control of two more Undead. Each needs its own corpse or pile of bones.',
    summonId: 'animate-dead',
  },
  {
    id: 'beacon-of-hope',
    name: 'Beacon of Hope',
    level: 3,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['cleric'],
    text: `Hope fills as many creatures as you pick within range for the duration.

- **Saves:** their Wisdom saves and [Death Saving Throws](rule:death-saving-throw) have [Advantage](rule:advantage).
- **[Healing](rule:healing):** any they receive restores the most Hit Points it can.`,
    activeEffect: {
      effects: [
        { op: 'advantage', target: 'save.wis' },
        { op: 'advantage', target: 'save.death' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'bestow-curse',
    name: 'Bestow Curse',
    level: 3,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'wizard'],
    text: `Your touch lays a [curse](rule:curses) on a creature.

**Wisdom save:** on a failure, it is cursed for the duration with one effect you pick.

- **Weakened ability:** its ability checks and saves with one ability of your choice have [Disadvantage](rule:disadvantage).
- **Hindered attacks:** its attack rolls against you have Disadvantage.
- **Forced Dodge:** in combat, it makes a Wisdom save whenever its turn starts. On a failure, it has to take the [Dodge](rule:dodge) action that turn.
- **Extra damage:** when your attack roll or spell damages it, add 1d8 Necrotic damage.`,
    higherLevels:
      'A level 4 slot lets you keep [Concentration](rule:concentration) for up to 10 minutes. From level 5 on, no Concentration is needed: the spell lasts 8 hours with a level 5–6 slot, 24 hours with a level 7–8 slot, and until dispelled with a level 9 slot.',
    save: 'wis',
    rolls: [{ kind: 'damage', label: 'Extra damage', dice: { count: 1, size: 8 }, damageTypes: ['necrotic'] }],
    activeEffect: {
      effects: [],
      variants: [
        {
          id: 'str',
          name: 'Strength',
          effects: [
            { op: 'disadvantage', target: 'check.str' },
            { op: 'disadvantage', target: 'save.str' },
          ],
        },
        {
          id: 'dex',
          name: 'Dexterity',
          effects: [
            { op: 'disadvantage', target: 'check.dex' },
            { op: 'disadvantage', target: 'save.dex' },
          ],
        },
        {
          id: 'con',
          name: 'Constitution',
          effects: [
            { op: 'disadvantage', target: 'check.con' },
            { op: 'disadvantage', target: 'save.con' },
          ],
        },
        {
          id: 'int',
          name: 'Intelligence',
          effects: [
            { op: 'disadvantage', target: 'check.int' },
            { op: 'disadvantage', target: 'save.int' },
          ],
        },
        {
          id: 'wis',
          name: 'Wisdom',
          effects: [
            { op: 'disadvantage', target: 'check.wis' },
            { op: 'disadvantage', target: 'save.wis' },
          ],
        },
        {
          id: 'cha',
          name: 'Charisma',
          effects: [
            { op: 'disadvantage', target: 'check.cha' },
            { op: 'disadvantage', target: 'save.cha' },
          ],
        },
        {
          id: 'hindered-attacks',
          name: 'Hindered attacks',
          effects: [{ op: 'disadvantage', target: 'attack', circumstance: 'against the caster' }],
        },
        { id: 'forced-dodge', name: 'Forced Dodge', effects: [] },
        { id: 'extra-damage', name: 'Extra damage', effects: [] },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'blink',
    name: 'Blink',
    level: 3,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Self',
    components: { v: true, s: true, m: false },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `For the duration, you flicker in and out of the Ethereal Plane.

- **Whenever your turn ends:** roll 1d6. On a 4–6, you leave your current plane for the Ethereal Plane. If you are there already, the spell ends at once.
- **What you perceive there:** the plane you left, in shades of gray. You can see no farther than 60 feet into it.
- **Out of reach:** only creatures on the Ethereal Plane can affect you or be affected by you. Those on the other plane can't perceive you without a special ability to perceive the Ethereal Plane.
- **When you return:** as your next turn starts, or when the spell ends while you are on the Ethereal Plane.
- **Where you return:** an unoccupied space that you pick and can see within 10 feet of the one you left. If there is none, you get the nearest unoccupied space.`,
    rolls: [{ kind: 'other', label: 'End of turn', dice: { count: 1, size: 6 } }],
  },
  {
    id: 'call-lightning',
    name: 'Call Lightning',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid'],
    text: `You summon a storm cloud and call bolts down from it.

- **The cloud:** a [Cylinder](rule:cylinder) with a 60-foot radius, 10 feet tall, at a point above you that you can see within range.
- **As you cast:** lightning strikes a point that you pick and can see beneath the cloud.
- **Dexterity save, every creature within 5 feet of that point:** 3d10 Lightning damage, or half on a success.
- **[Magic](rule:magic) action, while the spell lasts:** call another bolt the same way, at that point or a new one.
- **Cast outdoors in a storm:** you take control of that storm rather than making your own, and the damage gains 1d10, for 4d10 in all.`,
    higherLevels: '+1d10 damage per slot level above 3.',
    save: 'dex',
    rolls: [
      { kind: 'damage', dice: { count: 3, size: 10 }, damageTypes: ['lightning'], perSlotLevel: { diceCount: 1 } },
      {
        kind: 'damage',
        label: 'Outdoors in a storm',
        dice: { count: 4, size: 10 },
        damageTypes: ['lightning'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'clairvoyance',
    name: 'Clairvoyance',
    level: 3,
    school: 'divination',
    castingTime: '10 minutes',
    castingKind: 'minute',
    range: '1 mile',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a focus worth at least 100 GP: a glass eye to see, or a jeweled horn to hear',
      costGp: 100,
    },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['bard', 'cleric', 'sorcerer', 'wizard'],
    text: `You see or hear a distant place through an [Invisible](rule:invisible) sensor.

- **Location:** somewhere within range that you have visited or seen, or an unfamiliar but obvious spot, like behind a door, around a corner, or inside a grove.
- **The sensor:** it stays put for the duration, intangible and invulnerable.
- **Sight or hearing:** pick one as you cast, and use it as though you were in the sensor's space. A [Bonus Action](rule:bonus-action) switches to the other.
- **If it is seen:** to a creature that can see it, by [See Invisibility](spell:see-invisibility) or [Truesight](rule:truesight) for example, it is a glowing orb about as big as your fist.`,
  },
  {
    id: 'conjure-animals',
    name: 'Conjure Animals',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['druid', 'ranger'],
    text: `Nature spirits form a Large pack of ghostly, intangible animals for the duration, in an unoccupied space you can see within range. You pick the kind, such as wolves, serpents, or birds.

- **While you are within 5 feet of the pack:** your Strength saves have [Advantage](rule:advantage).
- **Moving it:** when you move on your turn, the pack can also go up to 30 feet, to an unoccupied space you can see.
- **Dexterity save:** you can force one on a creature you can see whenever the pack moves within 10 feet of it, or it enters a space within 10 feet of the pack or ends its turn there. No creature saves more than once per turn.
- **Damage:** 3d10 Slashing on a failure, none on a success.`,
    higherLevels: '+1d10 damage per slot level above 3.',
    save: 'dex',
    rolls: [
      { kind: 'damage', dice: { count: 3, size: 10 }, damageTypes: ['slashing'], perSlotLevel: { diceCount: 1 } },
    ],
    activeEffect: {
      effects: [{ op: 'advantage', target: 'save.str', circumstance: 'while within 5 feet of the pack' }],
      endsOn: 'short',
    },
  },
  {
    id: 'counterspell',
    name: 'Counterspell',
    level: 3,
    school: 'abjuration',
    castingTime: 'Reaction',
    castingKind: 'reaction',
    trigger:
      'Cast it when you see a creature within 60 feet of you casting a spell that has Verbal, Somatic, or Material components.',
    range: '60 feet',
    components: { v: false, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'warlock', 'wizard'],
    text: `You try to break off a spell while a creature is casting it.

- **Constitution save:** made by that creature. On a success, its spell goes ahead.
- **Failure:** its spell does nothing, and it loses the action, [Bonus Action](rule:bonus-action), or [Reaction](rule:reaction) it spent on the casting.
- **Its slot:** a [spell slot](rule:spell-slots) used for the countered spell isn't spent.`,
    save: 'con',
  },
  {
    id: 'create-food-and-water',
    name: 'Create Food and Water',
    level: 3,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'paladin'],
    text: `Provisions that stave off [malnutrition](rule:malnutrition) and [dehydration](rule:dehydration) appear within range, on the ground or in containers.

- **Food:** 45 pounds, bland but nourishing, with the look of any food you pick. What isn't eaten spoils after 24 hours.
- **Water:** 30 gallons, fresh and clean.`,
  },
  {
    id: 'daylight',
    name: 'Daylight',
    level: 3,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: true, s: true, m: false },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['cleric', 'druid', 'paladin', 'ranger', 'sorcerer'],
    text: `Sunlight fills an area for the duration. The area is [Bright Light](rule:bright-light), and [Dim Light](rule:dim-light) reaches 60 feet beyond it.

- **Cast on a point within range:** the area is a 60-foot-radius [Sphere](rule:sphere).
- **Or cast on an object not worn or carried:** the area is a 60-foot [Emanation](rule:emanation) from it. An opaque cover over the object, like a bowl or helm, blocks the sunlight.
- **Against darkness spells:** a spell of level 3 or lower is dispelled if [Darkness](rule:darkness) that it created overlaps any of this spell's area.`,
  },
  {
    id: 'dispel-magic',
    name: 'Dispel Magic',
    level: 3,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['bard', 'cleric', 'druid', 'paladin', 'ranger', 'sorcerer', 'warlock', 'wizard'],
    text: `You end the ongoing spells on one creature, object, or [magical effect](rule:magical-effect) within range.

- **Spells of level 3 or lower:** all end.
- **Spells of level 4 or higher:** for each, make an [ability check](rule:ability-check) with your spellcasting ability against DC 10 + that spell's level. A success ends it.`,
    higherLevels: 'No check is needed to end a spell whose level is at most that of your slot.',
  },
];
