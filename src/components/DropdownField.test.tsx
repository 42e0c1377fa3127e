import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { enterText, pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { DropdownField } from './DropdownField';

it('searches a long dropdown for text with a bracket', async () => {
  const options = Array.from({ length: 80 }, (_, index) => ({
    value: `item-${index}`,
    label: `Milk (${index} l)`,
  }));
  const onChange = await renderControlled('', (value, setValue) => (
    <DropdownField label="Item" options={options} value={value} onChange={setValue} />
  ));
  await pressControl('Item');

  await enterText('Search', '(79');
  await pressControl('Milk (79 l)');

  expect(onChange).toHaveBeenLastCalledWith('item-79');
});

it("dismisses the keyboard before a dropdown's list can capture a touch", async () => {
  await renderControlled('', (value, setValue) => (
    <DropdownField
      label="Item"
      options={[{ value: 'milk', label: 'Milk' }]}
      value={value}
      onChange={setValue}
    />
  ));
  await pressControl('Item');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  fireEvent(screen.getByText('Milk'), 'startShouldSetResponderCapture');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
