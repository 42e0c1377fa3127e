import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';

import { trackSystemSheet } from '@/device/systemSheet';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime } from '@dev/testing/renderApp';
import { renderControlled } from '@dev/testing/renderControlled';

import { BottomSheet } from './BottomSheet';
import { ModalLayer } from './ModalLayer';
import { showErrorToast } from './toast';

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

describe('under a system sheet whose promise never settles', () => {
  async function touchAppAfter(delayMs: number) {
    await renderSheet(false);
    await act(async () => void trackSystemSheet(() => new Promise(jest.fn())));
    await advanceTime(delayMs);
    fireEvent(screen.UNSAFE_getByType(BottomSheet), 'touchStart');
  }

  it('returns at the next touch of the app', async () => {
    await touchAppAfter(5000);

    expect(screen.getByText('New shift')).toBeOnTheScreen();
  });

  it('stays hidden on iOS at the second touch of a double tap', async () => {
    await touchAppAfter(300);

    expect(screen.queryAllByText('New shift')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  });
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

  expect(within(screen.UNSAFE_getByType(ModalLayer)).getByText('That overlaps.')).toBeOnTheScreen();
});

it('leaves its toast on the screen when it closes', async () => {
  await renderSheet(false);
  await act(async () => showErrorToast('That overlaps.'));

  await pressControl('Close');

  expect(screen.getByText('That overlaps.')).toBeOnTheScreen();
});
