import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createChecklistAnswer, openChecklistRun, submitChecklistRun } from '@/api/generated';
import { DOUBLE_TAP_INTERVAL_MS } from '@/components/useDoubleTapGuard';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { doublePressButton, enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const FRIDGE_RUN_PATH = '/runs/fridges-2027-01-12';
const MINUTE_MS = 60_000;

async function enterReading(text: string) {
  const app = await renderApp({ role: 'staff', path: FRIDGE_RUN_PATH });
  await enterText('Walk-in fridge', text);
  return app;
}

async function submitDeliveryCheck() {
  await pressControl(/Delivery check/);
  await enterText('Supplier', 'Harbour Fish');
  await pressControl('Save answer');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressControl('Submit');
}

async function submitDeliveryCheckOffline() {
  const app = await renderApp({ role: 'staff', path: '/checklists' });
  await screen.findByText('Delivery check');
  await app.setOnline(false);
  await submitDeliveryCheck();
  return app;
}

describe('a run', () => {
  it('keeps an out-of-range reading open until it has a note', async () => {
    const { api } = await enterReading('8');

    await pressControl('2 required items left');

    expect(screen.getByText('Say what you did about this reading')).toBeOnTheScreen();
    expect(api.getRequests('createChecklistAnswer')).toEqual([]);
  });

  it('saves a reading with the suggested actions as its note', async () => {
    const { api } = await enterReading('5,1');

    await pressControl('Moved food');
    await pressControl('Reported it');
    await pressControl('Save reading');

    expect(api.getRequests('createChecklistAnswer')).toMatchObject([
      { body: { value: 5.1, note: 'Moved food. Reported it' } },
    ]);
  });

  it('saves a typed reading when another item is ticked', async () => {
    const { api } = await enterReading('3');

    await pressControl('Door seals clean', 'checkbox');

    expect(api.getRequests('createChecklistAnswer')).toMatchObject([
      { body: { value: 3 } },
      { body: { value: true } },
    ]);
  });

  it('saves no answer for a reading that was typed and erased', async () => {
    const { api } = await enterReading('3');
    await enterText('Walk-in fridge', '');

    await pressControl('Door seals clean', 'checkbox');

    expect(api.getRequests('createChecklistAnswer')).toMatchObject([{ body: { value: true } }]);
  });

  it('clears a saved reading that is erased', async () => {
    const { api } = await enterReading('3');
    await pressControl('Save reading');
    await pressControl(/Walk-in fridge/);
    await enterText('Walk-in fridge', '');

    await pressControl('Save reading');

    expect(api.getRequests('createChecklistAnswer').at(-1)?.body.value).toBeNull();
  });

  it('saves the reading before it opens the waste form', async () => {
    const { api, getPathname } = await enterReading('8');

    await pressControl('Log waste');

    expect(getPathname()).toBe('/waste/new');
    expect(api.getRequests('createChecklistAnswer')).toMatchObject([
      { body: { value: 8, note: 'Threw food away' } },
    ]);
  });

  it('keeps the typed reading when the server refuses it', async () => {
    const { api } = await enterReading('3');
    api.injectFault('createChecklistAnswer', {
      kind: 'refuse',
      code: 'NOT_FOUND',
      message: 'Gone',
    });

    await pressControl('Save reading');

    expect(screen.getByDisplayValue('3')).toBeOnTheScreen();
  });

  it('sends one submission for a double tap', async () => {
    const { api } = await enterReading('3');
    await pressControl('Save reading');
    await pressControl('Door seals clean', 'checkbox');
    await advanceTime(DOUBLE_TAP_INTERVAL_MS);

    await doublePressButton('Submit');

    expect(api.getRequests('submitChecklistRun')).toHaveLength(1);
  });

  it.each([
    { label: 'Save reading', reading: '3' },
    { label: 'Log waste', reading: '8' },
  ])('sends one answer for a double tap on $label', async ({ label, reading }) => {
    const { api } = await enterReading(reading);

    await doublePressButton(label);

    expect(api.getRequests('createChecklistAnswer')).toHaveLength(1);
  });

  it('ignores a second tap on Submit as it replaces Save reading', async () => {
    const { api } = await renderApp({ role: 'staff', path: FRIDGE_RUN_PATH });
    await pressControl('Door seals clean', 'checkbox');
    await enterText('Walk-in fridge', '3');
    await pressControl('Save reading');

    await pressControl('Submit');

    expect(api.getRequests('submitChecklistRun')).toEqual([]);
  });

  it('opens one on-demand run for a double tap', async () => {
    const { getPathname } = await renderApp({ role: 'staff', path: '/checklists' });
    await doublePressButton(/Delivery check/);

    act(() => router.back());

    expect(getPathname()).toBe('/checklists');
  });

  it('opens each on-demand run with a new id', async () => {
    const { getPathname } = await renderApp({ role: 'staff', path: '/checklists' });
    await pressControl(/Delivery check/);
    const firstPathname = getPathname();
    await pressControl('Back');

    await pressControl(/Delivery check/);

    expect(getPathname()).toMatch(/^\/runs\//);
    expect(getPathname()).not.toBe(firstPathname);
  });
});

describe('a run that is submitted on another device', () => {
  async function submitRemotely(api: FakeApi) {
    const path = { run_id: 'fridges-2027-01-12' };
    const deviceAt = new Date().toISOString();
    const { data: run } = await openChecklistRun({ path });
    for (const { id, kind } of run.items.filter(({ required }) => required)) {
      const value = kind === 'tick' ? true : 3;
      await createChecklistAnswer({ path, body: { id, itemId: id, value, deviceAt } });
    }
    await submitChecklistRun({ path, body: { id: 'submission', deviceAt } });
    act(() => api.publishEvent('checklists'));
    await screen.findByText(/^Submitted on time/);
  }

  it('shows the unsaved draft', async () => {
    const { api } = await enterReading('8');
    await pressControl('Moved food');

    await submitRemotely(api);

    expect(screen.getByText(/closed before .*Walk-in fridge.*8.*Moved food/)).toBeOnTheScreen();
  });

  it('shows no warning for a saved draft', async () => {
    const { api } = await enterReading('3');
    await pressControl('Save reading');

    await submitRemotely(api);

    expect(screen.queryByText(/closed before/)).toBeNull();
  });
});

describe('a required photo with the camera denied', () => {
  const renderDeniedRun = () =>
    renderApp({
      role: 'staff',
      path: '/runs/closing-2027-01-12',
      arrange: ({ device }) => device.camera.getPermission.mockResolvedValue('denied'),
    });

  it('blocks Submit with the camera message', async () => {
    await renderDeniedRun();

    await pressControl('1 required item left');

    expect(screen.getAllByText('Camera off — enable in settings')).toHaveLength(2);
  });

  it('offers the settings', async () => {
    const { device } = await renderDeniedRun();

    await pressControl('Open settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the camera when the system prompts again and the member allows it', async () => {
    await renderDeniedRun();
    await screen.findByText('Camera off — enable in settings');

    await pressControl(/Clean pass/);

    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  });
});

describe('Today', () => {
  it('shows a run as overdue at its due time, offline too', async () => {
    const { setOnline } = await renderApp({
      role: 'staff',
      path: '/checklists',
      now: '2027-01-12T09:59:00Z',
    });
    await screen.findByText('Morning fridge check');
    await setOnline(false);
    expect(screen.queryByText('Overdue')).toBeNull();

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.getByRole('button', { name: 'Morning fridge check' })).toHaveTextContent(
      /Overdue/,
    );
  });

  it("lists the new day's runs and yesterday's unfinished ones after midnight offline", async () => {
    const { setOnline } = await renderApp({
      role: 'staff',
      path: '/checklists',
      now: '2027-01-12T23:59:00Z',
    });
    await screen.findByText('Morning fridge check');
    await setOnline(false);

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getAllByText('Morning fridge check')).toHaveLength(2);
  });

  it('marks an on-demand run that was submitted offline as pending', async () => {
    await submitDeliveryCheckOffline();

    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('syncs an on-demand run that was submitted offline', async () => {
    const { api, setOnline } = await submitDeliveryCheckOffline();

    await setOnline(true);
    await advanceTime(1000);

    expect(api.getRequests('startChecklistRun')).toHaveLength(1);
    expect(screen.getByText(/Done .* by Amara Okafor/)).toBeOnTheScreen();
    expect(screen.queryByText('Pending sync')).toBeNull();
  });

  it('names a run after the answer to its leading text item', async () => {
    await renderApp({ role: 'staff', path: '/checklists' });

    await submitDeliveryCheck();

    expect(await screen.findByText('Delivery check · Harbour Fish')).toBeOnTheScreen();
  });

  it('saves a leading text item with the Return key', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/checklists' });
    await pressControl(/Delivery check/);
    await enterText('Supplier', 'Harbour Fish');

    fireEvent(screen.getByLabelText('Supplier'), 'submitEditing');
    await advanceTime(10);

    expect(api.getRequests('createChecklistAnswer')).toMatchObject([
      { body: { value: 'Harbour Fish' } },
    ]);
  });

  it('starts an on-demand run on a retry after its first writes could not be stored', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/checklists' });
    await pressControl(/Delivery check/);
    await enterText('Supplier', 'Harbour Fish');
    await advanceTime(2000);
    const error = new Error('SQLITE_FULL');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    await pressControl('Save answer');

    await pressControl('Save answer');

    expect(api.getRequests('startChecklistRun')).toHaveLength(1);
  });

  it('leaves no record of an on-demand run that was only opened', async () => {
    const { api } = await renderApp({ role: 'staff', path: '/checklists' });

    await pressControl(/Delivery check/);

    expect(api.getRequests('startChecklistRun')).toEqual([]);
  });
});
