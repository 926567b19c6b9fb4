import type { ScreenGetters } from '@/types/routes';
import type { SheetRoutes } from '@/types/routes/sheet';

export const sheetScreens: Partial<ScreenGetters<keyof SheetRoutes>> = {};
