import noop from 'lodash/noop';

import type { Services } from '@/services';
import { SCHEMA_VERSION } from '@/store/schemas/record';
import type { RecordKind } from '@/types/record';

/** Fewer records validate in about the time that a digest takes. */
export const MIN_CACHED_RECORD_COUNT = 50;

export type CacheServices = Pick<Services, 'storage' | 'calculateDigest'>;

interface ValidationCache {
  /** Whether exactly these values have passed validation at an earlier launch. */
  isKnownValid: boolean;
  markValid: () => void;
}

const DISABLED_CACHE: ValidationCache = { isKnownValid: false, markValid: noop };

/**
 * Validation is most of the start-up of a large library, which rarely changes between launches. So the digest of each
 * kind's valid records is stored, and a launch that finds the same digest does not validate them again.
 */
export async function openValidationCache(
  kind: RecordKind,
  rawValues: string[],
  storedValues: Map<string, string>,
  { storage, calculateDigest }: CacheServices,
): Promise<ValidationCache> {
  if (rawValues.length < MIN_CACHED_RECORD_COUNT) return DISABLED_CACHE;
  // Storage lists its keys in no fixed order.
  const hash = await calculateDigest([...rawValues].sort().join('\n')).catch(() => undefined);
  if (hash === undefined) return DISABLED_CACHE;
  const key = `validated/${kind}`;
  const digest = `${SCHEMA_VERSION}/${hash}`;
  return {
    isKnownValid: storedValues.get(key) === digest,
    // A failed write costs only another validation.
    markValid: () => void storage.multiSet([[key, digest]]).catch(noop),
  };
}
