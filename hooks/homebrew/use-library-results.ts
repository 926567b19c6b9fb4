import { usePreparedIndex } from '@/hooks/use-prepared-index';
import { useTrailingValue } from '@/hooks/use-trailing-value';
import { listFeatures } from '@/rules/homebrew/kinds';
import type { HomebrewKind, HomebrewRecord } from '@/types/record';
import { buildSearchIndex, findMatches, type SearchFields } from '@/utils/text-search';

function getSearchFields(record: HomebrewRecord): SearchFields {
  const { entry } = record;
  const texts = ['summary' in entry && entry.summary, 'text' in entry && entry.text];
  const featureTexts = listFeatures(record).flatMap(({ name, text }) => [name, text]);
  return { name: entry.name, text: [...texts, ...featureTexts].filter(Boolean).join('\n') };
}

/** Returns the records that match, best match first, and otherwise in their order. They may trail `query` by a render. */
export function useLibraryResults(records: HomebrewRecord[], query: string, kind?: HomebrewKind): HomebrewRecord[] {
  const trailingQuery = useTrailingValue(query);
  const index = buildSearchIndex(records, getSearchFields);
  usePreparedIndex(index);
  const { nameMatches, textMatches } = findMatches(index, trailingQuery);
  return [...nameMatches, ...textMatches].filter((record) => kind === undefined || record.kind === kind);
}
