import { addItem, findBaseItem, getContentIndex, setItemAttuned, setItemEquipped } from '@/rules';
import type { AppThunk } from '@/store';
import { updateCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { applyCharacterEdit } from '@/store/sheet/character-edits';
import type { Character, InventoryItem } from '@/types/character';
import type { CoinKind } from '@/types/game';

export const MAX_ITEM_QUANTITY = 9999;
export const MAX_COIN_COUNT = 9_999_999;

/** A `quantity` of 0 removes the entry. */
function withQuantity(character: Character, inventoryId: string, quantity: number): Character {
  const items = character.items.flatMap((entry) => {
    if (entry.id !== inventoryId) return entry;
    return quantity > 0 ? { ...entry, quantity } : [];
  });
  return { ...character, items };
}

export function addCatalogItem(characterId: string, itemId: string, quantity: number): AppThunk {
  return (dispatch, _getState, { createId }) => {
    dispatch(updateCharacter(characterId, (character) => addItem(character, itemId, quantity, createId())));
  };
}

export function setItemQuantity(characterId: string, inventoryId: string, quantity: number): AppThunk {
  return updateCharacter(characterId, (character) => withQuantity(character, inventoryId, quantity));
}

export function removeItem(characterId: string, inventoryId: string): AppThunk {
  return setItemQuantity(characterId, inventoryId, 0);
}

export function equipItem(characterId: string, inventoryId: string, isEquipped: boolean): AppThunk {
  return (dispatch, getState) => {
    const content = selectContent(getState());
    dispatch(updateCharacter(characterId, (character) => setItemEquipped(character, inventoryId, isEquipped, content)));
  };
}

/** Returns the reason if the attunement limit refuses it. */
export function attuneItem(characterId: string, inventoryId: string, isAttuned: boolean): AppThunk<string | undefined> {
  return applyCharacterEdit(characterId, (character, sheet) =>
    setItemAttuned(character, inventoryId, isAttuned, sheet),
  );
}

/** Replaces one pack of the entry with its contents. */
export function unpackItem(characterId: string, entry: InventoryItem): AppThunk {
  return (dispatch, getState, { createId }) => {
    const pack = findBaseItem(entry, getContentIndex(selectContent(getState())));
    const contents = pack?.kind === 'gear' ? pack.contents : undefined;
    if (!contents) return;
    dispatch(
      updateCharacter(characterId, (character) =>
        contents.reduce(
          (unpacked, { itemId, quantity }) => addItem(unpacked, itemId, quantity, createId()),
          withQuantity(character, entry.id, entry.quantity - 1),
        ),
      ),
    );
  };
}

/** Adds `entry`, or replaces the one with its id. Returns the reason if the attunement limit refuses it. */
export function saveCustomItem(characterId: string, entry: InventoryItem): AppThunk<string | undefined> {
  return applyCharacterEdit(characterId, (character, sheet, content) => {
    const items = character.items.some(({ id }) => id === entry.id)
      ? character.items.map((other) => (other.id === entry.id ? entry : other))
      : [...character.items, entry];
    const equipped = setItemEquipped({ ...character, items }, entry.id, entry.isEquipped, content);
    return setItemAttuned(equipped, entry.id, entry.isAttuned ?? false, sheet);
  });
}

export function setCoinCount(characterId: string, kind: CoinKind, count: number): AppThunk {
  return updateCharacter(characterId, (character) => ({ ...character, coins: { ...character.coins, [kind]: count } }));
}
