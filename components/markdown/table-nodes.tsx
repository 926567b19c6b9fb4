import sumBy from 'lodash/sumBy';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';

import { RADIUS } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePalette } from '@/hooks/use-palette';

const MAX_COUNTED_TEXT_LENGTH = 40;
const MAX_COUNTED_WORD_LENGTH = 16;
/** The average width of a letter in a cell, in points, at a font scale of 1. */
const LETTER_WIDTH = 8;
const CELL_PADDING = 4;

interface ColumnSize {
  /** The column's share of the table's width. */
  flex: number;
  minWidth: number;
}

const ColumnSizesContext = createContext<ColumnSize[]>([]);

function getNodeText(node: ASTNode): string {
  return node.type === 'text' ? node.content : node.children.map(getNodeText).join('');
}

/** A column has room for its longest word, and more for longer cells up to a limit. */
function calculateColumnSize(table: ASTNode, columnIndex: number, fontScale: number): ColumnSize {
  const cellTexts = table.children
    .flatMap((section) => section.children)
    .map((row) => getNodeText(row.children[columnIndex]));
  const longestWordLength = Math.max(...cellTexts.flatMap((text) => text.split(' ')).map((word) => word.length));
  const longestCellLength = Math.max(...cellTexts.map((text) => text.length));
  return {
    flex: 2 + longestWordLength + Math.min(longestCellLength, MAX_COUNTED_TEXT_LENGTH) / 3,
    minWidth: (Math.min(longestWordLength, MAX_COUNTED_WORD_LENGTH) * LETTER_WIDTH + 2 * CELL_PADDING) * fontScale,
  };
}

export function TableFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={[styles.table, { borderColor: usePalette().outline }]}>{children}</View>;
}

/** Scrolls sideways when the columns' minimum widths exceed the available width. */
export function MarkdownTable({ table, children }: { table: ASTNode; children: ReactNode }): ReactElement {
  const { fontScale } = useLayout();
  const [headerRow] = table.children[0].children;
  const columnSizes = headerRow.children.map((_, index) => calculateColumnSize(table, index, fontScale));
  const minWidth = sumBy(columnSizes, 'minWidth') + 2 * CELL_PADDING;
  return (
    <TableFrame>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={[styles.rows, { minWidth }]}>
        <ColumnSizesContext value={columnSizes}>{children}</ColumnSizesContext>
      </ScrollView>
    </TableFrame>
  );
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

interface MarkdownTableCellProps {
  columnIndex: number;
  children: ReactNode;
}

export function MarkdownTableCell({ columnIndex, children }: MarkdownTableCellProps): ReactElement {
  return <View style={[styles.cell, use(ColumnSizesContext)[columnIndex]]}>{children}</View>;
}

const styles = StyleSheet.create({
  table: { borderWidth: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
  rows: { flexDirection: 'column', width: '100%' },
  row: { flexDirection: 'row', paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 7 },
});
