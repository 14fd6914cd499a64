const lightColors = {
  background: '#F7F3EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EDE7DB',
  border: '#E3DBCC',
  controlBorder: '#7F8D89',
  text: '#16302E',
  textMuted: '#536562',
  primary: '#14524C',
  onPrimary: '#FFFFFF',
  primaryTint: '#E1EEE9',
  favorite: '#B87A00',
  danger: '#B3261E',
  development: '#AD4123',
  developmentGradientStart: '#F0A47C',
  developmentTint: '#FCE9DF',
  neutral: '#596577',
  neutralGradientStart: '#BCC3CE',
  neutralTint: '#ECEEF2',
  buffer: '#0F6F64',
  bufferGradientStart: '#74C7B2',
  bufferTint: '#DDF1EA',
  scrim: '#0E1A1A99',
  onPrimaryTrack: '#FFFFFF2E',
  favoriteFill: '#F2B544',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#0E1A1A',
  surface: '#182827',
  surfaceMuted: '#233634',
  border: '#2A3E3C',
  controlBorder: '#748884',
  text: '#F1EDE4',
  textMuted: '#A6B6B2',
  primary: '#8FD6C5',
  onPrimary: '#0B2321',
  primaryTint: '#1D3D39',
  favorite: '#F2B544',
  danger: '#FF9C92',
  development: '#F7A580',
  developmentGradientStart: '#A5502F',
  developmentTint: '#3D2820',
  neutral: '#B2BCCB',
  neutralGradientStart: '#5A6575',
  neutralTint: '#29313A',
  buffer: '#74D4BC',
  bufferGradientStart: '#1F7568',
  bufferTint: '#173933',
  scrim: '#000000B3',
  onPrimaryTrack: '#0B23212E',
  favoriteFill: '#F2B544',
};

export const palettes = { light: lightColors, dark: darkColors };

export const typography = {
  display: { fontFamily: 'Fraunces-SemiBold', fontSize: 32, lineHeight: 38 },
  title: { fontFamily: 'Fraunces-SemiBold', fontSize: 26, lineHeight: 33 },
  heading: { fontFamily: 'Fraunces-SemiBold', fontSize: 20, lineHeight: 26 },
  bodyStrong: { fontFamily: 'Figtree-SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Figtree-Regular', fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: 'Figtree-Regular', fontSize: 14, lineHeight: 19 },
  label: { fontFamily: 'Figtree-SemiBold', fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: 'Figtree-SemiBold', fontSize: 14, lineHeight: 19 },
  tab: { fontFamily: 'Figtree-SemiBold', fontSize: 12, lineHeight: 16 },
  reading: { fontFamily: 'Figtree-Regular', fontSize: 17, lineHeight: 27 },
};

export type TextVariant = keyof typeof typography;

/** As in the platforms' own apps, these grow less, or single words would outgrow their space. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
  tab: 1.1,
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radius = { control: 14, card: 20, hero: 28, pill: 999 };

export const SCREEN_MARGIN = spacing.xl;
export const MAX_CONTENT_WIDTH = 600;
export const MIN_TOUCH_SIZE = 48;
export const MOTION_DURATION_MS = 250;
export const DOUBLE_TAP_INTERVAL_MS = 300;
