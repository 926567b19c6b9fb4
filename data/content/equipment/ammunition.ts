import type { Gear } from '@/types/item';

/** `costGp` and `weightLb` are per piece. */
export const ammunition: Gear[] = [
  {
    kind: 'gear',
    id: 'arrows',
    name: 'Arrows',
    costGp: 0.05,
    weightLb: 0.05,
    text: '[Ammunition](rule:ammunition-property), sold 20 for 1 GP. Usually kept in a Quiver, bought separately.',
  },
  {
    kind: 'gear',
    id: 'bolts',
    name: 'Bolts',
    costGp: 0.05,
    weightLb: 0.075,
    text: '[Ammunition](rule:ammunition-property), sold 20 for 1 GP. Usually kept in a Crossbow Bolt Case, bought separately.',
  },
  {
    kind: 'gear',
    id: 'bullets-firearm',
    name: 'Firearm Bullets',
    costGp: 0.3,
    weightLb: 0.2,
    text: '[Ammunition](rule:ammunition-property), sold 10 for 3 GP. Usually kept in a Pouch, bought separately.',
  },
  {
    kind: 'gear',
    id: 'bullets-sling',
    name: 'Sling Bullets',
    costGp: 0.002,
    weightLb: 0.075,
    text: '[Ammunition](rule:ammunition-property), sold 20 for 4 CP. Usually kept in a Pouch, bought separately.',
  },
  {
    kind: 'gear',
    id: 'needles',
    name: 'Needles',
    costGp: 0.02,
    weightLb: 0.02,
    text: '[Ammunition](rule:ammunition-property), sold 50 for 1 GP. Usually kept in a Pouch, bought separately.',
  },
];
