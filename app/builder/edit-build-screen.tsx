import type { ReactElement } from 'react';

import { BuildEditor } from '@/components/builder/edit/build-editor';
import { CharacterGate } from '@/components/characters/character-gate';
import type { ScreenProps } from '@/types/routes';

export function EditBuildScreen({ route }: ScreenProps<'EditBuild'>): ReactElement {
  return (
    <CharacterGate characterId={route.params.characterId} isForEditing>
      {({ character, sheet }) => <BuildEditor character={character} sheet={sheet} />}
    </CharacterGate>
  );
}
