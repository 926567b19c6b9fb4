import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ScrollColumn } from '@/components/ui/screen';
import type { PreparationMode } from '@/hooks/sheet/use-preparation';

const EMPTY_STATES: Record<
  PreparationMode,
  { title: string; message: string; label: string; nextMode: PreparationMode }
> = {
  available: {
    title: 'Your spellbook is empty',
    message: 'Pick the spells that your levels give under "Choices to make" on the Sheet, or copy ones that you found.',
    label: 'Copy a spell',
    nextMode: 'copy',
  },
  prepared: {
    title: 'Nothing prepared yet',
    message: 'Prepared spells are the ones you can cast in Play.',
    label: 'Pick spells',
    nextMode: 'available',
  },
  copy: {
    title: 'Nothing left to copy',
    message: 'Your spellbook has every spell that you can learn at this level.',
    label: 'Open the spellbook',
    nextMode: 'available',
  },
};

interface PreparationEmptyStateProps {
  mode: PreparationMode;
  onChangeMode: (mode: PreparationMode) => void;
}

export function PreparationEmptyState({ mode, onChangeMode }: PreparationEmptyStateProps): ReactElement {
  const { title, message, label, nextMode } = EMPTY_STATES[mode];
  return (
    <ScrollColumn>
      <EmptyState
        icon="book-open-blank-variant-outline"
        title={title}
        message={message}
        action={{ label, onPress: () => onChangeMode(nextMode) }}
      />
    </ScrollColumn>
  );
}
