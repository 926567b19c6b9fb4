import { useAppDispatch } from '@/hooks/use-store';
import { exportCharacter, exportHomebrew } from '@/store/backup/export';

export interface Sharing {
  shareCharacter: (characterId: string) => void;
  shareHomebrew: (homebrewId: string) => void;
}

/** Opens the share sheet with a backup file. Sharing is free on every tier. */
export function useSharing(): Sharing {
  const dispatch = useAppDispatch();
  return {
    shareCharacter: (characterId) => void dispatch(exportCharacter(characterId)),
    shareHomebrew: (homebrewId) => void dispatch(exportHomebrew(homebrewId)),
  };
}
