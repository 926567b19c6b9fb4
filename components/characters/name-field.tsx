import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { MAX_CHARACTER_NAME_LENGTH } from '@/constants/game';

/** `maxLength` counts UTF-16 code units, and a code point takes up to two. `findNameProblem` has the exact limit. */
const MAX_INPUT_LENGTH = 2 * MAX_CHARACTER_NAME_LENGTH;

export function NameField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Name"
      placeholder="What are you called?"
      maxLength={MAX_INPUT_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      {...props}
    />
  );
}
