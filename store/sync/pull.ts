import isEqual from 'lodash/isEqual';

import type { SyncRecord } from '@/services/api/types';
import type { AppThunk, RootState } from '@/store';
import { selectCharacter } from '@/store/characters';
import { getRecordKey } from '@/store/persistence/format';
import type { EntryUpdate } from '@/store/records/slice';
import { SCHEMA_VERSION } from '@/store/schemas/record';
import { type CallServer, observeServerTime } from '@/store/sync/connection';
import { keepConflicts } from '@/store/sync/recoverable-versions';
import { readServerRecords, selectLocalEntry, storeEntries } from '@/store/sync/server-records';
import { advanceCursor, setPortraitUploaded } from '@/store/sync/slice';

/** Recognizes this device's own push, whose reply was lost, so that the next edit does not conflict with it. */
function confirmOwnPushes(records: SyncRecord[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const updates = records.flatMap((record) => {
      const sent = state.syncActivity.unconfirmedRecords[getRecordKey(record.kind, record.id)];
      const entry = selectLocalEntry(state.records, record);
      if (!entry?.isPending || sent?.updatedAt !== record.updatedAt) return [];
      if (!isEqual(sent.data, record.data)) return [];
      return { kind: record.kind, entry: { ...entry, baseUpdatedAt: record.updatedAt } } as EntryUpdate;
    });
    dispatch(storeEntries(updates));
  };
}

/** The portraits that `records` take off this device's characters. The device that did so deletes them from the server. */
function listReplacedPortraitIds(state: RootState, records: SyncRecord[]): string[] {
  return records.flatMap((record) => {
    const portraitId = record.kind === 'character' ? selectCharacter(state, record.id)?.portraitId : undefined;
    return portraitId && portraitId !== record.data.portraitId ? portraitId : [];
  });
}

/** A pending local edit is never overwritten here: pushing it lets the server decide, and keep the loser. */
function applyPulledRecords(records: SyncRecord[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(confirmOwnPushes(records));
    // A pending edit, a copy or a recoverable version here may still use them, and then uploads them again.
    for (const portraitId of listReplacedPortraitIds(getState(), records))
      dispatch(setPortraitUploaded({ portraitId, isUploaded: false }));
    const updates = dispatch(readServerRecords(records)).filter(({ kind, entry }) => {
      const localEntry = selectLocalEntry(getState().records, { kind, id: entry.data.id });
      return (
        !localEntry ||
        (!localEntry.isPending && Date.parse(entry.data.updatedAt) > Date.parse(localEntry.data.updatedAt))
      );
    });
    dispatch(storeEntries(updates));
  };
}

export function pullChanges(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { cursor } = getState().sync;
    // After an update, everything is pulled again, including the records that the previous version could not read.
    let since = cursor?.schemaVersion === SCHEMA_VERSION ? cursor.since : undefined;
    let hasMore = true;
    let areConflictsKept = true;
    while (hasMore) {
      const page = await callServer(async (api, token) => {
        const response = await api.pullRecords(token, since);
        dispatch(observeServerTime(response.serverTime));
        if (!(await dispatch(keepConflicts(response.conflicts)))) areConflictsKept = false;
        return response;
      });
      // Both actions are in one tick, so the cursor never reaches storage without its records.
      dispatch(applyPulledRecords(page.records));
      // On a full device sync goes on, and the next run pulls the conflicts again.
      if (areConflictsKept) dispatch(advanceCursor(page.nextSince));
      since = page.nextSince;
      hasMore = page.hasMore;
    }
  };
}
