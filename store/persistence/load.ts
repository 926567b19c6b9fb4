import attempt from 'lodash/attempt';
import { z } from 'zod';

import type { KeyValueStorage } from '@/services/storage';
import type { RootState } from '@/store';
import { PRESERVED_KEY_PREFIX, STORED_SLICE_NAMES, STORED_SLICE_SCHEMAS } from '@/store/persistence/format';
import { readAllValues } from '@/store/persistence/journal';
import type { UnreadableValue } from '@/store/persistence/status';
import { createEmptyRecords, type RecordEntry } from '@/store/records/slice';
import { parseRecord, type ParseResult, parseVersionedData, RECORD_KINDS } from '@/store/schemas/record';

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

/** Loads every stored value that is valid, and lists the others in `storageStatus`. */
export async function loadStoredState(storage: KeyValueStorage): Promise<Partial<RootState>> {
  const records = createEmptyRecords();
  const slices: Record<string, unknown> = {};
  const unreadableValues: UnreadableValue[] = [];

  for (const [key, rawValue] of await readAllValues(storage)) {
    const [area, name, id] = key.split('/');
    const kind = area === 'record' ? RECORD_KINDS.find((candidate) => candidate === name) : undefined;
    const sliceName = area === 'slice' ? STORED_SLICE_NAMES.find((candidate) => candidate === name) : undefined;

    if (kind) {
      const result = parseEnvelope(rawValue, ({ schemaVersion, data }) => parseRecord(kind, schemaVersion, data));
      if (result.isValid) (records[kind] as Record<string, RecordEntry>)[id] = result.data as unknown as RecordEntry;
      else unreadableValues.push({ key, reason: result.reason, rawValue });
    } else if (sliceName) {
      const schema = STORED_SLICE_SCHEMAS[sliceName];
      const result = parseEnvelope(rawValue, ({ schemaVersion, data }) =>
        parseVersionedData(schema, schemaVersion, data),
      );
      if (result.isValid) slices[sliceName] = result.data.data;
      else unreadableValues.push({ key, reason: result.reason, rawValue });
    } else if (key.startsWith(PRESERVED_KEY_PREFIX)) {
      unreadableValues.push({ key, reason: 'damaged', rawValue });
    }
  }

  return { ...slices, records, storageStatus: { unreadableValues, hasWriteFailed: false } };
}
