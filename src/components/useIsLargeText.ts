import { useWindowDimensions } from 'react-native';

/** The window width, divided by `fontScale`, below which two columns of text break inside words. */
const MIN_TWO_COLUMN_WIDTH = 270;

/** True when the system's text size requires content to stack instead of sharing a row. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
