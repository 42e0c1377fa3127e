import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { trackSystemSheet } from '@/device/systemSheet';
import type { RangeSelection } from '@/lib/dateRanges';
import { enterText, pickDate, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { DateRangeChips } from './DateRangeChips';
import { DateTimeField } from './DateTimeField';
import { DropdownField } from './DropdownField';
import { ModalLayer } from './ModalLayer';
import { NumberField } from './NumberField';
import { PinKeypad } from './PinKeypad';
import { Stepper } from './Stepper';
import { TimeField } from './TimeField';
import { showErrorToast } from './toast';

/** Renders a controlled component, and returns a spy on its changes. */
async function renderControlled<Value>(
  initialValue: Value,
  renderControl: (value: Value, onChange: (value: Value) => void) => ReactNode,
) {
  const onChange = jest.fn();
  function Controlled() {
    const [value, setValue] = useState(initialValue);
    return renderControl(value, (nextValue) => {
      onChange(nextValue);
      setValue(nextValue);
    });
  }
  await renderApp({ component: Controlled });
  return onChange;
}

describe('fields', () => {
  it('negates a number with the sign button', async () => {
    const onChange = await renderControlled('18', (value, setValue) => (
      <NumberField label="Freezer" isSigned value={value} onChangeText={setValue} />
    ));

    await pressControl('Switch between plus and minus');

    expect(onChange).toHaveBeenLastCalledWith('-18');
  });

  it('completes a time typed without its leading zero', async () => {
    const onChange = await renderControlled('', (value, setValue) => (
      <TimeField label="Due" value={value} onChangeText={setValue} />
    ));

    await enterText('Due', '930');

    expect(onChange).toHaveBeenLastCalledWith('09:30');
  });

  it('stops a stepper at its minimum', async () => {
    const onChange = await renderControlled('0,5', (value, setValue) => (
      <Stepper label="How much?" value={value} onChangeText={setValue} />
    ));

    await pressControl('Decrease');

    expect(onChange).toHaveBeenLastCalledWith('0');
  });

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

  it("ignores a PIN's fifth digit", async () => {
    const onChange = await renderControlled('1234', (value, setValue) => (
      <PinKeypad value={value} onChange={setValue} />
    ));

    await pressControl('5');

    expect(onChange).not.toHaveBeenCalled();
  });
});

it('ignores a tap on a loading button', async () => {
  const onChange = await renderControlled(false, (_value, setValue) => (
    <Button label="Save" isLoading onPress={() => setValue(true)} />
  ));

  await pressControl('Save');

  expect(onChange).not.toHaveBeenCalled();
});

describe('bottom sheet', () => {
  const renderSheet = (isDirty: boolean) =>
    renderControlled<boolean>(true, (isOpen, setIsOpen) => (
      <BottomSheet
        title="New shift"
        isVisible={isOpen}
        isDirty={isDirty}
        onClose={() => setIsOpen(false)}
      />
    ));

  it('stays open with edits that the user keeps', async () => {
    await renderSheet(true);

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  it('stacks its discard dialog without a Modal on iOS', async () => {
    await renderSheet(true);

    await pressControl('Close');

    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);
  });

  it('is hidden under a system sheet on iOS only', async () => {
    await renderSheet(false);

    await act(async () => void trackSystemSheet(() => new Promise(jest.fn())));

    expect(screen.queryAllByText('New shift')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });

  it('returns when a system sheet closes', async () => {
    await renderSheet(false);

    await act(() => trackSystemSheet(async () => undefined));

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  it('is hidden while another screen is on top', async () => {
    await renderSheet(false);

    await act(async () => router.push('/sync'));

    // The covered screen is already hidden from queries, but a native window is drawn outside it.
    const hiddenProps =
      Platform.OS === 'ios'
        ? { unstable_accessibilityContainerViewIsModal: false }
        : { visible: false };
    expect(screen.UNSAFE_getByType(ModalLayer).findAllByProps(hiddenProps)).not.toHaveLength(0);
  });

  it('draws a toast in its own window', async () => {
    await renderSheet(false);

    await act(async () => showErrorToast('That overlaps.'));

    expect(
      within(screen.UNSAFE_getByType(ModalLayer)).getByText('That overlaps.'),
    ).toBeOnTheScreen();
  });

  it('leaves its toast on the screen when it closes', async () => {
    await renderSheet(false);
    await act(async () => showErrorToast('That overlaps.'));

    await pressControl('Close');

    expect(screen.getByText('That overlaps.')).toBeOnTheScreen();
  });
});

it('hides a toast after six seconds', async () => {
  await renderApp({ component: () => null });
  await act(async () => showErrorToast('That overlaps.'));

  await advanceTime(6000);

  expect(screen.queryByText('That overlaps.')).toBeNull();
});
