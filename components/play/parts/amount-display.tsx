import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useAnnouncement } from '@/hooks/use-announcement';

/** The number being entered on a `NumberPad`. */
export function AmountDisplay({ amount }: { amount: number }): ReactElement {
  useAnnouncement(amount === 0 ? undefined : String(amount));
  return (
    <View aria-live="polite">
      <AppText
        variant="largeValue"
        color={amount === 0 ? 'secondaryText' : 'goldText'}
        isCentered
        style={styles.amount}
      >
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { fontSize: 40, lineHeight: 46 },
});
