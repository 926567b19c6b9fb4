import type { AppThunk, RootState } from '@/store';
import { expireSession } from '@/store/account/slice';
import { selectCharacters } from '@/store/characters';
import { eraseEntries, type EntryUpdate, putEntries } from '@/store/records/slice';
import { listEntries, selectPendingEntries } from '@/store/sync/queue';
import { discardVersion } from '@/store/sync/recoverable-versions';
import { markOwnerPossiblyDeleted, resetSyncOwner } from '@/store/sync/slice';

function eraseRecords(updates: EntryUpdate[]): AppThunk {
  return (dispatch) => void dispatch(eraseEntries(updates.map(({ kind, entry }) => ({ kind, id: entry.data.id }))));
}

/** A pending tombstone counts: it is a deletion that the owner's account has yet to receive. */
function selectHasOwnedRecords(state: RootState): boolean {
  return listEntries(state.records).some(({ entry }) => !entry.data.deleted || entry.isPending);
}

/** Whether this device may hold anything that the owner's account does not. */
export function selectHasUnsyncedData(state: RootState): boolean {
  const { mayOwnerBeDeleted = false, uploadedPortraitIds } = state.sync;
  return (
    mayOwnerBeDeleted ||
    selectPendingEntries(state).some(({ entry }) => !entry.data.deleted) ||
    selectCharacters(state).some(({ portraitId }) => portraitId && !uploadedPortraitIds.includes(portraitId))
  );
}

/** A 401 may mean that the account was deleted elsewhere, which leaves this device with the only copy. */
export function handleRefusedToken(): AppThunk {
  return (dispatch, getState) => {
    const { account, sync } = getState();
    if (account.session?.accountId === sync.ownerAccountId) dispatch(markOwnerPossiblyDeleted());
    dispatch(expireSession());
  };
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
    if (!selectHasOwnedRecords(state)) dispatch(assignRecordsToAccount(accountId));
  };
}
