import type { ReactElement } from 'react';

import { PrintForm } from '@/components/backup/print-form';
import { CharacterGate } from '@/components/characters/character-gate';
import type { ScreenProps } from '@/types/routes';

export function PrintScreen({ route }: ScreenProps<'Print'>): ReactElement {
  return (
    <CharacterGate characterId={route.params.characterId}>
      {({ character, sheet }) => <PrintForm character={character} sheet={sheet} />}
    </CharacterGate>
  );
}
