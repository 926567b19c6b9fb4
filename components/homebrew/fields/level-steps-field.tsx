import omit from 'lodash/omit';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useLayout } from '@/hooks/use-layout';
import { StepperRow } from '@/components/homebrew/fields/stepper-row';
import { bindScale, type ValueScale } from '@/components/homebrew/fields/value-scales';
import { AppButton } from '@/components/ui/app-button';
import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';
import { Column, Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { MAX_CHARACTER_LEVEL } from '@/constants/game';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { type LevelSteps, listSteps } from '@/rules/homebrew/level-steps';

const DEFAULT_LEVEL_GAP = 4;
/** The narrowest screen, for each unit of text scale, on which two steppers fit in one row. */
const MIN_TABLE_WIDTH = 190;

interface LevelStepsFieldProps {
  label: string;
  steps: LevelSteps;
  scale: ValueScale;
  onChange: (steps: LevelSteps) => void;
}

/** A value that changes at given levels: one row for each change. */
export function LevelStepsField({ label, steps, scale, onChange }: LevelStepsFieldProps): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  const isStacked = contentWidth < MIN_TABLE_WIDTH * fontScale;
  const rows = listSteps(steps);
  const lastRow = rows.at(-1) ?? { level: 0, value: 0 };

  function addStep(): void {
    const level = Math.min(MAX_CHARACTER_LEVEL, lastRow.level + DEFAULT_LEVEL_GAP);
    onChange({ ...steps, [level]: scale.values.find((value) => value > lastRow.value) ?? lastRow.value });
  }

  function renderStep({ level, value }: (typeof rows)[number], index: number): ReactElement {
    const stepLabel = `${label} step ${index + 1}`;
    const levelProps = {
      label: `${stepLabel} level`,
      value: level,
      min: (rows[index - 1]?.level ?? 0) + 1,
      max: (rows[index + 1]?.level ?? MAX_CHARACTER_LEVEL + 1) - 1,
      onChange: (nextLevel: number) => onChange({ ...omit(steps, level), [nextLevel]: value }),
    };
    const valueProps = {
      label: stepLabel,
      ...bindScale(scale, value, (nextValue) => onChange({ ...steps, [level]: nextValue })),
    };
    const removeAction = (
      <IconAction
        icon="close"
        label={`Remove ${stepLabel}`}
        color="secondaryText"
        isDisabled={rows.length === 1}
        onPress={() => onChange(omit(steps, level))}
      />
    );

    if (isStacked) {
      return (
        <Fragment key={index}>
          <Row>
            <AppText variant="label" color="secondaryText" style={styles.heading}>
              Step {index + 1}
            </AppText>
            {removeAction}
          </Row>
          <StepperRow title="From level" {...levelProps} />
          <StepperRow title={label} {...valueProps} />
          <Divider />
        </Fragment>
      );
    }
    return (
      <Row key={index} style={styles.row}>
        <View style={styles.cell}>
          <Stepper {...levelProps} />
        </View>
        <View style={styles.cell}>
          <Stepper {...valueProps} />
        </View>
        {removeAction}
      </Row>
    );
  }

  return (
    <Column>
      {!isStacked && (
        <Row style={styles.row}>
          {['From level', label].map((heading) => (
            <AppText key={heading} variant="label" color="secondaryText" isCentered style={styles.heading}>
              {heading}
            </AppText>
          ))}
          <View style={styles.action} />
        </Row>
      )}
      {rows.map(renderStep)}
      <AppButton
        label="Add a step"
        accessibilityLabel={`Add a step to ${label}`}
        icon="plus"
        variant="text"
        isCompact
        isDisabled={lastRow.level >= MAX_CHARACTER_LEVEL}
        onPress={addStep}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginHorizontal: -8 },
  heading: { flex: 1 },
  cell: { flex: 1, alignItems: 'center' },
  action: { width: MIN_TOUCH_SIZE },
});
