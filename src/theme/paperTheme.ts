import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkColors, fontFamilies, lightColors, type ThemeColors } from './tokens';

function createPaperTheme(baseTheme: MD3Theme, colors: ThemeColors): MD3Theme {
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primarySoft,
      onPrimaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceMuted,
      onSurfaceVariant: colors.textMuted,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
      errorContainer: colors.dangerSoft,
      backdrop: colors.scrim,
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(MD3LightTheme, lightColors),
  dark: createPaperTheme(MD3DarkTheme, darkColors),
};
