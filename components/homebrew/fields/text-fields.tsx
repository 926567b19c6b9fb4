import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { useFieldError, useFormField } from '@/hooks/homebrew/use-form-field';
import { MAX_LENGTHS } from '@/rules/homebrew/limits';

/** The share of the limit from which the count replaces the hint. */
const COUNT_THRESHOLD = 0.8;

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'maxLength'> {
  path: string;
  limit: keyof typeof MAX_LENGTHS;
}

/** A text field of the enclosing form. Text past the limit is kept and reported, so that a paste is never cut. */
export function FormTextField({ path, limit, hint, ...textFieldProps }: FormTextFieldProps): ReactElement {
  const [storedText, setText] = useFormField<string | undefined>(path);
  const error = useFieldError(path);
  const text = storedText ?? '';
  const maxLength = MAX_LENGTHS[limit];
  const isNearLimit = text.length >= maxLength * COUNT_THRESHOLD;
  return (
    <TextField
      {...textFieldProps}
      value={text}
      onChangeText={setText}
      error={error}
      hint={isNearLimit ? `${text.length} of ${maxLength} characters` : hint}
    />
  );
}

export function NameField({ path = 'name', label = 'Name' }: { path?: string; label?: string }): ReactElement {
  const hint = `Up to ${MAX_LENGTHS.name} characters`;
  return <FormTextField path={path} label={label} limit="name" hint={hint} autoCapitalize="words" />;
}

export function SummaryField(): ReactElement {
  return (
    <FormTextField
      path="summary"
      label="Summary"
      limit="sentence"
      hint="Optional. One line for the builder's list."
      multiline
      submitBehavior="blurAndSubmit"
      contentStyle={styles.summary}
    />
  );
}

interface WholeNumberFieldProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
}

export function WholeNumberField({ label, value, onChange }: WholeNumberFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      placeholder="0"
      inputMode="numeric"
      maxLength={6}
      value={value === 0 ? '' : String(value)}
      onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
    />
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 68, paddingTop: SPACING.md, paddingBottom: SPACING.md },
});
