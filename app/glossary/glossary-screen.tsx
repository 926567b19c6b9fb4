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

const LIST_WIDTH = 360;

export function GlossaryScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [query, setQuery] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);
  const results = useGlossaryResults(query, isFavoritesOnly);
  const [selectedCategory, selectCategory] = useDetailSelection((name) =>
    navigation.navigate('GlossaryCategory', { category: name }),
  );
  const category = selectedCategory ?? GLOSSARY_CATEGORIES[0].name;
  const showsDetail = isWide && !isFavoritesOnly;

  function renderList(): ReactElement {
    if (results.query !== '') return <GlossarySearchResults results={results} onSearch={setQuery} />;
    if (!isFavoritesOnly)
      return <CategoryList selectedCategory={isWide ? category : undefined} onSelect={selectCategory} />;
    if (results.nameMatches.length > 0) return <RuleCardList entries={results.nameMatches} />;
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
      <SplitView
        listWidth={LIST_WIDTH}
        detail={showsDetail && <RuleCardList key={category} entries={listCategoryEntries(category)} />}
      >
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
