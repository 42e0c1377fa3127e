import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { darkColors, getColorVariableName, lightColors, type ThemeColors } from './tokens';
import { useThemeName } from './useThemeColors';

function createColorVariables(colors: ThemeColors) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [getColorVariableName(name), color]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(lightColors),
  dark: createColorVariables(darkColors),
};

/** Defines the variables that Tailwind's colour classes read. Each native window needs one. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={colorVariables[useThemeName()]}>
      {children}
    </View>
  );
}
