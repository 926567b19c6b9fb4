import type { DamageType, Dice, Markdown } from '@/types/game';

export type WeaponProperty =
  'ammunition' | 'finesse' | 'heavy' | 'light' | 'loading' | 'reach' | 'thrown' | 'two-handed' | 'versatile';

export type WeaponMastery = 'cleave' | 'graze' | 'nick' | 'push' | 'sap' | 'slow' | 'topple' | 'vex';

interface ItemBase {
  id: string;
  name: string;
  costGp: number;
  weightLb: number;
  text?: Markdown;
}

export interface Weapon extends ItemBase {
  kind: 'weapon';
  category: 'simple' | 'martial';
  isRanged: boolean;
  /** Flat damage of 1 is `{ count: 1, size: 1 }`. */
  damage: Dice;
  versatileDamage?: Dice;
  damageType: DamageType;
  properties: WeaponProperty[];
  range?: { normal: number; long: number };
  mastery: WeaponMastery;
  /** The weapon that this item counts as, such as the Quarterstaff for a staff focus. */
  baseWeaponId?: string;
}

export interface Armor extends ItemBase {
  kind: 'armor';
  category: 'light' | 'medium' | 'heavy' | 'shield';
  /** The base Armor Class, or a Shield's bonus. */
  armorClass: number;
  minStrength?: number;
  hasStealthDisadvantage?: boolean;
}

export interface Tool extends ItemBase {
  kind: 'tool';
  category: 'artisan' | 'instrument' | 'gaming' | 'other';
}

export interface Gear extends ItemBase {
  kind: 'gear';
  /** What a pack holds. */
  contents?: { itemId: string; quantity: number }[];
}

export type Item = Weapon | Armor | Tool | Gear;
