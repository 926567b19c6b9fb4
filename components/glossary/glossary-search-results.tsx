import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MatchSnippet } from '@/components/search/match-snippet';
import { SuggestionButton } from '@/components/search/suggestion-button';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollColumn } from '@/components/ui/screen';
import { NO_SCROLL_ANCHORING } from '@/constants/lists';
import { SPACING } from '@/constants/theme';
import type { GlossaryResults } from '@/hooks/use-glossary';
import { convertToPlainText } from '@/utils/markdown';

interface GlossarySearchResultsProps {
  results: GlossaryResults;
  selectedId?: string;
  onSelect: (entryId: string) => void;
  onSearch: (query: string) => void;
}

export function GlossarySearchResults({
  results,
  selectedId,
  onSelect,
  onSearch,
}: GlossarySearchResultsProps): ReactElement {
  const { nameMatches, textMatches, query, suggestion } = results;
  const entries = [...nameMatches, ...textMatches];

  if (entries.length === 0) {
    const action = suggestion ? undefined : { label: 'Clear search', onPress: () => onSearch('') };
    return (
      <ScrollColumn>
        <EmptyState
          icon="text-search"
          title="No rules match"
          message="Try another word, or browse the categories."
          action={action}
        >
          {suggestion && <SuggestionButton suggestedQuery={suggestion.title} onSearch={onSearch} />}
        </EmptyState>
      </ScrollColumn>
    );
  }
  return (
    <FlashList
      data={entries}
      contentContainerStyle={styles.list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          <Card
            aria-label={`${item.title}, ${item.category}`}
            isHighlighted={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          >
            <AppText variant="label" color="goldText">
              {item.category}
            </AppText>
            <AppText variant="strong">{item.title}</AppText>
            {index < nameMatches.length ? (
              <AppText variant="caption" color="secondaryText" numberOfLines={2}>
                {convertToPlainText(item.text.split('\n', 1)[0])}
              </AppText>
            ) : (
              <MatchSnippet markdown={item.text} query={query} />
            )}
          </Card>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
