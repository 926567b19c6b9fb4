import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAppSelector } from '@/hooks/use-store';
import { selectSyncProblems, type SyncProblem } from '@/store/sync/problems';
import { formatCount } from '@/utils/format';

const EXPLANATIONS: Record<SyncProblem['reason'], string> = {
  tooLarge: "Too large to upload, but safe on this device. Shorten its notes or text and it'll sync.",
  accountFull: 'Your account is full. Everything is safe on this device.',
  refused: 'The server refused the latest change. It is safe on this device, and the next edit tries again.',
  portrait: 'The portrait was refused. Pick another picture.',
  damaged: "This device can't read what another one sent. It is kept as it is in your account.",
  newerVersion: 'Saved by a newer Castquill and kept exactly as it is. Update the app to sync it here.',
};

/** One notice for each reason, naming the record when there is only one. */
export function SyncProblemNotices(): ReactElement {
  const problems = useAppSelector(selectSyncProblems);
  return (
    <>
      {Object.values(groupBy(problems, 'reason')).map((group) => {
        const [{ name, reason }] = group;
        const subject = name && group.length === 1 ? name : formatCount(group.length, 'item');
        return (
          <Notice
            key={reason}
            icon="cloud-alert"
            tone="danger"
            title={`${subject} didn't sync`}
            message={EXPLANATIONS[reason]}
          />
        );
      })}
    </>
  );
}
