import { hasErrorCode } from '@/services/api/api-error';
import type { DeviceEntitlement, PlanId, PurchaseResult } from '@/services/billing/types';
import type { AppThunk, RootState } from '@/store';
import { selectCorrectedTime, setServerOffset } from '@/store/clock';
import { selectAccess } from '@/store/entitlement/access';
import { setEntitlement } from '@/store/entitlement/slice';
import { showToast } from '@/store/overlays';
import { handleRefusedToken } from '@/store/sync/ownership';

const CLOCK_TOLERANCE_MS = 5 * 60 * 1000;

export type PurchaseOutcome = PurchaseResult['status'] | 'failed';
export type RestoreOutcome = 'verified' | 'nothingToRestore' | 'restoreFailed';

/**
 * Milliseconds until `expiresAt`, by the server's clock where it is known. The stored offset is stale once the player
 * corrects a slow clock, so it only shortens the time while `deviceTime` is before the last verification.
 */
export function getTimeUntilExpiry(state: RootState, expiresAt: string, deviceTime: number): number {
  const { lastVerifiedAt } = state.entitlement;
  const correctedTime = selectCorrectedTime(state, deviceTime);
  const isDeviceTimePossible = lastVerifiedAt !== null && deviceTime >= Date.parse(lastVerifiedAt);
  return Date.parse(expiresAt) - (isDeviceTimePossible ? Math.min(deviceTime, correctedTime) : correctedTime);
}

/** Stores an answer that the server has just given. */
export function storeEntitlement(entitlement: DeviceEntitlement): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { expiresAt, lastVerifiedAt } = entitlement;
    const time = selectCorrectedTime(getState(), getTime());
    // The server's clock is between these two times. A device whose clock is outside them is wrong.
    const isClockSlow = time < Date.parse(lastVerifiedAt) - CLOCK_TOLERANCE_MS;
    const isClockFast = expiresAt !== null && time > Date.parse(expiresAt) + CLOCK_TOLERANCE_MS;
    if (isClockSlow || isClockFast) dispatch(setServerOffset(Date.parse(lastVerifiedAt) - getTime()));
    dispatch(setEntitlement({ ...entitlement, isExpired: false }));
    dispatch(checkExpiry());
  };
}

/** Ends the last verified entitlement once its `expiresAt` has passed. */
export function checkExpiry(): AppThunk {
  return (dispatch, getState, { getTime }) => {
    const { entitlement } = getState();
    if (entitlement.expiresAt === null) return;
    const isExpired = getTimeUntilExpiry(getState(), entitlement.expiresAt, getTime()) <= 0;
    if (isExpired !== entitlement.isExpired) dispatch(setEntitlement({ ...entitlement, isExpired }));
  };
}

/** Tells the player, once, that only the device's clock has ended the subscription. */
function reportUnconfirmedExpiry(): AppThunk {
  return (dispatch, getState) => {
    const { entitlement } = getState();
    if (!entitlement.isExpired || entitlement.isExpiryReported) return;
    dispatch(setEntitlement({ ...entitlement, isExpiryReported: true }));
    dispatch(showToast("By this device's date, your subscription has ended. See Settings."));
  };
}

/** Verifies the subscription again. When that fails, or there is nothing to verify, the last result holds. */
export function refreshEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    dispatch(checkExpiry());
    const { account, entitlement: previous } = getState();
    const entitlement = await billing.getEntitlement().catch((error: unknown) => {
      // Sync may be off or paused, and then nothing else would ask the player to sign in again.
      const isSameSession = getState().account.session === account.session;
      if (isSameSession && hasErrorCode(error, 'unauthenticated')) dispatch(handleRefusedToken());
      if (hasErrorCode(error, 'unreachable')) dispatch(reportUnconfirmedExpiry());
      return undefined;
    });
    // A purchase, a sign-in or a sign-out during the request has the newer answer.
    const isStale =
      getState().account.session?.accountId !== account.session?.accountId ||
      (getState().entitlement.expiresAt !== previous.expiresAt && entitlement?.plan === 'none');
    if (entitlement && !isStale) dispatch(storeEntitlement(entitlement));
  };
}

export function purchasePlan(planId: PlanId): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _getState, { billing }) => {
    const result = await billing.purchase(planId).catch(() => ({ status: 'failed' as const }));
    if (result.status === 'verified') dispatch(storeEntitlement(result.entitlement));
    return result.status;
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, getState, { billing }) => {
    try {
      const entitlement = await billing.restore();
      if (entitlement) dispatch(storeEntitlement(entitlement));
      return selectAccess(getState()).isPaid ? 'verified' : 'nothingToRestore';
    } catch {
      return 'restoreFailed';
    }
  };
}
