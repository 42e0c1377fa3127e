import { screen } from '@testing-library/react-native';

import { pickDate, pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { DateTimeField } from './DateTimeField';

it('reports a picked date as a local date', async () => {
  const onChange = await renderControlled('2027-01-12', (value, setValue) => (
    <DateTimeField mode="date" label="Day" value={value} onChange={setValue} />
  ));
  await pressControl('Day');

  await pickDate(new Date(2027, 1, 3, 23, 30));

  expect(onChange).toHaveBeenLastCalledWith('2027-02-03');
});

it('starts an empty date field at its minimum date', async () => {
  await renderControlled('', (value, setValue) => (
    <DateTimeField
      mode="date"
      label="Day"
      minimumDate="2027-03-01"
      value={value}
      onChange={setValue}
    />
  ));

  await pressControl('Day');

  expect(screen.getByTestId('date-time-picker')).toHaveProp('value', new Date(2027, 2, 1));
});
