import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/ui/icon-action';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { MIN_TOUCH_SIZE, RADIUS, TEXT_STYLES } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { MAX_ITEM_QUANTITY } from '@/store/sheet/inventory';

interface QuantityRowProps {
  quantity: number;
  onChange: (quantity: number) => void;
}

/** A quantity of at least 1 that is stepped or typed, for use inside a sheet. An emptied field keeps the last value. */
export function QuantityRow({ quantity, onChange }: QuantityRowProps): ReactElement {
  const palette = usePalette();
  const [typedText, setTypedText] = useState<string>();

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTypedText(digits);
    if (Number(digits) > 0) onChange(Number(digits));
  }

  function stepQuantity(step: number): void {
    setTypedText(undefined);
    onChange(quantity + step);
  }

  const controls = (
    <Row gap="xs">
      <IconAction
        icon="minus-circle-outline"
        label="Decrease quantity"
        color="goldText"
        isDisabled={quantity <= 1}
        onPress={() => stepQuantity(-1)}
      />
      <BottomSheetTextInput
        aria-label="Quantity"
        value={typedText ?? String(quantity)}
        onChangeText={changeText}
        onBlur={() => setTypedText(undefined)}
        keyboardType="number-pad"
        maxLength={String(MAX_ITEM_QUANTITY).length}
        maxFontSizeMultiplier={1.2}
        selectTextOnFocus
        style={[styles.input, { color: palette.text, borderColor: palette.outline }]}
      />
      <IconAction
        icon="plus-circle-outline"
        label="Increase quantity"
        color="goldText"
        isDisabled={quantity >= MAX_ITEM_QUANTITY}
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
  return <ListRow title="Quantity" accessory={controls} />;
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.value,
    width: 68,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    textAlign: 'center',
  },
});
