import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';

/** The number being entered on a `NumberPad`. */
export function AmountDisplay({ amount }: { amount: number }): ReactElement {
  return (
    <AppText
      variant="largeValue"
      color={amount === 0 ? 'secondaryText' : 'goldText'}
      isCentered
      aria-live="polite"
      style={styles.amount}
    >
      {amount}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 40, lineHeight: 46 },
});
