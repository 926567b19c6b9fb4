import countBy from 'lodash/countBy';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { AppChip } from '@/components/ui/app-chip';
import { SPACING } from '@/constants/theme';
import { HOMEBREW_KINDS } from '@/rules/homebrew/kinds';
import type { HomebrewKind, HomebrewRecord } from '@/types/record';

interface KindFilterBarProps {
  records: HomebrewRecord[];
  selectedKind?: HomebrewKind;
  onChange: (kind?: HomebrewKind) => void;
}

export function KindFilterBar({ records, selectedKind, onChange }: KindFilterBarProps): ReactElement {
  const counts = countBy(records, 'kind');
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <AppChip label="All" isSelected={selectedKind === undefined} onPress={() => onChange(undefined)} />
        {HOMEBREW_KINDS.map((kind) => (
          <AppChip
            key={kind}
            label={[KIND_LABELS[kind].plural, counts[kind]].filter(Boolean).join(' · ')}
            isSelected={kind === selectedKind}
            onPress={() => onChange(kind)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
