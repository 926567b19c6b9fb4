import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldError } from '@/components/homebrew/fields/field-frame';
import { AppButton } from '@/components/ui/app-button';
import { useEditorSession } from '@/hooks/homebrew/use-editor-session';
import { findFirstMessage } from '@/hooks/homebrew/use-form-field';

/** The Save button. After a refused save it repeats the first error, whose field may be scrolled out of view. */
export function SaveBar(): ReactElement {
  const { kind, save } = useEditorSession();
  const { errors, isSubmitted } = useFormState();
  const message = findFirstMessage(errors);
  return (
    <>
      {isSubmitted && message && <FieldError message={`Not saved yet. ${message}`} />}
      <AppButton label={`Save ${kind}`} onPress={save} />
    </>
  );
}
