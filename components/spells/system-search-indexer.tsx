import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectSpells } from '@/store/content';
import { updateSystemSearch } from '@/store/system-search';

/** Keeps indexing out of start-up, and joins a burst of edits into one run. */
const INDEXING_DELAY_MS = 3000;

export function SystemSearchIndexer(): null {
  const dispatch = useAppDispatch();
  const spells = useAppSelector(selectSpells);
  const indexesSpells = useAppSelector((state) => state.preferences.indexesSpells);
  const lastRunRef = useRef(Promise.resolve());

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      lastRunRef.current = lastRunRef.current.then(() => dispatch(updateSystemSearch()));
    }, INDEXING_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, spells, indexesSpells]);

  return null;
}
