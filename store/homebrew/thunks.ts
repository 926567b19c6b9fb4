import type { TaggedEntry } from '@/rules/homebrew/kinds';
import { prepareEntry } from '@/rules/homebrew/prepare-entry';
import type { AppThunk } from '@/store';
import { selectContent } from '@/store/content';
import { selectIsFavorite, toggleFavorite } from '@/store/favorites';
import { selectCharactersUsingEntry } from '@/store/homebrew/selectors';
import { selectRecord } from '@/store/records/selectors';
import { deleteRecords, saveRecords } from '@/store/records/thunks';
import { listRefittedPlayStates } from '@/store/refit-play-states';
import type { HomebrewRecord } from '@/types/record';

/** Runs `change`, then fits the play states of the characters that used `entryId` to their new maximums. */
function changeEntry(entryId: string, change: AppThunk): AppThunk {
  return (dispatch, getState) => {
    const previousState = getState();
    dispatch(change);
    const characters = selectCharactersUsingEntry(previousState, entryId);
    const records = listRefittedPlayStates(previousState, characters, selectContent(getState()));
    if (records.length > 0) dispatch(saveRecords(records));
  };
}

/** Creates or replaces a homebrew entry from the editor's validated values. */
export function saveHomebrewEntry(taggedEntry: TaggedEntry): AppThunk {
  return (dispatch, getState, services) => {
    const updatedAt = new Date(services.getTime()).toISOString();
    const entry = { ...prepareEntry(taggedEntry), updatedAt };
    const previous = selectRecord(getState(), 'homebrew', entry.id);
    const record = { ...previous, id: entry.id, updatedAt, deleted: false, kind: taggedEntry.kind, entry };
    dispatch(changeEntry(entry.id, saveRecords([{ kind: 'homebrew', record: record as HomebrewRecord }])));
  };
}

/** Characters keep their references to the entry, which then show as missing content. */
export function deleteHomebrewEntry(entryId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(changeEntry(entryId, deleteRecords([{ kind: 'homebrew', id: entryId }])));
    if (selectIsFavorite(getState(), 'spell', entryId)) dispatch(toggleFavorite('spell', entryId));
  };
}
