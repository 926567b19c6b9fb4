import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '@/components/account/sync-banner';
import { KIND_LABELS } from '@/components/homebrew/kind-labels';
import { CreateAction } from '@/components/homebrew/library/create-action';
import { EntryRow } from '@/components/homebrew/library/entry-row';
import { KindFilterBar } from '@/components/homebrew/library/kind-filter-bar';
import { SearchHeader } from '@/components/search/search-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScrollColumn } from '@/components/ui/screen';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { SPACING } from '@/constants/theme';
import { useLibraryResults } from '@/hooks/homebrew/use-library-results';
import { useOpenEditor } from '@/hooks/homebrew/use-open-editor';
import { usePaywall } from '@/hooks/use-paywall';
import { useAppSelector } from '@/hooks/use-store';
import { selectAccess } from '@/store/entitlement/access';
import type { HomebrewKind, HomebrewRecord } from '@/types/record';

function ReadOnlyNotice(): ReactElement {
  const openPaywall = usePaywall();
  return (
    <View style={styles.notice}>
      <Notice
        icon="lock-outline"
        title="Subscribe to create and edit"
        message="Everything here keeps working, and you can still read and share it."
        onPress={() => openPaywall('homebrew')}
      />
    </View>
  );
}

function NoEntriesOfKind({ kind }: { kind: HomebrewKind }): ReactElement {
  const openEditor = useOpenEditor();
  const { icon, plural, offer } = KIND_LABELS[kind];
  return (
    <EmptyState
      icon={icon}
      title={`No ${plural.toLowerCase()} yet`}
      message={`${offer}.`}
      action={{ label: `Create a ${kind}`, onPress: () => openEditor({ kind }) }}
    />
  );
}

interface LibraryBrowserProps {
  /** In display order. */
  records: HomebrewRecord[];
  selectedId?: string;
  onSelect: (homebrewId: string) => void;
}

export function LibraryBrowser({ records, selectedId, onSelect }: LibraryBrowserProps): ReactElement {
  const listRef = useRef<FlashListRef<HomebrewRecord>>(null);
  const isPaid = useAppSelector((state) => selectAccess(state).isPaid);
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<HomebrewKind>();
  const results = useLibraryResults(records, query, kind);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, kind]);

  function clearFilters(): void {
    setQuery('');
    setKind(undefined);
  }

  return (
    <>
      <SearchHeader title="Homebrew" placeholder="Search homebrew" query={query} onChange={setQuery}>
        <CreateAction />
      </SearchHeader>
      <KindFilterBar records={records} selectedKind={kind} onChange={setKind} />
      <SyncBanner />
      {results.length > 0 ? (
        <FlashList
          ref={listRef}
          data={results}
          keyExtractor={({ id }) => id}
          getItemType={(record) => (record.kind === 'spell' ? 'spell' : 'option')}
          renderItem={({ item }) => <EntryRow record={item} isSelected={item.id === selectedId} onPress={onSelect} />}
          ListHeaderComponent={isPaid ? undefined : <ReadOnlyNotice />}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      ) : (
        <ScrollColumn>
          {kind && query === '' ? (
            <NoEntriesOfKind kind={kind} />
          ) : (
            <EmptyState
              icon="magnify"
              title="No homebrew matches"
              message="Try another word, or look in every kind."
              action={{ label: 'Clear Filters', onPress: clearFilters }}
            />
          )}
        </ScrollColumn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  notice: { paddingBottom: SPACING.md },
});
