import { formatItemList } from '@/components/equipment/item-format';
import type { ContentIndex } from '@/rules';
import type { EquipmentPackage } from '@/types/character-option';

/** "Greataxe, Handaxe ×4, 15 GP". */
export function formatPackage({ items, gp }: EquipmentPackage, index: ContentIndex): string {
  return [formatItemList(items, index), gp > 0 && `${gp}\u00A0GP`].filter(Boolean).join(', ');
}

export function formatPackageLetter(packageIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + packageIndex);
}
