import { GAMING_SET_IDS } from '@/data/content/equipment/tool-ids';
import type { Background, EquipmentPackage } from '@/types/character-option';

const GOLD_PACKAGE: EquipmentPackage = { id: 'b', items: [], gp: 50 };

export const backgrounds: Background[] = [
  {
    id: 'acolyte',
    name: 'Acolyte',
    source: 'official',
    summary: 'You served in a temple and learned a little divine magic.',
    abilityOptions: ['int', 'wis', 'cha'],
    skills: ['insight', 'religion'],
    featId: 'magic-initiate',
    featSelections: { list: ['cleric'] },
    toolIds: ['calligraphers-supplies'],
    startingEquipment: [
      {
        id: 'a',
        items: [
          { itemId: 'calligraphers-supplies', quantity: 1 },
          { itemId: 'book', quantity: 1 },
          { itemId: 'holy-symbol-amulet', quantity: 1 },
          { itemId: 'parchment', quantity: 10 },
          { itemId: 'robe', quantity: 1 },
        ],
        gp: 8,
      },
      GOLD_PACKAGE,
    ],
  },
  {
    id: 'criminal',
    name: 'Criminal',
    source: 'official',
    summary: 'You lived outside the law, on quick hands and quicker reactions.',
    abilityOptions: ['dex', 'con', 'int'],
    skills: ['sleight-of-hand', 'stealth'],
    featId: 'alert',
    toolIds: ['thieves-tools'],
    startingEquipment: [
      {
        id: 'a',
        items: [
          { itemId: 'dagger', quantity: 2 },
          { itemId: 'thieves-tools', quantity: 1 },
          { itemId: 'crowbar', quantity: 1 },
          { itemId: 'pouch', quantity: 2 },
          { itemId: 'travelers-clothes', quantity: 1 },
        ],
        gp: 16,
      },
      GOLD_PACKAGE,
    ],
  },
  {
    id: 'sage',
    name: 'Sage',
    source: 'official',
    summary: 'You spent years among books and picked up some arcane magic.',
    abilityOptions: ['con', 'int', 'wis'],
    skills: ['arcana', 'history'],
    featId: 'magic-initiate',
    featSelections: { list: ['wizard'] },
    toolIds: ['calligraphers-supplies'],
    startingEquipment: [
      {
        id: 'a',
        items: [
          { itemId: 'quarterstaff', quantity: 1 },
          { itemId: 'calligraphers-supplies', quantity: 1 },
          { itemId: 'book', quantity: 1 },
          { itemId: 'parchment', quantity: 8 },
          { itemId: 'robe', quantity: 1 },
        ],
        gp: 8,
      },
      GOLD_PACKAGE,
    ],
  },
  {
    id: 'soldier',
    name: 'Soldier',
    source: 'official',
    summary: 'You trained for war and know how to make a blow count.',
    abilityOptions: ['str', 'dex', 'con'],
    skills: ['athletics', 'intimidation'],
    featId: 'savage-attacker',
    toolIds: GAMING_SET_IDS,
    startingEquipment: [
      {
        id: 'a',
        items: [
          { itemId: 'spear', quantity: 1 },
          { itemId: 'shortbow', quantity: 1 },
          { itemId: 'arrows', quantity: 20 },
          { itemId: 'dice', quantity: 1, choiceId: 'background/tool' },
          { itemId: 'healers-kit', quantity: 1 },
          { itemId: 'quiver', quantity: 1 },
          { itemId: 'travelers-clothes', quantity: 1 },
        ],
        gp: 14,
      },
      GOLD_PACKAGE,
    ],
  },
];
