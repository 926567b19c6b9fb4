const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;

/** Doubles with each failure. `random`, from 0 to 1, spreads the delay over its upper half so that devices disperse. */
export function getRetryDelay(failureCount: number, random: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + random)) / 2;
}

export interface RetryTimer {
  /** Counts a failure, and retries after the delay for that count. */
  scheduleRetry(): void;
  reset(): void;
}

export function createRetryTimer(retry: () => void, getRandom: () => number): RetryTimer {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry() {
      failureCount += 1;
      clearTimeout(timer);
      timer = setTimeout(retry, getRetryDelay(failureCount, getRandom()));
    },
    reset() {
      failureCount = 0;
      clearTimeout(timer);
    },
  };
}
