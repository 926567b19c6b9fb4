import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { FONTS, RADIUS, WIDE_WINDOW_WIDTH } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

const NARROW_SEGMENT_WIDTH = 110;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  // In a wide window the control can be in one of two panes.
  const paneWidth = width >= WIDE_WINDOW_WIDTH ? width / 2 : width;
  const hasNarrowSegments = paneWidth / options.length < NARROW_SEGMENT_WIDTH;
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      style={[styles.control, { backgroundColor: palette.surface, borderColor: palette.outline }]}
      buttons={options.map((option) => ({
        ...option,
        accessibilityLabel: option.label,
        uncheckedColor: palette.secondaryText,
        labelMaxFontSizeMultiplier: hasNarrowSegments ? 1.05 : 1.3,
        style: [styles.segment, { borderColor: option.value === value ? palette.gold : 'transparent' }],
        labelStyle: [styles.label, { fontFamily: option.value === value ? FONTS.semiBold : FONTS.regular }],
      }))}
    />
  );
}

const SEGMENT_RADIUS = RADIUS.control - 2;

const styles = StyleSheet.create({
  control: { borderRadius: RADIUS.control, borderWidth: 1, padding: 2 },
  // Paper squares the inner corners and drops the inner borders one by one, so each is set here.
  segment: {
    minWidth: 0,
    borderWidth: 1,
    borderEndWidth: 1,
    borderRadius: SEGMENT_RADIUS,
    borderTopLeftRadius: SEGMENT_RADIUS,
    borderTopRightRadius: SEGMENT_RADIUS,
    borderBottomLeftRadius: SEGMENT_RADIUS,
    borderBottomRightRadius: SEGMENT_RADIUS,
  },
  label: { fontSize: 14, marginVertical: 2, marginHorizontal: -15, maxWidth: 'auto' },
});
