import type { ReactElement } from 'react';

import { PendingEditScreen } from '@/components/builder/edit/pending-edit-screen';
import type { EditorProps } from '@/components/builder/editor-props';
import { ChoiceEditor } from '@/components/choices/choice-editor';
import { findChoice } from '@/components/choices/choice-format';
import { useAppSelector } from '@/hooks/use-store';
import { deriveSheet } from '@/rules';
import { selectContent } from '@/store/content';
import type { Character } from '@/types/character';
import type { SheetChoice } from '@/types/sheet';

function PendingChoiceEditor({ choiceId, ...editorProps }: EditorProps & { choiceId: string }): ReactElement | null {
  const sheet = deriveSheet(editorProps.character, useAppSelector(selectContent));
  const choice = findChoice(sheet, choiceId);
  return choice ? <ChoiceEditor {...editorProps} sheet={sheet} choice={choice} /> : null;
}

interface ChangeChoiceProps {
  character: Character;
  choice: SheetChoice;
}

export function ChangeChoice({ character, choice }: ChangeChoiceProps): ReactElement {
  return (
    <PendingEditScreen title={choice.definition.name} character={character}>
      {(editorProps) => <PendingChoiceEditor {...editorProps} choiceId={choice.id} />}
    </PendingEditScreen>
  );
}
