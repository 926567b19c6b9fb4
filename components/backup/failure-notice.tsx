import type { ReactElement } from 'react';

import { PinnedAlert } from '@/components/storage/pinned-alert';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ProblemText } from '@/store/backup/problems';

interface FailureNoticeProps extends ProblemText {
  /** Set it in a footer, which does not scroll. */
  isPinned?: boolean;
}

export function FailureNotice({ title, message, isPinned }: FailureNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  const props = { icon: 'alert-circle-outline', title, message: `${message} Nothing was imported.` } as const;
  return isPinned ? <PinnedAlert {...props} /> : <Notice {...props} tone="danger" />;
}
