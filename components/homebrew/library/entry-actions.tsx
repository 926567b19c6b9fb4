import { type ReactElement, useState } from 'react';

import { DeleteEntryDialog } from '@/components/homebrew/library/delete-entry-dialog';
import { AppButton } from '@/components/ui/app-button';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { useSharing } from '@/hooks/backup/use-sharing';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import { deleteHomebrewEntry } from '@/store/homebrew/thunks';
import { showToast } from '@/store/overlays';
import type { HomebrewRecord } from '@/types/record';

interface EntryActionsProps {
  record: HomebrewRecord;
  onDeleted?: () => void;
}

export function EntryActions({ record: { id, kind, entry }, onDeleted }: EntryActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const openEditor = useOpenEditor();
  const { shareHomebrew } = useSharing();
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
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
      {isDeleting && <DeleteEntryDialog entry={entry} onConfirm={deleteEntry} onCancel={() => setIsDeleting(false)} />}
    </Row>
  );
}
