import { type ReactElement, useState } from 'react';

import { ReviewScreen } from '@/components/builder/edit/review-screen';
import type { EditorProps } from '@/components/builder/editor-props';
import { StepFooter } from '@/components/builder/step-footer';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePendingEdit } from '@/hooks/builder/use-pending-edit';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { compareSheets, deriveSheet } from '@/rules';
import { storeCharacter } from '@/store/characters';
import { selectContent } from '@/store/content';
import { showToast } from '@/store/overlays';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';

interface PendingEditScreenProps {
  title: string;
  character: Character;
  /** Returns why the edited character cannot be stored yet. */
  findProblem?: (editedCharacter: Character) => string | undefined;
  getStatus?: (editedCharacter: Character, editedSheet: Sheet) => string | undefined;
  children: (editorProps: EditorProps, editedSheet: Sheet) => ReactElement | undefined;
}

/** Edits a copy of `character`, stores it after a review, and continues with the choices that the edit opened. */
export function PendingEditScreen({
  title,
  character,
  findProblem,
  getStatus,
  children,
}: PendingEditScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const content = useAppSelector(selectContent);
  const { editedCharacter, hasChanges, setEditedCharacter } = usePendingEdit(character);
  const [isReviewing, setIsReviewing] = useState(false);
  const { discardPrompt, leaveUnguarded } = useDiscardGuard(hasChanges);
  const editedSheet = deriveSheet(editedCharacter, content);
  const problem = findProblem?.(editedCharacter);

  function applyEdit(): void {
    const { openedItems } = compareSheets(deriveSheet(character, content), editedSheet);
    dispatch(storeCharacter(editedCharacter));
    if (openedItems.length > 0) return navigation.replace('Choices', { characterId: character.id });
    dispatch(showToast('Change saved.'));
    navigation.goBack();
  }

  const action = {
    label: 'Review change',
    isDisabled: !hasChanges || problem !== undefined,
    onPress: () => setIsReviewing(true),
  };
  return (
    <>
      {isReviewing ? (
        <ReviewScreen
          before={character}
          after={editedCharacter}
          onConfirm={() => leaveUnguarded(applyEdit)}
          onCancel={() => setIsReviewing(false)}
        />
      ) : (
        <Screen
          isScrollable={false}
          header={<ScreenHeader title={title} subtitle={character.name} />}
          footer={<StepFooter status={problem ?? getStatus?.(editedCharacter, editedSheet)} action={action} />}
        >
          {children({ character: editedCharacter, onChange: setEditedCharacter }, editedSheet)}
        </Screen>
      )}
      <DiscardDialog prompt={discardPrompt} message={`${character.name} stays as before.`} />
    </>
  );
}
