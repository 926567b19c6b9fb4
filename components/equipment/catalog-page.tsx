import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CatalogItemSheet } from '@/components/equipment/catalog-item-sheet';
import { CatalogRow } from '@/components/equipment/catalog-row';
import { CATALOG_CATEGORIES, type CatalogCategory, findCatalogItems } from '@/components/equipment/catalog-search';
import { formatQuantity } from '@/components/equipment/item-format';
import { AppButton } from '@/components/ui/app-button';
import { AppChip } from '@/components/ui/app-chip';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { SPACING } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { countColumns, useLayout } from '@/hooks/use-layout';
import { useAppDispatch } from '@/hooks/use-store';
import { useTrailingValue } from '@/hooks/use-trailing-value';
import { showToast } from '@/store/overlays';
import { addCatalogItem } from '@/store/sheet/inventory';
import type { Character } from '@/types/character';
import type { Item } from '@/types/item';

const MIN_ROW_WIDTH = 340;

export function CatalogPage({ character }: { character: Character }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { contentWidth, fontScale } = useLayout();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<CatalogCategory>('All');
  const [openItem, setOpenItem] = useState<Item>();
  const trailingQuery = useTrailingValue(query);
  const columnCount = countColumns(contentWidth, MIN_ROW_WIDTH * fontScale, SPACING.sm);

  function addItem(item: Item, quantity: number): void {
    dispatch(addCatalogItem(character.id, item.id, quantity));
    dispatch(showToast(`Added ${formatQuantity(item.name, quantity)}.`));
  }

  function renderItem({ item }: ListRenderItemInfo<Item>): ReactElement {
    const ownedCount = sumBy(character.items, ({ itemId, custom, quantity }) =>
      itemId === item.id && !custom ? quantity : 0,
    );
    return (
      <View style={styles.cell}>
        <CatalogRow
          item={item}
          ownedCount={ownedCount}
          onOpen={() => setOpenItem(item)}
          onAdd={() => addItem(item, 1)}
        />
      </View>
    );
  }

  const header = (
    <ScreenHeader title="Add items" subtitle={character.name}>
      <AppButton label="Done" variant="text" isCompact onPress={() => navigation.goBack()} />
    </ScreenHeader>
  );
  const emptyState = (
    <EmptyState
      icon="magnify"
      title="No items match"
      message="Try another word or category. Magic items and anything else can be entered by hand."
      action={{
        label: 'Create a custom item',
        onPress: () => navigation.replace('CustomItem', { characterId: character.id }),
      }}
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      <View style={styles.search}>
        <SearchField placeholder="Search equipment" query={query} onChange={setQuery} />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.categoryBar}
        contentContainerStyle={styles.categories}
      >
        {CATALOG_CATEGORIES.map((name) => (
          <AppChip key={name} label={name} isSelected={name === category} onPress={() => setCategory(name)} />
        ))}
      </ScrollView>
      <FlashList
        key={`${category}/${columnCount}`}
        data={findCatalogItems(trailingQuery, category)}
        numColumns={columnCount}
        renderItem={renderItem}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={emptyState}
      />
      {openItem && (
        <CatalogItemSheet
          item={openItem}
          onAdd={(quantity) => addItem(openItem, quantity)}
          onClose={() => setOpenItem(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg },
  categoryBar: { flexGrow: 0, flexShrink: 0 },
  categories: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
  cell: { padding: SPACING.xs },
});
