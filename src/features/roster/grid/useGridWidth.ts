import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

/** Returns the width of a Screen's content, which is known before the first layout pass. */
export function useGridWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, MAX_CONTENT_WIDTH);
}
