import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/stack';
import { useLayout } from '@/hooks/use-layout';

const MIN_COLUMN_WIDTH = 350;

interface ColumnPairProps {
  /** The width of the pane, padding included. */
  width: number;
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of sections: side by side when `width` allows, and otherwise one above the other. */
export function ColumnPair({ width, first, second }: ColumnPairProps): ReactElement {
  const { fontScale } = useLayout();
  const isSideBySide = width >= 2 * MIN_COLUMN_WIDTH * Math.max(1, fontScale);
  // Both layouts have the same tree, so a rotation keeps the state of `first` and `second`.
  return (
    <Column gap="lg" style={isSideBySide && styles.sideBySide}>
      <Column gap="lg" isFlexible={isSideBySide}>
        {first}
      </Column>
      <Column gap="lg" isFlexible={isSideBySide}>
        {second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
});
