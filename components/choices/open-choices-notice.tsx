import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { OpenItem, Sheet } from '@/types/sheet';
import { formatCount } from '@/utils/format';

const MAX_LISTED_TITLES = 3;

function summarizeOpenItems(openItems: OpenItem[]): string {
  const titles = uniq(openItems.map(({ title }) => title));
  return titles.slice(0, MAX_LISTED_TITLES).join(', ') + (titles.length > MAX_LISTED_TITLES ? ' and more' : '');
}

interface OpenChoicesNoticeProps {
  sheet: Sheet;
  /** Default: the titles of the first open items. */
  message?: string;
}

/** The way to "Choices to make". Renders nothing when none is open. */
export function OpenChoicesNotice({
  sheet: { characterId, openItems },
  message,
}: OpenChoicesNoticeProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (openItems.length === 0) return null;
  return (
    <Notice
      icon="clipboard-list-outline"
      title={`${formatCount(openItems.length, 'choice')} to make`}
      message={message ?? summarizeOpenItems(openItems)}
      onPress={() => navigation.navigate('Choices', { characterId })}
    />
  );
}
