import sortBy from 'lodash/sortBy';

import { useContentIndex } from '@/hooks/builder/use-content-index';
import { useAppSelector } from '@/hooks/use-store';
import { findBaseItem, getInventoryName } from '@/rules';
import { selectPlayState } from '@/store/play/selectors';
import type { CharacterView } from '@/store/sheet/selectors';
import type { InventoryItem } from '@/types/character';
import type { Item } from '@/types/item';

export interface InventoryLine {
  entry: InventoryItem;
  item?: Item;
  name: string;
  category: 'armor' | 'weapon' | 'custom' | 'gear';
  isEquippable: boolean;
  warnings: string[];
  charges?: { remaining: number; max: number };
}

function getCategory(entry: InventoryItem, item: Item | undefined): InventoryLine['category'] {
  if (item?.kind === 'armor' || item?.kind === 'weapon') return item.kind;
  return entry.custom ? 'custom' : 'gear';
}

/** The character's items by name, each with what the catalog, the sheet and the play state say about it. */
export function useInventory({ character, sheet }: CharacterView): InventoryLine[] {
  const index = useContentIndex();
  const resourceUsed = useAppSelector((state) => selectPlayState(state, character.id)?.resourceUsed);
  const lines = character.items.map((entry): InventoryLine => {
    const item = findBaseItem(entry, index);
    const category = getCategory(entry, item);
    const resource = sheet.resources.find(({ id }) => id === `item/${entry.id}`);
    return {
      entry,
      item,
      name: getInventoryName(entry, index),
      category,
      isEquippable: category !== 'gear',
      warnings: sheet.equipmentWarnings
        .filter(({ inventoryId }) => inventoryId === entry.id)
        .map(({ message }) => message),
      charges: resource && { remaining: resource.max - (resourceUsed?.[resource.id] ?? 0), max: resource.max },
    };
  });
  return sortBy(lines, ({ name }) => name.toLowerCase());
}
