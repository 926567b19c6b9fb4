import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { FeatureListField } from '@/components/homebrew/fields/feature-list-field';
import { FormSection } from '@/components/homebrew/fields/form-section';
import { CASTER_CLASS_OPTIONS, CLASS_OPTIONS } from '@/components/homebrew/fields/options';
import { NameField, SummaryField } from '@/components/homebrew/fields/text-fields';
import { AlwaysPreparedList } from '@/components/homebrew/forms/always-prepared-list';
import { ThirdCastingFields } from '@/components/homebrew/forms/third-casting-fields';
import { useFieldError, useFormField, useSetFormValue } from '@/hooks/homebrew/use-form-field';
import { changeFeatureClass } from '@/rules/homebrew/change-class';
import type { Subclass } from '@/types/character-option';

function isCasterClass(classId: string): boolean {
  return CASTER_CLASS_OPTIONS.some(({ value }) => value === classId);
}

export function SubclassForm(): ReactElement {
  const { getValues } = useFormContext<Subclass>();
  const setFormValue = useSetFormValue();
  const [classId, setClassId] = useFormField<string>('classId');
  const classError = useFieldError('classId');

  function changeClass(nextClassId: string): void {
    setClassId(nextClassId);
    setFormValue('features', changeFeatureClass(getValues('features'), classId, nextClassId));
    if (isCasterClass(nextClassId)) setFormValue('spellcasting', undefined);
  }

  return (
    <>
      <NameField />
      <SingleChipField
        label="Class"
        options={CLASS_OPTIONS}
        value={classId}
        error={classError}
        onChange={changeClass}
      />
      <SummaryField />
      <FormSection title="Features" hint="A name and a line of text are enough. Add benefits for Play to do the math.">
        <FeatureListField path="features" noun="feature" />
      </FormSection>
      <FormSection title="Spells">
        {!isCasterClass(classId) && <ThirdCastingFields />}
        <AlwaysPreparedList />
      </FormSection>
    </>
  );
}
