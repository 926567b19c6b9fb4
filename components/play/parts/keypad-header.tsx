import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AmountDisplay } from '@/components/play/parts/amount-display';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';

const MIN_STACKED_HEIGHT = 600;

interface KeypadHeaderProps {
  amount: number;
  note?: string;
  /** Chips that modify the amount. */
  children: ReactNode;
}

/** The amount above its chips, or beside them in a short window, which leaves room for the keys. */
export function KeypadHeader({ amount, note, children }: KeypadHeaderProps): ReactElement {
  const isShort = useWindowDimensions().height < MIN_STACKED_HEIGHT;
  const Stack = isShort ? Row : Column;
  return (
    <Stack gap="md">
      <Column style={styles.amount}>
        <AmountDisplay amount={amount} />
      </Column>
      <Column gap={isShort ? 'xs' : 'md'} isFlexible={isShort}>
        {note !== undefined && (
          <AppText variant="caption" color="secondaryText" isCentered>
            {note}
          </AppText>
        )}
        <Row isWrapping style={styles.chips}>
          {children}
        </Row>
      </Column>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 84 },
  chips: { justifyContent: 'center' },
});
