import type { Services } from '@/services';
import type { AppStore, RootState } from '@/store';
import { refreshEntitlement } from '@/store/entitlement/thunks';
import { setSyncFailure } from '@/store/sync/activity';
import { createRetryTimer } from '@/store/sync/backoff';
import { createLiveConnection } from '@/store/sync/live-connection';
import { selectPushableEntries } from '@/store/sync/queue';
import { runSync } from '@/store/sync/run';
import { selectSyncBlocker } from '@/store/sync/status';

/** Gathers the edits of a burst of typing or tapping into one push. */
export const EDIT_DELAY_MS = 1500;

function isSyncRequested(previous: RootState, next: RootState): boolean {
  return (
    selectSyncBlocker(previous) !== undefined ||
    previous.syncActivity.requestCount !== next.syncActivity.requestCount ||
    (next.syncActivity.failure === 'paused' && previous.entitlement !== next.entitlement)
  );
}

/** Runs one sync at a time, whenever there is a reason to. Returns a function that stops. */
export function startSyncScheduler(store: AppStore, services: Services): () => void {
  const retryTimer = createRetryTimer(startSync, services.getRandom);
  const liveConnection = createLiveConnection(services, startSync);
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let observedState = store.getState();
  let isRunning = false;
  let isRerunNeeded = false;
  let isStopped = false;

  function canSync(): boolean {
    return !isStopped && selectSyncBlocker(store.getState()) === undefined;
  }

  function suspendSync(): void {
    retryTimer.reset();
    liveConnection.close();
    clearTimeout(editTimer);
    editTimer = undefined;
  }

  async function syncOnce(): Promise<void> {
    const previousFailure = store.getState().syncActivity.failure;
    await store.dispatch(runSync());
    if (!canSync()) return;
    const { failure } = store.getState().syncActivity;
    if (failure) liveConnection.close();
    if (failure === 'offline') return retryTimer.scheduleRetry();
    retryTimer.reset();
    if (!failure) return liveConnection.open();
    // The server may not have seen a renewal yet. A changed entitlement starts the next sync.
    if (previousFailure !== 'paused') await store.dispatch(refreshEntitlement());
  }

  function startSync(): void {
    if (!canSync()) return;
    isRerunNeeded = isRunning;
    if (isRunning) return;
    isRunning = true;
    void syncOnce()
      .catch(services.crashReporter.reportError)
      .finally(() => {
        isRunning = false;
        if (isRerunNeeded) startSync();
      });
  }

  function pushEdits(): void {
    editTimer = undefined;
    if (!store.getState().syncActivity.failure) startSync();
  }

  function handleStateChange(): void {
    const previous = observedState;
    const next = (observedState = store.getState());
    if (previous.account.session !== next.account.session || !canSync()) suspendSync();
    if (!canSync()) return;
    if (isSyncRequested(previous, next) || previous.account.session !== next.account.session) startSync();
    else if (previous.records !== next.records && !editTimer && selectPushableEntries(next).length > 0)
      editTimer = setTimeout(pushEdits, EDIT_DELAY_MS);
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline) return startSync();
    if (!canSync()) return;
    liveConnection.close();
    store.dispatch(setSyncFailure('offline'));
    retryTimer.scheduleRetry();
  }

  const unsubscribers = [
    store.subscribe(handleStateChange),
    services.deviceEvents.subscribeToNetwork(handleNetworkChange),
    services.deviceEvents.subscribeToForeground(startSync),
  ];
  startSync();

  return () => {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    suspendSync();
  };
}
