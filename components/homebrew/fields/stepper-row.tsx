import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';

const MIN_TITLE_WIDTH = 68;
/** The same limit as the stepper's value. */
const MAX_FONT_SCALE = 1.6;

interface StepperRowProps extends ComponentProps<typeof Stepper> {
  /** The visible text. Default: `label`. */
  title?: string;
}

/** A stepper with its title beside it, or above it when the row is too narrow for both. */
export function StepperRow({ title, ...stepperProps }: StepperRowProps): ReactElement {
  const { fontScale } = useLayout();
  return (
    <Row gap="xs" isWrapping style={styles.row}>
      <AppText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }]}
      >
        {title ?? stepperProps.label}
      </AppText>
      <Stepper {...stepperProps} />
    </Row>
  );
}

export function formatFeet(feet: number): string {
  return `${feet} ft.`;
}

export function formatCountOrNone(count: number): string {
  return count === 0 ? 'None' : String(count);
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', rowGap: 0 },
  title: { flexGrow: 1 },
});
