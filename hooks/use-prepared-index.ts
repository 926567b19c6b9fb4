import { useEffect } from 'react';

import { prepareSearchIndex, type SearchIndex } from '@/utils/text-search';

const START_DELAY_MS = 300;
const ENTRIES_PER_STEP = 20;

/** Prepares `index` in short steps after the screen has appeared, so that the first keystroke does not pay for it. */
export function usePreparedIndex<Item>(index: SearchIndex<Item>): void {
  useEffect(() => {
    function prepareNextEntries(): void {
      if (prepareSearchIndex(index, ENTRIES_PER_STEP)) timeoutId = setTimeout(prepareNextEntries, 0);
    }
    let timeoutId = setTimeout(prepareNextEntries, START_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [index]);
}
