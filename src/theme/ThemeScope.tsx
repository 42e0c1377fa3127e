import { vars } from 'nativewind';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import {
  darkColorTokens,
  getColorVariableName,
  lightColorTokens,
  type ColorTokens,
} from './tokens';
import { useThemeName } from './useColorTokens';

function createColorVariables(colors: ColorTokens) {
  return vars(
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [getColorVariableName(name), color]),
    ),
  );
}

const colorVariables = {
  light: createColorVariables(lightColorTokens),
  dark: createColorVariables(darkColorTokens),
};

/** Defines the variables that Tailwind's colour classes read. Each native window needs one. */
export function ThemeScope({ children }: PropsWithChildren) {
  return (
    <View className="flex-1" style={colorVariables[useThemeName()]}>
      {children}
    </View>
  );
}
