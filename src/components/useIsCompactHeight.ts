import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 720;

/** True on a short screen, where a keypad or a form needs the room. */
export function useIsCompactHeight(): boolean {
  return useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
}
