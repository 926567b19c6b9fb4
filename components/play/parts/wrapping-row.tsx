import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const MIN_TEXT_WIDTH = 110;

/** A `ListRow` whose accessory moves to a line of its own when it would leave the text too little room. */
export function WrappingRow({ accessory, ...rowProps }: ListRowProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <ListRow {...rowProps} />
      </View>
      <View style={styles.accessory}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1 },
  accessory: { paddingRight: SPACING.sm, paddingVertical: SPACING.xs },
});
