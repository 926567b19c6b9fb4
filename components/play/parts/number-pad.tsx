import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Grid } from '@/components/ui/grid';
import { Icon } from '@/components/ui/icon';
import { triggerHaptic } from '@/hooks/play/haptics';
import { useLayout } from '@/hooks/use-layout';

const MAX_AMOUNT = 999;

type AmountUpdate = (amount: number) => number;

interface NumberPadProps {
  /** Takes an update and not a value, so that the keys do not re-render when the amount changes. */
  onChange: (update: AmountUpdate) => void;
}

function appendDigit(amount: number, digit: number): number {
  const nextAmount = amount * 10 + digit;
  return nextAmount <= MAX_AMOUNT ? nextAmount : amount;
}

/** Enters a whole number from 0 to 999 without the system keyboard. 0 means that nothing is entered. */
export const NumberPad = memo(function NumberPad({ onChange }: NumberPadProps): ReactElement {
  const { isShort } = useLayout();

  function renderKey(label: string, update: AmountUpdate, content: ReactElement): ReactElement {
    const handlePress = (): void => {
      triggerHaptic();
      onChange(update);
    };
    return (
      <Card key={label} isFlush aria-label={label} onPress={handlePress} style={styles.key}>
        {content}
      </Card>
    );
  }

  const renderDigit = (digit: number): ReactElement =>
    renderKey(String(digit), (amount) => appendDigit(amount, digit), <AppText variant="value">{digit}</AppText>);

  return (
    <Grid columnCount={isShort ? 6 : 3} gap="sm">
      {[1, 2, 3, 4, 5, 6, 7, 8, 9].map(renderDigit)}
      {renderKey(
        'Clear',
        () => 0,
        <AppText variant="strong" color="secondaryText" maxFontSizeMultiplier={1.4}>
          Clear
        </AppText>,
      )}
      {renderDigit(0)}
      {renderKey(
        'Delete digit',
        (amount) => Math.floor(amount / 10),
        <Icon name="backspace-outline" color="secondaryText" />,
      )}
    </Grid>
  );
});

const styles = StyleSheet.create({
  key: { flexGrow: 1, minHeight: 50, alignItems: 'center', justifyContent: 'center' },
});
