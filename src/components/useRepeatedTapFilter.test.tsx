import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { DOUBLE_TAP_INTERVAL_MS } from './useDoubleTapGuard';

it.each([
  { delayMs: 0, expectedValues: [true] },
  { delayMs: DOUBLE_TAP_INTERVAL_MS, expectedValues: [true, false] },
])('sends $expectedValues for two taps on a tick item $delayMs ms apart', async (testCase) => {
  const { api } = await renderApp({ role: 'staff', path: '/runs/fridges-2027-01-12' });
  await pressControl('Door seals clean', 'checkbox');
  await advanceTime(testCase.delayMs);

  await pressControl(/Door seals clean/, 'checkbox');

  const values = api.getRequests('createChecklistAnswer').map(({ body }) => body.value);
  expect(values).toEqual(testCase.expectedValues);
});

it.each([
  { delayMs: 0, expectedPath: '/departments' },
  { delayMs: DOUBLE_TAP_INTERVAL_MS, expectedPath: '/' },
])('returns to $expectedPath for two taps on Back $delayMs ms apart', async (testCase) => {
  const { getPathname } = await renderApp({ path: '/departments' });
  act(() => router.navigate('/sync'));
  await pressControl('Back');
  await advanceTime(testCase.delayMs);

  await pressControl('Back');

  expect(getPathname()).toBe(testCase.expectedPath);
});
