import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as baseTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { FONTS } from './tokens';

/** Both themes extend Paper's default: importing its dark one would bundle the whole library. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...baseTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceVariant,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.fieldOutline,
      outlineVariant: colors.divider,
      error: colors.error,
      inverseSurface: colors.inverseSurface,
      inverseOnSurface: colors.onInverseSurface,
      inversePrimary: colors.onInverseSurface,
      backdrop: colors.backdrop,
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.pro,
    },
  };
}
