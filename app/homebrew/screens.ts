import type { ScreenGetters } from '@/types/routes';
import type { HomebrewRoutes } from '@/types/routes/homebrew';

export const homebrewScreens: Partial<ScreenGetters<keyof HomebrewRoutes>> = {};
