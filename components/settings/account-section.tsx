import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { hasErrorCode } from '@/services/api/api-error';
import { deleteAccount, signOut } from '@/store/account/thunks';
import { showToast } from '@/store/overlays';

type Step = 'idle' | 'confirmingSignOut' | 'confirmingDeletion' | 'deleting' | 'deletionFailed';

export function AccountSection(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const session = useAppSelector((state) => state.account.session);
  const [step, setStep] = useState<Step>('idle');
  const openSignIn = (): void => navigation.navigate('SignIn');

  function handleSignOut(): void {
    setStep('idle');
    void dispatch(signOut());
  }

  function handleDelete(): void {
    setStep('deleting');
    dispatch(deleteAccount()).then(
      () => {
        setStep('idle');
        dispatch(showToast('Your account is deleted.'));
      },
      (error: unknown) => {
        const needsSignIn = hasErrorCode(error, 'unauthenticated');
        setStep(needsSignIn ? 'idle' : 'deletionFailed');
        if (needsSignIn) dispatch(showToast('Sign in again to delete your account.'));
      },
    );
  }

  if (!session) {
    return (
      <Section title="Account">
        <RowGroup>
          <ListRow
            icon="account-circle-outline"
            title="Sign in"
            subtitle="To sync, or to use a subscription from another device"
            hasChevron
            onPress={openSignIn}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title="Account">
      <RowGroup>
        <ListRow
          icon="account-circle-outline"
          title={session.isExpired ? 'Sign in again' : 'Signed in'}
          subtitle={session.email}
          hasChevron={session.isExpired}
          onPress={session.isExpired ? openSignIn : undefined}
        />
        <ListRow icon="logout" title="Sign out" onPress={() => setStep('confirmingSignOut')} />
        <ListRow
          icon="account-remove-outline"
          title={step === 'deleting' ? 'Deleting…' : 'Delete account'}
          color="danger"
          isDisabled={step === 'deleting'}
          onPress={() => setStep('confirmingDeletion')}
        />
      </RowGroup>
      {step === 'deletionFailed' && (
        <Notice
          icon="cloud-off-outline"
          tone="danger"
          title="Can't reach the server"
          message="Your account hasn't been deleted."
          action={{ label: 'Retry', onPress: handleDelete }}
        />
      )}
      {step === 'confirmingSignOut' && (
        <ConfirmDialog
          title="Sign out?"
          message="Everything stays on this device, and unsynced changes go out when you sign back in. A subscription bought on another device stops working here until then."
          confirmLabel="Sign out"
          onConfirm={handleSignOut}
          onCancel={() => setStep('idle')}
        />
      )}
      {step === 'confirmingDeletion' && (
        <ConfirmDialog
          title="Delete your account?"
          message="This erases your account and everything synced to it, for good. What's on this device stays. It doesn't cancel your subscription: do that in the store."
          confirmLabel="Delete"
          isDestructive
          onConfirm={handleDelete}
          onCancel={() => setStep('idle')}
        />
      )}
    </Section>
  );
}
