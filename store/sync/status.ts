import type { RootState } from '@/store';
import { selectAccess } from '@/store/entitlement/access';

/** Why this device does not sync at all. */
export type SyncBlocker = 'signedOut' | 'disabled' | 'sessionExpired' | 'unpaid' | 'otherAccount';

export type SyncStatus = SyncBlocker | 'paused' | 'offline' | 'syncing' | 'idle';

export function selectSyncBlocker(state: RootState): SyncBlocker | undefined {
  const { session } = state.account;
  const { isEnabled, ownerAccountId } = state.sync;
  if (!session) return 'signedOut';
  if (!isEnabled) return 'disabled';
  if (session.isExpired) return 'sessionExpired';
  if (!selectAccess(state).isPaid) return 'unpaid';
  if (ownerAccountId !== null && ownerAccountId !== session.accountId) return 'otherAccount';
  return undefined;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const blocker = selectSyncBlocker(state);
  const hasSynced = state.sync.ownerAccountId === state.account.session?.accountId;
  if (blocker === 'unpaid' && hasSynced) return 'paused';
  return blocker ?? state.syncActivity.failure ?? (state.syncActivity.isRunning ? 'syncing' : 'idle');
}
