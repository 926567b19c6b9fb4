import type { ReactElement } from 'react';

import type { ChoiceEditorProps } from '@/components/builder/editor-props';
import { TwoColumns } from '@/components/builder/two-columns';
import { AbilityIncreaseList } from '@/components/choices/ability-increase-list';
import { findOwningFeature } from '@/components/choices/choice-format';
import { ChoiceOptionList } from '@/components/choices/choice-option-list';
import { SpellChoiceList } from '@/components/choices/spell-choice-list';
import { FeatureRow } from '@/components/options/feature-row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollColumn } from '@/components/ui/screen';
import { useLayout } from '@/hooks/use-layout';

/** The body of a screen that edits one choice of any kind. */
export function ChoiceEditor(props: ChoiceEditorProps): ReactElement {
  const { sheet, choice } = props;
  const { kind } = choice.definition;
  const { isWide } = useLayout();
  if (kind === 'spell') return <SpellChoiceList {...props} />;

  const feature = findOwningFeature(sheet, choice);
  const rules = feature && (
    <RowGroup>
      <FeatureRow feature={{ name: `Rules: ${feature.name}`, text: feature.text }} isInitiallyExpanded={isWide} />
    </RowGroup>
  );
  const list = kind === 'abilityIncrease' ? <AbilityIncreaseList {...props} /> : <ChoiceOptionList {...props} />;
  return rules ? <TwoColumns primary={rules} secondary={list} /> : <ScrollColumn>{list}</ScrollColumn>;
}
