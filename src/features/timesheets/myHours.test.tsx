import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { renderLastWeek, renderMemberWeek } from '@dev/testing/timesheets';

it('names the year of a week in an earlier year', async () => {
  await renderLastWeek('staff', '/my-hours?date=2026-11-11');

  expect(await screen.findByText('9 – 15 Nov 2026')).toBeOnTheScreen();
});

it('announces the chosen week to a screen reader', async () => {
  await renderLastWeek('staff', '/my-hours?date=2026-11-11');

  await pressControl('Previous week');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^2\s–\s8\sNov\s2026$/),
  );
});

it('shows a member their overtime', async () => {
  await renderMemberWeek('staff', { overtimeHours: 1.5 });

  expect(await screen.findByText('1.50 h overtime')).toBeOnTheScreen();
});

it('opens My hours offline without an earlier visit', async () => {
  const { setOnline } = await renderApp({
    role: 'staff',
    path: '/more',
    arrange({ api }) {
      const memberId = 'member-staff';
      addPunch(api.state, { memberId, type: 'in', effectiveAt: '2027-01-11T09:00Z' });
      addPunch(api.state, { memberId, type: 'out', effectiveAt: '2027-01-11T17:00Z' });
    },
  });
  await advanceTime(1000);
  await setOnline(false);

  await pressControl(/^My hours/);

  expect(await screen.findByText(/09:00 – 17:00/)).toBeOnTheScreen();
});

describe('queued punches', () => {
  const NOTICE = /^1 clocked time is pending sync and isn't counted/;

  /** Clocks in at `clockInAt`, queues a break start while offline at `now`, and opens My hours. */
  async function renderQueuedPunch(clockInAt = '2027-01-12T08:00Z', now?: string) {
    const app = await renderApp({
      role: 'staff',
      path: '/clock',
      now,
      arrange({ api }) {
        addPunch(api.state, { memberId: 'member-staff', type: 'in', effectiveAt: clockInAt });
      },
    });
    await advanceTime(1000);
    await app.setOnline(false);
    await pressControl('Start break');
    await pressControl('My hours');
    return app;
  }

  it('are reported on My hours as not counted', async () => {
    await renderQueuedPunch();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('are linked from My hours', async () => {
    const { getPathname } = await renderQueuedPunch();

    await pressControl('Details');

    expect(getPathname()).toBe('/sync');
  });

  it("are reported only in the week of their work session's clock-in", async () => {
    await renderQueuedPunch('2027-01-10T22:00Z', '2027-01-11T02:00:00Z');
    expect(screen.queryByText(NOTICE)).toBeNull();

    await pressControl('Previous week');

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it('are no longer reported once they are synced', async () => {
    const { setOnline } = await renderQueuedPunch();

    await setOnline(true);
    await advanceTime(1000);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
