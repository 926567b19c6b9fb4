import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { ReviewSheet } from '@/components/builder/edit/review-sheet';
import type { EditorProps } from '@/components/builder/editor-props';
import { StepFooter } from '@/components/builder/step-footer';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { usePendingEdit } from '@/hooks/builder/use-pending-edit';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { storeCharacter } from '@/store/characters';
import { showToast } from '@/store/overlays';
import type { Character } from '@/types/character';

interface PendingEditScreenProps {
  title: string;
  character: Character;
  /** Returns why the edited character cannot be stored yet. */
  findProblem?: (editedCharacter: Character) => string | undefined;
  children: (editorProps: EditorProps) => ReactElement | null;
}

/** Edits a copy of `character`, and stores it once the player has reviewed what changes. */
export function PendingEditScreen({ title, character, findProblem, children }: PendingEditScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { editedCharacter, hasChanges, setEditedCharacter } = usePendingEdit(character);
  const [stage, setStage] = useState<'editing' | 'reviewing' | 'applied'>('editing');
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const problem = findProblem?.(editedCharacter);

  usePreventRemove(hasChanges && stage !== 'applied', ({ data }) => setLeaveAction(data.action));
  // Leaving waits for the render that lifts the prevention above.
  const leaveScreen = useEffectEvent(() => navigation.goBack());
  useEffect(() => {
    if (stage === 'applied') leaveScreen();
  }, [stage]);

  function applyEdit(): void {
    dispatch(storeCharacter(editedCharacter));
    dispatch(showToast('Change saved.'));
    setStage('applied');
  }

  const action = {
    label: 'Review change',
    isDisabled: !hasChanges || problem !== undefined,
    onPress: () => setStage('reviewing'),
  };
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} subtitle={character.name} />}
      footer={<StepFooter status={problem} action={action} />}
    >
      {children({ character: editedCharacter, onChange: setEditedCharacter })}
      {stage === 'reviewing' && (
        <ReviewSheet
          title="What changes"
          before={character}
          after={editedCharacter}
          onConfirm={applyEdit}
          onClose={() => setStage('editing')}
        />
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
    </Screen>
  );
}
