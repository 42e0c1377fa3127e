import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';

import { clearStaleSystemSheet, trackSystemSheet, useSystemSheetId } from '../systemSheet';
import { createExpoDeviceServices } from './createExpoDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const device = createExpoDeviceServices('https://api.example.test');

/** Makes the manipulator load an image of this size, and returns its `resize` function. */
function mockImage(width: number, height: number) {
  const outputFile = new File(Paths.cache, 'resized.jpg');
  outputFile.create({ overwrite: true });
  const image = { width, height, saveAsync: async () => ({ uri: outputFile.uri }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context.resize;
}

it('keeps secrets on this device only', async () => {
  await device.secureStorage.setItem('token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'secret', {
    keychainAccessible: 1,
  });
});

it('probes the API for reachability', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.test/health' }),
  );
});

it.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])(
  'reports connected=%s and reachable=%s as online=%s',
  (isConnected, isInternetReachable, isOnline) => {
    const listener = jest.fn();
    device.network.subscribe(listener);

    const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
    reportState?.({ isConnected, isInternetReachable } as NetInfoState);

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

it('refreshes the network state on return to the foreground', () => {
  device.network.subscribe(jest.fn());

  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  reportAppState?.('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('writes a file before it opens the share sheet', async () => {
  const content = new TextEncoder().encode('Name,Hours');

  await device.files.shareFile({ name: 'payroll.csv', mimeType: 'text/csv', content });

  const file = new File(Paths.cache, 'payroll.csv');
  expect(await file.text()).toBe('Name,Hours');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
});

it('publishes that the share sheet is open', async () => {
  let sheetId: symbol | null = null;
  jest.mocked(shareAsync).mockImplementationOnce(async () => {
    sheetId = useSystemSheetId.getState();
  });

  await device.files.shareFile({ name: 'a.csv', mimeType: 'text/csv', content: new Uint8Array() });

  expect(sheetId).not.toBeNull();
});

describe('sharing text', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['sharedAction', true],
    ['dismissedAction', false],
  ] as const)('reports %s as %s', async (action, expected) => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action });

    expect(await device.files.shareText('Order')).toBe(expected);
  });

  it('resolves to false at the next touch if Share.share never settles', async () => {
    jest.useFakeTimers();
    jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => undefined));
    const onResolved = jest.fn();
    void device.files.shareText('Order').then(onResolved);
    await jest.advanceTimersByTimeAsync(5000);

    clearStaleSystemSheet();
    await jest.advanceTimersByTimeAsync(0);

    expect(onResolved).toHaveBeenCalledWith(false);
  });

  it('keeps the id of a system sheet that replaces a pending share', async () => {
    jest.spyOn(Share, 'share').mockReturnValueOnce(new Promise(() => undefined));
    const pendingShare = device.files.shareText('Order');

    const sheetId = await trackSystemSheet(async () => {
      await pendingShare;
      return useSystemSheetId.getState();
    });

    expect(sheetId).not.toBeNull();
  });
});

it('limits the longer edge of a photo and moves it out of the cache', async () => {
  const resize = mockImage(3000, 4000);

  const photo = await device.photos.savePhoto('large', 'file:///picked.heic');

  expect(resize).toHaveBeenCalledWith({ height: 1600 });
  expect(photo.uri).toBe(new File(Paths.document, 'photos', 'large.jpg').uri);
  expect(device.photos.getPhoto('large')).toEqual(photo);
});

it('does not enlarge a small photo', async () => {
  const resize = mockImage(800, 600);

  await device.photos.savePhoto('small', 'file:///picked.jpg');

  expect(resize).not.toHaveBeenCalled();
});

it('has no photo after deleting it', async () => {
  mockImage(800, 600);
  await device.photos.savePhoto('deleted', 'file:///picked.jpg');

  device.photos.deletePhoto('deleted');

  expect(device.photos.getPhoto('deleted')).toBeNull();
});

describe('the date picker', () => {
  const nativePicker = Platform.OS === 'ios' ? NativeDateTimePicker : DateTimePickerAndroid.open;

  function createPicker(onValueChange = jest.fn()) {
    return (
      <device.DateTimePicker
        mode="date"
        value={new Date('2027-01-12T12:00:00Z')}
        accessibilityLabel="Date"
        onValueChange={onValueChange}
        onDismiss={jest.fn()}
      />
    );
  }

  it('reports the chosen date to the latest callback', () => {
    const onValueChange = jest.fn();
    const date = new Date('2027-01-13T00:00:00Z');
    render(createPicker()).rerender(createPicker(onValueChange));

    const [props] = (nativePicker as jest.Mock).mock.lastCall;
    props.onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

    expect(onValueChange).toHaveBeenCalledWith(date);
  });

  it('opens a dialog on Android only, and not again on a render', () => {
    jest.mocked(DateTimePickerAndroid.open).mockClear();

    render(createPicker()).rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
