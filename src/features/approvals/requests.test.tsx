import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { ApprovalKind, Role } from '@/api/generated';
import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { getMemberByRole } from '@dev/fakeApi/state';
import { addDayShift } from '@dev/testing/addDayShift';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

function renderRequests(role: Role, kind: ApprovalKind = 'early_clock_in') {
  return renderApp({
    role,
    path: '/requests',
    arrange({ api: { state } }) {
      const member = getMemberByRole(state, 'staff');
      const summary = 'What was asked';
      addRequest(state, { kind, member, summary, subjectId: 'subject-1', workDate: '2027-01-12' });
    },
  });
}

it.each([
  ['early_clock_in', 'decidePunchRequest'],
  ['time_off', 'decideRosterRequest'],
  ['waste_above_stock', 'decideWasteRequest'],
] as const)('sends the decision on %s to %s', async (kind, operation) => {
  const { api } = await renderRequests('manager', kind);

  await pressControl(/What was asked/);
  await pressControl('Approve');

  expect(api.getRequests(operation)).toMatchObject([
    { path: { request_id: 'request-1' }, body: { isApproved: true } },
  ]);
});

it('moves a declined request to Decided, with the reply', async () => {
  await renderRequests('manager');
  await pressControl(/What was asked/);
  await enterText('Reply (optional)', 'Not needed that early');

  await pressControl('Decline');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  await pressControl('Decided', 'tab');
  await pressControl(/What was asked/);

  expect(screen.getByText('Not needed that early')).toBeOnTheScreen();
});

it('keeps a typed reply while the timesheet is open', async () => {
  await renderRequests('manager');
  await pressControl(/What was asked/);
  await enterText('Reply (optional)', 'Not needed that early');

  await pressControl('Open timesheet');
  act(() => router.back());

  expect(await screen.findByDisplayValue('Not needed that early')).toBeOnTheScreen();
});

it('opens on Decided from the link of a decision', async () => {
  await renderApp({ role: 'staff', path: '/requests?tab=closed' });

  expect(await screen.findByText('No decisions yet')).toBeOnTheScreen();
});

it('shows why a decision was refused', async () => {
  const { api } = await renderRequests('manager');
  const message = 'This request has already been decided.';
  api.injectFault('decidePunchRequest', { kind: 'refuse', code: 'ALREADY_DECIDED', message });

  await pressControl(/What was asked/);
  await pressControl('Approve');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows the requester the state and no decision buttons', async () => {
  await renderRequests('staff');

  await pressControl(/What was asked/);

  expect(screen.getByText(/A manager has been told/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

describe('a proposed swap', () => {
  function renderProposedSwap(role: Role, claimantId: string | null) {
    return renderApp({
      role,
      path: '/requests',
      arrange({ api }) {
        const shift = addDayShift(api, '2027-01-16', { id: 'proposed', status: 'published' });
        const swapShift = addDayShift(api, '2027-01-20', { memberId: 'member-supervisor' });
        api.setHandler('listShiftCover', () => [{ shift, swapShift, claimantId, canClaim: false }]);
      },
    });
  }

  it('is listed for the proposing member until the colleague answers', async () => {
    await renderProposedSwap('staff', null);

    expect(await screen.findByText('Waiting for a colleague')).toBeOnTheScreen();
    expect(screen.getByText(/^Your Sat 16 Jan.* for their Wed 20 Jan/)).toBeOnTheScreen();
  });

  it('is listed for the colleague to decide', async () => {
    await renderProposedSwap('supervisor', null);

    expect(await screen.findByText('For you to decide')).toBeOnTheScreen();
    expect(screen.getByText(/^Your Wed 20 Jan.* for their Sat 16 Jan/)).toBeOnTheScreen();
  });

  it('has no Waiting badge for the colleague', async () => {
    await renderProposedSwap('supervisor', null);

    const row = await screen.findByRole('button', { name: /Shift swap/ });
    expect(row).not.toHaveTextContent(/Waiting/);
  });

  it('opens its shift', async () => {
    const { getPathname } = await renderProposedSwap('staff', null);

    await pressControl(/Shift swap · Ben Hartley/);

    expect(getPathname()).toBe('/shifts/proposed');
  });

  it.each([
    ['once it is accepted', 'staff', 'member-supervisor'],
    ['for another member', 'manager', null],
  ] as const)('is not listed as unanswered %s', async (_description, role, claimantId) => {
    await renderProposedSwap(role, claimantId);
    await advanceTime(1000);

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
