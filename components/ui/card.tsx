import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';

import { type Palette, RADIUS, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

export interface CardProps extends ViewProps {
  /** Draws a gold border. */
  isHighlighted?: boolean;
  /** Removes the padding, for rows or an illustration that reach the border. */
  isFlush?: boolean;
  /** Makes the whole card one button, which must not contain another. */
  onPress?: () => void;
}

export function Card({ isHighlighted, isFlush, onPress, style, ...viewProps }: CardProps): ReactElement {
  const paletteStyles = getPaletteStyles(usePalette());
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    isHighlighted ? paletteStyles.highlighted : paletteStyles.idle,
    style,
  ];
  if (!onPress) return <View style={cardStyle} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && paletteStyles.pressed]}
      {...viewProps}
    />
  );
}

const getPaletteStyles = memoize((palette: Palette) =>
  StyleSheet.create({
    idle: { backgroundColor: palette.surface, borderColor: palette.outline },
    highlighted: { backgroundColor: palette.surface, borderColor: palette.gold },
    pressed: { backgroundColor: palette.goldTint, borderColor: palette.gold },
  }),
);

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: SPACING.md },
});
