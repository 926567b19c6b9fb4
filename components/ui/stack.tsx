import mapValues from 'lodash/mapValues';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of the parent row or column. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      style={[styles.row, gapStyles[gap], isWrapping && styles.wrapping, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const gapStyles = StyleSheet.create(mapValues(SPACING, (gap) => ({ gap })));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});
