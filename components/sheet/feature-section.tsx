import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RulesText } from '@/components/markdown/rules-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { SheetFeature } from '@/types/sheet';

function FeatureRow({ feature: { name, sourceLabel, text } }: { feature: SheetFeature }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column>
      <ListRow
        title={name}
        subtitle={sourceLabel}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondaryText" />}
        aria-label={`${name}, ${sourceLabel}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column style={styles.text}>
          <RulesText markdown={text} />
        </Column>
      )}
    </Column>
  );
}

interface FeatureSectionProps {
  title: string;
  features: SheetFeature[];
}

/** Features that expand to their rules. Renders nothing without any. */
export function FeatureSection({ title, features }: FeatureSectionProps): ReactElement | null {
  if (features.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {features.map((feature) => (
          <FeatureRow key={feature.id} feature={feature} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
