import type { SpellEntry } from '@/types/spell';

export const hexToProtectionFromEvilAndGood: SpellEntry[] = [
  {
    id: 'hex',
    name: 'Hex',
    level: 1,
    school: 'enchantment',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '90 feet',
    components: { v: true, s: true, m: true, material: "a newt's petrified eye" },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['warlock'],
    text: `You [curse](rule:curses) one creature you can see within range for the duration.

- **Extra damage:** each time you hit it with an attack roll, add 1d6 Necrotic damage.
- **Weakened ability:** pick one ability as you cast. The target's ability checks with it have [Disadvantage](rule:disadvantage).
- **Moving the curse:** once the target drops to 0 Hit Points while the spell lasts, a [Bonus Action](rule:bonus-action) on a later turn curses a new creature.`,
    higherLevels:
      'You can keep [Concentration](rule:concentration) for up to 4 hours with a level 2 slot, 8 hours with a level 3–4 slot, or 24 hours with a slot of level 5 or higher.',
    rolls: [{ kind: 'damage', label: 'Extra damage', dice: { count: 1, size: 6 }, damageTypes: ['necrotic'] }],
    activeEffect: {
      effects: [
        {
          op: 'bonusDie',
          target: 'damage',
          dice: { count: 1, size: 6 },
          damageType: 'necrotic',
          circumstance: 'when an attack roll hits the cursed target',
        },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'hideous-laughter',
    name: 'Hideous Laughter',
    level: 1,
    school: 'enchantment',
    castingTime: 'Action',
    castingKind: 'action',
    range: '30 feet',
    components: { v: true, s: true, m: true, material: 'a feather and a tart' },
    duration: 'Up to 1 minute',
    concentration: true,
    ritual: false,
    classes: ['bard', 'warlock', 'wizard'],
    text: `Helpless laughter seizes one creature that you pick and can see within range.

- **Wisdom save:** on a failure, it is [Prone](rule:prone) and [Incapacitated](rule:incapacitated) for the duration. It can't end its own Prone condition in that time, and it laughs uncontrollably if it is able to laugh.
- **Repeat saves:** whenever its turn ends, and with [Advantage](rule:advantage) whenever it takes damage. A success ends the spell.`,
    higherLevels: 'One more target per slot level above 1.',
    save: 'wis',
    activeEffect: { effects: [], conditions: ['prone', 'incapacitated'], endsOn: 'short' },
  },
  {
    id: 'hunters-mark',
    name: "Hunter's Mark",
    level: 1,
    school: 'divination',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: '90 feet',
    components: { v: true, s: false, m: false },
    duration: 'Up to 1 hour',
    concentration: true,
    ritual: false,
    classes: ['ranger'],
    text: `One creature you can see within range becomes your quarry for the duration.

- **Extra damage:** each time you hit it with an attack roll, add 1d6 Force damage.
- **Tracking:** your Wisdom ([Perception](rule:perception) or [Survival](rule:survival)) checks to find it have [Advantage](rule:advantage).
- **Moving the mark:** once the target drops to 0 Hit Points while the spell lasts, a [Bonus Action](rule:bonus-action) marks a new creature you can see within range.`,
    higherLevels:
      'You can keep [Concentration](rule:concentration) for up to 8 hours with a level 3–4 slot, or up to 24 hours with a slot of level 5 or higher.',
    rolls: [{ kind: 'damage', label: 'Extra damage', dice: { count: 1, size: 6 }, damageTypes: ['force'] }],
    activeEffect: {
      effects: [
        {
          op: 'bonusDie',
          target: 'damage',
          dice: { count: 1, size: 6 },
          damageType: 'force',
          circumstance: 'when an attack roll hits the marked target',
        },
        { op: 'advantage', target: 'skill.perception', circumstance: 'to find the marked target' },
        { op: 'advantage', target: 'skill.survival', circumstance: 'to find the marked target' },
      ],
      endsOn: 'short',
    },
  },
  {
    id: 'ice-knife',
    name: 'Ice Knife',
    level: 1,
    school: 'conjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: '60 feet',
    components: { v: false, s: true, m: true, material: 'a piece of ice or one drop of water' },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['druid', 'sorcerer', 'wizard'],
    text: `You throw an ice shard at one creature within range. It then explodes, whether it hit or missed.

- **Ranged [spell attack](rule:spell-attack):** 1d10 Piercing damage on a hit.
- **Dexterity save, the target and every creature within 5 feet of it:** 2d6 Cold damage on a failure, none on a success.`,
    higherLevels: '+1d6 Cold damage per slot level above 1.',
    attack: 'ranged',
    save: 'dex',
    rolls: [
      { kind: 'damage', label: 'Shard', dice: { count: 1, size: 10 }, damageTypes: ['piercing'] },
      {
        kind: 'damage',
        label: 'Explosion',
        dice: { count: 2, size: 6 },
        damageTypes: ['cold'],
        perSlotLevel: { diceCount: 1 },
      },
    ],
  },
  {
    id: 'identify',
    name: 'Identify',
    level: 1,
    school: 'divination',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a pearl worth at least 100 GP', costGp: 100 },
    duration: 'Instantaneous',
    concentration: false,
    ritual: true,
    classes: ['bard', 'wizard'],
    text: `You learn about the magic on one object or creature, which you touch for the whole casting.

- **A magic item or other magical object:** you learn its properties, how they are used, whether it needs [Attunement](rule:attunement), and its number of charges if it has any.
- **Spells on the item:** you learn which ongoing spells affect it, if any do. If a spell created it, you learn the name of that spell.
- **A creature:** you learn which ongoing spells affect it now, if any do.`,
  },
  {
    id: 'illusory-script',
    name: 'Illusory Script',
    level: 1,
    school: 'illusion',
    castingTime: '1 minute',
    castingKind: 'minute',
    range: 'Touch',
    components: {
      v: false,
      s: true,
      m: true,
      material: 'ink worth at least 10 GP, consumed by the casting',
      costGp: 10,
      isConsumed: true,
    },
    duration: '10 days',
    concentration: false,
    ritual: true,
    classes: ['bard', 'warlock', 'wizard'],
    text: `For the duration, an [illusion](rule:illusions) hides what you write on parchment, paper, or another fitting material.

- **You and the creatures you name as you cast:** see ordinary writing in your hand, with the meaning you intended as you wrote.
- **Everyone else:** sees an unreadable script, unknown or magical. Or you can have the text show a different meaning, handwriting, and language, using a language you know.
- **[Truesight](rule:truesight):** lets a creature read the real message.
- **If dispelled:** the real writing vanishes along with the illusion.`,
  },
  {
    id: 'inflict-wounds',
    name: 'Inflict Wounds',
    level: 1,
    school: 'necromancy',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['cleric'],
    text: `Your touch withers one creature.

- **Constitution save:** 2d10 Necrotic damage, or half on a success.`,
    higherLevels: '+1d10 damage per slot level above 1.',
    save: 'con',
    rolls: [
      { kind: 'damage', dice: { count: 2, size: 10 }, damageTypes: ['necrotic'], perSlotLevel: { diceCount: 1 } },
    ],
  },
  {
    id: 'jump',
    name: 'Jump',
    level: 1,
    school: 'transmutation',
    castingTime: 'Bonus Action',
    castingKind: 'bonus',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'the hind leg of a grasshopper' },
    duration: '1 minute',
    concentration: false,
    ritual: false,
    classes: ['druid', 'ranger', 'sorcerer', 'wizard'],
    text: `Your touch lets a willing creature make great leaps for the duration.

- **Once on each of its turns:** it can pay 10 feet of movement to [jump](rule:jumping) as far as 30 feet.`,
    higherLevels: 'One more target per slot level above 1.',
  },
  {
    id: 'longstrider',
    name: 'Longstrider',
    level: 1,
    school: 'transmutation',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'dirt, a pinch' },
    duration: '1 hour',
    concentration: false,
    ritual: false,
    classes: ['bard', 'druid', 'ranger', 'wizard'],
    text: `A creature you touch gains 10 feet of [Speed](rule:speed) for the duration.`,
    higherLevels: 'One more target per slot level above 1.',
    activeEffect: { effects: [{ op: 'add', target: 'speed', value: 10 }], endsOn: 'short' },
  },
  {
    id: 'mage-armor',
    name: 'Mage Armor',
    level: 1,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: { v: true, s: true, m: true, material: 'a scrap of cured leather' },
    duration: '8 hours',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Your touch gives magical protection to a willing creature that wears no armor.

- **Base [AC](rule:armor-class), for the duration:** 13 + its Dexterity modifier.
- **Ends early:** when the target puts on armor.`,
    activeEffect: {
      effects: [{ op: 'armorFormula', base: 13, abilities: ['dex'], requires: ['unarmored'] }],
      endsOn: 'long',
    },
  },
  {
    id: 'magic-missile',
    name: 'Magic Missile',
    level: 1,
    school: 'evocation',
    castingTime: 'Action',
    castingKind: 'action',
    range: '120 feet',
    components: { v: true, s: true, m: false },
    duration: 'Instantaneous',
    concentration: false,
    ritual: false,
    classes: ['sorcerer', 'wizard'],
    text: `Three glowing darts hit without an attack roll, all at the same moment.

- **Targets:** for each dart, pick a creature you can see within range. The darts can share a target or be split among several.
- **Each dart:** 1d4 + 1 Force damage.`,
    higherLevels: 'One more dart per slot level above 1.',
    rolls: [
      {
        kind: 'damage',
        label: 'Dart',
        dice: { count: 1, size: 4 },
        bonus: 1,
        damageTypes: ['force'],
        repeatCount: 3,
        perSlotLevel: { repeatCount: 1 },
      },
    ],
  },
  {
    id: 'protection-from-evil-and-good',
    name: 'Protection from Evil and Good',
    level: 1,
    school: 'abjuration',
    castingTime: 'Action',
    castingKind: 'action',
    range: 'Touch',
    components: {
      v: true,
      s: true,
      m: true,
      material: 'a flask of Holy Water worth at least 25 GP, consumed by the casting',
      costGp: 25,
      isConsumed: true,
    },
    duration: 'Up to 10 minutes',
    concentration: true,
    ritual: false,
    classes: ['cleric', 'druid', 'paladin', 'warlock', 'wizard'],
    text: `For the duration, your touch wards one willing creature against Aberrations, Celestials, Elementals, Fey, Fiends, and Undead.

- **Their attacks:** attack rolls they make against the target have [Disadvantage](rule:disadvantage).
- **Their influence:** they can't [possess](rule:possession) the target or make it [Charmed](rule:charmed) or [Frightened](rule:frightened).
- **Already affected:** if one of them has already possessed, Charmed, or Frightened the target, its new saves against that effect have [Advantage](rule:advantage).`,
    activeEffect: {
      effects: [
        {
          op: 'immunity',
          target: 'charmed',
          circumstance: 'when an Aberration, Celestial, Elemental, Fey, Fiend, or Undead would cause it',
        },
        {
          op: 'immunity',
          target: 'frightened',
          circumstance: 'when an Aberration, Celestial, Elemental, Fey, Fiend, or Undead would cause it',
        },
        {
          op: 'advantage',
          target: 'save',
          circumstance: 'if already possessed, Charmed, or Frightened by a warded creature type, against that effect',
        },
      ],
      endsOn: 'short',
    },
  },
];
