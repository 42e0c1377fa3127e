import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

it.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [390, 2, true],
  [820, 2, false],
])('at a width of %i and a font scale of %d, returns %s', (width, fontScale, expected) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 2, fontScale });

  expect(renderHook(useIsLargeText).result.current).toBe(expected);
});
