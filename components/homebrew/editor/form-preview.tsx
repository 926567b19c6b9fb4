import { type ReactElement, useDeferredValue } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { EntryPreview } from '@/components/homebrew/library/entry-preview';
import { type HomebrewEntry, tagEntry } from '@/rules/homebrew/kinds';
import { prepareEntry } from '@/rules/homebrew/prepare-entry';
import type { HomebrewKind } from '@/types/record';

interface FormPreviewProps {
  kind: HomebrewKind;
  /** Passed in because the form's context does not reach inside a sheet. */
  control: Control<HomebrewEntry>;
}

/** The entry as it would be saved. It may trail the form by a render, so that typing is never held up. */
export function FormPreview({ kind, control }: FormPreviewProps): ReactElement {
  const entry = useDeferredValue(useWatch({ control }) as HomebrewEntry);
  return <EntryPreview taggedEntry={tagEntry(kind, prepareEntry(tagEntry(kind, entry)))} />;
}
