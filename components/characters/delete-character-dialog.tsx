import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAppDispatch } from '@/hooks/use-store';
import { removeCharacterAndPortrait } from '@/store/sheet/portraits';
import type { Character } from '@/types/character';

interface DeleteCharacterDialogProps {
  character: Character;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteCharacterDialog({ character, onDeleted, onClose }: DeleteCharacterDialogProps): ReactElement {
  const dispatch = useAppDispatch();

  function confirmDeletion(): void {
    onClose();
    onDeleted?.();
    void dispatch(removeCharacterAndPortrait(character.id));
  }

  return (
    <ConfirmDialog
      title={`Delete ${character.draft ? 'this draft' : character.name}?`}
      message={`${character.draft ? 'Your answers so far' : 'The sheet, equipment and notes'} will be gone. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
