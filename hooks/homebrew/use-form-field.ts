import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

/** Returns the messages in a tree of react-hook-form errors. */
export function listErrorMessages(errors: unknown): string[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.values(errors).flatMap(listErrorMessages);
}

/** Returns the first error at or below `path`. */
export function useFieldError(path: string): string | undefined {
  const { getFieldState } = useFormContext();
  const formState = useFormState({ name: path });
  return listErrorMessages(getFieldState(path, formState).error).at(0);
}

export function joinPath(parentPath: string, key: string | number): string {
  return parentPath === '' ? String(key) : `${parentPath}.${key}`;
}

/** Returns a function that writes and validates any path of the enclosing form. */
export function useSetFormValue(): (path: string, value: unknown) => void {
  const { setValue } = useFormContext();
  return (path, value) => setValue(path, value, { shouldDirty: true, shouldValidate: true });
}

/**
 * The value at `path` of the enclosing form, and its setter. Unlike `useController`, it can hold `undefined`, and
 * several components can edit a list and its items.
 */
export function useFormField<Value>(path: string): [Value, (value: Value) => void] {
  const value: Value = useWatch({ name: path });
  const setFormValue = useSetFormValue();
  return [value, (nextValue) => setFormValue(path, nextValue)];
}

/** Returns a function that appends `item` to the list at `listPath` without validating it, and returns the item's path. */
export function useAppendItem(): (listPath: string, item: unknown) => string {
  const { getValues, setValue, clearErrors } = useFormContext();
  return (listPath, item) => {
    const items: unknown[] = getValues(listPath) ?? [];
    if (items.length === 0) clearErrors(listPath);
    setValue(listPath, [...items, item], { shouldDirty: true });
    return joinPath(listPath, items.length);
  };
}

/** A `useFormField` that a switch sets to `undefined`. Switching it back on restores the last value, or `initialValue`. */
export function useOptionalFormField<Value>(
  path: string,
  initialValue: Value,
): [Value | undefined, (value: Value) => void, (isEnabled: boolean) => void] {
  const [value, setValue] = useFormField<Value | undefined>(path);
  const [lastValue, setLastValue] = useState(initialValue);

  function setIsEnabled(isEnabled: boolean): void {
    if (value !== undefined) setLastValue(value);
    setValue(isEnabled ? lastValue : undefined);
  }

  return [value, setValue, setIsEnabled];
}
