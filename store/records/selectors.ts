import type { RootState } from '@/store';
import type { RecordEntry } from '@/store/records/slice';
import type { RecordKind, RecordsByKind } from '@/types/record';

/** Returns `undefined` for an unknown id and for a tombstone. */
export function selectRecord<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string,
): RecordsByKind[Kind] | undefined {
  const entry: RecordEntry<Kind> | undefined = state.records[kind][id];
  return entry && !entry.data.deleted ? entry.data : undefined;
}

export function listLiveRecords<Kind extends RecordKind>(
  entries: Record<string, RecordEntry<Kind>>,
): RecordsByKind[Kind][] {
  return Object.values(entries)
    .map((entry) => entry.data)
    .filter((record) => !record.deleted);
}
