import { challenge0Beasts } from '@/data/content/creatures/beasts-cr-0';
import { insects, steeds } from '@/data/content/creatures/spell-creatures';
import type { Creature, SummonDef, SummonForm } from '@/types/creature';

const CHAIN_FORM_IDS = ['imp', 'pseudodragon', 'quasit', 'skeleton', 'sphinx-of-wonder', 'sprite', 'venomous-snake'];

const SPOKEN_ORDERS_TEXT =
  'Acts right after your turn and follows spoken orders, which cost you no action. Without orders it [Dodges](rule:dodge) and keeps out of danger.';

function listForms(creatures: Creature[]): SummonForm[] {
  return creatures.map(({ id }) => ({ creatureId: id }));
}

function describeMentalOrders(rangeFeet: number): string {
  return `One [Bonus Action](rule:bonus-action) gives the same order to any number of them within ${rangeFeet} feet. Without orders they [Dodge](rule:dodge) and move only to stay safe.`;
}

const FAMILIAR: SummonDef = {
  id: 'find-familiar',
  name: 'Familiar',
  text: `Rolls its own [Initiative](rule:initiative). It can't attack, unless a feature of yours lets it. Within 100 feet you can speak to it telepathically, borrow its senses as a Bonus Action, and have its Reaction deliver a touch spell. See [Find Familiar](spell:find-familiar).`,
  forms: [
    ...CHAIN_FORM_IDS.map((creatureId) => ({ creatureId, requiresInvocationId: 'pact-of-the-chain' })),
    ...listForms(challenge0Beasts),
  ],
  exclusiveGroup: 'familiar',
  beastType: 'Celestial, Fey or Fiend',
  empowerment: {
    invocationId: 'investment-of-the-chain-master',
    trait: {
      name: 'Investment of the Chain Master',
      text: 'Also has a Fly or Swim Speed of 40 feet, as you chose, and can deal Necrotic or Radiant damage in place of Bludgeoning, Piercing or Slashing. Its saves use your spell save DC.',
    },
  },
};

export const summons: SummonDef[] = [
  FAMILIAR,
  { ...FAMILIAR, id: 'wild-companion', name: 'Wild Companion', beastType: 'Fey', endsOn: 'long' },
  {
    id: 'find-steed',
    name: 'Steed',
    text: 'Shares your [Initiative](rule:initiative), and is a controlled mount while you ride. While you are [Incapacitated](rule:incapacitated), it acts right after you and protects you.',
    forms: listForms(steeds),
    exclusiveGroup: 'steed',
    endsOnSummonerDeath: true,
  },
  {
    id: 'phantom-steed',
    name: 'Phantom Steed',
    text: 'Carries you or a creature that you pick, 13 miles in an hour. Any damage ends the spell, and the rider then has 1 minute to get off.',
    forms: [{ creatureId: 'phantom-steed' }],
    endsOn: 'short',
    endsOnDamage: true,
  },
  {
    id: 'unseen-servant',
    name: 'Unseen Servant',
    text: 'Once a turn, your [Bonus Action](rule:bonus-action) sends it up to 15 feet to handle an object. A task that takes it beyond 60 feet from you ends the spell.',
    forms: [{ creatureId: 'unseen-servant' }],
    endsOn: 'short',
  },
  {
    id: 'arcane-hand',
    name: 'Arcane Hand',
    text: 'As you cast, and with a [Bonus Action](rule:bonus-action) on later turns, move it up to 60 feet and use one of its actions.',
    forms: [{ creatureId: 'arcane-hand' }],
  },
  { id: 'giant-insect', name: 'Giant Insect', text: SPOKEN_ORDERS_TEXT, forms: listForms(insects) },
  { id: 'summon-dragon', name: 'Summon Dragon', text: SPOKEN_ORDERS_TEXT, forms: [{ creatureId: 'draconic-spirit' }] },
  {
    id: 'animate-objects',
    name: 'Animate Objects',
    text: `The objects act right after your turn. ${describeMentalOrders(500)}`,
    forms: [
      { creatureId: 'medium-object' },
      { creatureId: 'large-object', cost: 2 },
      { creatureId: 'huge-object', cost: 3 },
    ],
    capacity: { from: 'abilityModifier', ability: 'spellcasting' },
  },
  {
    id: 'animate-dead',
    name: 'Animate Dead',
    text: `The Undead obey you for 24 hours, which a new casting renews. ${describeMentalOrders(60)}`,
    forms: [{ creatureId: 'skeleton' }, { creatureId: 'zombie' }],
    capacity: { from: 'slotLevel', multiplier: 2, offset: -5 },
    isOptional: true,
    remainsAtZeroHp: true,
  },
  {
    id: 'create-undead',
    name: 'Create Undead',
    text: `The Undead obey you for 24 hours, which a new casting renews. ${describeMentalOrders(120)}`,
    forms: [
      { creatureId: 'ghoul' },
      { creatureId: 'ghast', cost: 2, minSlotLevel: 8 },
      { creatureId: 'wight', cost: 2, minSlotLevel: 8 },
      { creatureId: 'mummy', cost: 3, minSlotLevel: 9 },
    ],
    capacity: { from: 'slotLevel', offset: -3 },
    isSingleForm: true,
    isOptional: true,
    remainsAtZeroHp: true,
  },
  {
    id: 'finger-of-death',
    name: 'Finger of Death',
    text: 'Rises as your next turn starts, if the spell killed a Humanoid, and follows your spoken orders.',
    forms: [{ creatureId: 'zombie' }],
    isOptional: true,
    remainsAtZeroHp: true,
  },
];
