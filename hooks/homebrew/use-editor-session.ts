import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppSelector } from '@/hooks/use-store';
import { getContentIndex } from '@/rules';
import type { DescriptionContext } from '@/rules/homebrew/describe-benefits';
import { type HomebrewEntry, tagEntry } from '@/rules/homebrew/kinds';
import { listAvailableResources } from '@/rules/homebrew/resources';
import { selectContent } from '@/store/content';
import type { HomebrewKind } from '@/types/record';

export interface EditorSession {
  kind: HomebrewKind;
  isNew: boolean;
  /** Returns an id for a feature, resource, action or choice, scoped by the entry's id. */
  createScopedId: () => string;
  save: () => void;
}

export const EditorSessionContext = createContext<EditorSession | undefined>(undefined);

export function useEditorSession(): EditorSession {
  const session = use(EditorSessionContext);
  if (!session) throw new Error('useEditorSession requires an enclosing EditorSessionContext');
  return session;
}

/** The class of the subclass being edited (`''` until one is picked), or `undefined` for another kind. */
export function useEditedClassId(): string | undefined {
  return useWatch({ name: 'classId' });
}

export function useDescriptionContext(): DescriptionContext {
  const { kind } = useEditorSession();
  const index = getContentIndex(useAppSelector(selectContent));
  const resources = useWatch({
    compute: (entry: HomebrewEntry) => listAvailableResources(tagEntry(kind, entry), index),
  });
  return { index, resources };
}
