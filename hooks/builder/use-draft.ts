import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useFocusedSelector } from '@/hooks/use-focused-selector';
import { useServices } from '@/hooks/use-services';
import { createCharacterDraft } from '@/rules';
import type { Character } from '@/types/character';

function hasSameAnswers(previous?: Character, next?: Character): boolean {
  const getAnswers = (draft?: Character): unknown =>
    draft && { ...draft, ...draft.builder, builder: undefined, stepIndex: 0, name: '', updatedAt: '' };
  return shallowEqual(getAnswers(previous), getAnswers(next));
}

/**
 * Returns the stored draft, an empty one until the first answer is stored, or none once it is finished or deleted.
 * Typing the name or changing the step re-renders nothing here, so read those with `selectDraftName` and
 * `selectDraftStepIndex`.
 */
export function useDraft(characterId: string): { draft?: Character; isStored: boolean } {
  const { getTime } = useServices();
  const [createdAt] = useState(() => new Date(getTime()).toISOString());
  const record = useFocusedSelector(
    (state): Character | undefined => state.records.character[characterId]?.data,
    hasSameAnswers,
  );
  if (!record) return { draft: createCharacterDraft(characterId, createdAt), isStored: false };
  return { draft: record.draft && !record.deleted ? record : undefined, isStored: true };
}
