import '../../global.css';

import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { paperThemes } from './paperTheme';
import { ThemeScope } from './ThemeScope';
import { useThemeName } from './useColorTokens';

const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

// PaperProvider is not used because it imports the Material icon font (1.3 MB).
export function ThemeProvider({ children }: PropsWithChildren) {
  const themeName = useThemeName();
  const [areFontsLoaded, fontError] = useFonts(fonts);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <PaperThemeProvider theme={paperThemes[themeName]}>
      <StatusBar style="auto" />
      <ThemeScope>{children}</ThemeScope>
    </PaperThemeProvider>
  );
}
