import type { TextStyle } from 'react-native';

export const colors = {
  background: '#07111F',
  surface: '#0D1A2D',
  surfaceRaised: '#122036',
  surfaceHighest: '#172845',
  surfaceSelected: '#0B323D',
  border: 'rgba(255,255,255,0.08)',
  borderStrong: 'rgba(255,255,255,0.18)',
  scrim: 'rgba(3,8,16,0.72)',
  transparent: 'rgba(7,17,31,0)',

  primary: '#00D4AA',
  primaryTint: 'rgba(0,212,170,0.13)',
  onPrimary: '#04211C',
  data: '#4DA3FF',
  dataTint: 'rgba(77,163,255,0.13)',
  trophy: '#F59E0B',
  trophyTint: 'rgba(245,158,11,0.13)',
  danger: '#FF7B7B',
  dangerTint: 'rgba(255,123,123,0.12)',

  text: '#EFF6FF',
  textMuted: '#7A9BB5',
} as const;

export type ColorName = keyof typeof colors;

/** A foreground colour with the tinted background that it is legible on. */
export const tones = {
  neutral: { foreground: 'textMuted', background: colors.surfaceHighest },
  primary: { foreground: 'primary', background: colors.primaryTint },
  data: { foreground: 'data', background: colors.dataTint },
  trophy: { foreground: 'trophy', background: colors.trophyTint },
  danger: { foreground: 'danger', background: colors.dangerTint },
} as const satisfies Record<string, { foreground: ColorName; background: string }>;

export type Tone = keyof typeof tones;

export const rarityColors = {
  common: '#9FB8CC',
  uncommon: '#3DDC97',
  rare: '#4DA3FF',
  epic: '#C08BFF',
  legendary: '#F59E0B',
} as const;

export const gradients = {
  primaryButton: ['#1FE8BF', '#00BF99'],
  data: ['#162E52', '#0E1D35'],
  water: ['#0F3342', '#0D1E33'],
  trophy: ['#3A2C14', '#111C2E'],
  photoFade: [colors.transparent, colors.background],
} as const;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 8, md: 14, panel: 20, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const tabularNumerals: TextStyle = { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { ...tabularNumerals, fontSize: 72, lineHeight: 78, letterSpacing: -3 },
  figure: { ...tabularNumerals, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
