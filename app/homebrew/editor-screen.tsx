import type { ReactElement } from 'react';

import { EntryFormScreen } from '@/app/homebrew/entry-form-screen';
import { FeatureFormScreen } from '@/app/homebrew/feature-form-screen';
import { StackNavigator } from '@/app/navigation/stack-navigator';
import { EntryEditor } from '@/components/homebrew/editor/entry-editor';
import { EntryNotFound } from '@/components/homebrew/library/entry-not-found';
import { useInitialEntry } from '@/hooks/homebrew/use-initial-entry';
import type { ScreenGetters, ScreenProps } from '@/types/routes';
import type { HomebrewEditorRoutes } from '@/types/routes/homebrew';

const editorScreens: ScreenGetters<keyof HomebrewEditorRoutes> = {
  HomebrewEntryForm: () => EntryFormScreen,
  HomebrewFeatureForm: () => FeatureFormScreen,
};

export function EditorScreen({ route: { params } }: ScreenProps<'HomebrewEditor'>): ReactElement {
  const initialEntry = useInitialEntry(params);
  if (!initialEntry) return <EntryNotFound />;
  return (
    <EntryEditor kind={params.kind} initialEntry={initialEntry} isNew={params.homebrewId === undefined}>
      <StackNavigator screens={editorScreens} />
    </EntryEditor>
  );
}
