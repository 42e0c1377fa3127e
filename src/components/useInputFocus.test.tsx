import { fireEvent, screen } from '@testing-library/react-native';

import { renderControlled } from '@dev/testing/renderControlled';

import { Stepper } from './Stepper';
import { TimeField } from './TimeField';

describe.each([
  ['time field', TimeField],
  ['stepper', Stepper],
])('the text of a %s', (_name, Input) => {
  async function renderInput() {
    await renderControlled('12', (value, setValue) => (
      <Input label="Value" value={value} onChangeText={setValue} />
    ));
    return screen.findByLabelText('Value');
  }

  it('is selected by the next focus', async () => {
    expect(await renderInput()).toHaveProp('selectTextOnFocus', true);
  });

  it('is not selected again while the input has the focus', async () => {
    const input = await renderInput();

    fireEvent(input, 'focus');

    expect(input).toHaveProp('selectTextOnFocus', false);
  });
});
