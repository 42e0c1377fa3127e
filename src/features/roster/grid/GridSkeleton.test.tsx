import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { GridSkeleton } from './GridSkeleton';

it.each([
  [820, 148],
  [1180, 200],
])("uses the grid's name column width at window width %i", (width, expectedNameWidth) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 820, scale: 2, fontScale: 1 });

  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <GridSkeleton />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getAllByTestId('skeleton-name-cell')[0]).toHaveStyle({ width: expectedNameWidth });
});
