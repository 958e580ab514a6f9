import type { TextStyle } from 'react-native';
import type { ThemeName } from './core/settings/settings';

export interface Colors {
  background: string;
  card: string;
  control: string;
  border: string;
  text: string;
  muted: string;
  accent: string;
  /** Text on an accent, warning or danger fill. */
  onFill: string;
  /** 13% of the accent over the card, for a selected item. */
  accentTint: string;
  accentBorder: string;
  success: string;
  warning: string;
  /** The counters in Hold and Reverse, which need a contrast of 7. */
  warningCounter: string;
  danger: string;
  backdrop: string;
  switchThumb: string;
}

export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#121212',
  card: '#1e1e1e',
  control: '#2a2a2a',
  border: '#333333',
  text: '#ffffff',
  muted: '#a8a8a8',
  accent: '#4facfe',
  onFill: '#06121d',
  accentTint: '#24303b',
  accentBorder: '#386f9e',
  success: '#4cd964',
  warning: '#ff9f0a',
  warningCounter: '#ffb340',
  danger: '#ff6b61',
  backdrop: '#000000c4',
  switchThumb: '#ffffff',
};

export const THEME_COLORS: Record<ThemeName, Colors> = {
  dark: DARK_COLORS,
  black: {
    ...DARK_COLORS,
    background: '#000000',
    card: '#080808',
    control: '#161616',
    border: '#1f1f1f',
    muted: '#9a9a9a',
    accentTint: '#111d28',
    accentBorder: '#2f6493',
  },
  sunlight: {
    background: '#e9edf1',
    card: '#ffffff',
    control: '#dce2e8',
    border: '#c3cbd3',
    text: '#000000',
    muted: '#464f58',
    accent: '#0059b3',
    onFill: '#ffffff',
    accentTint: '#dee9f5',
    accentBorder: '#6fa1d4',
    success: '#0b6b2a',
    warning: '#8f4d00',
    warningCounter: '#703c00',
    danger: '#b81d13',
    backdrop: '#00000099',
    switchThumb: '#ffffff',
  },
};

export const spacing = { xs: 4, tile: 6, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { card: 12, dialog: 16, pill: 999 } as const;
export const touchSize = { minimum: 48, driving: 56 } as const;
export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const fonts = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  number: 'BarlowSemiCondensed_700Bold',
} as const;

export const typography = {
  headline: { fontFamily: fonts.semiBold, fontSize: 24 },
  title: { fontFamily: fonts.semiBold, fontSize: 20 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16 },
  body: { fontFamily: fonts.medium, fontSize: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 13 },
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fonts.number, fontSize: 24, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
