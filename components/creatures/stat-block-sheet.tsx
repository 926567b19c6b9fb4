import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { StatBlockCard } from '@/components/creatures/stat-block-card';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { formatCreatureKind } from '@/rules';

interface StatBlockSheetProps extends ComponentProps<typeof StatBlockCard> {
  /** Default: the name of the stat block. */
  title?: string;
  onClose: () => void;
  /** Shown below the stat block. */
  children?: ReactNode;
}

export function StatBlockSheet({ title, onClose, children, ...cardProps }: StatBlockSheetProps): ReactElement {
  const { statBlock } = cardProps;
  return (
    <ModalSheet title={title ?? statBlock.name} subtitle={formatCreatureKind(statBlock)} onClose={onClose}>
      <StatBlockCard {...cardProps} />
      {children}
    </ModalSheet>
  );
}
