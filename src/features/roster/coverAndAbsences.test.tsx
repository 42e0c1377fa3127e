import { act, screen } from '@testing-library/react-native';

import { listPendingRequests, type ShiftRead } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { addRequest } from '@dev/fakeApi/handlers/approvals';
import { getMemberByRole } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { addDayShift } from '@dev/testing/addDayShift';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const OPEN_SHIFT = { memberId: null, status: 'published' } as const;

/** The staff member, who has 32 hours in the week, asks for `shift`. */
function addClaim({ state }: FakeApi, kind: 'shift_claim' | 'shift_swap', shift: ShiftRead) {
  const member = getMemberByRole(state, 'staff');
  addRequest(state, { kind, member, subjectId: shift.id, summary: 'Take the shift' });
}

describe('cover', () => {
  it('claims an open shift', async () => {
    await renderApp({
      role: 'staff',
      path: '/roster',
      arrange: ({ api }) => addDayShift(api, '2027-01-16', OPEN_SHIFT),
    });

    await pressControl(/Open shift/);
    await pressControl('Claim this shift');

    expect(screen.getByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  });

  it('offers a shift', async () => {
    await renderApp({ role: 'staff', path: '/roster?view=week' });
    await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');

    await pressControl('Offer shift');

    expect(screen.getByText(/^You've offered this shift/)).toBeOnTheScreen();
  });

  it('withdraws an offer', async () => {
    await renderApp({ role: 'staff', path: '/roster?view=week' });
    await pressControl('Amara Okafor, Wed 13 Jan, 09:00 – 17:00');
    await pressControl('Offer shift');

    await pressControl('Take back offer');

    expect(screen.getByRole('button', { name: 'Offer shift' })).toBeOnTheScreen();
  });

  it("does not list a colleague's offered shift for a swap", async () => {
    await renderApp({
      role: 'staff',
      path: '/shifts/own',
      arrange({ api }) {
        const fields = { status: 'published', memberId: 'member-supervisor' } as const;
        addDayShift(api, '2027-01-20', { id: 'own', status: 'published' });
        const shift = addDayShift(api, '2027-01-21', fields);
        const cover = { shift, swapShift: null, claimantId: null, canClaim: true };
        api.setHandler('listShiftCover', () => [cover]);
      },
    });

    await pressControl('Swap');

    expect(await screen.findByText('No shifts to swap with')).toBeOnTheScreen();
  });

  it('shows the failure to load the next week instead of "No shifts to swap with"', async () => {
    await renderApp({
      role: 'staff',
      path: '/shifts/own',
      arrange({ api }) {
        addDayShift(api, '2027-01-20', { id: 'own', status: 'published' });
        api.setHandler('listShifts', ({ query }) => {
          if (query.startDate === '2027-01-25') throw new Refusal('UNAVAILABLE', 'Try later', 400);
          return [];
        });
      },
    });

    await pressControl('Swap');

    expect(await screen.findByText('Try later')).toBeOnTheScreen();
    expect(screen.queryByText('No shifts to swap with')).not.toBeOnTheScreen();
  });
});

describe('deciding a claim', () => {
  it('warns when the claim takes the claimant into overtime', async () => {
    await renderApp({
      path: '/requests',
      arrange({ api }) {
        api.state.venue.overtimeThresholdHours = 38;
        addClaim(api, 'shift_claim', addDayShift(api, '2027-01-16', OPEN_SHIFT));
      },
    });

    await pressControl(/Take the shift/);

    expect(
      await screen.findByText('Amara Okafor would have 40 h that week, which is overtime.'),
    ).toBeOnTheScreen();
  });

  it('warns when a swap takes the proposing member into overtime', async () => {
    await renderApp({
      path: '/requests',
      arrange({ api }) {
        api.state.venue.overtimeThresholdHours = 38;
        const shift = addDayShift(api, '2027-01-20', { memberId: 'member-supervisor' });
        const swapShift = addDayShift(api, '2027-01-16');
        const cover = { shift, swapShift, claimantId: 'member-staff', canClaim: false };
        api.setHandler('listShiftCover', () => [cover]);
        addClaim(api, 'shift_swap', shift);
      },
    });

    await pressControl(/Take the shift/);

    expect(await screen.findByText(/would have/)).toHaveTextContent(/^Ben Hartley would have 40 h/);
  });

  it('does not reopen the review for a claim that follows a withdrawn one', async () => {
    const shiftFields = { ...OPEN_SHIFT, id: 'open' };
    const { api } = await renderApp({
      path: '/shifts/open',
      arrange: ({ api }) =>
        addClaim(api, 'shift_claim', addDayShift(api, '2027-01-15', shiftFields)),
    });
    const { data: requests } = await listPendingRequests();
    await pressControl('Review request');

    for (const pendingRequests of [[], requests]) {
      api.setHandler('listPendingRequests', () => pendingRequests);
      act(() => api.publishEvent('approvals'));
      await advanceTime(1000);
    }

    expect(screen.queryByRole('button', { name: 'Approve' })).not.toBeOnTheScreen();
  });

  it('offers the review on a shift that has started', async () => {
    await renderApp({
      path: '/shifts/started',
      arrange({ api }) {
        const shift = addDayShift(api, '2027-01-12', { ...OPEN_SHIFT, id: 'started' });
        addClaim(api, 'shift_claim', shift);
      },
    });

    expect(await screen.findByRole('button', { name: 'Review request' })).toBeOnTheScreen();
  });
});

describe('absences', () => {
  it('requests time off', async () => {
    await renderApp({ role: 'staff', path: '/time-off' });

    await pressControl('Request time off');
    await pressControl('Send request');

    expect(screen.getByText('13 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it("shows the manager's reply to time off without a line limit", async () => {
    const period = {
      id: 'time-off-1',
      memberId: 'member-staff',
      startDate: '2027-01-20',
      endDate: '2027-01-21',
      reviewStatus: 'declined' as const,
      note: 'Moving house',
      decisionNote: 'We are fully booked',
    };

    await renderApp({
      role: 'staff',
      path: '/time-off',
      arrange: ({ api }) => api.setHandler('listUpcomingTimeOff', () => [period]),
    });

    expect(await screen.findByText(/We are fully booked/)).not.toHaveProp('numberOfLines');
  });

  it('saves weekly unavailability', async () => {
    await renderApp({ role: 'staff', path: '/time-off' });

    await pressControl('My availability', 'tab');
    await pressControl(/Monday/);
    await pressControl("I can't work between…", 'radio');
    await enterText('Until', '1300');
    await pressControl('Save');

    expect(screen.getByText('Not available 09:00 – 13:00')).toBeOnTheScreen();
  });
});
