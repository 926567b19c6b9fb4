import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';

import type { ErrorCode, PullResponse, PushedRecord, PushResult, SyncConflict, SyncRecord } from '@/services/api/types';
import { countJsonBytes, exceedsDepth, MAX_RECORD_BYTES, MAX_RECORD_DEPTH } from '@/store/schemas/record-size';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;
const MAX_PAGE_ENTRIES = 200;
/** How `JSON.stringify` writes NUL and a lone surrogate. */
const UNSTORABLE_TEXT_PATTERN = /\\u(0000|d[89a-f])/;
const CONFLICT_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

interface Row {
  record: SyncRecord;
  changeTime: number;
  replacedRecords: SyncRecord[];
}

/** One account's records, with the merge rules of `server/sync/merge.py`. */
export interface RecordTable {
  pushRecord(pushed: PushedRecord): PushResult;
  pullPage(since?: string): Omit<PullResponse, 'serverTime'>;
  /** Rises with every change. */
  getLastChangeTime(): number;
}

function findRejectionCode(record: SyncRecord, time: number): ErrorCode | undefined {
  if (Date.parse(record.updatedAt) > time + MAX_CLOCK_SKEW_MS) return 'record_future_dated';
  if (UNSTORABLE_TEXT_PATTERN.test(JSON.stringify(record.data))) return 'record_invalid';
  if (exceedsDepth(record.data, MAX_RECORD_DEPTH)) return 'record_too_deep';
  return countJsonBytes(record.data) > MAX_RECORD_BYTES ? 'record_too_large' : undefined;
}

export function createRecordTable(getTime: () => number, createId: () => string): RecordTable {
  const rows = new Map<string, Row>();
  const conflictRows: { conflict: SyncConflict; changeTime: number }[] = [];
  let lastChangeTime = 0;

  function allocateChangeTime(): number {
    lastChangeTime = Math.max(getTime(), lastChangeTime + 1);
    return lastChangeTime;
  }

  function keepLoser(loser: SyncRecord, winner: SyncRecord): void {
    const isRecoverableKind = loser.kind === 'character' || loser.kind === 'homebrew';
    const hasOwnContent = !loser.deleted && (winner.deleted || !isEqual(loser.data, winner.data));
    if (!isRecoverableKind || !hasOwnContent || conflictRows.some((row) => isEqual(row.conflict.record, loser))) return;
    const changeTime = allocateChangeTime();
    const detectedAt = new Date(changeTime).toISOString();
    const expiresAt = new Date(changeTime + CONFLICT_RETENTION_MS).toISOString();
    conflictRows.push({ conflict: { id: createId(), record: loser, detectedAt, expiresAt }, changeTime });
  }

  return {
    getLastChangeTime: () => lastChangeTime,
    pushRecord({ baseUpdatedAt, ...record }) {
      const code = findRejectionCode(record, getTime());
      if (code) return { status: 'rejected', record: null, error: { code, message: `Rejected with ${code}.` } };

      const key = `${record.kind}/${record.id}`;
      const row = rows.get(key);
      if (row && isEqual(row.record, record)) return { status: 'unchanged', record: null, error: null };
      if (row && record.updatedAt <= row.record.updatedAt) {
        if (!row.replacedRecords.some((replaced) => isEqual(replaced, record))) keepLoser(record, row.record);
        return { status: 'superseded', record: row.record, error: null };
      }
      const replacedRecords = row ? [...row.replacedRecords, row.record] : [];
      rows.set(key, { record, changeTime: allocateChangeTime(), replacedRecords });
      if (row && baseUpdatedAt !== row.record.updatedAt) keepLoser(row.record, record);
      return { status: 'applied', record: null, error: null };
    },
    pullPage(since) {
      const sinceTime = since ? Date.parse(since) : 0;
      const liveConflictRows = conflictRows.filter(({ conflict }) => Date.parse(conflict.expiresAt) > getTime());
      const changes = [...rows.values(), ...liveConflictRows].filter(({ changeTime }) => changeTime > sinceTime);
      const page = sortBy(changes, 'changeTime').slice(0, MAX_PAGE_ENTRIES);
      return {
        records: page.flatMap((change) => ('record' in change ? change.record : [])),
        conflicts: page.flatMap((change) => ('conflict' in change ? change.conflict : [])),
        nextSince: new Date(page.at(-1)?.changeTime ?? sinceTime).toISOString(),
        hasMore: changes.length > page.length,
      };
    },
  };
}
