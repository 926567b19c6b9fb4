import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { BuildSection } from '@/components/sheet/build-section';
import { ColumnPair } from '@/components/sheet/column-pair';
import { FeatureSection } from '@/components/sheet/feature-section';
import { ProficiencySection } from '@/components/sheet/proficiency-section';
import type { SheetTabProps } from '@/components/sheet/tab-props';
import { Deferred } from '@/components/ui/deferred';

export function FeaturesTab({ view, width }: SheetTabProps): ReactElement {
  const featuresByKind = groupBy(view.sheet.features, 'kind');
  return (
    <ColumnPair
      width={width}
      first={
        <>
          <FeatureSection title="Class features" features={featuresByKind.class} />
          <FeatureSection title="Invocations" features={featuresByKind.invocation} />
          <FeatureSection title="Feats" features={featuresByKind.feat} />
        </>
      }
      second={
        <Deferred>
          <FeatureSection title="Species traits" features={featuresByKind.species} />
          <ProficiencySection sheet={view.sheet} />
          <BuildSection view={view} />
        </Deferred>
      }
    />
  );
}
