import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EditorProps } from '@/components/builder/editor-props';
import { StepFooter } from '@/components/builder/step-footer';
import { StepHeader } from '@/components/builder/step-header';
import { ChoiceEditor } from '@/components/choices/choice-editor';
import { findChoice, formatChoiceProgress } from '@/components/choices/choice-format';
import { MissingContentStep } from '@/components/choices/missing-content-step';
import { PreparedSpellsStep } from '@/components/choices/prepared-spells-step';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { applySuggestedSelection } from '@/store/builder/selections';
import { selectContent } from '@/store/content';
import type { OpenItem, Sheet } from '@/types/sheet';

interface ChoiceStepProps extends EditorProps {
  sheet: Sheet;
  /** As it was when the step opened. It may have been completed since. */
  item: OpenItem;
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
  onNext: () => void;
  onClose: () => void;
}

/** One entry of "Choices to make". */
export function ChoiceStep(props: ChoiceStepProps): ReactElement {
  const { character, sheet, item, stepIndex, stepCount, onChange, onBack, onNext, onClose } = props;
  const content = useAppSelector(selectContent);
  const choiceId = item.kind === 'preparedSpells' ? undefined : item.choiceId;
  const choice = choiceId === undefined ? undefined : findChoice(sheet, choiceId);
  const openItem = sheet.openItems.find(({ id }) => id === item.id || id === choiceId);
  const isLast = stepIndex === stepCount - 1;
  const nextLabel = isLast ? 'Finish' : 'Next';
  // Any sentence after the first says why an earlier selection no longer counts.
  const explanation =
    openItem?.kind === 'missingContent' || openItem?.detail.includes('. ') ? openItem.detail : undefined;

  function renderBody(): ReactElement | null {
    if (choice) return <ChoiceEditor character={character} sheet={sheet} choice={choice} onChange={onChange} />;
    if (item.kind === 'preparedSpells') return <PreparedSpellsStep sheet={sheet} classId={item.classId} />;
    if (item.kind === 'choice') return null;
    return <MissingContentStep character={character} item={item} isResolved={!openItem} onChange={onChange} />;
  }

  const header = (
    <StepHeader
      stepIndex={stepIndex}
      stepCount={stepCount}
      title={choice?.definition.name ?? item.title}
      detail={choice?.sourceLabel}
      onClose={onClose}
    >
      {choice && openItem && (
        <AppButton
          label="Suggest"
          variant="text"
          icon="auto-fix"
          isCompact
          onPress={() => onChange(applySuggestedSelection(character, choice.id, content))}
        />
      )}
    </StepHeader>
  );
  const footer = (
    <StepFooter
      status={choice && formatChoiceProgress(choice)}
      action={
        openItem
          ? { label: 'Skip for now', variant: 'outlined', onPress: onNext }
          : { label: nextLabel, onPress: onNext }
      }
      onBack={onBack}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={footer}>
      {choice && explanation ? (
        <AppText
          variant="caption"
          color="danger"
          numberOfLines={4}
          maxFontSizeMultiplier={1.4}
          style={styles.explanation}
        >
          {explanation}
        </AppText>
      ) : null}
      {renderBody()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
});
