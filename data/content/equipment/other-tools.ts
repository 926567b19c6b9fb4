import type { Tool } from '@/types/item';

const INSTRUMENT_TEXT = `A Musical Instrument, with a proficiency of its own.

- **Ability:** Charisma.
- **[Utilize](rule:utilize):** perform a tune you know (DC 10) or make up a song (DC 15).`;

const GAMING_SET_TEXT = `A Gaming Set, with a proficiency of its own.

- **Ability:** Wisdom.
- **[Utilize](rule:utilize):** spot a cheat (DC 10) or win a game (DC 20).`;

export const instruments: Tool[] = [
  {
    kind: 'tool',
    id: 'bagpipes',
    name: 'Bagpipes',
    category: 'instrument',
    costGp: 30,
    weightLb: 6,
    text: INSTRUMENT_TEXT,
  },
  { kind: 'tool', id: 'drum', name: 'Drum', category: 'instrument', costGp: 6, weightLb: 3, text: INSTRUMENT_TEXT },
  {
    kind: 'tool',
    id: 'dulcimer',
    name: 'Dulcimer',
    category: 'instrument',
    costGp: 25,
    weightLb: 10,
    text: INSTRUMENT_TEXT,
  },
  { kind: 'tool', id: 'flute', name: 'Flute', category: 'instrument', costGp: 2, weightLb: 1, text: INSTRUMENT_TEXT },
  { kind: 'tool', id: 'horn', name: 'Horn', category: 'instrument', costGp: 3, weightLb: 2, text: INSTRUMENT_TEXT },
  { kind: 'tool', id: 'lute', name: 'Lute', category: 'instrument', costGp: 35, weightLb: 2, text: INSTRUMENT_TEXT },
  { kind: 'tool', id: 'lyre', name: 'Lyre', category: 'instrument', costGp: 30, weightLb: 2, text: INSTRUMENT_TEXT },
  {
    kind: 'tool',
    id: 'pan-flute',
    name: 'Pan Flute',
    category: 'instrument',
    costGp: 12,
    weightLb: 2,
    text: INSTRUMENT_TEXT,
  },
  { kind: 'tool', id: 'shawm', name: 'Shawm', category: 'instrument', costGp: 2, weightLb: 1, text: INSTRUMENT_TEXT },
  { kind: 'tool', id: 'viol', name: 'Viol', category: 'instrument', costGp: 30, weightLb: 1, text: INSTRUMENT_TEXT },
];

export const gamingSets: Tool[] = [
  { kind: 'tool', id: 'dice', name: 'Dice', category: 'gaming', costGp: 0.1, weightLb: 0, text: GAMING_SET_TEXT },
  {
    kind: 'tool',
    id: 'dragonchess',
    name: 'Dragonchess',
    category: 'gaming',
    costGp: 1,
    weightLb: 0,
    text: GAMING_SET_TEXT,
  },
  {
    kind: 'tool',
    id: 'playing-cards',
    name: 'Playing Cards',
    category: 'gaming',
    costGp: 0.5,
    weightLb: 0,
    text: GAMING_SET_TEXT,
  },
  {
    kind: 'tool',
    id: 'three-dragon-ante',
    name: 'Three-Dragon Ante',
    category: 'gaming',
    costGp: 1,
    weightLb: 0,
    text: GAMING_SET_TEXT,
  },
];

export const otherTools: Tool[] = [
  {
    kind: 'tool',
    id: 'disguise-kit',
    name: 'Disguise Kit',
    category: 'other',
    costGp: 25,
    weightLb: 3,
    text: `- **Ability:** Charisma.
- **[Utilize](rule:utilize):** put on makeup (DC 10).
- **Craft:** Costume.`,
  },
  {
    kind: 'tool',
    id: 'forgery-kit',
    name: 'Forgery Kit',
    category: 'other',
    costGp: 15,
    weightLb: 5,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** fake up to 10 words in another person's handwriting (DC 15) or copy a wax seal (DC 20).`,
  },
  {
    kind: 'tool',
    id: 'herbalism-kit',
    name: 'Herbalism Kit',
    category: 'other',
    costGp: 5,
    weightLb: 3,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** name a plant (DC 10).
- **Craft:** Antitoxin, Candle, Healer's Kit, Potion of Healing.`,
  },
  {
    kind: 'tool',
    id: 'navigators-tools',
    name: "Navigator's Tools",
    category: 'other',
    costGp: 25,
    weightLb: 2,
    text: `- **Ability:** Wisdom.
- **[Utilize](rule:utilize):** set a course (DC 10) or find your position from the stars (DC 15).`,
  },
  {
    kind: 'tool',
    id: 'poisoners-kit',
    name: "Poisoner's Kit",
    category: 'other',
    costGp: 50,
    weightLb: 2,
    text: `- **Ability:** Intelligence.
- **[Utilize](rule:utilize):** tell whether an object is poisoned (DC 10).
- **Craft:** Basic Poison.`,
  },
  {
    kind: 'tool',
    id: 'thieves-tools',
    name: "Thieves' Tools",
    category: 'other',
    costGp: 25,
    weightLb: 1,
    text: `- **Ability:** Dexterity.
- **[Utilize](rule:utilize):** open a lock (DC 15) or disable a trap (DC 15).`,
  },
];
