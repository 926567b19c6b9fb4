import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CharacterCard } from '@/components/characters/character-card';
import { DeleteCharacterDialog } from '@/components/characters/delete-character-dialog';
import { DraftCard } from '@/components/characters/draft-card';
import { ReadOnlyNotice } from '@/components/characters/read-only-notice';
import { RosterFooter } from '@/components/characters/roster-footer';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { Character } from '@/types/character';
import { formatCount } from '@/utils/format';
import { buildSearchIndex, findMatches } from '@/utils/text-search';

/** A shorter list fits on about one screen, and needs no search. */
const MIN_SEARCHABLE_COUNT = 8;
const MIN_FULL_CARD_WIDTH = 360;
/** How far beyond the viewport cards are mounted, in points. */
const DRAW_DISTANCE = 200;

interface RosterProps {
  characters: Character[];
  width: number;
  selectedId?: string;
  onOpen: (character: Character) => void;
  onCreate: () => void;
}

function findCharacters(characters: Character[], query: string): Character[] {
  if (query.trim() === '') return characters;
  const index = buildSearchIndex(characters, ({ name, levels }) => ({
    name,
    text: levels.map(({ classId }) => classId).join(' '),
  }));
  const { nameMatches, textMatches } = findMatches(index, query);
  return [...nameMatches, ...textMatches];
}

export function Roster({ characters, width, selectedId, onOpen, onCreate }: RosterProps): ReactElement {
  const readOnlyCount = useAppSelector((state) => selectAccess(state).readOnlyCharacterIds.size);
  const { fontScale } = useLayout();
  const [query, setQuery] = useState('');
  const [deletionTarget, setDeletionTarget] = useState<Character>();
  const isSearchable = characters.length >= MIN_SEARCHABLE_COUNT || query !== '';

  function renderItem({ item }: ListRenderItemInfo<Character>): ReactElement {
    const EntryCard = item.draft ? DraftCard : CharacterCard;
    return (
      <View style={styles.item}>
        <EntryCard
          character={item}
          isSelected={item.id === selectedId}
          isCompact={width < MIN_FULL_CARD_WIDTH * fontScale}
          onOpen={onOpen}
          onDelete={setDeletionTarget}
        />
      </View>
    );
  }

  const readOnlyNotice = (
    <View style={styles.item}>
      <ReadOnlyNotice title={`${formatCount(readOnlyCount, 'character is', 'characters are')} read-only`} />
    </View>
  );
  const noMatches = (
    <EmptyState
      icon="account-search-outline"
      title="No one matches"
      message="Search by name or class."
      action={{ label: 'Show everyone', onPress: () => setQuery('') }}
    />
  );
  return (
    <View style={styles.column}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField placeholder="Search characters" query={query} onChange={setQuery} />
        </View>
      )}
      <FlashList
        data={findCharacters(characters, query)}
        renderItem={renderItem}
        keyExtractor={({ id }) => id}
        getItemType={({ draft }) => (draft ? 'draft' : 'character')}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponent={readOnlyCount > 0 ? readOnlyNotice : null}
        ListEmptyComponent={noMatches}
        ListFooterComponent={query === '' ? <RosterFooter onCreate={onCreate} /> : null}
      />
      {deletionTarget && (
        <DeleteCharacterDialog character={deletionTarget} onClose={() => setDeletionTarget(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  item: { paddingBottom: SPACING.sm },
});
