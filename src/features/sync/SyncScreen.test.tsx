import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { getClockStatusOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { usePendingWrites } from '@/offline/usePendingWrites';
import { useQueuedWrite } from '@/offline/useQueuedWrite';
import { selectVenue } from '@/store/session';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { getMemberByRole } from '@dev/fakeApi/state';
import { pressControl } from '@dev/testing/interactions';
import { recordPunches } from '@dev/testing/recordPunches';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const REFUSAL = {
  kind: 'refuse',
  code: 'ALREADY_CLOCKED_IN',
  message: 'Already clocked in',
} as const;

let renderedCounts: number[];

/** Adds pending entries without matching ids, as a screen that shows a total has to. */
function PunchCounter() {
  const submitWrite = useQueuedWrite();
  const [status, setStatus] = useState('none');
  const { data, dataUpdatedAt } = useQuery(getClockStatusOptions());
  const pendingCount = usePendingWrites('createPunch', dataUpdatedAt).length;
  const punchCount = (data?.punches.length ?? 0) + pendingCount;
  if (renderedCounts.at(-1) !== punchCount) renderedCounts.push(punchCount);

  async function submitPunch() {
    const outcome = await submitWrite({
      operation: 'createPunch',
      body: { type: 'in' },
      topics: ['time_clock'],
      title: 'Clock in',
      detail: 'Early shift',
    });
    setStatus(outcome.status);
  }

  return (
    <Screen title="Counter">
      <Button label="Punch" onPress={submitPunch} />
      <Text>Outcome: {status}</Text>
    </Screen>
  );
}

function arrangeClock({ api }: { api: FakeApi }) {
  const punches = recordPunches(api);
  api.setHandler('getClockStatus', () => ({
    state: 'off' as const,
    punches,
    shifts: [],
    weekHours: 0,
  }));
}

async function renderCounter() {
  renderedCounts = [];
  return renderApp({ role: 'staff', component: PunchCounter, arrange: arrangeClock });
}

/** Makes a write offline, and reconnects to a server that refuses it. */
async function renderLateRefusal() {
  const app = await renderCounter();
  app.api.injectFault('createPunch', REFUSAL);
  await app.setOnline(false);
  await pressControl('Punch');
  await app.setOnline(true);
  await screen.findByText("1 change wasn't saved.");
  return app;
}

describe('a queued write', () => {
  it('is shown at once and reported as queued while the server is slow', async () => {
    const { api } = await renderCounter();
    api.injectFault('createPunch', { kind: 'delay', durationMs: 10_000 });

    await pressControl('Punch');
    expect(renderedCounts).toEqual([0, 1]);
    await advanceTime(2000);

    expect(screen.getByText('Outcome: queued')).toBeOnTheScreen();
  });

  it('stays shown between its acknowledgement and a slow refetch', async () => {
    const { api } = await renderCounter();
    api.injectFault('getClockStatus', { kind: 'delay', durationMs: 3000 });

    await pressControl('Punch');
    expect(screen.getByText('Outcome: saved')).toBeOnTheScreen();
    await advanceTime(5000);

    expect(renderedCounts).toEqual([0, 1]);
  });

  it('is not counted twice when its live event arrives and its reply is lost', async () => {
    const { api } = await renderCounter();
    api.injectFault('createPunch', { kind: 'loseReply' });

    await pressControl('Punch');
    act(() => api.publishEvent('time_clock'));
    await advanceTime(100);
    await advanceTime(5000);

    expect(renderedCounts).toEqual([0, 1]);
  });

  it('is still shown after a restart that precedes the refetch', async () => {
    const { api, restartApp, setOnline } = await renderCounter();
    await advanceTime(2000);
    api.injectFault('getClockStatus', { kind: 'timeout' }, Infinity);
    await pressControl('Punch');

    await setOnline(false);
    await restartApp();

    expect(renderedCounts).toEqual([0, 1]);
  });

  it('shows an immediate refusal and keeps nothing', async () => {
    const { api, restartApp } = await renderCounter();
    api.injectFault('createPunch', REFUSAL);

    await pressControl('Punch');
    expect(screen.getByText('Already clocked in')).toBeOnTheScreen();

    await restartApp('/sync');
    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('is named in the toast of a late refusal', async () => {
    await renderLateRefusal();

    expect(await screen.findByText('Not saved: Clock in. Already clocked in')).toBeOnTheScreen();
  });

  it('is reported as not saved when the disk is full', async () => {
    const { api } = await renderCounter();
    await advanceTime(2000);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressControl('Punch');

    expect(screen.getByText(/^Not saved: this device is out of space/)).toBeOnTheScreen();
    expect(screen.getByText('Outcome: refused')).toBeOnTheScreen();
    expect([renderedCounts, api.getRequests('createPunch')]).toEqual([[0], []]);
  });
});

describe('the sync screen', () => {
  it('has a banner that counts the writes made offline', async () => {
    const { setOnline } = await renderCounter();
    await setOnline(false);

    await pressControl('Punch');

    expect(screen.getByText("You're offline. 1 change will sync later.")).toBeOnTheScreen();
  });

  it('lists a write made offline until the connection returns', async () => {
    const { setOnline } = await renderCounter();
    await setOnline(false);
    await pressControl('Punch');
    await pressControl('View');
    await screen.findByText('Pending sync');

    await setOnline(true);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('sends a failed write on request', async () => {
    const { api } = await renderCounter();
    api.injectFault('createPunch', { kind: 'fail' });
    await pressControl('Punch');

    await pressControl('View');
    await pressControl('Sync now');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('keeps a late refusal, with what was entered, after a restart', async () => {
    const { restartApp } = await renderLateRefusal();

    await restartApp('/sync');

    expect(await screen.findByText('Early shift')).toBeOnTheScreen();
    expect(screen.getByText('Already clocked in')).toBeOnTheScreen();
  });

  it("shows another venue's write with that venue's name and local time", async () => {
    const { api, setOnline, restartApp } = await renderCounter();
    await setOnline(false);
    await pressControl('Punch');
    const { venue } = api.state;

    await act(async () =>
      selectVenue({
        venue: { ...venue, id: 'venue-other', name: 'Bodega', timezone: 'Europe/Madrid' },
        member: { ...getMemberByRole(api.state, 'staff'), id: 'member-other' },
      }),
    );
    await restartApp('/sync');

    expect(await screen.findByText(`${venue.name} · Today, 09:00`)).toBeOnTheScreen();
  });

  it('removes a late refusal that is dismissed', async () => {
    await renderLateRefusal();
    await pressControl('View');

    await pressControl('Dismiss Clock in');
    await pressControl('Dismiss');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
