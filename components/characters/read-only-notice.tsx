import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { usePaywall } from '@/hooks/use-paywall';

interface ReadOnlyNoticeProps {
  title?: string;
}

export function ReadOnlyNotice({ title = 'Read-only character' }: ReadOnlyNoticeProps): ReactElement {
  const openPaywall = usePaywall();
  return (
    <Notice
      icon="lock-outline"
      tone="info"
      title={title}
      message="Nothing is deleted. Subscribe to edit and play more than your first character."
      onPress={() => openPaywall('characters')}
    />
  );
}
