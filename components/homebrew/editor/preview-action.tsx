import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';

import { FormPreview } from '@/components/homebrew/editor/form-preview';
import { IconAction } from '@/components/ui/icon-action';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useEditorSession } from '@/hooks/homebrew/use-editor-session';
import { useLayout } from '@/hooks/use-layout';
import type { HomebrewEntry } from '@/rules/homebrew/kinds';

/** Opens the preview in a sheet. A wide window shows it beside the form instead. */
export function PreviewAction(): ReactElement | null {
  const { kind } = useEditorSession();
  const { control } = useFormContext<HomebrewEntry>();
  const { isWide } = useLayout();
  const [isOpen, setIsOpen] = useState(false);

  if (isWide) return null;
  return (
    <>
      <IconAction icon="eye-outline" label={`Preview the ${kind}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title="Preview" onClose={() => setIsOpen(false)}>
          <FormPreview kind={kind} control={control} />
        </ModalSheet>
      )}
    </>
  );
}
