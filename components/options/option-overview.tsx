import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatOptionCaption, getEmblemId, type TaggedOption } from '@/components/options/option-entries';
import { listOptionFacts } from '@/components/options/option-facts';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Emblem } from '@/components/ui/emblem';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { RADIUS, SPACING } from '@/constants/theme';
import { useContentIndex } from '@/hooks/builder/use-content-index';

/** An option's emblem, name, summary and key facts. */
export function OptionOverview({ option }: { option: TaggedOption }): ReactElement {
  const index = useContentIndex();
  const { name, summary, source } = option.entry;
  const facts = listOptionFacts(option, index).filter(({ value }) => value !== '');
  return (
    <>
      <Row gap="lg">
        <Emblem id={getEmblemId(option)} style={styles.emblem} />
        <Column isFlexible gap="xs">
          <AppText variant="label" color="goldText">
            {formatOptionCaption(option, index)}
          </AppText>
          <AppText variant={name.length > 10 ? 'title' : 'display'} role="heading">
            {name}
          </AppText>
          {source === 'homebrew' && (
            <Row>
              <Tag label="Homebrew" />
            </Row>
          )}
        </Column>
      </Row>
      {summary ? <AppText variant="rules">{summary}</AppText> : null}
      {facts.length > 0 && (
        <Card style={styles.facts}>
          {facts.map(({ icon, label, value }) => (
            <Row key={label} accessible gap="md">
              <Icon name={icon} size={20} />
              <Column isFlexible>
                <AppText variant="label" color="secondaryText">
                  {label}
                </AppText>
                <AppText>{value}</AppText>
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { width: 104, height: 104, borderRadius: RADIUS.card },
  facts: { gap: SPACING.md },
});
