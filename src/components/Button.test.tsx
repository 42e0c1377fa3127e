import { pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { Button } from './Button';

it('ignores a tap on a loading button', async () => {
  const onChange = await renderControlled(false, (_value, setValue) => (
    <Button label="Save" isLoading onPress={() => setValue(true)} />
  ));

  await pressControl('Save');

  expect(onChange).not.toHaveBeenCalled();
});
