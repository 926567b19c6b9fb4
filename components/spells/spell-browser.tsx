import { type ReactElement, useEffect, useState } from 'react';

import { FavoritesFilterAction } from '@/components/favorites/favorites-filter-action';
import { SearchHeader } from '@/components/search/search-header';
import { NoSpellsMatch } from '@/components/spells/no-spells-match';
import { SpellCard } from '@/components/spells/spell-card';
import { SpellFilterBar } from '@/components/spells/spell-filter-bar';
import { SpellListItem } from '@/components/spells/spell-list-item';
import { SpellSectionList } from '@/components/spells/spell-section-list';
import { IconAction } from '@/components/ui/icon-action';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-large-text';
import { countColumns, useLayout } from '@/hooks/use-layout';
import { type SpellSection, useSpellResults } from '@/hooks/use-spell-results';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { clearSpellFilters, selectBrowsedSpells, setSpellFilters, toggleFavoritesOnly } from '@/store/spell-filters';
import type { Spell } from '@/types/spell';

const MIN_CARD_WIDTH = 150;

interface SpellBrowserProps {
  width: number;
  selectedSpellId?: string;
  onSelect: (spellId: string) => void;
  /** Called with the spell at the top of the results, whenever that changes. */
  onFirstResult?: (spellId: string) => void;
}

/** The Spells tab's search, filters and list: cards by level, or ranked rows while searching. */
export function SpellBrowser({ width, selectedSpellId, onSelect, onFirstResult }: SpellBrowserProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isShort } = useLayout();
  const isLargeText = useIsLargeText();
  const [query, setQuery] = useState('');
  const { filters, isFavoritesOnly } = useAppSelector((state) => state.spellFilters);
  const spells = useAppSelector(selectBrowsedSpells);
  const { sections, isSearching, suggestion, searchKey } = useSpellResults(spells, query, filters);
  const cardColumnCount = Math.max(2, countColumns(width - 2 * SPACING.lg, MIN_CARD_WIDTH, SPACING.md));
  const showsRows = isSearching || isShort || isLargeText;

  const firstSpellId = sections.at(0)?.spells[0].id;
  useEffect(() => {
    if (firstSpellId) onFirstResult?.(firstSpellId);
  }, [firstSpellId, onFirstResult]);

  function renderSpell(spell: Spell, section: SpellSection): ReactElement {
    const spellProps = { spell, isSelected: spell.id === selectedSpellId, onPress: onSelect };
    return showsRows ? (
      <SpellListItem {...spellProps} snippetQuery={section.snippetQuery} />
    ) : (
      <SpellCard {...spellProps} />
    );
  }

  function clearFilters(): void {
    setQuery('');
    dispatch(clearSpellFilters());
  }

  return (
    <>
      <SearchHeader
        title={isFavoritesOnly ? 'Favorites' : 'Spells'}
        placeholder="Search spells and rules text"
        query={query}
        onChange={setQuery}
      >
        <FavoritesFilterAction isOn={isFavoritesOnly} onToggle={() => dispatch(toggleFavoritesOnly())} />
        <IconAction icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
      </SearchHeader>
      <SpellFilterBar filters={filters} onChange={(nextFilters) => dispatch(setSpellFilters(nextFilters))} />
      {sections.length > 0 ? (
        <SpellSectionList
          sections={sections}
          columnCount={showsRows ? 1 : cardColumnCount}
          scrollKey={`${isFavoritesOnly}/${searchKey}`}
          renderSpell={renderSpell}
        />
      ) : (
        <NoSpellsMatch
          suggestion={suggestion}
          message={
            spells.length === 0 ? 'You have no favorites yet. Tap the star on a spell to keep it here.' : undefined
          }
          onSearch={setQuery}
          onClear={clearFilters}
        />
      )}
    </>
  );
}
