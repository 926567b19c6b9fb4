import type { ReactElement } from 'react';

import type { PagerProps } from '@/services/pager/types';

/** Shows the current page without swiping, because react-native-pager-view has no web build. */
export function StaticPager({ pageIndex, children }: PagerProps): ReactElement {
  return children[pageIndex];
}
