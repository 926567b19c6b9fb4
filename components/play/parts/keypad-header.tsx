import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { AmountDisplay } from '@/components/play/parts/amount-display';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-large-text';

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
  const isLargeText = useIsLargeText();
  const noteText = note !== undefined && (
    <AppText variant="caption" color="secondaryText" isCentered maxFontSizeMultiplier={1.4}>
      {note}
    </AppText>
  );
  const amountDisplay = (
    <Column style={styles.amount}>
      <AmountDisplay amount={amount} />
    </Column>
  );

  // Large chips would wrap to one per line and push the amount out of the window, so they scroll sideways.
  if (isShort && isLargeText) {
    return (
      <Column gap="xs">
        {noteText}
        <Row gap="md">
          {amountDisplay}
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.scrollingChips}>
            {children}
          </ScrollView>
        </Row>
      </Column>
    );
  }

  const Stack = isShort ? Row : Column;
  return (
    <Stack gap="md">
      {amountDisplay}
      <Column gap={isShort ? 'xs' : 'md'} isFlexible={isShort}>
        {noteText}
        <Row isWrapping style={styles.chips}>
          {children}
        </Row>
      </Column>
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { minWidth: 84 },
  scrollingChips: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
  chips: { justifyContent: 'center' },
});
