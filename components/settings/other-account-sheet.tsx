import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/menu-sheet';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { signOut } from '@/store/account/thunks';
import { assignRecordsToAccount, replaceRecordsWithAccount, selectHasUnsyncedData } from '@/store/sync/ownership';

interface OtherAccountSheetProps {
  onClose: () => void;
}

/** Asks what to do with records that were synced with another account than the one that is signed in. */
export function OtherAccountSheet({ onClose }: OtherAccountSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.account.session);
  const hasUnsyncedData = useAppSelector(selectHasUnsyncedData);
  if (!session) return null;
  return (
    <MenuSheet
      title="Data on this device"
      onClose={onClose}
      items={[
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
            ? "Not available: this device has changes that aren't saved anywhere else."
            : 'Removes the rest from this device. It stays in the other account.',
          isDisabled: hasUnsyncedData,
          onPress: () => void dispatch(replaceRecordsWithAccount(session.accountId)),
        },
        {
          icon: 'logout',
          title: 'Sign out',
          subtitle: 'Leaves everything as it is.',
          onPress: () => void dispatch(signOut()),
        },
      ]}
    />
  );
}
