import sortBy from 'lodash/sortBy';

import { formatItemType, getPackContents } from '@/components/equipment/item-format';
import { officialContent } from '@/data/content';
import type { Item } from '@/types/item';
import { buildSearchIndex, findMatches } from '@/utils/text-search';

export const CATALOG_CATEGORIES = ['All', 'Weapons', 'Armor', 'Gear', 'Packs', 'Tools'] as const;
export type CatalogCategory = (typeof CATALOG_CATEGORIES)[number];

const CATEGORIES_BY_KIND: Record<Item['kind'], CatalogCategory> = {
  weapon: 'Weapons',
  armor: 'Armor',
  gear: 'Gear',
  tool: 'Tools',
};

function getCategory(item: Item): CatalogCategory {
  return getPackContents(item) ? 'Packs' : CATEGORIES_BY_KIND[item.kind];
}

const catalogIndex = buildSearchIndex(sortBy(officialContent.items, 'name'), (item) => ({
  name: item.name,
  text: [
    formatItemType(item),
    ...(item.kind === 'weapon' ? [item.damageType, item.mastery, ...item.properties] : []),
  ].join(' '),
}));

/** Matches names first, then types and weapon properties, so that "finesse" or "heavy armor" finds items too. */
export function findCatalogItems(query: string, category: CatalogCategory): Item[] {
  const { nameMatches, textMatches } = findMatches(catalogIndex, query);
  return [...nameMatches, ...textMatches].filter((item) => category === 'All' || getCategory(item) === category);
}
