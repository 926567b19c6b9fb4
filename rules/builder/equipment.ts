import { refuse, type EditResult } from '@/rules/builder/results';
import { getContentIndex } from '@/rules/content-index';
import { findBaseItem, getExclusiveSlot } from '@/rules/inventory';
import type { Character, InventoryItem } from '@/types/character';
import type { EquipmentPackage } from '@/types/character-option';
import type { Content } from '@/types/content';
import type { Sheet } from '@/types/sheet';
import { formatCount } from '@/utils/format';

function updateItem(character: Character, inventoryId: string, changes: Partial<InventoryItem>): Character {
  const items = character.items.map((entry) => (entry.id === inventoryId ? { ...entry, ...changes } : entry));
  return { ...character, items };
}

/** Adds a bundled item. It joins an existing stack, or else becomes the entry `inventoryId`. */
export function addItem(character: Character, itemId: string, quantity: number, inventoryId: string): Character {
  const stack = character.items.find((entry) => entry.itemId === itemId && !entry.custom);
  if (stack) return updateItem(character, stack.id, { quantity: stack.quantity + quantity });
  return { ...character, items: [...character.items, { id: inventoryId, itemId, quantity, isEquipped: false }] };
}

/** Equipping armor or a Shield takes off the one in use. */
export function setItemEquipped(
  character: Character,
  inventoryId: string,
  isEquipped: boolean,
  content: Content,
): Character {
  const index = getContentIndex(content);
  const getSlot = (entry?: InventoryItem): string | undefined => entry && getExclusiveSlot(findBaseItem(entry, index));
  const slot = isEquipped ? getSlot(character.items.find(({ id }) => id === inventoryId)) : undefined;
  const items = character.items.map((entry) =>
    slot && getSlot(entry) === slot ? { ...entry, isEquipped: false } : entry,
  );
  return updateItem({ ...character, items }, inventoryId, { isEquipped });
}

export function setItemAttuned(
  character: Character,
  inventoryId: string,
  isAttuned: boolean,
  sheet: Sheet,
): EditResult {
  const limit = sheet.computedValues['attunement.max'].total;
  const others = character.items.filter(
    (entry) => entry.id !== inventoryId && entry.isAttuned && entry.custom?.requiresAttunement,
  );
  if (isAttuned && others.length >= limit) {
    return refuse(`You can be attuned to only ${formatCount(limit, 'item')}. End another attunement first.`);
  }
  return { isAllowed: true, character: updateItem(character, inventoryId, { isAttuned }) };
}

/** Returns the class and background packages named in `character.builder`, or else the first of each. */
export function listStartingPackages(character: Character, content: Content): EquipmentPackage[] {
  const index = getContentIndex(content);
  const selectPackage = (packages: EquipmentPackage[] = [], packageId?: string): EquipmentPackage | never[] =>
    packages.find(({ id }) => id === packageId) ?? packages[0] ?? [];
  return [
    selectPackage(
      index.classes.get(character.levels[0]?.classId)?.startingEquipment,
      character.builder?.classPackageId,
    ),
    selectPackage(
      index.backgrounds.get(character.backgroundId)?.startingEquipment,
      character.builder?.backgroundPackageId,
    ),
  ].flat();
}

function findSelectedToolId(character: Character, choiceId?: string): string | undefined {
  const targets = (choiceId && character.selections[choiceId]) || [];
  return targets.find((target) => target.startsWith('tool.'))?.replace('tool.', '');
}

/** Adds the items and gold of `listStartingPackages`, with weapons, armor and Shield equipped. Call it once, on Save. */
export function addStartingEquipment(character: Character, content: Content): Character {
  let equipped = character;
  for (const { items, gp } of listStartingPackages(character, content)) {
    equipped = { ...equipped, coins: { ...equipped.coins, gp: equipped.coins.gp + gp } };
    for (const { itemId: defaultItemId, quantity, choiceId } of items) {
      const itemId = findSelectedToolId(character, choiceId) ?? defaultItemId;
      const inventoryId = `starting-${itemId}`;
      const kind = getContentIndex(content).items.get(itemId)?.kind;
      equipped = addItem(equipped, itemId, quantity, inventoryId);
      if (kind === 'weapon' || kind === 'armor') equipped = setItemEquipped(equipped, inventoryId, true, content);
    }
  }
  return equipped;
}
