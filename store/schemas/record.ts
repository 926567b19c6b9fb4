import type { z } from 'zod';

import { characterSchema } from '@/store/schemas/character';
import { favoriteSchema } from '@/store/schemas/favorite';
import { homebrewRecordSchema } from '@/store/schemas/homebrew';
import { playStateSchema } from '@/store/schemas/play-state';
import type { RecordKind, RecordsByKind } from '@/types/record';

/** The version of stored, synced and exported data. A change that older data would fail needs a migration here. */
export const SCHEMA_VERSION = 1;

export const RECORD_KINDS: readonly RecordKind[] = ['character', 'playState', 'favorite', 'homebrew'];

export type UnreadableReason = 'damaged' | 'newerVersion';

export type ParseResult<Data> = { isValid: true; data: Data } | { isValid: false; reason: UnreadableReason };

/** Validates `data` and returns it as it is, so that fields which this version does not know survive. */
export function parseVersionedData<Data>(schema: z.ZodType, schemaVersion: number, data: unknown): ParseResult<Data> {
  if (schemaVersion > SCHEMA_VERSION) return { isValid: false, reason: 'newerVersion' };
  return schema.safeParse(data).success ? { isValid: true, data: data as Data } : { isValid: false, reason: 'damaged' };
}

function getRecordSchema(kind: RecordKind): z.ZodType {
  switch (kind) {
    case 'character':
      return characterSchema;
    case 'playState':
      return playStateSchema;
    case 'favorite':
      return favoriteSchema;
    case 'homebrew':
      return homebrewRecordSchema;
  }
}

/** The one check for a record from device storage, from the server or from a backup file. */
export function parseRecord<Kind extends RecordKind>(
  kind: Kind,
  schemaVersion: number,
  data: unknown,
): ParseResult<RecordsByKind[Kind]> {
  return parseVersionedData(getRecordSchema(kind), schemaVersion, data);
}
