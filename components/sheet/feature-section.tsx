import type { ReactElement } from 'react';

import { FeatureRow } from '@/components/options/feature-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import type { SheetFeature } from '@/types/sheet';

interface FeatureSectionProps {
  title: string;
  features?: SheetFeature[];
  /** Benefits without rules text, such as proficiencies. They share the last row. */
  otherNames?: string[];
}

/** Features that expand to their rules. Renders nothing without any. */
export function FeatureSection({ title, features = [], otherNames = [] }: FeatureSectionProps): ReactElement | null {
  if (features.length === 0 && otherNames.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {features.map((feature) => (
          <FeatureRow key={feature.id} feature={feature} subtitle={feature.sourceLabel} />
        ))}
        {otherNames.length > 0 && <ListRow title={otherNames.join(', ')} subtitle="Other benefits" />}
      </RowGroup>
    </Section>
  );
}
