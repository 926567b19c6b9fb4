import { ApiError, hasErrorCode } from '@/services/api/api-error';
import type { AppThunk } from '@/store';
import { setSyncFailure, setSyncRunning } from '@/store/sync/activity';
import { type CallServer, SyncCancelledError } from '@/store/sync/connection';
import { handleRefusedToken } from '@/store/sync/ownership';
import { deleteUnusedServerPortraits, downloadPortraits, uploadPortraits } from '@/store/sync/portraits';
import { pullChanges } from '@/store/sync/pull';
import { pushChanges } from '@/store/sync/push';
import { repairDamagedRecords } from '@/store/sync/repair';
import { completeSync, resetSyncOwner } from '@/store/sync/slice';
import { selectSyncBlocker } from '@/store/sync/status';

function openConnection(): AppThunk<CallServer> {
  return (_dispatch, getState, { api, tokenStore }) => {
    const { session } = getState().account;

    function assertNotCancelled(): void {
      if (getState().account.session !== session || selectSyncBlocker(getState())) throw new SyncCancelledError();
    }

    return async (request) => {
      const token = await tokenStore.read();
      assertNotCancelled();
      if (!token) throw new ApiError('unauthenticated');
      return request(api, token).finally(assertNotCancelled);
    };
  };
}

function exchangeChanges(callServer: CallServer): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // Pulling first reveals the server's clock, and any record of a newer app that a push would overwrite.
    await dispatch(pullChanges(callServer));
    await dispatch(repairDamagedRecords(callServer));
    // Portraits go first, so that they are there when another device pulls. Their failure holds back no record.
    const [portraitUpload] = await Promise.allSettled([dispatch(uploadPortraits(callServer))]);
    // The server does not notify a device of the conflicts that its own push caused.
    if (await dispatch(pushChanges(callServer))) await dispatch(pullChanges(callServer));
    if (portraitUpload.status === 'rejected') throw portraitUpload.reason;
    await dispatch(downloadPortraits(callServer));
    await dispatch(deleteUnusedServerPortraits(callServer));
  };
}

function handleSyncError(error: unknown): AppThunk {
  return (dispatch, _getState, { crashReporter }) => {
    if (error instanceof SyncCancelledError) return;
    if (!(error instanceof ApiError)) crashReporter.reportError(error);
    if (hasErrorCode(error, 'unauthenticated')) dispatch(handleRefusedToken());
    else dispatch(setSyncFailure(hasErrorCode(error, 'subscription_inactive') ? 'paused' : 'offline'));
  };
}

/** Syncs once and records the outcome in the state. Never rejects. The scheduler keeps two runs from overlapping. */
export function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getTime }) => {
    const { account, sync } = getState();
    if (!account.session || selectSyncBlocker(getState())) return;
    if (sync.ownerAccountId === null) dispatch(resetSyncOwner(account.session.accountId));
    dispatch(setSyncRunning(true));
    try {
      await dispatch(exchangeChanges(dispatch(openConnection())));
      dispatch(setSyncFailure(undefined));
      dispatch(completeSync(new Date(getTime()).toISOString()));
    } catch (error) {
      dispatch(handleSyncError(error));
    }
    dispatch(setSyncRunning(false));
  };
}
