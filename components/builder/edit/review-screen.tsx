import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { StepFooter } from '@/components/builder/step-footer';
import { ChangePreview } from '@/components/level-up/change-preview';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useBackButton } from '@/hooks/use-back-button';
import { useAppSelector } from '@/hooks/use-store';
import { deriveSheet } from '@/rules';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';

interface ReviewScreenProps {
  title?: string;
  before: Character;
  after: Character;
  confirmLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows what an edit affects before it is stored. */
export function ReviewScreen({
  title = 'What changes',
  before,
  after,
  confirmLabel = 'Apply change',
  isDestructive,
  onConfirm,
  onCancel,
}: ReviewScreenProps): ReactElement {
  const content = useAppSelector(selectContent);
  useBackButton(onCancel, useIsFocused());
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle="Not saved yet" leading="close" onLeave={onCancel} />}
      footer={
        <StepFooter
          action={{ label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: onConfirm }}
          onBack={onCancel}
        />
      }
    >
      <ChangePreview before={deriveSheet(before, content)} after={deriveSheet(after, content)} />
    </Screen>
  );
}
