export interface Sharing {
  shareCharacter: (characterId: string) => void;
  shareHomebrew: (homebrewId: string) => void;
}

export function useSharing(): Sharing {
  return { shareCharacter: () => undefined, shareHomebrew: () => undefined };
}
