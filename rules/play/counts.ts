export interface UseCount {
  remaining: number;
  max: number;
}

/** Rounds `value` down into 0 to `max`. `NaN` becomes 0. */
export function clampCount(value: number, max: number = Number.MAX_SAFE_INTEGER): number {
  return Math.max(0, Math.min(Math.floor(value) || 0, max));
}

export function getUseCount(max: number, usedCount: number = 0): UseCount {
  return { remaining: clampCount(max - usedCount, max), max };
}

/** The used count after adding `delta` to what remains. */
export function getAdjustedUsedCount({ remaining, max }: UseCount, delta: number): number {
  return max - clampCount(remaining + delta, max);
}
