import type { ReactElement } from 'react';

import { CharacterGate } from '@/components/characters/character-gate';
import { StoryEditor } from '@/components/sheet/story-editor';
import type { ScreenProps } from '@/types/routes';

export function EditStoryScreen({ route: { params } }: ScreenProps<'EditStory'>): ReactElement {
  return (
    <CharacterGate characterId={params.characterId} isForEditing>
      {({ character }) => <StoryEditor character={character} field={params.field} />}
    </CharacterGate>
  );
}
