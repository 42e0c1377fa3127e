import { pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { NumberField } from './NumberField';

it('negates a number with the sign button', async () => {
  const onChange = await renderControlled('18', (value, setValue) => (
    <NumberField label="Freezer" isSigned value={value} onChangeText={setValue} />
  ));

  await pressControl('Switch between plus and minus');

  expect(onChange).toHaveBeenLastCalledWith('-18');
});
