import type { Services } from '@/services';
import { createRetryTimer } from '@/store/sync/backoff';

export interface LiveConnection {
  /** Does nothing while the connection is open. */
  open(): Promise<void>;
  close(): void;
}

/** Calls `startSync` when another device has pushed, and, with backoff, after the WebSocket has dropped. */
export function createLiveConnection({ api, tokenStore, getRandom }: Services, startSync: () => void): LiveConnection {
  const retryTimer = createRetryTimer(startSync, getRandom);
  let isOpenRequested = false;
  let unsubscribe: (() => void) | undefined;

  return {
    async open() {
      isOpenRequested = true;
      const token = await tokenStore.read();
      if (!token || !isOpenRequested || unsubscribe) return;
      unsubscribe = api.subscribeToChanges(token, {
        onChange() {
          retryTimer.reset();
          startSync();
        },
        onClose() {
          unsubscribe = undefined;
          retryTimer.scheduleRetry();
        },
      });
    },
    close() {
      isOpenRequested = false;
      retryTimer.reset();
      unsubscribe?.();
      unsubscribe = undefined;
    },
  };
}
