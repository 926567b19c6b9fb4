import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { EntryActions } from '@/components/homebrew/library/entry-actions';
import { EntryPage } from '@/components/homebrew/library/entry-page';
import { ScrollColumn } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import type { HomebrewRecord } from '@/types/record';

/** The selected entry beside the list, in a wide window. The key resets its scroll position and closes its dialog. */
export function EntryPane({ record }: { record: HomebrewRecord }): ReactElement {
  return (
    <View key={record.id} style={styles.pane}>
      <ScrollColumn>
        <EntryPage record={record} />
      </ScrollColumn>
      <Divider />
      <View style={styles.actions}>
        <EntryActions record={record} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, paddingTop: SPACING.sm },
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
