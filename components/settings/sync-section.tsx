import type { ReactElement } from 'react';
import { useStore } from 'react-redux';

import { formatDateTime } from '@/components/account/labels';
import { OtherAccountNotice } from '@/components/settings/other-account-notice';
import { SyncProblemNotices } from '@/components/settings/sync-problem-notices';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { RootState } from '@/store';
import { selectAccess } from '@/store/entitlement/access';
import { requestSync } from '@/store/sync/activity';
import { selectPendingEntries } from '@/store/sync/queue';
import { setSyncEnabled } from '@/store/sync/slice';
import { selectSyncBlocker, selectSyncStatus, type SyncStatus } from '@/store/sync/status';
import { formatCount } from '@/utils/format';

const STATUS_TEXTS: Record<Exclude<SyncStatus, 'idle'>, string> = {
  signedOut: 'Characters, favorites and homebrew on every device',
  unpaid: 'Needs a subscription',
  disabled: 'Changes stay on this device',
  sessionExpired: 'Sign in again to continue. Your changes are kept.',
  otherAccount: 'Waiting for your choice',
  paused: 'Paused until your subscription is active. Your changes are kept.',
  offline: 'Offline – will sync',
  syncing: 'Syncing…',
};

export function SyncSection(): ReactElement {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useAppNavigation();
  const openPaywall = usePaywall();
  const status = useAppSelector(selectSyncStatus);
  const canSync = useAppSelector((state) => selectSyncBlocker(state) === undefined);
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const pendingCount = useAppSelector((state) => selectPendingEntries(state).length);
  const { lastSyncedAt, recoverableVersions } = useAppSelector((state) => state.sync);
  const idleText = pendingCount > 0 ? `${formatCount(pendingCount, 'change')} waiting` : 'Up to date';
  const hasSynced = lastSyncedAt !== null && status !== 'signedOut' && status !== 'otherAccount';

  function signInIfNeeded(): void {
    // The player may have signed in from the Paywall since this function was created.
    if (!store.getState().account.session) navigation.navigate('SignIn');
  }

  function handleToggle(isOn: boolean): void {
    dispatch(setSyncEnabled(isOn));
    if (!isOn) return;
    if (isPaid) signInIfNeeded();
    else openPaywall('sync', signInIfNeeded);
  }

  return (
    <Section title="Sync">
      {status === 'otherAccount' && <OtherAccountNotice />}
      <RowGroup>
        <SwitchRow
          icon="cloud-sync-outline"
          title="Sync across devices"
          subtitle={status === 'idle' ? idleText : STATUS_TEXTS[status]}
          isOn={status !== 'signedOut' && status !== 'unpaid' && status !== 'disabled'}
          onChange={handleToggle}
        />
        {(canSync || hasSynced) && (
          <ListRow
            icon="refresh"
            title="Sync now"
            subtitle={lastSyncedAt ? `Last synced ${formatDateTime(lastSyncedAt)}` : 'Not synced yet'}
            isDisabled={!canSync}
            onPress={() => dispatch(requestSync())}
          />
        )}
        {recoverableVersions.length > 0 && (
          <ListRow
            icon="history"
            title="Replaced versions"
            subtitle={`${formatCount(recoverableVersions.length, 'version')} you can restore`}
            hasChevron
            onPress={() => navigation.navigate('ReplacedVersions')}
          />
        )}
      </RowGroup>
      <SyncProblemNotices />
    </Section>
  );
}
