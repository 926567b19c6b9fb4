import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { ReviewScreen } from '@/components/builder/edit/review-screen';
import type { EditorProps } from '@/components/builder/editor-props';
import { StepFooter } from '@/components/builder/step-footer';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePendingEdit } from '@/hooks/builder/use-pending-edit';
import { useAppNavigation } from '@/hooks/use-app-navigation';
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
  const [characterBeforeEdit, setCharacterBeforeEdit] = useState<Character>();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const editedSheet = deriveSheet(editedCharacter, content);
  const problem = findProblem?.(editedCharacter);

  usePreventRemove(hasChanges && !characterBeforeEdit, ({ data }) => setLeaveAction(data.action));
  // Leaving waits for the render that lifts the prevention above.
  const leaveAfterEdit = useEffectEvent((before: Character) => {
    const { openedItems } = compareSheets(deriveSheet(before, content), editedSheet);
    if (openedItems.length > 0) return navigation.replace('Choices', { characterId: character.id });
    dispatch(showToast('Change saved.'));
    navigation.goBack();
  });
  useEffect(() => {
    if (characterBeforeEdit) leaveAfterEdit(characterBeforeEdit);
  }, [characterBeforeEdit]);

  function applyEdit(): void {
    if (characterBeforeEdit) return;
    setCharacterBeforeEdit(character);
    dispatch(storeCharacter(editedCharacter));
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
          before={characterBeforeEdit ?? character}
          after={editedCharacter}
          onConfirm={applyEdit}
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
      {leaveAction && (
        <ConfirmDialog
          title="Discard this change?"
          message={`${character.name} stays as before.`}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => {
            setLeaveAction(undefined);
            navigation.dispatch(leaveAction);
          }}
          onCancel={() => setLeaveAction(undefined)}
        />
      )}
    </>
  );
}
