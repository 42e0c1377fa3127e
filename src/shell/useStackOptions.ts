import { useThemeColors } from '@/theme/useThemeColors';

/** Screens draw their own app bar. */
export function useStackOptions() {
  const { background } = useThemeColors();
  return { headerShown: false, contentStyle: { backgroundColor: background } };
}
