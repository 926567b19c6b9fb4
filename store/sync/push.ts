import keyBy from 'lodash/keyBy';

import type { PushedRecord, PushResponse, SyncRecord } from '@/services/api/types';
import type { AppThunk } from '@/store';
import { getRecordKey } from '@/store/persistence/format';
import type { EntryUpdate, RecordEntry } from '@/store/records/slice';
import { countJsonBytes, MAX_RECORD_BYTES } from '@/store/schemas/record-size';
import { type Rejection, rejectRecord, setUnconfirmedRecords } from '@/store/sync/activity';
import { type CallServer, observeServerTime } from '@/store/sync/connection';
import { selectPushableEntries } from '@/store/sync/queue';
import { readServerRecords, selectLocalEntry, storeEntries, toPushedRecord } from '@/store/sync/server-records';

const MAX_BATCH_RECORD_COUNT = 200;
/** The least that carries any record, so that a request uploads in time on a slow connection. */
const MAX_BATCH_BYTES = MAX_RECORD_BYTES;

function getKey({ kind, id }: SyncRecord): string {
  return getRecordKey(kind, id);
}

function reportRejection(record: PushedRecord, code: Rejection['code']): AppThunk {
  return (dispatch) =>
    void dispatch(rejectRecord({ key: getKey(record), rejection: { updatedAt: record.updatedAt, code } }));
}

/** Takes the next records that fit one request. A record that no request could carry is rejected here. */
function takeBatch(): AppThunk<PushedRecord[]> {
  return (dispatch, getState) => {
    const batch: PushedRecord[] = [];
    let batchByteCount = 0;
    for (const update of selectPushableEntries(getState())) {
      const record = toPushedRecord(update);
      const byteCount = countJsonBytes(record.data);
      if (byteCount > MAX_RECORD_BYTES) {
        dispatch(reportRejection(record, 'record_too_large'));
        continue;
      }
      batchByteCount += byteCount;
      if (batchByteCount > MAX_BATCH_BYTES || batch.length === MAX_BATCH_RECORD_COUNT) break;
      batch.push(record);
    }
    return batch;
  };
}

function restampEntry(entry: RecordEntry, serverTime: string): RecordEntry {
  const earliestTime = entry.baseUpdatedAt ? Date.parse(entry.baseUpdatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(Date.parse(serverTime), earliestTime)).toISOString();
  return { ...entry, data: { ...entry.data, updatedAt } };
}

function applyPushResults(batch: PushedRecord[], { results, serverTime }: PushResponse): AppThunk {
  return (dispatch, getState) => {
    const updates: { kind: PushedRecord['kind']; entry: RecordEntry }[] = [];
    batch.forEach((record, index) => {
      const { status, record: winner, error } = results[index];
      const { kind, updatedAt } = record;
      const entry = selectLocalEntry(getState().records, record);
      if (!entry) return;
      // An edit made while the request was in flight stays pending, whatever the result.
      const isEditedSince = entry.data.updatedAt !== updatedAt;

      if (status === 'applied' || status === 'unchanged') {
        updates.push({ kind, entry: { ...entry, isPending: isEditedSince, baseUpdatedAt: updatedAt } });
      } else if (winner) {
        const [winningUpdate] = dispatch(readServerRecords([winner]));
        if (!winningUpdate) dispatch(reportRejection(record, 'record_invalid'));
        else if (!isEditedSince) updates.push(winningUpdate);
      } else {
        const restamped = error?.code === 'record_future_dated' ? restampEntry(entry, serverTime) : entry;
        if (restamped.data.updatedAt < entry.data.updatedAt) updates.push({ kind, entry: restamped });
        else dispatch(reportRejection(record, error?.code ?? 'record_invalid'));
      }
    });
    dispatch(storeEntries(updates as EntryUpdate[]));
  };
}

/** Pushes until the queue is empty, and resolves to whether anything was sent. */
export function pushChanges(callServer: CallServer): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    const batch = dispatch(takeBatch());
    if (batch.length === 0) return false;
    dispatch(setUnconfirmedRecords(keyBy(batch, getKey)));
    const response = await callServer((api, token) => api.pushRecords(token, batch));
    dispatch(setUnconfirmedRecords({}));
    dispatch(observeServerTime(response.serverTime));
    dispatch(applyPushResults(batch, response));
    await dispatch(pushChanges(callServer));
    return true;
  };
}
