import type { ReactElement } from 'react';

import { ChangeDecision } from '@/components/builder/edit/change-decision';
import { CharacterGate } from '@/components/characters/character-gate';
import type { ScreenProps } from '@/types/routes';

export function ChangeDecisionScreen({ route }: ScreenProps<'ChangeDecision'>): ReactElement {
  return (
    <CharacterGate characterId={route.params.characterId} isForEditing>
      {({ character }) => <ChangeDecision character={character} target={route.params.target} />}
    </CharacterGate>
  );
}
