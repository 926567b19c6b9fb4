import { EditorScreen } from '@/app/homebrew/editor-screen';
import { EntryScreen } from '@/app/homebrew/entry-screen';
import type { ScreenGetters } from '@/types/routes';
import type { HomebrewRootRoutes } from '@/types/routes/homebrew';

export const homebrewScreens: ScreenGetters<keyof HomebrewRootRoutes> = {
  HomebrewDetail: () => EntryScreen,
  HomebrewEditor: () => EditorScreen,
};
