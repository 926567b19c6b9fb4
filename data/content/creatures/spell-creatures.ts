import { ridingHorse } from '@/data/content/creatures/beasts-cr-one-quarter';
import { createDamage, createMeleeAttack, createRangedAttack } from '@/data/content/creatures/builders';
import { SPIDER_CLIMB } from '@/data/content/creatures/shared-rules';
import type { Creature, CreatureAction } from '@/types/creature';
import type { Amount } from '@/types/effect';
import type { DamageType } from '@/types/game';

const SUMMONER_LANGUAGES = 'Understands your languages';
const HALF_SLOT_LEVEL: Amount = { from: 'slotLevel', multiplier: 0.5 };
const DRACONIC_DAMAGE_TYPES: DamageType[] = ['acid', 'cold', 'fire', 'lightning', 'poison'];

/** Returns `base` plus `increment` for each slot level above `baseLevel`. */
function scaleBySlot(base: number, increment: number = 1, baseLevel: number = 0): Amount {
  return { from: 'slotLevel', multiplier: increment, offset: base - increment * baseLevel };
}

function createSteed(creatureType: string, damageType: DamageType, bonusAction: CreatureAction): Creature {
  return {
    id: `${creatureType.toLowerCase()}-steed`,
    name: `${creatureType} Steed`,
    size: 'large',
    creatureType,
    ac: scaleBySlot(10),
    hp: scaleBySlot(5, 10),
    speeds: { walk: 60, fly: { from: 'slotTable', steps: { 4: 60 } } },
    abilities: { str: 18, dex: 12, con: 14, int: 6, wis: 12, cha: 8 },
    passivePerception: 11,
    languages: 'Telepathy with you alone, 1 mile',
    traits: [
      {
        name: 'Life Bond',
        text: 'While you are within 5 feet, healing that you get from a spell of level 1 or higher heals it by as much.',
      },
    ],
    actions: [
      {
        name: 'Otherworldly Slam',
        attack: createMeleeAttack('summoner'),
        rolls: [createDamage(damageType, 1, 8, scaleBySlot(0))],
      },
      { ...bonusAction, actionType: 'bonus', limit: '1/Long Rest' },
    ],
  };
}

function createInsect(name: string, extraActions: CreatureAction[], extraSpeeds?: Creature['speeds']): Creature {
  return {
    id: `giant-insect-${name.toLowerCase()}`,
    name: `Giant Insect (${name})`,
    size: 'large',
    creatureType: 'Beast',
    ac: scaleBySlot(11),
    hp: scaleBySlot(30, 10, 4),
    speeds: { walk: 40, climb: 40, ...extraSpeeds },
    abilities: { str: 17, dex: 13, con: 15, int: 4, wis: 14, cha: 3 },
    senses: { darkvision: 60 },
    passivePerception: 12,
    languages: SUMMONER_LANGUAGES,
    traits: [SPIDER_CLIMB],
    actions: [
      { name: 'Multiattack', attackCount: HALF_SLOT_LEVEL },
      {
        name: 'Poison Jab',
        attack: createMeleeAttack('summoner', 10),
        rolls: [createDamage('piercing', 1, 6, scaleBySlot(3)), createDamage('poison', 1, 4)],
      },
      ...extraActions,
    ],
  };
}

function createAnimatedObject(
  form: Pick<Creature, 'id' | 'name' | 'size' | 'hp'>,
  slamDice: { count: number; size: number },
  slamBonus: Amount,
): Creature {
  return {
    ...form,
    creatureType: 'Construct',
    ac: 15,
    speeds: { walk: 30 },
    abilities: { str: 16, dex: 10, con: 10, int: 3, wis: 3, cha: 1 },
    senses: { blindsight: 30 },
    passivePerception: 6,
    immunities: ['poison', 'psychic', 'charmed', 'exhaustion', 'frightened', 'paralyzed', 'poisoned'],
    languages: SUMMONER_LANGUAGES,
    actions: [
      {
        name: 'Slam',
        attack: createMeleeAttack('summoner'),
        rolls: [createDamage('force', scaleBySlot(slamDice.count, 1, 5), slamDice.size, slamBonus)],
      },
    ],
  };
}

const LARGE_SLAM_BONUS: Amount = { from: 'abilityModifier', ability: 'spellcasting', offset: 3 };

export const animatedObjects: Creature[] = [
  createAnimatedObject(
    { id: 'medium-object', name: 'Medium or Smaller Object', size: 'medium', hp: 10 },
    { count: 1, size: 4 },
    3,
  ),
  createAnimatedObject(
    { id: 'large-object', name: 'Large Object', size: 'large', hp: 20 },
    { count: 2, size: 6 },
    LARGE_SLAM_BONUS,
  ),
  createAnimatedObject(
    { id: 'huge-object', name: 'Huge Object', size: 'huge', hp: 40 },
    { count: 2, size: 12 },
    LARGE_SLAM_BONUS,
  ),
];

