import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FavoriteToggle } from '@/components/favorites/favorite-toggle';
import { RuleBody } from '@/components/glossary/rule-body';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useGlossaryEntry } from '@/hooks/use-content';

interface RuleCardProps {
  entryId: string;
  /** For a list of one category, which its screen already names. */
  hidesCategory?: boolean;
}

export function RuleCard({ entryId, hidesCategory }: RuleCardProps): ReactElement | null {
  const entry = useGlossaryEntry(entryId);
  if (!entry) return null;
  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column isFlexible>
          {!hidesCategory && (
            <AppText variant="label" color="goldText" maxFontSizeMultiplier={1.5}>
              Rule · {entry.category}
            </AppText>
          )}
          <AppText variant="heading" role="heading" style={styles.title}>
            {entry.title}
          </AppText>
        </Column>
        <FavoriteToggle kind="glossary" refId={entry.id} name={entry.title} />
      </Row>
      <RuleBody entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  header: { marginRight: -SPACING.sm },
  title: { fontSize: 19, lineHeight: 26 },
});
