import isObject from 'lodash/isObject';

/** The server's limits for one record. */
export const MAX_RECORD_BYTES = 256 * 1024;
export const MAX_RECORD_DEPTH = 32;

export function countJsonBytes(data: unknown): number {
  return new TextEncoder().encode(JSON.stringify(data)).length;
}

/** Whether `data` has more than `maxDepth` levels of objects and arrays. It recurses no deeper than that. */
export function exceedsDepth(data: unknown, maxDepth: number): boolean {
  if (!isObject(data)) return false;
  return maxDepth === 0 || Object.values(data).some((child) => exceedsDepth(child, maxDepth - 1));
}
