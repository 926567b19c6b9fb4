import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FieldHint } from '@/components/homebrew/fields/field-frame';
import { SectionHeading } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';

interface FormSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, hint, children }: FormSectionProps): ReactElement {
  return (
    <Column gap="md" style={styles.section}>
      <Column gap="xs">
        <SectionHeading title={title} />
        {hint ? <FieldHint>{hint}</FieldHint> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
});
