import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { showErrorToast } from './toast';

it('hides a toast after six seconds', async () => {
  await renderApp({ component: () => null });
  await act(async () => showErrorToast('That overlaps.'));

  await advanceTime(6000);

  expect(screen.queryByText('That overlaps.')).toBeNull();
});
