import type { PushedRecord, SyncRecord } from '@/services/api/types';
import type { AppThunk } from '@/store';
import { getRecordKey } from '@/store/persistence/format';
import { type EntryUpdate, putEntries, type RecordEntry } from '@/store/records/slice';
import { parseRecord, type ParseResult, RECORD_KINDS, SCHEMA_VERSION } from '@/store/schemas/record';
import { setRecordUnreadable } from '@/store/sync/slice';

/** Matches a surrogate pair, so that the second alternative finds only lone surrogates and NUL. */
const UNSTORABLE_TEXT_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF\0]/g;

/** The server refuses NUL and lone surrogates, which a paste or a length limit that splits an emoji can leave unseen. */
function replaceUnstorableText(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value.replace(UNSTORABLE_TEXT_PATTERN, (_match, surrogatePair?: string) => surrogatePair ?? '\uFFFD');
}

/** A tombstone carries no data, so that the server does not keep what the player deleted. */
export function toPushedRecord({ kind, entry }: EntryUpdate): PushedRecord {
  const { id, updatedAt, deleted } = entry.data;
  const data = deleted ? {} : JSON.parse(JSON.stringify(entry.data, replaceUnstorableText));
  return {
    kind,
    id,
    updatedAt,
    deleted,
    schemaVersion: SCHEMA_VERSION,
    data,
    baseUpdatedAt: entry.baseUpdatedAt ?? null,
  };
}

/** Validates a live record from the server exactly as a stored one is validated. */
export function parseServerRecord(record: SyncRecord): ParseResult<RecordEntry['data']> {
  if (!RECORD_KINDS.includes(record.kind)) return { isValid: false, reason: 'newerVersion' };
  const { id, updatedAt, deleted } = record;
  return parseRecord(record.kind, record.schemaVersion, { ...record.data, id, updatedAt, deleted });
}

export function selectLocalEntry(
  records: Partial<Record<string, Record<string, RecordEntry>>>,
  { kind, id }: Pick<SyncRecord, 'kind' | 'id'>,
): RecordEntry | undefined {
  return records[kind]?.[id];
}

/** Notes which of `records` this version cannot read, and returns the others as synced entries. */
export function readServerRecords(records: SyncRecord[]): AppThunk<EntryUpdate[]> {
  return (dispatch, getState) =>
    records.flatMap((record) => {
      const { kind, updatedAt } = record;
      const key = getRecordKey(kind, record.id);
      const result = record.deleted ? undefined : parseServerRecord(record);
      const reason = result?.isValid === false ? result.reason : undefined;
      if (getState().sync.unreadableRecords[key] !== reason) dispatch(setRecordUnreadable({ key, reason }));

      const localData = selectLocalEntry(getState().records, record)?.data;
      const tombstone = record.deleted && localData ? { ...localData, updatedAt, deleted: true } : undefined;
      const data = result?.isValid ? result.data : tombstone;
      return data ? ({ kind, entry: { data, isPending: false, baseUpdatedAt: updatedAt } } as EntryUpdate) : [];
    });
}

export function storeEntries(updates: EntryUpdate[]): AppThunk {
  return (dispatch) => {
    if (updates.length > 0) dispatch(putEntries(updates));
  };
}
