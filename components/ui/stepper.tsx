import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconAction } from '@/components/ui/icon-action';

interface StepperProps {
  /** Names the value for screen readers: "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconAction
        icon="minus-circle-outline"
        label={`Decrease ${label}`}
        color="goldText"
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <View aria-live="polite" style={styles.value}>
        <AppText variant="value" isCentered>
          {formatValue(value)}
        </AppText>
      </View>
      <IconAction
        icon="plus-circle-outline"
        label={`Increase ${label}`}
        color="goldText"
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 32 },
});
