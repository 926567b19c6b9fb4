import type { ReactElement } from 'react';

import { SuggestionButton } from '@/components/search/suggestion-button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollColumn } from '@/components/ui/screen';
import type { Spell } from '@/types/spell';

interface NoSpellsMatchProps {
  suggestion?: Spell;
  message?: string;
  onSearch: (query: string) => void;
  onClear: () => void;
}

export function NoSpellsMatch({
  suggestion,
  message = 'Try another word, or fewer filters.',
  onSearch,
  onClear,
}: NoSpellsMatchProps): ReactElement {
  const clearAction = { label: 'Clear Filters', onPress: onClear };
  const actions = suggestion ? { secondaryAction: clearAction } : { action: clearAction };
  return (
    <ScrollColumn>
      <EmptyState icon="book-search-outline" title="No spells match" message={message} {...actions}>
        {suggestion && <SuggestionButton suggestedQuery={suggestion.name} onSearch={onSearch} />}
      </EmptyState>
    </ScrollColumn>
  );
}
