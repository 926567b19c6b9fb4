import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useIsLargeText } from '@/hooks/use-large-text';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';

/** With large text, a full message would fill a small window. */
const SHORT_MESSAGE = 'Subscribe to edit and play.';

interface ReadOnlyNoticeProps {
  title?: string;
}

export function ReadOnlyNotice({ title = 'Read-only character' }: ReadOnlyNoticeProps): ReactElement {
  const openPaywall = usePaywall();
  const isLargeText = useIsLargeText();
  const isExpired = useAppSelector((state) => state.entitlement.isExpired);
  const explanation = isExpired
    ? "By this device's date, your subscription has ended. Go online to check, or subscribe again."
    : 'Subscribe to edit and play more than your first character.';
  return (
    <Notice
      icon="lock-outline"
      tone="info"
      title={title}
      message={isLargeText ? SHORT_MESSAGE : `Nothing is deleted. ${explanation}`}
      onPress={() => openPaywall('characters')}
    />
  );
}
