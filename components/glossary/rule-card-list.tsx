import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RuleCard } from '@/components/glossary/rule-card';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import type { GlossaryEntry } from '@/types/glossary';

interface RuleCardListProps {
  entries: GlossaryEntry[];
  hidesCategory?: boolean;
}

export function RuleCardList({ entries, hidesCategory }: RuleCardListProps): ReactElement {
  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.id}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => (
        <View style={styles.item}>
          <RuleCard entryId={item.id} hidesCategory={hidesCategory} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm },
  item: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
