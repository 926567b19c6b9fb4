import sumBy from 'lodash/sumBy';

import { COIN_KINDS } from '@/constants/game';
import type { ContentIndex } from '@/rules/content-index';
import type { Character, InventoryItem } from '@/types/character';
import type { Item } from '@/types/item';

const COINS_PER_POUND = 50;

export function findBaseItem(entry: InventoryItem, index: ContentIndex): Item | undefined {
  return entry.itemId ? index.items.get(entry.itemId) : undefined;
}

export function getInventoryName(entry: InventoryItem, index: ContentIndex): string {
  return entry.custom?.name ?? findBaseItem(entry, index)?.name ?? 'Missing item';
}

/** Returns the slot that only one equipped item can fill, if the item has one. */
export function getExclusiveSlot(item?: Item): 'armor' | 'shield' | undefined {
  if (item?.kind !== 'armor') return undefined;
  return item.category === 'shield' ? 'shield' : 'armor';
}

export function calculateCarriedWeight({ items, coins }: Character, index: ContentIndex): number {
  const itemWeight = sumBy(
    items,
    (entry) => entry.quantity * (entry.custom?.weightLb ?? findBaseItem(entry, index)?.weightLb ?? 0),
  );
  const coinWeight = sumBy(COIN_KINDS, (kind) => coins[kind]) / COINS_PER_POUND;
  return Math.round((itemWeight + coinWeight) * 100) / 100;
}
