import type { AppThunk, RootState } from '@/store';
import { eraseEntries, type EntryUpdate, putEntries } from '@/store/records/slice';
import { listEntries, selectPendingEntries } from '@/store/sync/queue';
import { discardVersion } from '@/store/sync/recoverable-versions';
import { resetSyncOwner } from '@/store/sync/slice';

function eraseRecords(updates: EntryUpdate[]): AppThunk {
  return (dispatch) => void dispatch(eraseEntries(updates.map(({ kind, entry }) => ({ kind, id: entry.data.id }))));
}

function selectHasLiveRecords(state: RootState): boolean {
  return listEntries(state.records).some(({ entry }) => !entry.data.deleted);
}

/** Whether this device holds anything that the owner's account does not. */
export function selectHasUnsyncedData(state: RootState): boolean {
  return selectPendingEntries(state).some(({ entry }) => !entry.data.deleted);
}

/** Queues every record for `accountId`. Tombstones are dropped, so that they delete nothing in that account. */
export function assignRecordsToAccount(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const entries = listEntries(getState().records);
    const liveEntries = entries
      .filter(({ entry }) => !entry.data.deleted)
      .map(({ kind, entry }) => ({ kind, entry: { data: entry.data, isPending: true } }) as EntryUpdate);
    dispatch(eraseRecords(entries.filter(({ entry }) => entry.data.deleted)));
    dispatch(putEntries(liveEntries));
    dispatch(resetSyncOwner(accountId));
  };
}

/** Removes the previous owner's records from this device. Does nothing while that account lacks any of them. */
export function replaceRecordsWithAccount(accountId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    if (selectHasUnsyncedData(state)) return;
    dispatch(eraseRecords(listEntries(state.records)));
    const discards = state.sync.recoverableVersions.map(({ id }) => dispatch(discardVersion(id)));
    dispatch(resetSyncOwner(accountId));
    await Promise.all(discards);
  };
}

/** Call it before the session of `accountId` starts. Records of another owner then wait for the player's choice. */
export function prepareAccountSwitch(accountId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const { ownerAccountId } = state.sync;
    if (ownerAccountId === null || ownerAccountId === accountId) return;
    if (!selectHasLiveRecords(state)) dispatch(assignRecordsToAccount(accountId));
    // The owner's session ended with a 401, perhaps because the account was deleted, so this may be the only copy.
    else if (state.account.session?.accountId === ownerAccountId) dispatch(assignRecordsToAccount(ownerAccountId));
  };
}
