import type { Services } from '@/services';
import type { AppStore } from '@/store';
import { getTimeUntilExpiry, refreshEntitlement } from '@/store/entitlement/thunks';

/** Also keeps the delay below the 24.8 days at which a timer overflows. */
const MAX_CHECK_DELAY_MS = 24 * 60 * 60 * 1000;
/** The server asks the store about a renewal up to five minutes after expiry. */
const RENEWAL_CHECK_DELAY_MS = 10 * 60 * 1000;

/** Verifies at launch, at expiry, and when the store, the network or the foreground changes. Returns a stop function. */
export function startEntitlementMonitor(store: AppStore, { billing, deviceEvents, getTime }: Services): () => void {
  let observedEntitlement = store.getState().entitlement;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;
  let renewalTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiryCheck(): void {
    clearTimeout(expiryTimer);
    const { expiresAt, isExpired } = store.getState().entitlement;
    if (expiresAt === null || isExpired) return;
    const delayMs = getTimeUntilExpiry(store.getState(), expiresAt, getTime());
    expiryTimer = setTimeout(verifyEntitlement, Math.min(delayMs, MAX_CHECK_DELAY_MS));
  }

  function verifyEntitlement(): void {
    void store.dispatch(refreshEntitlement());
    scheduleExpiryCheck();
  }

  function handleStateChange(): void {
    const previous = observedEntitlement;
    observedEntitlement = store.getState().entitlement;
    if (observedEntitlement === previous) return;
    scheduleExpiryCheck();
    if (previous.isExpired || !observedEntitlement.isExpired) return;
    clearTimeout(renewalTimer);
    renewalTimer = setTimeout(verifyEntitlement, RENEWAL_CHECK_DELAY_MS);
  }

  const unsubscribers = [
    store.subscribe(handleStateChange),
    billing.subscribeToPurchases(verifyEntitlement),
    deviceEvents.subscribeToForeground(verifyEntitlement),
    deviceEvents.subscribeToNetwork((isOnline) => isOnline && verifyEntitlement()),
  ];
  verifyEntitlement();

  return () => {
    clearTimeout(expiryTimer);
    clearTimeout(renewalTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
