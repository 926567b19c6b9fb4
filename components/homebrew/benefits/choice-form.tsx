import type { ReactElement } from 'react';

import { SpellChoiceFields } from '@/components/homebrew/benefits/spell-choice-fields';
import { AmountField } from '@/components/homebrew/fields/amount-field';
import type { ItemFormProps } from '@/components/homebrew/fields/card-list-field';
import { MultiChipField } from '@/components/homebrew/fields/chip-fields';
import { MultiDropdownField } from '@/components/homebrew/fields/dropdown-fields';
import { FeatureListField } from '@/components/homebrew/fields/feature-list-field';
import { FieldFrame } from '@/components/homebrew/fields/field-frame';
import { ABILITY_OPTIONS, createOptions, PROFICIENCY_OPTIONS } from '@/components/homebrew/fields/options';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { NameField } from '@/components/homebrew/fields/text-fields';
import { FEAT_CATEGORY_NAMES } from '@/constants/labels';
import { joinPath, useFieldError } from '@/hooks/homebrew/use-form-field';
import type { ChoiceDef } from '@/types/feature';

const CATEGORY_OPTIONS = createOptions(FEAT_CATEGORY_NAMES);

function CandidateFields({ path, item, onChange }: ItemFormProps<ChoiceDef>): ReactElement | null {
  const error = useFieldError(joinPath(path, item.kind === 'proficiency' ? 'targets' : 'abilities'));
  switch (item.kind) {
    case 'option':
      return (
        <FieldFrame label="Options">
          <FeatureListField path={joinPath(path, 'options')} noun="option" />
        </FieldFrame>
      );
    case 'proficiency':
      return (
        <MultiDropdownField
          label="Pick from"
          options={PROFICIENCY_OPTIONS}
          values={item.targets}
          error={error}
          onChange={(targets) => onChange({ ...item, targets })}
        />
      );
    case 'abilityIncrease':
      return (
        <>
          <MultiChipField
            label="Pick from"
            hint="Each pick gives +1."
            options={ABILITY_OPTIONS}
            values={item.abilities}
            error={error}
            onChange={(abilities) => onChange({ ...item, abilities })}
          />
          <StepperRow
            label="Picks per ability"
            value={item.maxPerAbility}
            min={1}
            max={10}
            onChange={(maxPerAbility) => onChange({ ...item, maxPerAbility })}
          />
          <StepperRow
            label="Highest score"
            value={item.cap}
            min={1}
            max={30}
            onChange={(cap) => onChange({ ...item, cap })}
          />
        </>
      );
    case 'feat':
      return (
        <MultiChipField
          label="Pick from"
          hint="With none selected, any feat that the character qualifies for."
          options={CATEGORY_OPTIONS}
          values={item.categories ?? []}
          onChange={(categories) => onChange({ ...item, categories: categories.length > 0 ? categories : undefined })}
        />
      );
    case 'spell':
      return <SpellChoiceFields path={path} item={item} onChange={onChange} />;
    default:
      return null;
  }
}

export function ChoiceForm(props: ItemFormProps<ChoiceDef>): ReactElement {
  const { path, item, onChange } = props;
  return (
    <>
      <NameField path={joinPath(path, 'name')} label="Name of the choice" />
      <AmountField label="Picks" scale="count" amount={item.count} onChange={(count) => onChange({ ...item, count })} />
      <CandidateFields {...props} />
    </>
  );
}
