import { pressControl } from '@dev/testing/interactions';
import { renderControlled } from '@dev/testing/renderControlled';

import { PinKeypad } from './PinKeypad';

it("ignores a PIN's fifth digit", async () => {
  const onChange = await renderControlled('1234', (value, setValue) => (
    <PinKeypad value={value} onChange={setValue} />
  ));

  await pressControl('5');

  expect(onChange).not.toHaveBeenCalled();
});
