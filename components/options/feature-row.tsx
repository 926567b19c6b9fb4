import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { RulesText } from '@/components/markdown/rules-text';
import { AppText } from '@/components/ui/app-text';
import { DisclosureRow } from '@/components/ui/disclosure-row';
import { Column } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import type { FeatureDef } from '@/types/feature';

interface FeatureRowProps {
  feature: Pick<FeatureDef, 'name' | 'text' | 'choices'>;
  subtitle?: string;
  isInitiallyExpanded?: boolean;
}

/** A feature's name, which expands to its rules and those of the options that it offers. */
export function FeatureRow({ feature, subtitle, isInitiallyExpanded = false }: FeatureRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const options = (feature.choices ?? []).flatMap((choice) => (choice.kind === 'option' ? choice.options : []));
  return (
    <Column>
      <DisclosureRow
        title={feature.name}
        subtitle={subtitle}
        aria-label={subtitle ? `${feature.name}, ${subtitle}` : feature.name}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && (
        <Column gap="md" style={styles.body}>
          <RulesText markdown={feature.text} />
          {options.map(({ id, name, text }) =>
            text ? (
              <Column key={id}>
                <AppText variant="strong" color="goldText">
                  {name}
                </AppText>
                <RulesText markdown={text} />
              </Column>
            ) : null,
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
