import type { Services } from '@/services';
import type { AppStore } from '@/store';
import { getTimeUntilExpiry, refreshEntitlement } from '@/store/entitlement/thunks';

/** Also keeps the delay below the 24.8 days at which a timer overflows. */
const MAX_CHECK_DELAY_MS = 24 * 60 * 60 * 1000;

/** Verifies at launch, at expiry, and when the store, the network or the foreground changes. Returns a stop function. */
export function startEntitlementMonitor(store: AppStore, { billing, deviceEvents, getTime }: Services): () => void {
  let observedEntitlement = store.getState().entitlement;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiryCheck(): void {
    clearTimeout(timer);
    const { expiresAt, isExpired } = store.getState().entitlement;
    if (expiresAt === null || isExpired) return;
    const delayMs = getTimeUntilExpiry(store.getState(), expiresAt, getTime());
    timer = setTimeout(verifyEntitlement, Math.min(delayMs, MAX_CHECK_DELAY_MS));
  }

  function verifyEntitlement(): void {
    void store.dispatch(refreshEntitlement());
    scheduleExpiryCheck();
  }

  const unsubscribers = [
    store.subscribe(() => {
      if (store.getState().entitlement === observedEntitlement) return;
      observedEntitlement = store.getState().entitlement;
      scheduleExpiryCheck();
    }),
    billing.subscribeToPurchases(verifyEntitlement),
    deviceEvents.subscribeToForeground(verifyEntitlement),
    deviceEvents.subscribeToNetwork((isOnline) => isOnline && verifyEntitlement()),
  ];
  verifyEntitlement();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
