import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import { createBlankEntry } from '@/rules/homebrew/blank-entries';
import { duplicateEntry } from '@/rules/homebrew/duplicate';
import { findEntry, type HomebrewEntry, tagEntry } from '@/rules/homebrew/kinds';
import { selectContent } from '@/store/content';
import type { HomebrewRoutes } from '@/types/routes/homebrew';

/** The entry that the editor starts from, fixed at mount. `undefined` when `homebrewId` or `templateId` is unknown. */
export function useInitialEntry(params: HomebrewRoutes['HomebrewEditor']): HomebrewEntry | undefined {
  const { createId } = useServices();
  const content = useAppSelector(selectContent);
  const [initialEntry] = useState(() => {
    const { kind, homebrewId, templateId, classId } = params;
    const index = getContentIndex(content);
    if (homebrewId !== undefined) return findEntry(kind, homebrewId, index);
    if (templateId === undefined) return createBlankEntry(kind, createId(), classId);
    const template = findEntry(kind, templateId, index);
    return template && duplicateEntry(tagEntry(kind, template), createId(), content);
  });
  return initialEntry;
}
