import sortBy from 'lodash/sortBy';

import { officialContent } from '@/data/content';
import { usePreparedIndex } from '@/hooks/use-prepared-index';
import { useAppSelector } from '@/hooks/use-store';
import { useTrailingValue } from '@/hooks/use-trailing-value';
import { selectFavoriteRefIds } from '@/store/favorites';
import type { GlossaryEntry } from '@/types/glossary';
import { buildSearchIndex, findMatches, findNearestName, normalizeText, type SearchMatches } from '@/utils/text-search';

const sortedEntries = sortBy(officialContent.glossaryEntries, (entry) => entry.title.toLowerCase());
const glossaryIndex = buildSearchIndex(sortedEntries, ({ title, text }) => ({ name: title, text }));

export function listCategoryEntries(category: string): GlossaryEntry[] {
  return sortedEntries.filter((entry) => entry.category === category);
}

export interface GlossaryResults extends SearchMatches<GlossaryEntry> {
  /** The query that the matches are for. Empty when nothing is being searched. */
  query: string;
  /** A near title, offered when nothing matches. */
  suggestion?: GlossaryEntry;
}

export function useGlossaryResults(query: string, isFavoritesOnly: boolean): GlossaryResults {
  usePreparedIndex(glossaryIndex);
  const trailingQuery = useTrailingValue(query);
  const favoriteIds = useAppSelector((state) =>
    isFavoritesOnly ? selectFavoriteRefIds(state, 'glossary') : undefined,
  );
  const index = {
    ...glossaryIndex,
    entries: glossaryIndex.entries.filter(({ item }) => favoriteIds?.has(item.id) ?? true),
  };
  const matches = findMatches(index, trailingQuery);
  const hasMatches = matches.nameMatches.length + matches.textMatches.length > 0;
  return {
    ...matches,
    query: normalizeText(trailingQuery),
    suggestion: hasMatches ? undefined : findNearestName(index, trailingQuery),
  };
}
