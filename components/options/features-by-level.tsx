import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { FeatureRow } from '@/components/options/feature-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { FeatureDef } from '@/types/feature';

interface FeaturesByLevelProps {
  features: FeatureDef[];
  /** Shows the rules of the lowest level at once. */
  expandsFirstLevel?: boolean;
}

export function FeaturesByLevel({ features, expandsFirstLevel = false }: FeaturesByLevelProps): ReactElement {
  return (
    <>
      {Object.entries(groupBy(features, 'level')).map(([level, levelFeatures], groupIndex) => (
        <Section key={level} title={`Level ${level}`}>
          <RowGroup>
            {levelFeatures.map((feature) => (
              <FeatureRow
                key={feature.id}
                feature={feature}
                isInitiallyExpanded={expandsFirstLevel && groupIndex === 0}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}
