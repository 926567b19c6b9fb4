import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { DiscardPrompt } from '@/hooks/use-discard-guard';

interface DiscardDialogProps {
  /** From `useDiscardGuard`. The dialog is open while it is set. */
  prompt?: DiscardPrompt;
  message: string;
}

export function DiscardDialog({ prompt, message }: DiscardDialogProps): ReactElement | null {
  if (!prompt) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      {...prompt}
    />
  );
}
