import type { Services } from '@/services';
import type { AppStore } from '@/store';
import { reconcileToken } from '@/store/account/thunks';
import { startEntitlementMonitor } from '@/store/entitlement/monitor';
import { checkExpiry } from '@/store/entitlement/thunks';
import { removeUnusedPortraitFiles } from '@/store/sync/portraits';
import { startSyncScheduler } from '@/store/sync/scheduler';

/** Keeps the subscription and sync up to date while the app runs. Returns a function that stops. */
export function startBackgroundTasks(store: AppStore, services: Services): () => void {
  const { reportError } = services.crashReporter;
  let stopFunctions: (() => void)[] = [];
  let isStopped = false;

  store.dispatch(checkExpiry());
  void Promise.all([
    store.dispatch(reconcileToken()).catch(reportError),
    store.dispatch(removeUnusedPortraitFiles()).catch(reportError),
  ]).then(() => {
    if (!isStopped) stopFunctions = [startEntitlementMonitor(store, services), startSyncScheduler(store, services)];
  });

  return () => {
    isStopped = true;
    stopFunctions.forEach((stop) => stop());
  };
}
