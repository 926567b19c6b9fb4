import { type ReactElement, useState } from 'react';

import { NameField } from '@/components/characters/name-field';
import { AppButton } from '@/components/ui/app-button';
import { ModalSheet } from '@/components/ui/modal-sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { saveCharacterText } from '@/store/sheet/character-edits';
import { findNameProblem } from '@/store/sheet/character-name';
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
    const problem = findNameProblem(text);
    if (problem) return setError(problem);
    dispatch(saveCharacterText(character.id, 'name', text.trim()));
    onClose();
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setError(undefined);
  }

  return (
    <>
      <NameField value={text} onChangeText={changeText} onSubmitEditing={saveName} error={error} selectTextOnFocus />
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
