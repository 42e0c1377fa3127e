import { screen } from '@testing-library/react-native';

import * as localeModule from '@/lib/locale';
import { enterText } from '@dev/testing/interactions';
import { renderApp } from '@dev/testing/renderApp';
import { renderControlled } from '@dev/testing/renderControlled';

import { TimeField } from './TimeField';

async function renderTimeField(value: string, is12HourClock: boolean, error?: string) {
  jest.spyOn(localeModule, 'has12HourClock').mockReturnValue(is12HourClock);
  await renderApp({
    component: () => (
      <TimeField label="End" hint="8 h" value={value} error={error} onChangeText={jest.fn()} />
    ),
  });
}

it('completes a time typed without its leading zero', async () => {
  const onChange = await renderControlled('', (value, setValue) => (
    <TimeField label="Due" value={value} onChangeText={setValue} />
  ));

  await enterText('Due', '930');

  expect(onChange).toHaveBeenLastCalledWith('09:30');
});

it.each([
  ['05:00', '5:00 AM · 8 h'],
  ['17:00', '5:00 PM · 8 h'],
  ['05', '24-hour time · 8 h'],
])('describes "%s" as "%s" on a 12-hour device', async (value, expectedHint) => {
  await renderTimeField(value, true);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

it('shows only the given hint on a 24-hour device', async () => {
  await renderTimeField('05:00', false);

  expect(screen.getByText('8 h')).toBeOnTheScreen();
});

it.each([
  ['05:00', 'Too long. 05:00 is 5:00 AM, and 17:00 is 5:00 PM.'],
  ['12:30', 'Too long. 12:30 is 12:30 PM, and 00:30 is 12:30 AM.'],
  ['05', 'Too long'],
])('shows the error of "%s" as "%s" on a 12-hour device', async (value, expectedError) => {
  await renderTimeField(value, true, 'Too long');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('shows only the given error on a 24-hour device', async () => {
  await renderTimeField('05:00', false, 'Too long');

  expect(screen.getByText('Too long')).toBeOnTheScreen();
});
