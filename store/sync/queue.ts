import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '@/store';
import { getRecordKey } from '@/store/persistence/format';
import type { EntryUpdate, RecordsState } from '@/store/records/slice';
import { RECORD_KINDS } from '@/store/schemas/record';

export function listEntries(records: RecordsState): EntryUpdate[] {
  return RECORD_KINDS.flatMap((kind) => Object.values(records[kind]).map((entry) => ({ kind, entry }) as EntryUpdate));
}

export const selectPendingEntries = createSelector([(state: RootState) => state.records], (records) =>
  listEntries(records).filter(({ entry }) => entry.isPending),
);

/** The pending records, less those the server has refused and those that would overwrite a newer app's data. */
export function selectPushableEntries(state: RootState): EntryUpdate[] {
  return selectPendingEntries(state).filter(({ kind, entry }) => {
    const key = getRecordKey(kind, entry.data.id);
    const isRejected = state.syncActivity.rejections[key]?.updatedAt === entry.data.updatedAt;
    return !isRejected && state.sync.unreadableRecords[key] !== 'newerVersion';
  });
}
