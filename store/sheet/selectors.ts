import { createSelector } from '@reduxjs/toolkit';
import partition from 'lodash/partition';

import type { RootState } from '@/store';
import { selectCharacter, selectCharacters, selectSheet } from '@/store/characters';
import { selectAccess } from '@/store/entitlement/access';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';

export interface CharacterView {
  character: Character;
  sheet: Sheet;
  isReadOnly: boolean;
}

export function selectIsReadOnly(state: RootState, characterId: string): boolean {
  return selectAccess(state).readOnlyCharacterIds.has(characterId);
}

/** `undefined` once the character has been deleted. */
export const selectCharacterView = createSelector(
  [selectCharacter, selectSheet, selectIsReadOnly],
  (character, sheet, isReadOnly): CharacterView | undefined => character && sheet && { character, sheet, isReadOnly },
);

/** Drafts first, then finished characters, each oldest first. An edit never changes the order. */
export const selectListedCharacters = createSelector([selectCharacters], (characters) =>
  partition(characters, 'draft').flat(),
);
