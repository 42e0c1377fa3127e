import { screen } from '@testing-library/react-native';

import type { PunchType } from '@/api/generated';
import { addPunch } from '@dev/fakeApi/handlers/time_clock';
import { renderApp } from '@dev/testing/renderApp';

type StoredPunch = [type: PunchType, time: string, reviewStatus?: 'pending'];

async function renderClock(...punches: StoredPunch[]) {
  await renderApp({
    role: 'staff',
    path: '/clock',
    arrange({ api }) {
      for (const [type, time, reviewStatus = null] of punches) {
        const effectiveAt = `2027-01-${time}:00Z`;
        addPunch(api.state, { memberId: 'member-staff', type, effectiveAt, reviewStatus });
      }
    },
  });
  await screen.findByRole('timer');
}

describe('Clock screen with held punches', () => {
  it.each<[string, StoredPunch]>([
    ['precedes', ['in', '11T16:00', 'pending']],
    ['follows', ['in', '12T07:00', 'pending']],
  ])('times from the counted clock-in when a held one %s it', async (_order, heldPunch) => {
    await renderClock(heldPunch, ['in', '12T06:00']);

    expect(screen.getByRole('timer')).toHaveTextContent(/^0?3:00:0/);
  });

  it('is on shift after a counted break that follows a held clock-out', async () => {
    await renderClock(
      ['in', '12T05:00'],
      ['out', '12T06:00', 'pending'],
      ['break_start', '12T07:00'],
      ['break_end', '12T07:30'],
    );

    expect(screen.getByText('On shift')).toBeOnTheScreen();
  });

  it('is off after a counted clock-out that follows a held break', async () => {
    await renderClock(
      ['in', '12T05:00'],
      ['break_start', '12T06:00', 'pending'],
      ['out', '12T08:00'],
    );

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it('stays off after a held break that follows a counted clock-out', async () => {
    await renderClock(
      ['in', '12T05:00'],
      ['out', '12T06:00'],
      ['break_start', '12T07:00', 'pending'],
    );

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it.each<[string, StoredPunch[]]>([
    ['a held clock-in that has timed out', [['in', '11T09:00', 'pending']]],
    [
      'a held clock-in before the counted one',
      [
        ['in', '11T16:00', 'pending'],
        ['in', '12T06:00'],
      ],
    ],
    [
      'a held clock-out',
      [
        ['in', '11T09:00'],
        ['out', '11T17:00', 'pending'],
      ],
    ],
  ])('reports no missing clock-out for %s', async (_description, punches) => {
    await renderClock(...punches);

    expect(screen.queryByText(/No clock-out/)).not.toBeOnTheScreen();
  });
});
