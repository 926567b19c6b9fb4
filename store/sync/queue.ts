import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@/store';
import { getRecordKey } from '@/store/persistence/format';
import type { EntryUpdate, RecordEntry, RecordsState } from '@/store/records/slice';
import { RECORD_KINDS } from '@/store/schemas/record';
import type { RecordKind } from '@/types/record';

function tagEntries(entries: Record<string, RecordEntry>, kind: RecordKind): EntryUpdate[] {
  return Object.values(entries).map((entry) => ({ kind, entry }) as EntryUpdate);
}

export function listEntries(records: RecordsState): EntryUpdate[] {
  return RECORD_KINDS.flatMap((kind) => tagEntries(records[kind], kind));
}

/** Memoized for each kind, so that a tap in Play does not scan the homebrew library. */
const listPendingEntries = weakMapMemoize((entries: Record<string, RecordEntry>, kind: RecordKind) =>
  tagEntries(entries, kind).filter(({ entry }) => entry.isPending),
);

export const selectPendingEntries = createSelector([(state: RootState) => state.records], (records) =>
  RECORD_KINDS.flatMap((kind) => listPendingEntries(records[kind], kind)),
);

/** The pending records, less those the server has refused and those that would overwrite a newer app's data. */
export function selectPushableEntries(state: RootState): EntryUpdate[] {
  return selectPendingEntries(state).filter(({ kind, entry }) => {
    const key = getRecordKey(kind, entry.data.id);
    const isRejected = state.syncActivity.rejections[key]?.updatedAt === entry.data.updatedAt;
    return !isRejected && state.sync.unreadableRecords[key] !== 'newerVersion';
  });
}
