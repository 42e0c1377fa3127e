import { DefaultTheme, type Theme } from 'expo-router';
import { useMemo } from 'react';

import { useColorTokens, useThemeName } from './useColorTokens';

/** The navigators paint this background behind their screens, where a transition reveals it. */
export function useNavigationTheme(): Theme {
  const dark = useThemeName() === 'dark';
  const { background } = useColorTokens();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
}
