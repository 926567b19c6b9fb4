import type { ReactElement } from 'react';

import { CharacterOverviewScreen } from '@/app/characters/characters-screen';
import { GlossaryCategoryScreen } from '@/app/glossary/glossary-category-screen';
import { GlossaryScreen } from '@/app/glossary/glossary-screen';
import { HomebrewScreen } from '@/app/homebrew/homebrew-screen';
import { StackNavigator } from '@/app/navigation/stack-navigator';
import { PlayScreen } from '@/app/play/play-screen';
import { SheetScreen } from '@/app/sheet/sheet-screen';
import { SpellListScreen } from '@/app/spells/spell-list-screen';
import { SpellScreen } from '@/app/spells/spell-screen';

/** Every stack can show a spell, so that a link to one opens above the current screen. */
export const sharedScreens = { SpellDetail: () => SpellScreen };

const spellScreens = { SpellList: () => SpellListScreen, ...sharedScreens };
const characterScreens = {
  CharacterOverview: () => CharacterOverviewScreen,
  Sheet: () => SheetScreen,
  Play: () => PlayScreen,
  ...sharedScreens,
};
const glossaryScreens = {
  GlossaryHome: () => GlossaryScreen,
  GlossaryCategory: () => GlossaryCategoryScreen,
  ...sharedScreens,
};
const homebrewTabScreens = { HomebrewHome: () => HomebrewScreen, ...sharedScreens };

export function SpellsStack(): ReactElement {
  return <StackNavigator screens={spellScreens} />;
}

export function CharactersStack(): ReactElement {
  return <StackNavigator screens={characterScreens} />;
}

export function GlossaryStack(): ReactElement {
  return <StackNavigator screens={glossaryScreens} />;
}

export function HomebrewStack(): ReactElement {
  return <StackNavigator screens={homebrewTabScreens} />;
}
