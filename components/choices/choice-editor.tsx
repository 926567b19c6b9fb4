import type { ReactElement } from 'react';

import type { ChoiceEditorProps } from '@/components/builder/editor-props';
import { AbilityIncreaseList } from '@/components/choices/ability-increase-list';
import { findOwningFeature } from '@/components/choices/choice-format';
import { ChoiceOptionList } from '@/components/choices/choice-option-list';
import { SpellChoiceList } from '@/components/choices/spell-choice-list';
import { FeatureRow } from '@/components/options/feature-row';
import { RowGroup } from '@/components/ui/row-group';
import { ScrollColumn } from '@/components/ui/screen';

/** The body of a screen that edits one choice of any kind. */
export function ChoiceEditor(props: ChoiceEditorProps): ReactElement {
  const { sheet, choice } = props;
  const { kind } = choice.definition;
  if (kind === 'spell') return <SpellChoiceList {...props} />;
  const feature = findOwningFeature(sheet, choice);
  return (
    <ScrollColumn>
      {feature && (
        <RowGroup>
          <FeatureRow feature={{ name: `How ${feature.name} works`, text: feature.text }} />
        </RowGroup>
      )}
      {kind === 'abilityIncrease' ? <AbilityIncreaseList {...props} /> : <ChoiceOptionList {...props} />}
    </ScrollColumn>
  );
}
