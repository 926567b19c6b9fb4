import { createSelector } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { deriveSheet } from '@/rules';
import type { AppThunk, RootState } from '@/store';
import { selectContent } from '@/store/content';
import { listLiveRecords, selectRecord } from '@/store/records/selectors';
import { deleteRecords, saveRecords } from '@/store/records/thunks';
import { listRefittedPlayStates } from '@/store/refit-play-states';
import type { Character } from '@/types/character';

/** Characters and drafts, oldest first. */
export const selectCharacters = createSelector([(state: RootState) => state.records.character], (entries) =>
  sortBy(listLiveRecords(entries), ['createdAt', 'id']),
);

export function selectCharacter(state: RootState, characterId: string): Character | undefined {
  return selectRecord(state, 'character', characterId);
}

/** The sheet without conditions and active effects. It is derived once for each version of the character. */
export const selectSheet = createSelector(
  [selectCharacter, selectContent],
  (character, content) => character && deriveSheet(character, content),
);

/** Saves `character`, and in the same write fits its play state to the new maximums. */
export function storeCharacter(character: Character): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const playStates = listRefittedPlayStates(state, [character], selectContent(state));
    dispatch(saveRecords([{ kind: 'character', record: character }, ...playStates]));
  };
}

/** Applies `update` to the latest version of the character. Does nothing if it has been deleted. */
export function updateCharacter(characterId: string, update: (character: Character) => Character): AppThunk {
  return (dispatch, getState) => {
    const character = selectCharacter(getState(), characterId);
    if (character) dispatch(storeCharacter(update(character)));
  };
}

export function removeCharacter(characterId: string): AppThunk {
  return deleteRecords([
    { kind: 'character', id: characterId },
    { kind: 'playState', id: characterId },
  ]);
}
