import type { ReactElement } from 'react';

import { ChoiceStep } from '@/components/choices/choice-step';
import { ChoicesOverview } from '@/components/choices/choices-overview';
import { useChoiceRun } from '@/hooks/builder/use-choice-run';
import { useStepBack } from '@/hooks/builder/use-step-back';
import { useAppDispatch } from '@/hooks/use-store';
import { storeCharacter } from '@/store/characters';
import type { Character } from '@/types/character';
import type { Sheet } from '@/types/sheet';

interface GuidedChoicesProps {
  character: Character;
  sheet: Sheet;
}

/** The run through "Choices to make". Every selection is saved at once. */
export function GuidedChoices({ character, sheet }: GuidedChoicesProps): ReactElement {
  const dispatch = useAppDispatch();
  const run = useChoiceRun(character, sheet);
  const item = run.steps.at(-1);
  useStepBack(run.openPreviousStep, item !== undefined);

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
