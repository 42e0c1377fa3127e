import { Dimensions } from 'react-native';

/** Android's threshold for a large screen, in points along the shorter edge. */
const MIN_TABLET_WIDTH = 600;

/** Screens draw their own app bar. A phone stays upright; a tablet, often a mounted kiosk, rotates. */
export function getStackOptions() {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= MIN_TABLET_WIDTH;
  return { headerShown: false, orientation: isTablet ? 'default' : 'portrait_up' } as const;
}
