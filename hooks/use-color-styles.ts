import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { StyleSheet } from 'react-native';

import type { ColorName, Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

type ColorStyles = Record<ColorName, { color: string }>;

const getColorStyles = memoize((palette: Palette): ColorStyles =>
  StyleSheet.create(mapValues(palette, (color) => ({ color }))),
);

/** A text style for each color of the palette, created once and shared by every text and icon. */
export function useColorStyles(): ColorStyles {
  return getColorStyles(usePalette());
}
