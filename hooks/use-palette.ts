import { type MD3Theme, useTheme } from 'react-native-paper';

import type { Palette } from '@/constants/theme';

export function usePalette(): Palette {
  return useTheme<MD3Theme & { palette: Palette }>().palette;
}
