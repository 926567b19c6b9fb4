export type BackupRoutes = {
  Backup: undefined;
  Print: { characterId: string };
};
