import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

import type { AccountRoutes } from '@/types/routes/account';
import type { BackupRoutes } from '@/types/routes/backup';
import type { BuilderRoutes } from '@/types/routes/builder';
import type { HomebrewRoutes } from '@/types/routes/homebrew';
import type { SheetRoutes } from '@/types/routes/sheet';

type ReferenceRoutes = {
  SpellList: undefined;
  SpellDetail: { spellId: string };
  GlossaryHome: undefined;
  GlossaryCategory: { category: string };
};

type CharacterTabRoutes = {
  CharacterOverview: undefined;
  Sheet: { characterId: string };
  Play: { characterId: string };
};

type ScreenRoutes = ReferenceRoutes &
  CharacterTabRoutes & { HomebrewHome: undefined } & AccountRoutes &
  BackupRoutes &
  BuilderRoutes &
  HomebrewRoutes &
  SheetRoutes;

export type TabRoutes = Record<
  'Spells' | 'Characters' | 'Glossary' | 'Homebrew',
  NavigatorScreenParams<ScreenRoutes> | undefined
>;

/** Every route name is unique, so one list types all stacks. `navigate` finds the nearest stack that has the name. */
export type RouteParams = ScreenRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export interface ScreenProps<Name extends keyof RouteParams> {
  route: RouteProp<RouteParams, Name>;
}

/** Screens by route name. The getters keep a screen's module from loading before it opens. */
export type ScreenGetters<Names extends keyof RouteParams> = {
  [Name in Names]: () => ComponentType<ScreenProps<Name>>;
};
