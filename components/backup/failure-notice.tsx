import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ProblemText } from '@/store/backup/problems';

interface FailureNoticeProps extends ProblemText {
  /** Set it in a footer, which does not scroll. */
  isPinned?: boolean;
}

export function FailureNotice({ title, message, isPinned }: FailureNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={`${message} Nothing was imported.`}
      isPinned={isPinned}
    />
  );
}
