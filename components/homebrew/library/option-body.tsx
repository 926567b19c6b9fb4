import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatEntryKind } from '@/components/homebrew/kind-labels';
import { BenefitLines } from '@/components/homebrew/library/benefit-lines';
import { RulesText } from '@/components/markdown/rules-text';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { HexagonBadge } from '@/components/ui/hexagon-badge';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import { listEntryFacts } from '@/rules/homebrew/describe-entry';
import { listFeatures, type TaggedEntry } from '@/rules/homebrew/kinds';
import { listAvailableResources } from '@/rules/homebrew/resources';
import { selectContent } from '@/store/content';

/** Everything about a subclass, background, feat or species but its name and its picture. */
export function OptionBody({ taggedEntry }: { taggedEntry: Exclude<TaggedEntry, { kind: 'spell' }> }): ReactElement {
  const index = getContentIndex(useAppSelector(selectContent));
  const context = { index, resources: listAvailableResources(taggedEntry, index) };
  const { kind, entry } = taggedEntry;
  const facts = listEntryFacts(taggedEntry, index).filter(([, value]) => value);
  return (
    <Column gap="md">
      <Row isWrapping>
        <AppText variant="strong" style={styles.wrappingTitle}>
          {formatEntryKind(taggedEntry)}
        </AppText>
        <Tag label="Homebrew" />
      </Row>
      {entry.summary ? <AppText color="secondaryText">{entry.summary}</AppText> : null}
      {facts.length > 0 && (
        <Card style={styles.card}>
          {facts.map(([label, value], factIndex) => (
            <Column key={factIndex}>
              <AppText variant="label" color="secondaryText">
                {label}
              </AppText>
              <AppText variant="strong">{value}</AppText>
            </Column>
          ))}
        </Card>
      )}
      {'text' in entry && entry.text ? <RulesText markdown={entry.text} /> : null}
      {kind === 'feat' && <BenefitLines benefits={entry} context={context} />}
      {sortBy(listFeatures(taggedEntry), 'level').map((feature) => (
        <Card key={feature.id} style={styles.card}>
          <Row isWrapping>
            <AppText variant="heading" color="goldText" role="heading" style={styles.wrappingTitle}>
              {feature.name || 'Unnamed'}
            </AppText>
            <Row>
              <AppText variant="label" color="secondaryText" maxFontSizeMultiplier={1.4}>
                Level
              </AppText>
              <HexagonBadge text={String(feature.level)} width={40} />
            </Row>
          </Row>
          {feature.text ? <RulesText markdown={feature.text} /> : null}
          <BenefitLines benefits={feature} context={context} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
  card: { gap: SPACING.md },
});
