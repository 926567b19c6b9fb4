import type { ContentIndex } from '@/rules';
import type { EquipmentPackage } from '@/types/character-option';

/** "Greataxe, Handaxe ×4, 15 GP". */
export function formatPackage({ items, gp }: EquipmentPackage, index: ContentIndex): string {
  const names = items.map(({ itemId, quantity }) => {
    const name = index.items.get(itemId)?.name ?? 'Unknown item';
    return quantity > 1 ? `${name} ×${quantity}` : name;
  });
  return [...names, ...(gp > 0 ? [`${gp}\u00A0GP`] : [])].join(', ');
}

export function formatPackageLetter(packageIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + packageIndex);
}
