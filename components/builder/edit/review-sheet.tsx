import type { ReactElement } from 'react';

import { ChangePreview } from '@/components/level-up/change-preview';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useAppSelector } from '@/hooks/use-store';
import { deriveSheet } from '@/rules';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';

interface ReviewSheetProps {
  title: string;
  before: Character;
  after: Character;
  confirmLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what an edit affects before it is stored. */
export function ReviewSheet({
  title,
  before,
  after,
  confirmLabel = 'Apply change',
  isDestructive,
  onConfirm,
  onClose,
}: ReviewSheetProps): ReactElement {
  const content = useAppSelector(selectContent);
  return (
    <ModalSheet title={title} subtitle="Nothing is saved until you confirm below." onClose={onClose}>
      <ChangePreview before={deriveSheet(before, content)} after={deriveSheet(after, content)} />
      <AppButton label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
    </ModalSheet>
  );
}
