import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { HOMEBREW_KINDS } from '@/rules/homebrew/kinds';
import { isEntryUsedBy } from '@/rules/homebrew/usage';
import type { RootState } from '@/store';
import { selectCharacters } from '@/store/characters';
import { selectContent, selectHomebrewRecords } from '@/store/content';

/** The records by kind, then by name. */
export const selectSortedHomebrew = createSelector([selectHomebrewRecords], (records) =>
  sortBy(records, [({ kind }) => HOMEBREW_KINDS.indexOf(kind), ({ entry }) => entry.name.toLowerCase()]),
);

export const selectCharactersUsingEntry = createSelector(
  [selectCharacters, selectContent, (_state: RootState, entryId: string) => entryId],
  (characters, content, entryId) => characters.filter((character) => isEntryUsedBy(entryId, character, content)),
);

export const selectUsingCharacterNames = createSelector([selectCharactersUsingEntry], (characters) =>
  characters.map(({ name }) => name.trim() || 'An unnamed draft'),
);
