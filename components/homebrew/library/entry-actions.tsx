import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { useSharing } from '@/hooks/backup/use-sharing';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { joinNames } from '@/rules/text';
import { selectAccess } from '@/store/entitlement/access';
import { selectUsingCharacterNames } from '@/store/homebrew/selectors';
import { deleteHomebrewEntry } from '@/store/homebrew/thunks';
import { showToast } from '@/store/overlays';
import type { HomebrewRecord } from '@/types/record';

function describeDeletion(characterNames: string[]): string {
  if (characterNames.length === 0) return "No character uses it. This can't be undone.";
  const verb = characterNames.length === 1 ? 'uses' : 'use';
  return `${joinNames(characterNames)} ${verb} it. They stay playable, and will show missing content in Choices to make until you replace it. This can't be undone.`;
}

interface EntryActionsProps {
  record: HomebrewRecord;
  onDeleted?: () => void;
}

export function EntryActions({ record: { id, kind, entry }, onDeleted }: EntryActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const openEditor = useOpenEditor();
  const { shareHomebrew } = useSharing();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const characterNames = useAppSelector((state) => selectUsingCharacterNames(state, id));
  const [isDeleting, setIsDeleting] = useState(false);

  function deleteEntry(): void {
    setIsDeleting(false);
    onDeleted?.();
    dispatch(deleteHomebrewEntry(id));
    dispatch(showToast(`${entry.name} is deleted.`));
  }

  return (
    <Row gap="xs">
      <IconAction
        icon="trash-can-outline"
        label={`Delete ${entry.name}`}
        color="danger"
        onPress={() => setIsDeleting(true)}
      />
      <IconAction
        icon="content-copy"
        label={`Duplicate ${entry.name}`}
        onPress={() => openEditor({ kind, templateId: id })}
      />
      <IconAction icon="share-variant-outline" label={`Share ${entry.name}`} onPress={() => shareHomebrew(id)} />
      <Column isFlexible>
        <AppButton
          label="Edit"
          accessibilityLabel={isPaid ? 'Edit' : 'Edit, needs a subscription'}
          icon={isPaid ? 'pencil-outline' : 'lock-outline'}
          variant={isPaid ? 'primary' : 'outlined'}
          onPress={() => openEditor({ kind, homebrewId: id })}
        />
      </Column>
      {isDeleting && (
        <ConfirmDialog
          title={`Delete ${entry.name}?`}
          message={describeDeletion(characterNames)}
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteEntry}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Row>
  );
}
