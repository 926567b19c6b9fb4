import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import mapValues from 'lodash/mapValues';
import { DefaultTheme as basePaperTheme, type MD3Theme } from 'react-native-paper';

import { BACKDROP_COLOR, FONTS, type Palette, PALETTES } from '@/constants/theme';

function createPaperTheme(palette: Palette, isDark: boolean): MD3Theme {
  const { surface } = palette;
  return {
    ...basePaperTheme,
    dark: isDark,
    roundness: 2.5,
    fonts: mapValues(basePaperTheme.fonts, (font) => ({
      ...font,
      fontFamily: font.fontWeight === '500' ? FONTS.semiBold : FONTS.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    })) as MD3Theme['fonts'],
    colors: {
      ...basePaperTheme.colors,
      primary: palette.goldText,
      onPrimary: palette.background,
      primaryContainer: palette.goldTint,
      onPrimaryContainer: palette.goldText,
      secondary: palette.goldText,
      onSecondary: palette.background,
      secondaryContainer: palette.goldTint,
      onSecondaryContainer: palette.goldText,
      tertiary: palette.info,
      background: palette.background,
      onBackground: palette.text,
      surface,
      onSurface: palette.text,
      surfaceVariant: palette.surfaceRaised,
      onSurfaceVariant: palette.secondaryText,
      surfaceDisabled: palette.surfaceRaised,
      onSurfaceDisabled: palette.secondaryText,
      outline: palette.outline,
      outlineVariant: palette.outline,
      error: palette.danger,
      inverseSurface: palette.text,
      inverseOnSurface: palette.background,
      inversePrimary: palette.background,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme: Theme, palette: Palette): Theme {
  return {
    ...baseTheme,
    colors: {
      primary: palette.goldText,
      background: palette.background,
      card: palette.surface,
      text: palette.text,
      border: palette.outline,
      notification: palette.danger,
    },
  };
}

export const THEMES = {
  dark: {
    paper: createPaperTheme(PALETTES.dark, true),
    navigation: createNavigationTheme(DarkTheme, PALETTES.dark),
  },
  light: {
    paper: createPaperTheme(PALETTES.light, false),
    navigation: createNavigationTheme(DefaultTheme, PALETTES.light),
  },
};
