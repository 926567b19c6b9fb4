import type { ReactElement } from 'react';

import { ChangeChoice } from '@/components/builder/edit/change-choice';
import { CharacterGate } from '@/components/characters/character-gate';
import { findChoice } from '@/components/choices/choice-format';
import { GuidedChoices } from '@/components/choices/guided-choices';
import type { ScreenProps } from '@/types/routes';

export function ChoicesScreen({ route }: ScreenProps<'Choices'>): ReactElement {
  const { characterId, choiceId = '' } = route.params;
  return (
    <CharacterGate characterId={characterId} isForEditing>
      {({ character, sheet }) => {
        const choice = findChoice(sheet, choiceId);
        return choice ? (
          <ChangeChoice character={character} choice={choice} />
        ) : (
          <GuidedChoices character={character} sheet={sheet} />
        );
      }}
    </CharacterGate>
  );
}
