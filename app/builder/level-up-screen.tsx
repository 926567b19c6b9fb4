import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { LevelUpForm } from '@/components/level-up/level-up-form';
import type { ScreenProps } from '@/types/routes';

export function LevelUpScreen({ route }: ScreenProps<'LevelUp'>): ReactElement {
  return (
    <CharacterGate characterId={route.params.characterId} isForEditing>
      {({ character }) => <LevelUpForm storedCharacter={character} />}
    </CharacterGate>
  );
}
