import type { TextStyle } from 'react-native';

/** The same in both themes. Yellow is for the Cheapest badge, the number plate and stars only. */
export const brand = {
  green: '#0B7A4B',
  skyline: '#0A6D43',
  road: '#08512F',
  yellow: '#FFC933',
  ink: '#14202B',
  white: '#FFFFFF',
  emergency: '#C62839',
  facebook: '#1877F2',
};

export const lightColors = {
  ...brand,
  primary: '#0B7A4B',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F5EE',
  background: '#FFFFFF',
  raised: '#F3F5F7',
  line: '#E2E7EC',
  text: '#14202B',
  secondary: '#5B6875',
  disabled: '#B4BEC8',
  danger: '#C62839',
  dangerTint: '#FDECEE',
  warning: '#9A4A00',
  warningTint: '#FFF1E0',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** The colours that come with a tint to stand on. */
export type Accent = 'primary' | 'warning' | 'danger';

export const darkColors: Colors = {
  ...brand,
  primary: '#3FCB8A',
  onPrimary: '#06251A',
  primaryTint: '#14291F',
  background: '#111416',
  raised: '#1C2125',
  line: '#2B3238',
  text: '#F2F5F7',
  secondary: '#9AA6B1',
  disabled: '#55606A',
  danger: '#FF7B87',
  dangerTint: '#33181B',
  warning: '#FFB867',
  warningTint: '#33240F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** The grounds of partners' marks, in both themes. White has a contrast of at least 4.5 on each. */
export const partnerColors = [
  '#2B6A9E',
  '#6B3FA0',
  '#A3305F',
  '#B04E0C',
  '#17757D',
  '#4A5A1E',
  '#3B4FB0',
  '#7A5A00',
  '#8C2F2F',
  '#46566B',
  '#8A3A8C',
];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;
export const radius = { badge: 6, control: 12, popup: 16, sheet: 20, round: 999 } as const;
export const size = { touch: 48, button: 52 } as const;
export const floatingShadow = '0 2px 10px rgba(0, 0, 0, 0.18)';

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  hero: face(fonts.bold, 44, 52),
  title: face(fonts.bold, 22, 28),
  fare: face(fonts.bold, 17, 22),
  heading: face(fonts.semiBold, 17, 22),
  button: face(fonts.semiBold, 16, 20),
  strong: face(fonts.semiBold, 15, 20),
  label: face(fonts.medium, 15, 20),
  body: face(fonts.regular, 15, 21),
  chip: face(fonts.medium, 14, 18),
  smallStrong: face(fonts.semiBold, 13, 18),
  small: face(fonts.regular, 13, 18),
  captionStrong: face(fonts.semiBold, 12, 16),
  caption: face(fonts.regular, 12, 16),
  tabCaption: face(fonts.medium, 10, 14),
};

export type TextVariant = keyof typeof typography;

/** The most that the phone's text size setting can enlarge text. */
export const maxFontScale = {
  content: 2,
  /** A header, which does not scroll. */
  header: 1.5,
  /** Controls that share one row. */
  controlRow: 1.3,
};
