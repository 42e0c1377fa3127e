import { screen } from '@testing-library/react-native';

import type { MovementEntry } from '@/api/generated';
import { CHICKEN_ID } from '@dev/fakeApi/items';
import { addMovement } from '@dev/fakeApi/ledger';
import { getMemberByRole } from '@dev/fakeApi/state';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const ITEM_PATH = `/items/${CHICKEN_ID}`;
const WASTE = { kind: 'waste', itemId: CHICKEN_ID, reason: 'spoiled', qty: -2 } as const;

/** The "On hand" tile precedes the chart, whose labels are also quantities. */
function getOnHandElement() {
  return screen.getAllByText(/^\d+ kg$/)[0];
}

/** Undoes 2 kg of synced waste, which left 8 kg on hand. */
async function reverseWasteOffline(path: string, fields: Partial<MovementEntry> = {}) {
  const app = await renderApp({
    path,
    arrange: ({ api: { state } }) =>
      addMovement(state, getMemberByRole(state, 'staff'), { ...WASTE, ...fields }),
  });
  await pressControl(/Spoiled/i);
  await app.setOnline(false);
  await pressControl(/^Undo/);
  await pressControl('Undo');
  return app;
}

describe('a queued reversal of a synced movement', () => {
  it('restores the stock, also after a restart', async () => {
    const { restartApp } = await reverseWasteOffline(ITEM_PATH);
    await advanceTime(3000);

    await restartApp();

    expect(getOnHandElement()).toHaveTextContent('10 kg');
  });

  it('is applied once after it syncs', async () => {
    const { api, setOnline } = await reverseWasteOffline(ITEM_PATH);

    await setOnline(true);
    await advanceTime(3000);

    expect(api.state.movements).toHaveLength(2);
    expect(getOnHandElement()).toHaveTextContent('10 kg');
  });

  it('keeps the result of a later count', async () => {
    await reverseWasteOffline(ITEM_PATH, { isCountedAfter: true });

    expect(getOnHandElement()).toHaveTextContent('8 kg');
  });

  it('marks the movement as undone', async () => {
    await reverseWasteOffline(ITEM_PATH);

    expect(screen.getByText('Undone')).toBeOnTheScreen();
  });

  it('removes the movement from the waste entries', async () => {
    await reverseWasteOffline('/waste/entries');

    expect(screen.queryByText('Chicken breast')).not.toBeOnTheScreen();
  });

  it.each([
    { status: 'saved', qty: '2' },
    { status: 'pendingReview', qty: '12' },
  ])('shows the original stock after Undo on the toast of $status waste', async ({ qty }) => {
    const { setOnline } = await renderApp({ role: 'staff', path: ITEM_PATH });
    await pressControl('Log waste');
    await enterText('How much?', qty);
    await pressControl('Spoiled', 'radio');
    await pressControl('Save waste');
    await advanceTime(500);
    await setOnline(false);

    await pressControl('Undo');

    expect(getOnHandElement()).toHaveTextContent('10 kg');
  });
});

describe('a synced reversal', () => {
  it('shows when it was made, not the time of its original', async () => {
    const times = { effectiveAt: '2027-01-12T07:15:00Z', at: '2027-01-12T08:40:00Z' };
    const reversal = { ...WASTE, ...times, qty: 2, reversesId: 'original' };

    await renderApp({
      path: ITEM_PATH,
      arrange: ({ api: { state } }) =>
        addMovement(state, getMemberByRole(state, 'staff'), reversal),
    });

    expect(await screen.findByText(/08:40/)).toBeOnTheScreen();
  });
});
