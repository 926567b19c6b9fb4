import type { TextStyle } from 'react-native';

const DARK_PALETTE = {
  background: '#151718',
  surface: '#1F2224',
  surfaceRaised: '#2A2E31',
  outline: '#3D3A2C',
  text: '#ECEDEE',
  secondaryText: '#9BA1A6',
  /** Fills and borders. Text and icons use `goldText`. */
  gold: '#D4AF37',
  onGold: '#151718',
  goldText: '#D4AF37',
  goldTint: '#35311F',
  danger: '#F2857F',
  dangerTint: '#3A2021',
  success: '#7CCB8F',
  successTint: '#1D3124',
  info: '#7DB8E8',
  infoTint: '#1B2B38',
  pressed: 'rgba(212, 175, 55, 0.16)',
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;

const LIGHT_PALETTE: Palette = {
  background: '#FFFFFF',
  surface: '#FAF7EE',
  surfaceRaised: '#F1ECDC',
  outline: '#E4D9B4',
  text: '#11181C',
  secondaryText: '#5F676D',
  gold: '#D4AF37',
  onGold: '#151718',
  goldText: '#80620A',
  goldTint: '#F8F0D4',
  danger: '#A82424',
  dangerTint: '#FBE9E7',
  success: '#1E6B35',
  successTint: '#E5F4E9',
  info: '#1C5E96',
  infoTint: '#E6F1FA',
  pressed: 'rgba(128, 98, 10, 0.14)',
};

export const PALETTES = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** Colors on illustrations and on the hit point bar, which are dark in both themes. */
export const ART_COLORS = {
  text: '#FFFFFF',
  gold: '#E9C95B',
  shade: '#0B0C0E',
  scrim: 'rgba(11, 12, 14, 0.62)',
  hitPointGradient: ['#5C1414', '#A82424'],
} as const;

/** Dims the screen behind a sheet or a dialog, in both themes. */
export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.6)';

/** Each weight is a family of its own, because Android does not pick a loaded font by `fontWeight`. */
export const FONTS = {
  display: 'Cinzel_700Bold',
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.display, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONTS.display, fontSize: 21, lineHeight: 28 },
  heading: { fontFamily: FONTS.display, fontSize: 16, lineHeight: 22 },
  rules: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 25 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15, letterSpacing: 0.5, textTransform: 'uppercase' },
  value: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  largeValue: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { card: 12, control: 10, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
/** From this window width the tabs become a rail and lists sit beside their detail. */
export const WIDE_WINDOW_WIDTH = 768;
export const RAIL_WIDTH = 88;
/** The widest that a single column of text or a form grows. */
export const MAX_COLUMN_WIDTH = 720;
/** Play's two bottom bars share a line when each can be this wide. */
export const MIN_PLAY_BAR_WIDTH = 320;

export const TONE_COLORS = {
  gold: { foreground: 'goldText', background: 'goldTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  success: { foreground: 'success', background: 'successTint' },
  info: { foreground: 'info', background: 'infoTint' },
  neutral: { foreground: 'secondaryText', background: 'surfaceRaised' },
} satisfies Record<string, Record<'foreground' | 'background', ColorName>>;

export type Tone = keyof typeof TONE_COLORS;
