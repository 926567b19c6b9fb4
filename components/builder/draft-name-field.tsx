import type { ReactElement } from 'react';

import { NameField } from '@/components/characters/name-field';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDraftName } from '@/store/builder/drafts';
import { saveCharacterText } from '@/store/sheet/character-edits';

interface DraftNameFieldProps {
  characterId: string;
  error?: string;
}

/** Stores each keystroke. It has its own subscription, so that typing re-renders no other part of the Builder. */
export function DraftNameField({ characterId, error }: DraftNameFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const name = useAppSelector((state) => selectDraftName(state, characterId));
  return (
    <NameField
      value={name}
      error={error}
      onChangeText={(text) => dispatch(saveCharacterText(characterId, 'name', text))}
    />
  );
}
