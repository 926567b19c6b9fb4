import { Fragment, type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { formatPointsLeft } from '@/components/builder/scores-editor';
import { StepFooter } from '@/components/builder/step-footer';
import { StepHeader } from '@/components/builder/step-header';
import { StepPage } from '@/components/builder/step-page';
import type { AppButtonProps } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Deferred } from '@/components/ui/deferred';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useSaveDraft } from '@/hooks/builder/use-save-draft';
import { useStepBack } from '@/hooks/builder/use-step-back';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsLargeText } from '@/hooks/use-large-text';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectDraftName, selectDraftStepIndex, storeDraftAnswers } from '@/store/builder/drafts';
import { BUILDER_STEPS, listStepProblems } from '@/store/builder/steps';
import { selectContent } from '@/store/content';
import { findNameProblem } from '@/store/sheet/character-name';
import type { Character } from '@/types/character';

const LAST_STEP_INDEX = BUILDER_STEPS.length - 1;

interface BuilderStepsProps {
  draft: Character;
  isStored: boolean;
}

export function BuilderSteps({ draft, isStored }: BuilderStepsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { Pager } = useServices();
  const content = useAppSelector(selectContent);
  const isLargeText = useIsLargeText();
  const saveDraft = useSaveDraft(draft);
  const [hasTriedSave, setHasTriedSave] = useState(false);
  const stepIndex = useAppSelector((state) => Math.min(selectDraftStepIndex(state, draft.id), LAST_STEP_INDEX));
  // The two pages that a swipe can reveal mount and update in a later render, which keeps each tap cheap.
  const deferredDraft = useDeferredValue(draft);
  const problems = useMemo(() => listStepProblems(draft, content), [draft, content]);
  const nameProblem = useAppSelector((state) => findNameProblem(selectDraftName(state, draft.id)));
  const nameError = hasTriedSave ? nameProblem : undefined;
  const storeDraft = (next: Character): void => dispatch(storeDraftAnswers(next));

  function openStep(nextIndex: number): void {
    Keyboard.dismiss();
    if (nextIndex !== stepIndex) dispatch(storeDraftAnswers(draft, nextIndex));
  }
  useStepBack(() => openStep(stepIndex - 1), stepIndex > 0);

  /** `useStepBack` would turn `goBack` into one step back. */
  function closeBuilder(): void {
    navigation.popToTop();
  }

  function getAction(): AppButtonProps {
    if (stepIndex < LAST_STEP_INDEX) {
      const accessibilityLabel = `Next: ${BUILDER_STEPS[stepIndex + 1].name}`;
      return {
        label: isLargeText ? 'Next' : accessibilityLabel,
        accessibilityLabel,
        isDisabled: problems[stepIndex] !== undefined,
        onPress: () => openStep(stepIndex + 1),
      };
    }
    // A swipe can pass a step that is not complete.
    const openIndex = problems.findIndex(Boolean);
    if (openIndex >= 0) return { label: `Go to ${BUILDER_STEPS[openIndex].name}`, onPress: () => openStep(openIndex) };
    return { label: 'Save character', onPress: nameProblem ? () => setHasTriedSave(true) : saveDraft };
  }

  function getStatus(): string | undefined {
    if (stepIndex === LAST_STEP_INDEX) return problems.find(Boolean) ?? (nameError && 'Check the name above.');
    return BUILDER_STEPS[stepIndex].id === 'scores' ? (problems[stepIndex] ?? formatPointsLeft(draft)) : undefined;
  }

  const header = (
    <StepHeader
      stepIndex={stepIndex}
      stepCount={BUILDER_STEPS.length}
      title={BUILDER_STEPS[stepIndex].title}
      onClose={closeBuilder}
    >
      {isStored && (
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.2} style={styles.saved}>
          Draft saved
        </AppText>
      )}
    </StepHeader>
  );
  const onBack = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={<StepFooter status={getStatus()} action={getAction()} onBack={onBack} />}
    >
      <Pager pageIndex={stepIndex} onPageChange={openStep}>
        {BUILDER_STEPS.map(({ id }, index) => (
          <Fragment key={id}>
            {Math.abs(index - stepIndex) <= 1 && (
              <Deferred isEnabled={index !== stepIndex}>
                <StepPage
                  stepId={id}
                  character={index === stepIndex ? draft : deferredDraft}
                  nameError={nameError}
                  onChange={storeDraft}
                />
              </Deferred>
            )}
          </Fragment>
        ))}
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saved: { paddingRight: SPACING.sm },
});
