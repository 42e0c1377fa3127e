import { screen } from '@testing-library/react-native';

import type { RangeSelection } from '@/lib/dateRanges';
import { pickDate, pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { DateRangeChips } from './DateRangeChips';

it('rejects a custom range that ends before it starts', async () => {
  await renderControlled<RangeSelection>(
    { startDate: '2027-01-11', endDate: '2027-01-17' },
    (value, setValue) => (
      <DateRangeChips
        presets={['thisWeek']}
        today="2027-01-12"
        weekStartDay={0}
        value={value}
        onChange={setValue}
      />
    ),
  );
  await pressControl('Custom', 'radio');
  await pressControl('To');

  await pickDate(new Date(2027, 0, 10));

  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});
