import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { usePalette } from '@/hooks/use-palette';

interface SectionHeadingProps {
  title: string;
  /** A count or a control after the rule. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactElement {
  const palette = usePalette();
  return (
    <Row gap="md">
      <AppText variant="heading" color="goldText" role="heading" style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.rule, { backgroundColor: palette.outline }]} />
      {trailing}
    </Row>
  );
}

export function Section({ children, ...headingProps }: SectionHeadingProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading {...headingProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  rule: { flex: 1, height: 1 },
});
