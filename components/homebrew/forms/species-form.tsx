import type { ReactElement } from 'react';

import { FeatureListField } from '@/components/homebrew/fields/feature-list-field';
import { FormMultiChips } from '@/components/homebrew/fields/form-controls';
import { FormSection } from '@/components/homebrew/fields/form-section';
import { createCapitalizedOptions } from '@/components/homebrew/fields/options';
import { formatFeet, StepperRow } from '@/components/homebrew/fields/stepper-row';
import { NameField, SummaryField } from '@/components/homebrew/fields/text-fields';
import { Card } from '@/components/ui/card';
import { SIZES } from '@/constants/game';
import { useFormField } from '@/hooks/homebrew/use-form-field';

const SIZE_OPTIONS = createCapitalizedOptions(SIZES);

export function SpeciesForm(): ReactElement {
  const [speed, setSpeed] = useFormField<number>('speed');
  const [darkvision, setDarkvision] = useFormField<number>('darkvision');
  return (
    <>
      <NameField />
      <SummaryField />
      <FormMultiChips path="size" label="Size" hint="With several, the player picks one." options={SIZE_OPTIONS} />
      <Card>
        <StepperRow
          label="Speed"
          value={speed}
          min={0}
          max={120}
          step={5}
          formatValue={formatFeet}
          onChange={setSpeed}
        />
        <StepperRow
          label="Darkvision"
          value={darkvision}
          min={0}
          max={300}
          step={30}
          formatValue={(feet) => (feet === 0 ? 'None' : formatFeet(feet))}
          onChange={setDarkvision}
        />
      </Card>
      <FormSection title="Traits" hint="A name and a line of text are enough. Add benefits for Play to do the math.">
        <FeatureListField path="traits" noun="trait" />
      </FormSection>
    </>
  );
}
