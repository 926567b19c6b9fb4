import type { AppThunk } from '@/store';
import { selectCorrectedTime } from '@/store/clock';
import { type EntryUpdate, putEntries } from '@/store/records/slice';
import type { RecordKind, TaggedRecord } from '@/types/record';

/** Saves the user's changes as one atomic write, stamps their `updatedAt`, and queues them for sync. */
export function saveRecords(records: TaggedRecord[]): AppThunk {
  return (dispatch, getState, services) => {
    const state = getState();
    const time = selectCorrectedTime(state, services.getTime());
    const updates = records.map(({ kind, record }) => {
      const previous = state.records[kind][record.id];
      // A clock that moved back must not make the new version look older than the one it replaces.
      const stampTime = previous ? Math.max(time, Date.parse(previous.data.updatedAt) + 1) : time;
      const data = { ...record, updatedAt: new Date(stampTime).toISOString() };
      return { kind, entry: { data, isPending: true, baseUpdatedAt: previous?.baseUpdatedAt } } as EntryUpdate;
    });
    dispatch(putEntries(updates));
  };
}

/** Turns records into tombstones. Ids that this device does not have are skipped. */
export function deleteRecords(references: { kind: RecordKind; id: string }[]): AppThunk {
  return (dispatch, getState) => {
    const { records } = getState();
    const tombstones = references
      .filter(({ kind, id }) => id in records[kind])
      .map(({ kind, id }) => ({ kind, record: { ...records[kind][id].data, deleted: true } }) as TaggedRecord);
    dispatch(saveRecords(tombstones));
  };
}
