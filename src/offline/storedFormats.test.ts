import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { OperationName } from '@/api/generated/operations.gen';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
// What version 0.1.0 left on a device. A released format never changes, so neither does this file.
import storedData from '@dev/testing/storedData-0.1.0.json';

const QUEUED_REQUESTS: [OperationName, object][] = [
  ['createPunch', { body: { id: 'punch-1', type: 'in', deviceAt: '2027-01-12T08:30:00.000Z' } }],
  ['startChecklistRun', { body: { id: 'run-1', templateId: 'template-1' } }],
  ['createChecklistAnswer', { path: { run_id: 'run-1' }, body: { id: 'answer-1', value: 8 } }],
  ['submitChecklistRun', { path: { run_id: 'run-1' }, body: { id: 'submission-1' } }],
  ['createMovement', { body: { id: 'movement-1', kind: 'waste', qty: 2 } }],
  ['reverseMovement', { path: { movement_id: 'movement-1' }, body: { id: 'reversal-1' } }],
  ['createStockCount', { body: { id: 'count-1', lines: [{ counted: 7 }] } }],
];

function startWithStoredData(
  deviceKind: keyof typeof storedData,
  { isOnline = true, path = '/sync' } = {},
) {
  const { secureStorage, asyncStorage } = storedData[deviceKind];
  return renderApp({
    role: null,
    path,
    async arrange({ api, device }) {
      api.setOnline(isOnline);
      for (const [key, value] of Object.entries(secureStorage)) {
        await device.secureStorage.setItem(key, value);
      }
      for (const [key, value] of Object.entries(asyncStorage)) {
        await AsyncStorage.setItem(key, JSON.stringify(value));
      }
    },
  });
}

describe('data stored by version 0.1.0', () => {
  it('opens the session offline', async () => {
    const { getPathname } = await startWithStoredData('phone', { isOnline: false });

    expect(getPathname()).toBe('/sync');
  });

  it('lists a refused entry with its reason', async () => {
    await startWithStoredData('phone', { isOnline: false });

    expect(await screen.findByText('That photo is too large.')).toBeOnTheScreen();
  });

  it('sends a pending entry of each operation', async () => {
    const { api } = await startWithStoredData('phone');

    await advanceTime(1000);

    for (const [operation, expectedRequest] of QUEUED_REQUESTS) {
      expect(api.getRequests(operation)).toMatchObject([expectedRequest]);
    }
  });

  it("sends a kiosk's entry with its member and PIN", async () => {
    const { api } = await startWithStoredData('kiosk', { path: '/kiosk' });

    expect(api.getRequests('createPunch')[0]?.headers).toMatchObject({
      Authorization: 'Bearer token-kiosk-1',
      'X-Member-Id': 'member-staff',
      'X-Member-Pin': '1234',
    });
  });
});
