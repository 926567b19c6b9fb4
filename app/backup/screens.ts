import { BackupScreen } from '@/app/backup/backup-screen';
import { PrintScreen } from '@/app/backup/print-screen';
import type { ScreenGetters } from '@/types/routes';
import type { BackupRoutes } from '@/types/routes/backup';

export const backupScreens: ScreenGetters<keyof BackupRoutes> = {
  Backup: () => BackupScreen,
  Print: () => PrintScreen,
};
