import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { AppThunk } from '@/store';
import { expireSession, setSession } from '@/store/account/slice';
import { clearEntitlement } from '@/store/entitlement/slice';
import { storeEntitlement } from '@/store/entitlement/thunks';
import { assignRecordsToAccount, handleRefusedToken, prepareAccountSwitch } from '@/store/sync/ownership';

/** Rejects with an `ApiError` when the code is refused or the server is unreachable, and with an `Error` if storage fails. */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, billing, tokenStore, flushWrites }) => {
    const { token, accountId, entitlement: accountEntitlement } = await api.verifyCode(email, code);
    // A sync of the previous session must stop before it can read the new token.
    dispatch(expireSession());
    // Otherwise the next launch could pair the new token with the previous session, and upload that account's records.
    if (!(await flushWrites()) && getState().sync.ownerAccountId !== accountId)
      throw new Error('The end of the previous session could not be written to storage');
    await tokenStore.write(token);
    // Verifying again attaches a purchase made while signed out. If that fails, the account can only add access.
    const entitlement = await billing
      .getEntitlement()
      .catch(() => (accountEntitlement.plan === 'none' ? undefined : { ...accountEntitlement, isAccountOnly: true }));
    if (entitlement) dispatch(storeEntitlement(entitlement));

    dispatch(prepareAccountSwitch(accountId));
    dispatch(setSession({ accountId, email, isExpired: false }));
  };
}

/** Every record stays. A subscription that came from the account alone leaves with it. */
function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, tokenStore }) => {
    dispatch(setSession(null));
    // After a failure, `reconcileToken` removes it at the next launch.
    await tokenStore.remove().catch(() => undefined);
    const [verification] = await Promise.allSettled([billing.getEntitlement()]);
    if (verification.status === 'rejected' || getState().account.session) return;
    dispatch(verification.value ? storeEntitlement(verification.value) : clearEntitlement());
  };
}

/** Works offline. A token that could not be revoked is no longer stored anywhere, and lapses on the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, tokenStore }) => {
    const token = await tokenStore.read().catch(() => undefined);
    await Promise.all([dispatch(endSession()), token && api.signOut(token).catch(() => undefined)]);
  };
}

/** Deletes the account and the server's copy. Rejects with an `ApiError`, in which case nothing has changed. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, tokenStore }) => {
    const { session } = getState().account;
    const token = await tokenStore.read();
    try {
      if (!session || !token) throw new ApiError('unauthenticated');
      await api.deleteAccount(token);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) dispatch(handleRefusedToken());
      throw error;
    }
    const sessionEnd = dispatch(endSession());
    // This device now holds the only copy, so every record counts as unsynced.
    if (getState().sync.ownerAccountId === session.accountId) dispatch(assignRecordsToAccount(session.accountId));
    await sessionEnd;
  };
}

/**
 * The secure store and the session can disagree at launch: the iOS keychain outlives an uninstall, and a device backup
 * restores the session without its token.
 */
export function reconcileToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    if (!getState().account.session) await tokenStore.remove();
    else if (!(await tokenStore.read())) dispatch(handleRefusedToken());
  };
}
