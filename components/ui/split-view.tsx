import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';

interface SplitViewProps {
  listWidth: number;
  /** Omit it in a narrow window. The list stays mounted either way, so rotation keeps its state. */
  detail?: ReactNode;
  children: ReactNode;
}

export function SplitView({ listWidth, detail, children }: SplitViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={detail ? { width: listWidth } : styles.fill}>{children}</View>
      {detail ? <View style={[styles.fill, styles.detail, { borderColor: palette.outline }]}>{detail}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
  detail: { borderLeftWidth: 1 },
});
