import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createDepartment, listNotifications, listSops } from '@/api/generated';
import { addDayShift } from '@dev/testing/addDayShift';
import { pressControl } from '@dev/testing/interactions';
import { enterPin, renderKiosk } from '@dev/testing/kiosk';
import { advanceTime } from '@dev/testing/renderApp';

/** A manager's PIN exposes any screen that reads `member.role` instead of the role in force. */
async function unlockAsManager() {
  const app = await renderKiosk();
  await pressControl(/^Marcus Reid/);
  await enterPin('1234');
  return app;
}

it.each([
  ['a manager operation', () => createDepartment({ body: { name: 'Spa', color: '#f97316' } })],
  ['the inbox', () => listNotifications()],
])("refuses %s under a manager's PIN", async (_name, sendRequest) => {
  await unlockAsManager();

  await expect(sendRequest()).rejects.toMatchObject({ status: 403 });
});

it("limits a manager's PIN to the staff role", async () => {
  const { api } = await unlockAsManager();
  const handler = jest.fn().mockReturnValue([]);
  api.setHandler('listSops', ({ member }) => handler(member.role));

  await listSops();

  expect(handler).toHaveBeenCalledWith('staff');
});

it.each([
  '/kiosk/checklists',
  '/kiosk/shifts',
  '/my-hours',
  '/noticeboard',
  '/noticeboard/new',
  '/noticeboard/post-leak',
  '/requests',
  '/runs/fridges-2027-01-12',
  '/shifts/shift-own',
  '/sops',
  '/sops/sop-1',
  '/sops/sop-1/versions',
  '/sync',
  '/time-off',
  '/timesheets/member-manager',
  '/waste/new',
])('%s requests no operation that is forbidden under a PIN', async (path) => {
  const { api, getPathname } = await unlockAsManager();
  addDayShift(api, '2027-01-16', {
    id: 'shift-own',
    memberId: 'member-manager',
    status: 'published',
  });

  act(() => router.push(path));
  await advanceTime(1000);

  expect(getPathname()).toBe(path);
  expect(api.listOperationsForbiddenUnderPin()).toEqual([]);
});
