import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { createCharacterDraft } from '@/rules';
import type { Character } from '@/types/character';

/** Returns the stored draft, an empty one until the first answer is stored, or none once it is finished or deleted. */
export function useDraft(characterId: string): { draft?: Character; isStored: boolean } {
  const { getTime } = useServices();
  const [emptyDraft] = useState(() => createCharacterDraft(characterId, new Date(getTime()).toISOString()));
  const record = useAppSelector((state): Character | undefined => state.records.character[characterId]?.data);
  if (!record) return { draft: emptyDraft, isStored: false };
  return { draft: record.draft && !record.deleted ? record : undefined, isStored: true };
}
