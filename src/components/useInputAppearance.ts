import type { TextInputProps } from 'react-native';

import { fontFamilies } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

/** Returns the theme's appearance props for a TextInput that sits in a bordered box. */
export function useInputAppearance() {
  const colors = useColorTokens();
  return {
    placeholderTextColor: colors.textMuted,
    cursorColor: colors.primary,
    maxFontSizeMultiplier: 2,
    style: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 14,
      paddingVertical: 12,
      fontFamily: fontFamilies.regular,
      fontSize: 16,
      color: colors.text,
      // The box's border shows the focus.
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
  } satisfies TextInputProps;
}
