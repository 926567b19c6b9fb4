import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';

/** A stepper with its label beside it. */
export function StepperRow(stepperProps: ComponentProps<typeof Stepper>): ReactElement {
  return (
    <Row>
      <AppText style={styles.label}>{stepperProps.label}</AppText>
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
  label: { flex: 1 },
});
