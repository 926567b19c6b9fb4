import type { ReactElement } from 'react';

import { BenefitsSection } from '@/components/homebrew/benefits/benefits-section';
import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { FormChips, FormSwitch } from '@/components/homebrew/fields/form-controls';
import { FormSection } from '@/components/homebrew/fields/form-section';
import { MarkdownField } from '@/components/homebrew/fields/markdown-field';
import { ABILITY_OPTIONS, createOptions } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { NameField, SummaryField } from '@/components/homebrew/fields/text-fields';
import { RowGroup } from '@/components/ui/row-group';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { FEAT_CATEGORY_NAMES } from '@/constants/labels';
import { useFormField } from '@/hooks/homebrew/use-form-field';
import type { Requirements } from '@/types/character-option';

const DEFAULT_REQUIRED_SCORE = 13;
const CATEGORY_OPTIONS = createOptions(FEAT_CATEGORY_NAMES);
const FEATURE_OPTIONS = [
  { value: undefined, label: 'None' },
  ...['Spellcasting', 'Fighting Style'].map((name) => ({ value: name, label: name })),
];

function RequirementFields(): ReactElement {
  const [requirements, setRequirements] = useFormField<Requirements | undefined>('requirements');
  const { minLevel = 1, ability, featureName } = requirements ?? {};
  const applyChanges = (changes: Requirements): void => setRequirements({ ...requirements, ...changes });
  const score = ability?.score ?? DEFAULT_REQUIRED_SCORE;
  return (
    <>
      <StepperRow
        label="Lowest level"
        value={minLevel}
        min={1}
        max={MAX_CHARACTER_LEVEL}
        onChange={(level) => applyChanges({ minLevel: level > 1 ? level : undefined })}
      />
      <MultiDropdownField
        label="Ability"
        hint="With several, a high score in one is enough."
        placeholder="No ability needed"
        options={ABILITY_OPTIONS}
        values={ability?.abilities ?? []}
        onChange={(abilities) => applyChanges({ ability: abilities.length > 0 ? { abilities, score } : undefined })}
      />
      {ability && (
        <StepperRow
          label="Lowest score"
          value={score}
          min={1}
          max={20}
          onChange={(nextScore) => applyChanges({ ability: { ...ability, score: nextScore } })}
        />
      )}
      <SingleChipField
        label="Class feature"
        options={FEATURE_OPTIONS}
        value={featureName}
        onChange={(name) => applyChanges({ featureName: name })}
      />
    </>
  );
}

export function FeatForm(): ReactElement {
  return (
    <>
      <NameField />
      <FormChips path="category" label="Category" options={CATEGORY_OPTIONS} />
      <MarkdownField path="text" label="What it does" />
      <SummaryField />
      <BenefitsSection path="" />
      <FormSection title="Prerequisites">
        <RequirementFields />
        <RowGroup>
          <FormSwitch path="isRepeatable" title="Repeatable" subtitle="A character can take it more than once." />
        </RowGroup>
      </FormSection>
    </>
  );
}
