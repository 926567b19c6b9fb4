import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { formatEntryKind } from '@/components/homebrew/kind-labels';
import { EntryArt } from '@/components/homebrew/library/entry-art';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { HomebrewRecord } from '@/types/record';
import { formatSpellClasses } from '@/utils/spell-format';

/** The narrowest screen, for each unit of text scale, on which the picture leaves room for a name. */
const MIN_WIDTH_WITH_ART = 190;

interface EntryRowProps {
  record: HomebrewRecord;
  isSelected: boolean;
  onPress: (homebrewId: string) => void;
}

export function EntryRow({ record, isSelected, onPress }: EntryRowProps): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  const kindLabel = formatEntryKind(record);
  const detail = record.kind === 'spell' ? formatSpellClasses(record.entry) : record.entry.summary;
  return (
    <Card
      aria-label={`${record.entry.name}, ${kindLabel}`}
      isHighlighted={isSelected}
      onPress={() => onPress(record.id)}
      style={styles.card}
    >
      {contentWidth >= MIN_WIDTH_WITH_ART * fontScale && <EntryArt taggedEntry={record} style={styles.art} />}
      <Column isFlexible>
        <AppText variant="strong">{record.entry.name}</AppText>
        <AppText variant="caption" color="goldText">
          {kindLabel}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </Column>
      <Icon name="chevron-right" color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm, marginBottom: SPACING.sm },
  art: { width: 60, height: 60, borderRadius: 8 },
});
