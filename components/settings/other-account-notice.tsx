import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { type MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { Notice } from '@/components/ui/notice';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { signOut } from '@/store/account/thunks';
import { assignRecordsToAccount, replaceRecordsWithAccount, selectHasUnsyncedData } from '@/store/sync/ownership';

const REMOVAL_MESSAGE =
  'It stays in the other account, and comes back when you sign in there. If that account has been deleted, export a backup first.';

/** Asks what to do with records that were synced with another account than the one that is signed in. */
export function OtherAccountNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.account.session);
  const hasUnsyncedData = useAppSelector(selectHasUnsyncedData);
  const hasReplacedVersions = useAppSelector((state) => state.sync.recoverableVersions.length > 0);
  const [step, setStep] = useState<'idle' | 'choosing' | 'confirmingRemoval'>('idle');
  if (!session) return null;

  const choices: MenuItem[] = [
    {
      icon: 'cloud-upload-outline',
      title: 'Add it to this account',
      subtitle: `Uploads these characters, favorites and homebrew to ${session.email}.`,
      onPress: () => dispatch(assignRecordsToAccount(session.accountId)),
    },
    {
      icon: 'swap-horizontal',
      title: "Use only this account's data",
      subtitle: hasUnsyncedData
        ? 'Not available: this device has changes that may not be saved anywhere else.'
        : 'Removes the rest from this device.',
      isDisabled: hasUnsyncedData,
      onPress: () => setStep('confirmingRemoval'),
    },
    {
      icon: 'logout',
      title: 'Sign out',
      subtitle: 'Leaves everything as it is.',
      onPress: () => void dispatch(signOut()),
    },
  ];

  return (
    <>
      <Notice
        icon="account-switch-outline"
        title="Data from another account"
        message="Nothing on this device is uploaded until you choose what to do with it."
        onPress={() => setStep('choosing')}
      />
      {step === 'choosing' && <MenuSheet title="Data on this device" items={choices} onClose={() => setStep('idle')} />}
      {step === 'confirmingRemoval' && (
        <ConfirmDialog
          title="Remove it from this device?"
          message={hasReplacedVersions ? `${REMOVAL_MESSAGE} Its replaced versions are discarded.` : REMOVAL_MESSAGE}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => void dispatch(replaceRecordsWithAccount(session.accountId))}
          onCancel={() => setStep('idle')}
        />
      )}
    </>
  );
}
