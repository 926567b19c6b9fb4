import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldError } from '@/components/homebrew/fields/field-frame';
import { AppButton } from '@/components/ui/app-button';
import { useEditorSession } from '@/hooks/homebrew/use-editor-session';
import { listErrorMessages } from '@/hooks/homebrew/use-form-field';
import { formatCount } from '@/utils/format';

/** The Save button. After a refused save it sums up the errors, whose fields may be scrolled out of view. */
export function SaveBar(): ReactElement {
  const { kind, save } = useEditorSession();
  const { errors, isSubmitted } = useFormState();
  const messages = listErrorMessages(errors);
  const summary =
    messages.length === 1
      ? messages[0]
      : `${messages[0]} ${formatCount(messages.length - 1, 'more field is', 'more fields are')} marked.`;
  return (
    <>
      {isSubmitted && messages.length > 0 && (
        <FieldError message={`Not saved yet. ${summary}`} maxFontSizeMultiplier={1.4} />
      )}
      <AppButton label={`Save ${kind}`} onPress={save} />
    </>
  );
}
