import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';

import { usePreparedIndex } from '@/hooks/use-prepared-index';
import { useTrailingValue } from '@/hooks/use-trailing-value';
import type { Spell } from '@/types/spell';
import { matchesFilters, type SpellFilters } from '@/utils/spell-filters';
import { formatLevelHeading } from '@/utils/spell-format';
import { buildSpellIndex } from '@/utils/spell-search';
import { findMatches, findNearestName, normalizeText } from '@/utils/text-search';

export interface SpellSection {
  title: string;
  spells: Spell[];
  /** Set on the section of text matches, whose rows show where the query matched. */
  snippetQuery?: string;
}

export interface SpellResults {
  /** One for each level, or while searching the name matches and the text matches. None is empty. */
  sections: SpellSection[];
  isSearching: boolean;
  /** A near name, offered when nothing matches. */
  suggestion?: Spell;
  /** Identifies the query and the filters that the results are for. */
  searchKey: string;
}

/** Searches and filters `spells`. The results may trail the arguments by a render, so that input is never held up. */
export function useSpellResults(spells: readonly Spell[], query: string, filters: SpellFilters): SpellResults {
  const trailingQuery = useTrailingValue(query);
  const trailingFilters = useTrailingValue(filters);
  const fullIndex = useMemo(() => {
    const index = buildSpellIndex(spells);
    return { ...index, entries: sortBy(index.entries, (entry) => `${entry.item.level}${entry.name}`) };
  }, [spells]);
  usePreparedIndex(fullIndex);
  const index = useMemo(
    () => ({ ...fullIndex, entries: fullIndex.entries.filter((entry) => matchesFilters(entry.item, trailingFilters)) }),
    [fullIndex, trailingFilters],
  );

  return useMemo(() => {
    const searchKey = JSON.stringify([trailingQuery, trailingFilters]);
    if (normalizeText(trailingQuery) === '') {
      const spellsByLevel = groupBy(
        index.entries.map((entry) => entry.item),
        (spell) => spell.level,
      );
      return {
        searchKey,
        isSearching: false,
        sections: Object.values(spellsByLevel).map((levelSpells) => ({
          title: formatLevelHeading(levelSpells[0].level),
          spells: levelSpells,
        })),
      };
    }
    const { nameMatches, textMatches } = findMatches(index, trailingQuery);
    const sections = [
      { title: 'By name', spells: nameMatches },
      { title: 'In the rules text', spells: textMatches, snippetQuery: trailingQuery },
    ].filter((section) => section.spells.length > 0);
    return {
      searchKey,
      isSearching: true,
      sections,
      suggestion: sections.length === 0 ? findNearestName(index, trailingQuery) : undefined,
    };
  }, [index, trailingQuery, trailingFilters]);
}
