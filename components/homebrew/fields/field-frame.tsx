import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { useAnnouncement } from '@/hooks/use-announcement';

interface FieldErrorProps {
  message?: string;
  maxFontSizeMultiplier?: number;
}

export function FieldError({ message, maxFontSizeMultiplier = 2 }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View aria-live="polite">
      <AppText variant="caption" color="danger" role="alert" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {message}
      </AppText>
    </View>
  );
}

export function FieldHint({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="secondaryText">
      {children}
    </AppText>
  );
}

export interface FieldFrameProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
}

/** The label, hint and error around a control that is not a text field. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      {hint && !error ? <FieldHint>{hint}</FieldHint> : <FieldError message={error} />}
    </Column>
  );
}
