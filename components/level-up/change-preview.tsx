import type { ReactElement } from 'react';

import { getItemIcon } from '@/components/choices/choice-format';
import { listSelectionChanges } from '@/components/level-up/selection-changes';
import { ValueChanges } from '@/components/level-up/value-changes';
import { FeatureSection } from '@/components/sheet/feature-section';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useContentIndex } from '@/hooks/builder/use-content-index';
import { compareSheets } from '@/rules';
import type { Sheet } from '@/types/sheet';

interface ChangePreviewProps {
  before: Sheet;
  after: Sheet;
}

/** Everything that differs between two sheets. */
export function ChangePreview({ before, after }: ChangePreviewProps): ReactElement {
  const comparison = compareSheets(before, after);
  const { changedValues, gainedFeatures, gainedNames, lostFeatures, lostNames, openedItems, newWarnings } = comparison;
  const selectionChanges = listSelectionChanges(before, after, useContentIndex());
  if ([selectionChanges, ...Object.values(comparison)].every((entries) => entries.length === 0)) {
    return <Notice icon="equal" tone="neutral" title="No number or feature on your sheet changes." />;
  }
  return (
    <>
      {newWarnings.map((warning) => (
        <Notice key={warning} icon="alert-outline" tone="danger" title={warning} />
      ))}
      {selectionChanges.length > 0 && (
        <Section title="Choices">
          <RowGroup>
            {selectionChanges.map(({ id, name, description }) => (
              <ListRow key={id} title={name} subtitle={description} />
            ))}
          </RowGroup>
        </Section>
      )}
      {changedValues.length > 0 && (
        <Section title="Before and after">
          <ValueChanges changes={changedValues} />
        </Section>
      )}
      <FeatureSection title="You gain" features={gainedFeatures} otherNames={gainedNames} />
      <FeatureSection title="You lose" features={lostFeatures} otherNames={lostNames} />
      {openedItems.length > 0 && (
        <Section title="To choose next">
          <RowGroup>
            {openedItems.map((item) => (
              <ListRow key={item.id} icon={getItemIcon(item, after)} title={item.title} subtitle={item.detail} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
