import type { ScreenGetters } from '@/types/routes';
import type { AccountRoutes } from '@/types/routes/account';

export const accountScreens: Partial<ScreenGetters<keyof AccountRoutes>> = {};
