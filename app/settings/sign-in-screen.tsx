import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CodeStep, EmailStep } from '@/components/account/sign-in-steps';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useLeaveWhen } from '@/hooks/account/use-leave-when';
import { useSignIn } from '@/hooks/account/use-sign-in';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';

export function SignInScreen(): ReactElement {
  const flow = useSignIn();
  const { isWide } = useLayout();
  const isSignedIn = useAppSelector((state) => state.account.session?.isExpired === false);
  useLeaveWhen(isSignedIn, "You're signed in.");

  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <Column gap="lg" style={[styles.form, isWide && styles.centered]}>
        {flow.resendTime === undefined ? (
          <EmailStep flow={flow} />
        ) : (
          <CodeStep flow={flow} resendTime={flow.resendTime} />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  centered: { flexGrow: 0.7, justifyContent: 'center' },
});
