import { type ReactElement, useState } from 'react';

import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { TextField } from '@/components/ui/text-field';
import { MAX_CHARACTER_NAME_LENGTH } from '@/constants/game';
import { useAppDispatch } from '@/hooks/use-store';
import { updateCharacter } from '@/store/characters';
import type { Character } from '@/types/character';

interface RenameSheetProps {
  character: Character;
  onClose: () => void;
}

function RenameForm({ character, onClose }: RenameSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(character.name);
  const [error, setError] = useState<string>();

  function saveName(): void {
    const name = text.trim();
    if (name === '' || name.length > MAX_CHARACTER_NAME_LENGTH)
      return setError(`Use 1 to ${MAX_CHARACTER_NAME_LENGTH} characters.`);
    dispatch(updateCharacter(character.id, (latest) => ({ ...latest, name })));
    onClose();
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={saveName}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
      />
      <AppButton label="Save" onPress={saveName} />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps): ReactElement {
  return (
    <ModalSheet title="Rename" onClose={props.onClose}>
      <RenameForm {...props} />
    </ModalSheet>
  );
}
