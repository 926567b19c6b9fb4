import type { ReactElement } from 'react';

import { MultiChipField, SingleChipField } from '@/components/homebrew/fields/chip-fields';
import { DropdownField } from '@/components/homebrew/fields/dropdown-fields';
import type { FieldOption } from '@/components/homebrew/fields/options';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFieldError, useFormField } from '@/hooks/homebrew/use-form-field';

interface FormOptionsProps<Value> {
  /** The path of the value in the enclosing form. */
  path: string;
  label: string;
  hint?: string;
  options: readonly FieldOption<Value>[];
}

export function FormChips<Value>({ path, ...fieldProps }: FormOptionsProps<Value>): ReactElement {
  const [value, setValue] = useFormField<Value>(path);
  const error = useFieldError(path);
  return <SingleChipField {...fieldProps} value={value} error={error} onChange={setValue} />;
}

export function FormMultiChips<Value>({
  path,
  ...fieldProps
}: FormOptionsProps<Value> & { maxCount?: number }): ReactElement {
  const [values, setValues] = useFormField<Value[]>(path);
  const error = useFieldError(path);
  return <MultiChipField {...fieldProps} values={values} error={error} onChange={setValues} />;
}

export function FormDropdown<Value>({ path, ...fieldProps }: FormOptionsProps<Value>): ReactElement {
  const [value, setValue] = useFormField<Value>(path);
  const error = useFieldError(path);
  return <DropdownField {...fieldProps} value={value} error={error} onChange={setValue} />;
}

export function FormSwitch({ path, ...rowProps }: { path: string; title: string; subtitle?: string }): ReactElement {
  const [isOn, setIsOn] = useFormField<boolean | undefined>(path);
  const error = useFieldError(path);
  return <SwitchRow {...rowProps} subtitle={error ?? rowProps.subtitle} isOn={isOn ?? false} onChange={setIsOn} />;
}
