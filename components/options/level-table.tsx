import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TableFrame, TableRow } from '@/components/markdown/table-nodes';
import { type ColumnGroup, EMPTY_CELL, type LevelColumn, TABLE_LEVELS } from '@/components/options/level-columns';
import { AppText } from '@/components/ui/app-text';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';

const MAX_FONT_SCALE = 1.3;
const LEVEL_COLUMN: LevelColumn = { name: 'Level', cells: TABLE_LEVELS.map(String) };

interface CellProps {
  column: LevelColumn;
  /** Absent in the header. */
  level?: number;
}

function Cell({ column, level }: CellProps): ReactElement {
  const text = level === undefined ? column.name : column.cells[level - 1];
  const isLevel = column === LEVEL_COLUMN;
  const bodyColor = text === EMPTY_CELL ? 'secondaryText' : 'text';
  return (
    <View style={[styles.cell, isLevel ? styles.levelCell : { flex: column.isText ? 4 : 1 }]}>
      <AppText
        variant="caption"
        color={level === undefined || isLevel ? 'goldText' : bodyColor}
        isCentered={!column.isText}
        aria-label={level === undefined ? undefined : `${column.name}: ${text}`}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={column.isText && styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

/** Shows one of `groups` at a time, and only the levels that have an entry. */
export function LevelTable({ groups }: { groups: ColumnGroup[] }): ReactElement | null {
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const group = groups.find(({ label }) => label === selectedLabel) ?? groups.at(0);
  if (!group) return null;
  const levels = TABLE_LEVELS.filter((level) => group.columns.some(({ cells }) => cells[level - 1] !== EMPTY_CELL));

  return (
    <Section title="Level by level">
      {groups.length > 1 && (
        <SegmentedControl
          options={groups.map(({ label }) => ({ value: label, label }))}
          value={group.label}
          onChange={setSelectedLabel}
        />
      )}
      <TableFrame>
        {[undefined, ...levels].map((level) => (
          <TableRow key={level ?? 'header'} isHeader={level === undefined}>
            {[LEVEL_COLUMN, ...group.columns].map((column) => (
              <Cell key={column.name} column={column} level={level} />
            ))}
          </TableRow>
        ))}
      </TableFrame>
    </Section>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: 0, justifyContent: 'center', paddingVertical: 7 },
  levelCell: { width: 48 },
  text: { paddingHorizontal: SPACING.sm },
});
