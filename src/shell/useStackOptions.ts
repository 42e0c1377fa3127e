import { useColorTokens } from '@/theme/useColorTokens';

/** Screens draw their own app bar. */
export function useStackOptions() {
  const { background } = useColorTokens();
  return { headerShown: false, contentStyle: { backgroundColor: background } };
}
