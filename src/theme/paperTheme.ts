import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { darkColorTokens, fontFamilies, lightColorTokens, type ColorTokens } from './tokens';

// Paper's Babel plugin cannot map MD3DarkTheme, so importing it would bundle every component.
function createPaperTheme(colors: ColorTokens, { dark }: { dark: boolean }): MD3Theme {
  return {
    ...DefaultTheme,
    dark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...DefaultTheme.colors,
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
      onError: colors.onPrimary,
      errorContainer: colors.dangerSoft,
      backdrop: colors.scrim,
    },
  };
}

export const paperThemes = {
  light: createPaperTheme(lightColorTokens, { dark: false }),
  dark: createPaperTheme(darkColorTokens, { dark: true }),
};
