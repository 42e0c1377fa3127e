import { useColorScheme } from 'react-native';

import { darkColorTokens, lightColorTokens, type ColorTokens } from './tokens';

type ThemeName = 'light' | 'dark';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColorTokens(): ColorTokens {
  return useThemeName() === 'dark' ? darkColorTokens : lightColorTokens;
}
