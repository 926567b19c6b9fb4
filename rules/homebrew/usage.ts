import { deriveSheet } from '@/rules/sheet/derive-sheet';
import type { Character } from '@/types/character';
import type { Content } from '@/types/content';

/** Whether `character` picked the entry, or gains it through another entry (a background's feat, a granted spell). */
export function isEntryUsedBy(entryId: string, character: Character, content: Content): boolean {
  const { speciesId, backgroundId, selections, preparedSpellIds, copiedSpellIds } = character;
  const idLists = [selections, preparedSpellIds, copiedSpellIds].flatMap((listsById) => Object.values(listsById));
  if ([speciesId, backgroundId, ...idLists.flat()].includes(entryId)) return true;

  const { featIds, spells } = deriveSheet(character, content);
  return featIds.includes(entryId) || spells.some(({ spell }) => spell.id === entryId);
}
