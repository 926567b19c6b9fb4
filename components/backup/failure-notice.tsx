import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ProblemText } from '@/store/backup/problems';

export function FailureNotice({ title, message }: ProblemText): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Notice icon="alert-circle-outline" tone="danger" title={title} message={`${message} Nothing was imported.`} />
  );
}
