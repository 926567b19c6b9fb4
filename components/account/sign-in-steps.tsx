import type { ReactElement } from 'react';

import { CodeField } from '@/components/account/code-field';
import { LegalLinks } from '@/components/account/legal-links';
import { ResendButton } from '@/components/account/resend-button';
import { SignInIntro } from '@/components/account/sign-in-intro';
import { AppButton } from '@/components/ui/app-button';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { CODE_LENGTH, MAX_EMAIL_LENGTH, type SignInFlow } from '@/hooks/account/use-sign-in';
import { useAnnouncement } from '@/hooks/use-announcement';

interface StepProps {
  flow: SignInFlow;
}

function getFieldError({ error }: SignInFlow): string | undefined {
  return error?.kind === 'field' ? error.message : undefined;
}

function ServerErrorNotice({ flow: { error, retry } }: StepProps): ReactElement | null {
  useAnnouncement(error?.kind === 'server' ? error.title : undefined);
  if (error?.kind !== 'server') return null;
  const action = { label: 'Retry', onPress: retry };
  return <Notice icon="cloud-off-outline" tone="danger" title={error.title} message={error.message} action={action} />;
}

export function EmailStep({ flow }: StepProps): ReactElement {
  return (
    <>
      <SignInIntro
        icon="cloud-sync-outline"
        title="Sign in"
        text="Your characters and subscription, on every device. No password needed."
      />
      <TextField
        label="Email"
        placeholder="you@example.com"
        hint="Used only to send your code. Our server doesn't keep it."
        error={getFieldError(flow)}
        value={flow.email}
        onChangeText={flow.changeEmail}
        onSubmitEditing={flow.requestCode}
        maxLength={MAX_EMAIL_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="send"
      />
      <ServerErrorNotice flow={flow} />
      <Column gap="xs">
        <AppButton label="Send code" isLoading={flow.isBusy} onPress={flow.requestCode} />
        <LegalLinks />
      </Column>
    </>
  );
}

export function CodeStep({ flow, resendTime }: StepProps & { resendTime: number }): ReactElement {
  return (
    <>
      <SignInIntro
        icon="email-check-outline"
        title="Check your email"
        text={`Enter the six-digit code we sent to ${flow.email.trim()}. It works for 10 minutes.`}
      />
      <CodeField code={flow.code} error={getFieldError(flow)} onChange={flow.changeCode} />
      <ServerErrorNotice flow={flow} />
      <Column gap="xs">
        <AppButton
          label="Sign in"
          isDisabled={flow.code.length < CODE_LENGTH}
          isLoading={flow.isBusy}
          onPress={flow.submitCode}
        />
        <ResendButton key={resendTime} resendTime={resendTime} isDisabled={flow.isBusy} onPress={flow.requestCode} />
        <AppButton label="Use another email" variant="text" isDisabled={flow.isBusy} onPress={flow.returnToEmail} />
      </Column>
    </>
  );
}