export const steeds: Creature[] = [
  createSteed('Celestial', 'radiant', {
    name: 'Healing Touch',
    rolls: [{ kind: 'healing', dice: { count: 2, size: 8 }, bonus: scaleBySlot(0) }],
    text: 'Heals a creature within 5 feet.',
  }),
  createSteed('Fey', 'psychic', {
    name: 'Fey Step',
    text: '[Teleports](rule:teleportation) with its rider to an empty space that you pick within 60 feet.',
  }),
  createSteed('Fiend', 'necrotic', {
    name: 'Fell Glare',
    save: { ability: 'wis', dc: 'summoner' },
    text: 'Targets a creature that it sees within 60 feet. **Failure:** [Frightened](rule:frightened) until your next turn ends.',
  }),
];

export const insects: Creature[] = [
  createInsect('Centipede', [
    {
      name: 'Venomous Spew',
      actionType: 'bonus',
      save: { ability: 'con', dc: 'summoner' },
      text: "Targets a creature that it sees within 10 feet. **Failure:** [Poisoned](rule:poisoned) until the insect's next turn starts.",
    },
  ]),
  createInsect('Spider', [
    {
      name: 'Web Bolt',
      attack: createRangedAttack('summoner', '60'),
      rolls: [createDamage('bludgeoning', 1, 10, scaleBySlot(3))],
      text: "A hit drops the target's Speed to 0 until the insect's next turn starts.",
    },
  ]),
  createInsect('Wasp', [], { fly: 40 }),
];

export const draconicSpirit: Creature = {
  id: 'draconic-spirit',
  name: 'Draconic Spirit',
  size: 'large',
  creatureType: 'Dragon',
  ac: scaleBySlot(14),
  hp: scaleBySlot(50, 10, 5),
  speeds: { walk: 30, fly: 60, swim: 30 },
  abilities: { str: 19, dex: 14, con: 17, int: 10, wis: 14, cha: 14 },
  senses: { blindsight: 30, darkvision: 60 },
  passivePerception: 12,
  resistances: DRACONIC_DAMAGE_TYPES,
  immunities: ['charmed', 'frightened', 'poisoned'],
  languages: 'Draconic, and understands your languages',
  traits: [
    {
      name: 'Shared Resistances',
      text: 'For the length of the spell you share one of its [Resistances](rule:resistance), picked as you summon it.',
    },
  ],
  actions: [
    { name: 'Multiattack', attackCount: HALF_SLOT_LEVEL, text: 'All with Rend, plus one Breath Weapon.' },
    {
      name: 'Rend',
      attack: createMeleeAttack('summoner', 10),
      rolls: [createDamage('piercing', 1, 6, scaleBySlot(4))],
    },
    {
      name: 'Breath Weapon',
      save: { ability: 'dex', dc: 'summoner' },
      rolls: [{ kind: 'damage', dice: { count: 2, size: 6 }, damageTypes: DRACONIC_DAMAGE_TYPES }],
      text: 'Every creature in a 30-foot [Cone](rule:cone) takes the damage, or half on a success. Its type is one that the spirit resists, picked as you cast.',
    },
  ],
};

export const arcaneHand: Creature = {
  id: 'arcane-hand',
  name: 'Arcane Hand',
  size: 'large',
  creatureType: 'object',
  ac: 20,
  hp: { from: 'value', key: 'hp.max' },
  speeds: {},
  abilities: {},
  actions: [
    {
      name: 'Clenched Fist',
      attack: createMeleeAttack('summoner'),
      rolls: [createDamage('force', scaleBySlot(5, 2, 5), 8)],
    },
    {
      name: 'Forceful Hand',
      save: { ability: 'str', dc: 'summoner' },
      text: 'Targets a Huge or smaller creature within 5 feet. **Failure:** pushed as far as 5 feet, plus 5 for each point of your spellcasting modifier. The hand follows it.',
    },
    {
      name: 'Grasping Hand',
      save: { ability: 'dex', dc: 'summoner' },
      rolls: [
        {
          ...createDamage('bludgeoning', scaleBySlot(4, 2, 5), 6, { from: 'abilityModifier', ability: 'spellcasting' }),
          label: 'Crush',
        },
      ],
      text: 'Targets a Huge or smaller creature within 5 feet. **Failure:** [Grappled](rule:grappled), with the same DC to escape. While the grapple lasts, your Bonus Action can crush it.',
    },
    {
      name: 'Interposing Hand',
      text: "You have Half [Cover](rule:cover) from whatever comes from or through the hand's space, which is [Difficult Terrain](rule:difficult-terrain) to your enemies.",
    },
  ],
};

export const unseenServant: Creature = {
  id: 'unseen-servant',
  name: 'Unseen Servant',
  size: 'medium',
  creatureType: 'force',
  ac: 10,
  hp: 1,
  speeds: {},
  abilities: { str: 2 },
  traits: [{ name: 'Unseen', text: "[Invisible](rule:invisible), mindless and shapeless. It can't attack." }],
  actions: [],
};

export const phantomSteed: Creature = {
  ...ridingHorse,
  id: 'phantom-steed',
  name: 'Phantom Steed',
  speeds: { walk: 100 },
};
