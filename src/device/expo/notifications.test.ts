import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationService } from './notifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
// A release build exposes its embedded manifest as `expoGoConfig`.
jest.mock('expo-constants', () => ({ expoConfig: {}, expoGoConfig: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, LOW: 4, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[abc]' })),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({
    granted: false,
    status: 'denied',
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false, status: 'denied' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

it('creates a notification channel on Android only, when it asks for permission', async () => {
  expect(await createNotificationService().requestPermission()).toBe('denied');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('reports a notification permission that was never requested as undetermined', async () => {
  expect(await createNotificationService().getPermission()).toBe('undetermined');
});

it('reports the notification permission as denied after a refused request', async () => {
  const notifications = createNotificationService();

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe('denied');
});

it.each([
  [undefined, null],
  ['project-1', 'ExponentPushToken[abc]'],
])('with the project id %s, has the push token %s', async (projectId, expectedToken) => {
  Object.assign(Constants, { expoConfig: { extra: { eas: { projectId } } } });

  expect(await createNotificationService().getPushToken()).toBe(expectedToken);
});

it('remembers a refused notification request after a restart', async () => {
  await createNotificationService().requestPermission();

  expect(await createNotificationService().getPermission()).toBe('denied');
});

describe('a granted permission', () => {
  const { NONE, LOW } = Notifications.AndroidImportance;
  const GRANTED_PERMISSION = { status: 'granted', canAskAgain: true };
  const expectedBlockedStatus = Platform.OS === 'android' ? 'denied' : 'granted';

  function mockChannel(channel: { importance: number } | null) {
    (Notifications.getNotificationChannelAsync as jest.Mock).mockResolvedValue(channel);
  }

  it.each([
    [{ importance: NONE }, expectedBlockedStatus],
    [{ importance: LOW }, 'granted'],
    [null, 'granted'],
  ])('with the Android channel %j is reported as %s', async (channel, expectedStatus) => {
    (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValueOnce(GRANTED_PERMISSION);
    mockChannel(channel);

    expect(await createNotificationService().getPermission()).toBe(expectedStatus);
  });

  it('stays denied after a request while the Android channel is off', async () => {
    (Notifications.requestPermissionsAsync as jest.Mock).mockResolvedValueOnce(GRANTED_PERMISSION);
    mockChannel({ importance: NONE });

    expect(await createNotificationService().requestPermission()).toBe(expectedBlockedStatus);
  });
});

describe('the notification that launched the app', () => {
  async function launchApp() {
    const request = { identifier: 'push-1', content: { data: { path: '/roster' } } };
    (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
      notification: { request },
    });
    const listener = jest.fn();
    createNotificationService().subscribeToOpen(listener);
    await new Promise((resolve) => setTimeout(resolve));
    return listener;
  }

  it('is reported', async () => {
    expect(await launchApp()).toHaveBeenCalledWith({ path: '/roster' });
  });

  it('is not reported again by a later launch', async () => {
    await launchApp();

    expect(await launchApp()).not.toHaveBeenCalled();
  });
});
