import { DefaultTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { ThemeName } from '../src/core/settings/settings';
import { fonts, THEME_COLORS } from '../src/theme';

export function createPaperTheme(themeName: ThemeName): MD3Theme {
  const colors = THEME_COLORS[themeName];
  const baseTheme = themeName === 'sunlight' ? MD3LightTheme : MD3DarkTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.medium, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onFill,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.control,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme(themeName: ThemeName): Theme {
  const { accent, background, card, text, border, danger } = THEME_COLORS[themeName];
  return {
    ...DefaultTheme,
    dark: themeName !== 'sunlight',
    colors: { primary: accent, background, card, text, border, notification: danger },
  };
}
