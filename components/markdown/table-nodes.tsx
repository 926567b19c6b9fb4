import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { RADIUS } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const MAX_COUNTED_TEXT_LENGTH = 40;

function getNodeText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getNodeText).join('');
}

/** A column's share of the width: room for its longest word, and more for longer cells up to a limit. */
export function calculateColumnWeight(table: ASTNode, columnIndex: number): number {
  const cellTexts = table.children
    .flatMap((section) => section.children)
    .map((row) => getNodeText(row.children[columnIndex]));
  const longestWordLength = Math.max(...cellTexts.flatMap((text) => text.split(' ')).map((word) => word.length));
  const longestCellLength = Math.max(...cellTexts.map((text) => text.length));
  return 2 + longestWordLength + Math.min(longestCellLength, MAX_COUNTED_TEXT_LENGTH) / 3;
}

export function TableFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.table, { borderColor: usePalette().outline }]}>{children}</View>;
}

export function TableRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.row,
        isHeader ? { backgroundColor: palette.goldTint } : { borderTopWidth: 1, borderColor: palette.outline },
      ]}
    >
      {children}
    </View>
  );
}

export function TableCell({ weight, children }: { weight: number; children: ReactNode }): ReactElement {
  return <View style={[styles.cell, { flex: weight }]}>{children}</View>;
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  row: { flexDirection: 'row', paddingHorizontal: 4 },
  cell: { minWidth: 0, paddingHorizontal: 5, paddingVertical: 7 },
});
