import { pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { Stepper } from './Stepper';

it('stops at its minimum', async () => {
  const onChange = await renderControlled('0,5', (value, setValue) => (
    <Stepper label="How much?" value={value} onChangeText={setValue} />
  ));

  await pressControl('Decrease');

  expect(onChange).toHaveBeenLastCalledWith('0');
});
