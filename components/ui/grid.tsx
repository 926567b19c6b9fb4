import chunk from 'lodash/chunk';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Staggered } from '@/components/ui/staggered';
import { SPACING } from '@/constants/theme';

interface GridProps {
  columnCount: number;
  gap?: keyof typeof SPACING;
  /** Mounts the rows one after another, for a grid that is taller than the window. */
  isStaggered?: boolean;
  children: ReactNode;
}

/** Equal columns for a short list. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount, gap = 'md', isStaggered, children }: GridProps): ReactElement {
  const gapStyle = { gap: SPACING[gap] };
  const rows = chunk(Children.toArray(children), columnCount).map((cells, rowIndex) => (
    <View key={rowIndex} style={[styles.row, gapStyle]}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={styles.cell}>
          {cells[columnIndex]}
        </View>
      ))}
    </View>
  ));
  return <View style={gapStyle}>{isStaggered ? <Staggered>{rows}</Staggered> : rows}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0 },
});
