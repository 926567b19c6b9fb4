import { type ReactElement, useState } from 'react';

import { FavoritesFilterAction } from '@/components/favorites/favorites-filter-action';
import { CategoryList } from '@/components/glossary/category-list';
import { GlossarySearchResults } from '@/components/glossary/glossary-search-results';
import { RuleCardList } from '@/components/glossary/rule-card-list';
import { SearchHeader } from '@/components/search/search-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScrollColumn } from '@/components/ui/screen';
import { SplitView } from '@/components/ui/split-view';
import { GLOSSARY_CATEGORIES } from '@/data/content/glossary/categories';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDetailSelection } from '@/hooks/use-detail-selection';
import { listCategoryEntries, useGlossaryResults } from '@/hooks/use-glossary';
import { useLayout } from '@/hooks/use-layout';
import { useAppDispatch } from '@/hooks/use-store';
import { openRule } from '@/store/overlays';

const LIST_WIDTH = 360;

export function GlossaryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const results = useGlossaryResults(query, isFavoritesOnly);
  const isSearching = results.query !== '';
  const isBrowsing = !isSearching && !isFavoritesOnly;
  const listedEntries = isBrowsing ? [] : [...results.nameMatches, ...results.textMatches];

  // Both selections outlive their lists, so a narrowing window opens only the one that is on screen.
  const [selectedCategory, selectCategory] = useDetailSelection((name) => {
    if (isBrowsing) navigation.navigate('GlossaryCategory', { category: name });
  });
  const [selectedEntryId, selectEntry] = useDetailSelection((entryId) => {
    if (listedEntries.some(({ id }) => id === entryId)) dispatch(openRule(entryId));
  });
  const category = selectedCategory ?? GLOSSARY_CATEGORIES[0].name;
  const detailEntry = listedEntries.find(({ id }) => id === selectedEntryId) ?? listedEntries.at(0);

  function renderDetail(): ReactElement {
    if (detailEntry) return <RuleCardList key={detailEntry.id} entries={[detailEntry]} />;
    return <RuleCardList key={category} entries={listCategoryEntries(category)} hidesCategory={isBrowsing} />;
  }

  function renderList(): ReactElement {
    if (isBrowsing) return <CategoryList selectedCategory={isWide ? category : undefined} onSelect={selectCategory} />;
    if (isSearching || (isWide && detailEntry)) {
      return (
        <GlossarySearchResults
          results={results}
          selectedId={isWide ? detailEntry?.id : undefined}
          onSelect={selectEntry}
          onSearch={setQuery}
        />
      );
    }
    if (listedEntries.length > 0) return <RuleCardList entries={listedEntries} />;
    return (
      <ScrollColumn>
        <EmptyState
          icon="star-outline"
          title="No favorite rules yet"
          message="Tap the star on a rule to keep it here for the table."
          action={{ label: 'Browse the glossary', onPress: () => setIsFavoritesOnly(false) }}
        />
      </ScrollColumn>
    );
  }

  return (
    <Screen isScrollable={false}>
      <SplitView listWidth={LIST_WIDTH} detail={isWide && renderDetail()}>
        <SearchHeader
          title={isFavoritesOnly ? 'Favorites' : 'Glossary'}
          placeholder="Search the rules"
          query={query}
          onChange={setQuery}
        >
          <FavoritesFilterAction isOn={isFavoritesOnly} onToggle={() => setIsFavoritesOnly(!isFavoritesOnly)} />
        </SearchHeader>
        {renderList()}
      </SplitView>
    </Screen>
  );
}
