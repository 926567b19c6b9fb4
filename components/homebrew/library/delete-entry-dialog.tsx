import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAppSelector } from '@/hooks/use-store';
import type { HomebrewEntry } from '@/rules/homebrew/kinds';
import { joinNames } from '@/rules/text';
import { selectUsingCharacterNames } from '@/store/homebrew/selectors';

function describeDeletion(characterNames: string[]): string {
  if (characterNames.length === 0) return "No character uses it. This can't be undone.";
  const verb = characterNames.length === 1 ? 'uses' : 'use';
  return `${joinNames(characterNames)} ${verb} it. They stay playable, and will show missing content in Choices to make until you replace it. This can't be undone.`;
}

interface DeleteEntryDialogProps {
  entry: HomebrewEntry;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Finding the characters that use `entry` derives every sheet, so it happens only while this is open. */
export function DeleteEntryDialog({ entry, ...handlers }: DeleteEntryDialogProps): ReactElement {
  const characterNames = useAppSelector((state) => selectUsingCharacterNames(state, entry.id));
  return (
    <ConfirmDialog
      {...handlers}
      title={`Delete ${entry.name}?`}
      message={describeDeletion(characterNames)}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
