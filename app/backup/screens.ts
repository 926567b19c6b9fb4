import type { ScreenGetters } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

export const backupScreens: Partial<ScreenGetters<keyof BackupRoutes>> = {};
