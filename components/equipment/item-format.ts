import capitalize from 'lodash/capitalize';
import round from 'lodash/round';

import type { ContentIndex } from '@/rules';
import type { Armor, Item, Tool, Weapon } from '@/types/item';
import { formatDice } from '@/utils/format';

const DEXTERITY_SUFFIXES = { light: ' + Dex', medium: ' + Dex (max 2)', heavy: '' };
const TOOL_CATEGORY_NAMES: Record<Tool['category'], string> = {
  artisan: "Artisan's Tools",
  instrument: 'Musical Instrument',
  gaming: 'Gaming Set',
  other: 'Tool',
};

/** The space does not break, so that the unit stays on the number's line. */
export function formatWeight(weightLb: number): string {
  return `${round(weightLb, weightLb < 10 ? 2 : 1)}\u00A0lb.`;
}

/** "12,500". */
export function formatCoinCount(count: number): string {
  // The first call of `toLocaleString` loads locale data, which takes several frames.
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Uses the largest coin that gives a whole number: "15 GP", "5 SP", "4 CP". */
export function formatCost(costGp: number): string {
  const copperCount = Math.round(costGp * 1000) / 10;
  if (copperCount % 100 === 0) return `${formatCoinCount(copperCount / 100)} GP`;
  return copperCount % 10 === 0 ? `${copperCount / 10} SP` : `${copperCount} CP`;
}

/** "Handaxe ×4", or only the name for one. */
export function formatQuantity(name: string, quantity: number): string {
  return quantity > 1 ? `${name} ×${quantity}` : name;
}

/** "Greataxe, Handaxe ×4". */
export function formatItemList(items: { itemId: string; quantity: number }[], index: ContentIndex): string {
  return items
    .map(({ itemId, quantity }) => formatQuantity(index.items.get(itemId)?.name ?? 'Unknown item', quantity))
    .join(', ');
}

export function formatWeaponDamage({ damage, damageType }: Weapon): string {
  return `${formatDice(damage)} ${capitalize(damageType)}`;
}

export function formatArmorClass({ category, armorClass }: Armor): string {
  return category === 'shield' ? `+${armorClass} AC` : `AC ${armorClass}${DEXTERITY_SUFFIXES[category]}`;
}

export function getPackContents(item: Item | undefined): { itemId: string; quantity: number }[] | undefined {
  return item?.kind === 'gear' ? item.contents : undefined;
}

export function formatItemType(item: Item): string {
  switch (item.kind) {
    case 'weapon':
      return `${capitalize(item.category)} ${item.isRanged ? 'Ranged' : 'Melee'} weapon`;
    case 'armor':
      return item.category === 'shield' ? 'Shield' : `${capitalize(item.category)} armor`;
    case 'tool':
      return TOOL_CATEGORY_NAMES[item.category];
    case 'gear':
      return item.contents ? 'Pack' : 'Gear';
  }
}

/** The fact that matters most in a list. Plain gear has none. */
export function formatItemHighlight(item: Item): string | undefined {
  if (item.kind === 'weapon') return formatWeaponDamage(item);
  if (item.kind === 'armor') return formatArmorClass(item);
  return item.kind === 'gear' && item.contents ? `${item.contents.length} kinds of gear` : undefined;
}
