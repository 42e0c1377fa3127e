import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

it('says that everything is synced when the queue is empty', async () => {
  await renderApp({ role: 'staff', path: '/sync' });

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
