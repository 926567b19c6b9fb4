import type { ReactElement } from 'react';

import { PendingEditScreen } from '@/components/builder/edit/pending-edit-screen';
import { ChoiceEditor } from '@/components/choices/choice-editor';
import { findChoice, formatChoiceProgress } from '@/components/choices/choice-format';
import type { Character } from '@/types/character';
import type { Sheet, SheetChoice } from '@/types/sheet';

interface ChangeChoiceProps {
  character: Character;
  choice: SheetChoice;
}

export function ChangeChoice({ character, choice }: ChangeChoiceProps): ReactElement {
  const getEditedChoice = (sheet: Sheet): SheetChoice => findChoice(sheet, choice.id) ?? choice;
  return (
    <PendingEditScreen
      title={choice.definition.name}
      character={character}
      getStatus={(_character, sheet) => formatChoiceProgress(getEditedChoice(sheet))}
    >
      {(editorProps, sheet) => <ChoiceEditor {...editorProps} sheet={sheet} choice={getEditedChoice(sheet)} />}
    </PendingEditScreen>
  );
}
