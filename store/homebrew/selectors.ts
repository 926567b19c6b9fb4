import { createSelector } from '@reduxjs/toolkit';

import { isEntryUsedBy } from '@/rules/homebrew/usage';
import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { selectContent } from '@/store/content';

export const selectCharactersUsingEntry = createSelector(
  [selectCharacters, selectContent, (_state: RootState, entryId: string) => entryId],
  (characters, content, entryId) => characters.filter((character) => isEntryUsedBy(entryId, character, content)),
);
