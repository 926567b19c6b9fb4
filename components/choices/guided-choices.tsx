import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ChoiceStep } from '@/components/choices/choice-step';
import { ChoicesOverview } from '@/components/choices/choices-overview';
import { useChoiceRun } from '@/hooks/builder/use-choice-run';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAppDispatch } from '@/hooks/use-store';
import { storeCharacter } from '@/store/characters';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface GuidedChoicesProps {
  character: Character;
  sheet: Sheet;
}

/** The run through "Choices to make". Every selection is saved at once. */
export function GuidedChoices({ character, sheet }: GuidedChoicesProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const run = useChoiceRun(character, sheet);
  const item = run.steps.at(-1);
  // Android's back button and the iOS swipe return one step, as the Back button does.
  usePreventRemove(item !== undefined, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) run.openPreviousStep();
    else navigation.dispatch(action);
  });

  if (!item) return <ChoicesOverview characterName={character.name} sheet={sheet} run={run} />;
  return (
    <ChoiceStep
      key={item.id}
      character={character}
      sheet={sheet}
      item={item}
      stepIndex={run.steps.length - 1}
      stepCount={run.stepCount}
      onChange={(next) => dispatch(storeCharacter(next))}
      onBack={run.openPreviousStep}
      onNext={run.openNextStep}
      onClose={run.openOverview}
    />
  );
}
