import { quarterstaff } from '@/data/content/equipment/simple-weapons';
import type { Gear, Weapon } from '@/types/item';

const ARCANE_FOCUS_TEXT = 'A [Spellcasting Focus](rule:spellcasting-focus) for a Sorcerer, Warlock or Wizard.';
const DRUIDIC_FOCUS_TEXT = 'A [Spellcasting Focus](rule:spellcasting-focus) for a Druid or Ranger.';
const HOLY_SYMBOL_TEXT = 'A [Spellcasting Focus](rule:spellcasting-focus) for a Cleric or Paladin.';

export const focuses: (Gear | Weapon)[] = [
  {
    kind: 'gear',
    id: 'arcane-focus-crystal',
    name: 'Arcane Focus (Crystal)',
    costGp: 10,
    weightLb: 1,
    text: ARCANE_FOCUS_TEXT,
  },
  {
    kind: 'gear',
    id: 'arcane-focus-orb',
    name: 'Arcane Focus (Orb)',
    costGp: 20,
    weightLb: 3,
    text: ARCANE_FOCUS_TEXT,
  },
  {
    kind: 'gear',
    id: 'arcane-focus-rod',
    name: 'Arcane Focus (Rod)',
    costGp: 10,
    weightLb: 2,
    text: ARCANE_FOCUS_TEXT,
  },
  {
    ...quarterstaff,
    id: 'arcane-focus-staff',
    baseWeaponId: quarterstaff.id,
    name: 'Arcane Focus (Staff)',
    costGp: 5,
    text: `${ARCANE_FOCUS_TEXT} It is also a Quarterstaff.`,
  },
  {
    kind: 'gear',
    id: 'arcane-focus-wand',
    name: 'Arcane Focus (Wand)',
    costGp: 10,
    weightLb: 1,
    text: ARCANE_FOCUS_TEXT,
  },
  {
    kind: 'gear',
    id: 'druidic-focus-mistletoe',
    name: 'Druidic Focus (Sprig of Mistletoe)',
    costGp: 1,
    weightLb: 0,
    text: DRUIDIC_FOCUS_TEXT,
  },
  {
    ...quarterstaff,
    id: 'druidic-focus-staff',
    baseWeaponId: quarterstaff.id,
    name: 'Druidic Focus (Wooden Staff)',
    costGp: 5,
    text: `${DRUIDIC_FOCUS_TEXT} It is also a Quarterstaff.`,
  },
  {
    kind: 'gear',
    id: 'druidic-focus-yew-wand',
    name: 'Druidic Focus (Yew Wand)',
    costGp: 10,
    weightLb: 1,
    text: DRUIDIC_FOCUS_TEXT,
  },
  {
    kind: 'gear',
    id: 'holy-symbol-amulet',
    name: 'Holy Symbol (Amulet)',
    costGp: 5,
    weightLb: 1,
    text: `${HOLY_SYMBOL_TEXT} Wear it or hold it.`,
  },
  {
    kind: 'gear',
    id: 'holy-symbol-emblem',
    name: 'Holy Symbol (Emblem)',
    costGp: 5,
    weightLb: 0,
    text: `${HOLY_SYMBOL_TEXT} Bear it on a Shield, or on fabric such as a banner or tabard.`,
  },
  {
    kind: 'gear',
    id: 'holy-symbol-reliquary',
    name: 'Holy Symbol (Reliquary)',
    costGp: 5,
    weightLb: 2,
    text: `${HOLY_SYMBOL_TEXT} It must be held.`,
  },
];
