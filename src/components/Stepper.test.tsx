import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { Stepper } from './Stepper';

function renderStepper(initialText: string) {
  return renderControlled(initialText, (value, setValue) => (
    <Stepper label="How much?" value={value} onChangeText={setValue} />
  ));
}

it('stops at its minimum', async () => {
  const onChange = await renderStepper('0,5');

  await pressControl('Decrease');

  expect(onChange).toHaveBeenLastCalledWith('0');
});

it('increases blank text from zero', async () => {
  const onChange = await renderStepper('');

  await pressControl('Increase');

  expect(onChange).toHaveBeenLastCalledWith('1');
});

it('keeps ambiguous text and shows its two readings', async () => {
  await renderStepper('1,500');

  await pressControl('Increase');

  expect(screen.getByDisplayValue('1,500')).toBeOnTheScreen();
  expect(screen.getByText(/1500.*1\.5/)).toBeOnTheScreen();
});

it('clears the error when the ambiguous text is edited', async () => {
  await renderStepper('1,500');
  await pressControl('Increase');

  await enterText('How much?', '1500');

  expect(screen.queryByText(/1500.*1\.5/)).toBeNull();
});
