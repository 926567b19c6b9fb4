import type { ScreenGetters } from '@/types/routes';
import type { BuilderRoutes } from '@/types/routes/builder';

export const builderScreens: Partial<ScreenGetters<keyof BuilderRoutes>> = {};
