import {
  claimShift,
  createShift,
  decideRosterRequest,
  listDepartments,
  listShiftCover,
  listShifts,
  offerShift,
  publishShifts,
  updateVenue,
} from '@/api/generated';

import {
  addPublishedShift,
  defineScenes,
  getButton,
  pressButtons,
  type TestMember,
} from '../support';
import { holdAndDrag } from '../support/holdAndDrag';
import type { TestServer } from '../support/server';
import { signInToDemo } from '../support/venue';

const THURSDAY = { startDate: '2027-01-14', endDate: '2027-01-14' };

async function getOwnShiftPath({ client, member }: TestMember): Promise<string> {
  const { data: shifts } = await listShifts({ client, query: THURSDAY });
  return `/shifts/${shifts.find(({ memberId }) => memberId === member.id)?.id}`;
}

async function getOpenShiftPath({ client }: TestMember): Promise<string> {
  const { data: entries } = await listShiftCover({ client });
  return `/shifts/${entries.find(({ shift }) => shift.memberId === null)?.shift.id}`;
}

async function getOfferedShiftPath({ client }: TestMember): Promise<string> {
  const { data: entries } = await listShiftCover({ client });
  return `/shifts/${entries.find(({ shift }) => shift.memberId !== null)?.shift.id}`;
}

async function addOvertimeClaim({ client }: TestMember): Promise<string> {
  await updateVenue({ client, body: { overtimeThresholdHours: 10 } });
  const { data: departments } = await listDepartments({ client });
  const times = { start: '2027-01-14T09:00:00Z', end: '2027-01-14T21:00:00Z' };
  const body = { memberId: null, departmentId: departments[0]?.id ?? '', ...times };
  const { data: shift } = await createShift({ client, body });
  await publishShifts({ client, body: THURSDAY });
  await claimShift({ client, path: { shift_id: shift.id } });
  return `/shifts/${shift.id}`;
}

async function addDemoShift(server: TestServer, assignee: TestMember, date: string) {
  return addPublishedShift(await signInToDemo(server, 'manager'), assignee, date);
}

/** `sender` offers a new shift on `date`, in exchange for `swapShiftId` if it is given. */
async function offerNewShift(
  server: TestServer,
  sender: TestMember,
  date: string,
  swapShiftId?: string,
) {
  const shift = await addDemoShift(server, sender, date);
  await offerShift({ client: sender.client, path: { shift_id: shift.id }, body: { swapShiftId } });
  return shift;
}

async function addReceivedSwap(server: TestServer): Promise<void> {
  const swapShift = await addDemoShift(server, await signInToDemo(server, 'staff'), '2027-02-01');
  await offerNewShift(server, await signInToDemo(server, 'hartley'), '2027-02-02', swapShift.id);
}

/** Adds an approved swap and an approved claim, both on shifts that the staff member offered. */
async function addApprovedCover(server: TestServer): Promise<void> {
  const sender = await signInToDemo(server, 'staff');
  const colleague = await signInToDemo(server, 'hartley');
  const { client } = await signInToDemo(server, 'manager');
  const swapShift = await addDemoShift(server, colleague, '2027-02-03');
  const shifts = [
    await offerNewShift(server, sender, '2027-02-04', swapShift.id),
    await offerNewShift(server, sender, '2027-02-05'),
  ];
  for (const { id } of shifts) {
    const { data: claim } = await claimShift({ client: colleague.client, path: { shift_id: id } });
    await decideRosterRequest({
      client,
      path: { request_id: claim.requestId },
      body: { isApproved: true },
    });
  }
}

defineScenes('roster', [
  { name: 'week', role: 'manager', path: '/roster' },
  {
    name: 'drag',
    role: 'supervisor',
    path: '/roster',
    prepare: (page) =>
      holdAndDrag(
        page,
        getButton(page, /^Amara Okafor, Thu/),
        getButton(page, /^Add shift: Ben Hartley, Thu/),
      ),
  },
  {
    name: 'requested-time-off',
    role: 'manager',
    path: '/roster',
    prepare: (page) => getButton(page, /Asked for time off$/).scrollIntoViewIfNeeded(),
  },
  { name: 'day', role: 'manager', path: '/roster?view=day' },
  { name: 'my-shifts', role: 'staff', path: '/roster' },
  {
    name: 'add-shift',
    role: 'manager',
    path: '/roster',
    prepare: pressButtons(/^Add shift: Callum Fraser, Tue/),
  },
  { name: 'publish', role: 'manager', path: '/roster', prepare: pressButtons('Publish') },
  { name: 'own-shift', role: 'staff', path: getOwnShiftPath },
  { name: 'open-shift', role: 'staff', path: getOpenShiftPath },
  { name: 'swap', role: 'staff', path: getOwnShiftPath, prepare: pressButtons('Swap') },
  { name: 'offered-shift', role: 'manager', path: getOfferedShiftPath },
  {
    name: 'review-claim',
    role: 'manager',
    path: addOvertimeClaim,
    state: 'empty',
    prepare: pressButtons('Review request'),
  },
  { name: 'manager-shift', role: 'manager', path: getOwnShiftPath },
  {
    name: 'edit-shift',
    role: 'manager',
    path: getOpenShiftPath,
    prepare: pressButtons('Edit or move'),
  },
  { name: 'menu', role: 'manager', path: '/roster', prepare: pressButtons('More actions') },
  {
    name: 'copy-report',
    role: 'manager',
    path: '/roster',
    prepare: pressButtons('More actions', /^Copy last week/),
  },
  { name: 'time-off', role: 'manager', path: '/time-off' },
  { name: 'review-time-off', role: 'manager', path: '/time-off', prepare: pressButtons('Review') },
  {
    name: 'request-time-off',
    role: 'staff',
    path: '/time-off',
    prepare: pressButtons('Request time off'),
  },
  {
    name: 'availability',
    role: 'staff',
    path: '/time-off',
    prepare: (page) => page.getByRole('tab', { name: 'My availability' }).click(),
  },
  { name: 'empty-week', role: 'manager', path: '/roster?date=2027-01-25' },
  { name: 'new-venue', role: 'owner', path: '/roster', state: 'empty' },
  { name: 'loading', role: 'manager', path: '/roster', state: 'loading' },
  { name: 'error', role: 'manager', path: '/roster', state: 'error' },
  { name: 'staff-week-offline', role: 'staff', path: '/roster?view=week', state: 'offline' },
  // These come last, because they change shifts that the scenes above show.
  {
    name: 'received-swap',
    role: 'staff',
    path: '/requests',
    async prepare(page, { server }) {
      await addReceivedSwap(server);
      await page.getByText('For you to decide').waitFor();
    },
  },
  {
    name: 'decided-cover',
    role: 'staff',
    path: '/requests?tab=closed',
    async prepare(page, { server }) {
      await addApprovedCover(server);
      await page.getByText('Shift claim · Ben Hartley').waitFor();
    },
  },
  {
    name: 'proposed-swap',
    role: 'staff',
    path: getOwnShiftPath,
    async prepare(page) {
      await getButton(page, 'Swap').click();
      await page.getByRole('dialog').getByRole('radio', { name: /Jan/ }).first().click();
      await getButton(page, 'Ask to swap').click();
      await getButton(page, 'Cancel swap').waitFor();
      await page.goto('/requests');
      await page.getByText('Waiting for a colleague').waitFor();
    },
  },
]);
