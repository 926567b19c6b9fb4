import attempt from 'lodash/attempt';
import { z } from 'zod';

import type { RootState } from '@/store';
import {
  getRecordKey,
  getSliceKey,
  PRESERVED_KEY_PREFIX,
  STORED_SLICE_NAMES,
  STORED_SLICE_SCHEMAS,
} from '@/store/persistence/format';
import { readAllValues } from '@/store/persistence/journal';
import type { UnreadableValue } from '@/store/persistence/status';
import { type CacheServices, openValidationCache } from '@/store/persistence/validation-cache';
import { createEmptyRecords, type RecordEntry } from '@/store/records/slice';
import { parseRecord, type ParseResult, parseVersionedData, RECORD_KINDS } from '@/store/schemas/record';
import type { RecordKind } from '@/types/record';

const envelopeSchema = z.looseObject({ schemaVersion: z.int().positive(), data: z.unknown().optional() });

type Envelope = z.infer<typeof envelopeSchema>;

function parseEnvelope(
  rawValue: string,
  parseData: (envelope: Envelope) => ParseResult<unknown>,
): ParseResult<Envelope> {
  const envelope = envelopeSchema.safeParse(attempt(JSON.parse, rawValue));
  if (!envelope.success) return { isValid: false, reason: 'damaged' };
  const result = parseData(envelope.data);
  return result.isValid ? { isValid: true, data: envelope.data } : result;
}

async function loadRecords(
  kind: RecordKind,
  values: Map<string, string>,
  services: CacheServices,
): Promise<{ entries: Record<string, RecordEntry>; unreadableValues: UnreadableValue[] }> {
  const keyPrefix = getRecordKey(kind, '');
  const pairs = [...values].filter(([key]) => key.startsWith(keyPrefix));
  const cache = await openValidationCache(
    kind,
    pairs.map(([, rawValue]) => rawValue),
    values,
    services,
  );
  const entries: Record<string, RecordEntry> = {};
  const unreadableValues: UnreadableValue[] = [];

  for (const [key, rawValue] of pairs) {
    const result: ParseResult<unknown> = cache.isKnownValid
      ? { isValid: true, data: JSON.parse(rawValue) }
      : parseEnvelope(rawValue, ({ schemaVersion, data }) => parseRecord(kind, schemaVersion, data));
    if (result.isValid) entries[key.slice(keyPrefix.length)] = result.data as RecordEntry;
    else unreadableValues.push({ key, reason: result.reason, rawValue });
  }
  if (!cache.isKnownValid && unreadableValues.length === 0) cache.markValid();
  return { entries, unreadableValues };
}

/** Loads every stored value that is valid, and lists the others in `storageStatus`. */
export async function loadStoredState(services: CacheServices): Promise<Partial<RootState>> {
  const values = await readAllValues(services.storage);
  const records = createEmptyRecords();
  const slices: Record<string, unknown> = {};
  const unreadableValues: UnreadableValue[] = [];

  for (const kind of RECORD_KINDS) {
    const loaded = await loadRecords(kind, values, services);
    (records[kind] as Record<string, RecordEntry>) = loaded.entries;
    unreadableValues.push(...loaded.unreadableValues);
  }
  for (const name of STORED_SLICE_NAMES) {
    const key = getSliceKey(name);
    const rawValue = values.get(key);
    if (rawValue === undefined) continue;
    const result = parseEnvelope(rawValue, ({ schemaVersion, data }) =>
      parseVersionedData(STORED_SLICE_SCHEMAS[name], schemaVersion, data),
    );
    if (result.isValid) slices[name] = result.data.data;
    else unreadableValues.push({ key, reason: result.reason, rawValue });
  }
  for (const [key, rawValue] of values) {
    if (key.startsWith(PRESERVED_KEY_PREFIX)) unreadableValues.push({ key, reason: 'damaged', rawValue });
  }
  return { ...slices, records, storageStatus: { unreadableValues, hasWriteFailed: false } };
}
