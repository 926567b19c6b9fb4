import attempt from 'lodash/attempt';
import isEqual from 'lodash/isEqual';

import type { SyncConflict } from '@/services/api/types';
import type { AppThunk } from '@/store';
import { storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { serializeEntry } from '@/store/persistence/format';
import { selectRecord } from '@/store/records/selectors';
import { saveRecords } from '@/store/records/thunks';
import { parseRecord } from '@/store/schemas/record';
import { getRecordName, type RecoverableRecord, summarizeRecord } from '@/store/sync/record-labels';
import { parseServerRecord } from '@/store/sync/server-records';
import {
  addRecoverableVersion,
  type RecoverableVersion,
  removeRecoverableVersion,
  setPortraitUploaded,
} from '@/store/sync/slice';
import type { HomebrewRecord } from '@/types/record';

export function getVersionKey(versionId: string): string {
  return `version/${versionId}`;
}

/** Writes the data before listing it, so that a listed version can always be read. */
function keepVersion(versionId: string, record: RecoverableRecord, isSeen: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await storage.multiSet([[getVersionKey(versionId), serializeEntry({ data: record })]]);
    dispatch(
      addRecoverableVersion({
        id: versionId,
        ...('entry' in record ? { kind: 'homebrew' } : { kind: 'character', portraitId: record.portraitId }),
        recordId: record.id,
        name: getRecordName(record),
        summary: summarizeRecord(record, selectContent(getState())),
        updatedAt: record.updatedAt,
        isSeen,
      }),
    );
  };
}

/** Keeps the losing versions until the player restores or discards them. Resolves to `false` if storage fails. */
export function keepConflicts(conflicts: SyncConflict[]): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      for (const { id, record } of conflicts) {
        const result = parseServerRecord(record);
        if (result.isValid) await dispatch(keepVersion(id, result.data as RecoverableRecord, false));
      }
      return true;
    } catch {
      return false;
    }
  };
}

/**
 * Call it just before saving an editor that started from `openedEntry`. The server sees no conflict when Save replaces a
 * version that was pulled in the meantime, so that version is kept here.
 */
export function keepUnseenHomebrewEdit(openedEntry: HomebrewRecord['entry']): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId, crashReporter }) => {
    const record = selectRecord(getState(), 'homebrew', openedEntry.id);
    if (!record || isEqual(record.entry, openedEntry)) return;
    await dispatch(keepVersion(createId(), record, false)).catch(crashReporter.reportError);
  };
}

export function discardVersion(versionId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, flushWrites }) => {
    dispatch(removeRecoverableVersion(versionId));
    if (await flushWrites()) await storage.multiRemove([getVersionKey(versionId)]);
  };
}

/** Makes `version` current. The version that it replaces becomes recoverable in turn. Rejects if storage fails. */
export function restoreVersion(version: RecoverableVersion): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage, createId }) => {
    const [[, rawValue]] = await storage.multiGet([getVersionKey(version.id)]);
    const envelope = attempt(JSON.parse, rawValue);
    const result = parseRecord(version.kind, envelope?.schemaVersion, envelope?.data);
    if (!result.isValid) throw new Error(`The stored data of version ${version.id} is ${result.reason}`);

    const getCurrent = (): RecoverableRecord | undefined => selectRecord(getState(), version.kind, version.recordId);
    let keptRecord: RecoverableRecord | undefined;
    // A pull may replace the current version while it is being written.
    while (keptRecord !== getCurrent()) {
      keptRecord = getCurrent();
      if (keptRecord) await dispatch(keepVersion(createId(), keptRecord, true));
    }
    const record = result.data;
    dispatch('entry' in record ? saveRecords([{ kind: 'homebrew', record }]) : storeCharacter(record));
    // A device that discarded this version may have deleted its portrait from the server.
    if (version.portraitId) dispatch(setPortraitUploaded({ portraitId: version.portraitId, isUploaded: false }));
    await dispatch(discardVersion(version.id));
  };
}
