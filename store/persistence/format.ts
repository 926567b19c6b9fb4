import { accountSliceSchemas } from '@/store/account/reducers';
import { clockSchema } from '@/store/clock';
import { preferencesSchema } from '@/store/preferences';
import type { RecordEntry } from '@/store/records/slice';
import { SCHEMA_VERSION } from '@/store/schemas/record';
import type { RecordKind } from '@/types/record';

/** The state slices that are stored whole, each under one key. They are not synced. */
export const STORED_SLICE_SCHEMAS = { preferences: preferencesSchema, clock: clockSchema, ...accountSliceSchemas };

export type StoredSliceName = keyof typeof STORED_SLICE_SCHEMAS;

export const STORED_SLICE_NAMES = Object.keys(STORED_SLICE_SCHEMAS) as StoredSliceName[];

export const PRESERVED_KEY_PREFIX = 'preserved/';

export function getRecordKey(kind: RecordKind, id: string): string {
  return `record/${kind}/${id}`;
}

export function getSliceKey(name: StoredSliceName): string {
  return `slice/${name}`;
}

export function serializeEntry(entry: RecordEntry | { data: unknown }): string {
  return JSON.stringify({ ...entry, schemaVersion: SCHEMA_VERSION });
}
