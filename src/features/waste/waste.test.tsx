import { screen } from '@testing-library/react-native';
import { Dimensions, Keyboard } from 'react-native';

import type { Role } from '@/api/generated';
import { listDates } from '@/lib/dates';
import { CHICKEN_ID, LEMONS_ID } from '@dev/fakeApi/items';
import { addMovement } from '@dev/fakeApi/ledger';
import { getMemberByRole } from '@dev/fakeApi/state';
import { getRecord } from '@dev/fakeApi/types';
import { doublePressButton, enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { buildChartBars } from './report/chartBars';

const CHICKEN_WASTE = { kind: 'waste', itemId: CHICKEN_ID, reason: 'spoiled' } as const;

async function fillForm(role: Role, qty: string) {
  const app = await renderApp({ role, path: '/stock' });
  await pressControl(/^(Log waste|Waste)$/);
  await pressControl('Chicken breast', 'radio');
  await enterText('How much?', qty);
  await pressControl('Spoiled', 'radio');
  return app;
}

function renderReport() {
  return renderApp({
    path: '/waste/report',
    arrange({ api: { state } }) {
      const member = getMemberByRole(state, 'staff');
      addMovement(state, member, { ...CHICKEN_WASTE, qty: -4, deviceAt: '2027-01-02T12:00:00Z' });
      addMovement(state, member, { ...CHICKEN_WASTE, qty: -1.45 });
      addMovement(state, member, {
        ...CHICKEN_WASTE,
        itemId: LEMONS_ID,
        qty: -10,
        reason: 'dropped',
      });
    },
  });
}

describe('logging waste', () => {
  it('shows the cost before it is saved', async () => {
    await fillForm('staff', '2,5');

    expect(screen.getByText('£10.00')).toBeOnTheScreen();
  });

  it('says that the reason is missing', async () => {
    await renderApp({ role: 'staff', path: `/waste/new?itemId=${LEMONS_ID}` });

    await pressControl('Save waste');

    expect(screen.getByText('Choose why it was wasted')).toBeOnTheScreen();
  });

  it('closes the keyboard that would cover an error', async () => {
    await renderApp({ role: 'staff', path: `/waste/new?itemId=${LEMONS_ID}` });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Save waste');

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it('lowers the stock at once while offline', async () => {
    const { setOnline } = await fillForm('staff', '2');
    await setOnline(false);

    await pressControl('Save waste');

    expect(await screen.findByText('8 kg')).toBeOnTheScreen();
  });

  it('explains under "Not saved" that the unit changed before it synced', async () => {
    const { api, setOnline } = await fillForm('staff', '2');
    await setOnline(false);
    await pressControl('Save waste');
    getRecord(api.state.items, CHICKEN_ID).unit = 'g';

    await setOnline(true);
    await screen.findByText("1 change wasn't saved.");
    await pressControl('View');

    expect(screen.getByText(/^The unit of Chicken breast changed from kg to g/)).toBeOnTheScreen();
  });

  it('keeps the unit in which the quantity was typed', async () => {
    const { api } = await fillForm('staff', '2');
    getRecord(api.state.items, CHICKEN_ID).unit = 'g';
    api.publishEvent('inventory');
    await advanceTime(5000);

    await pressControl('Save waste');

    expect(api.getRequests('createMovement')).toMatchObject([{ body: { qty: 2, unit: 'kg' } }]);
  });

  it('opens one form for a double tap', async () => {
    const { getPathname } = await renderApp({ role: 'staff', path: '/stock' });
    await doublePressButton('Log waste');

    await pressControl('Back');

    expect(getPathname()).toBe('/stock');
  });

  it('logs one entry for a double tap', async () => {
    const { api } = await fillForm('staff', '2');

    await doublePressButton('Save waste');

    expect(api.getRequests('createMovement')).toHaveLength(1);
  });

  it('sends one reversal for a double tap on Undo', async () => {
    const { api } = await fillForm('staff', '2');
    await pressControl('Save waste');

    await doublePressButton('Undo');

    expect(api.getRequests('reverseMovement')).toHaveLength(1);
  });

  it('undoes an entry that has not synced yet', async () => {
    const { api, setOnline } = await fillForm('staff', '2');
    await setOnline(false);
    await pressControl('Save waste');

    await pressControl('Undo');
    await setOnline(true);
    await advanceTime(3000);

    expect(api.state.movements.map(({ qty }) => qty)).toEqual([-2, 2]);
    expect(screen.getByText('10 kg')).toBeOnTheScreen();
  });

  it('sends staff waste above stock to a manager and leaves the stock', async () => {
    await fillForm('staff', '11');

    await pressControl('Save waste');

    expect(screen.getByText('Sent to a manager: Chicken breast, 11 kg')).toBeOnTheScreen();
    expect(screen.getByText('10 kg')).toBeOnTheScreen();
  });

  it('asks a manager to confirm waste above stock', async () => {
    const { api } = await fillForm('manager', '11');

    await pressControl('Save waste');
    await pressControl('Log it anyway');

    expect(api.getRequests('createMovement')).toMatchObject([{ body: { isConfirmed: true } }]);
  });

  it('asks a manager to confirm when only the server knows that the stock is lower', async () => {
    const { api } = await fillForm('manager', '2');
    const fault = { kind: 'refuse', code: 'WASTE_EXCEEDS_STOCK', message: 'Too much' } as const;
    api.injectFault('createMovement', fault);

    await pressControl('Save waste');

    expect(screen.getByText('More than is in stock')).toBeOnTheScreen();
  });

  it('sends the optional photo and note', async () => {
    const { api } = await fillForm('staff', '2');
    await pressControl('Add photo');
    await pressControl('Choose photo');
    await pressControl('Add note');
    await enterText('Note', 'Left out overnight');

    await pressControl('Save waste');

    expect(api.getRequests('createMovement')).toMatchObject([
      { body: { photoId: expect.any(String), note: 'Left out overnight' } },
    ]);
  });

  it('links the entry to a checklist answer', async () => {
    const path = `/waste/new?itemId=${LEMONS_ID}&answerId=answer-1`;
    const { api } = await renderApp({ role: 'staff', path });

    await pressControl('Expired', 'radio');
    await pressControl('Save waste');

    expect(api.getRequests('createMovement')).toMatchObject([
      { body: { itemId: LEMONS_ID, reason: 'expired', answerId: 'answer-1' } },
    ]);
  });
});

describe('the wastage report with large text', () => {
  afterEach(() => jest.spyOn(Dimensions, 'get').mockRestore());

  it("does not truncate an item's quantity", async () => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });

    await renderReport();

    expect(await screen.findByText('1.45 kg')).not.toHaveProp('numberOfLines', 1);
  });
});

describe('the wastage report', () => {
  it('compares the total with the previous period', async () => {
    await renderReport();

    expect(await screen.findByText('50% down')).toBeOnTheScreen();
  });

  it('shows no trend for today, which is not over', async () => {
    await renderApp({
      path: '/waste/report?range=today',
      arrange({ api: { state } }) {
        const member = getMemberByRole(state, 'staff');
        addMovement(state, member, { ...CHICKEN_WASTE, qty: -4, deviceAt: '2027-01-11T12:00:00Z' });
        addMovement(state, member, { ...CHICKEN_WASTE, qty: -2 });
      },
    });

    expect(await screen.findByText('£16.00 the day before')).toBeOnTheScreen();
    expect(screen.queryByText('50% down')).toBeNull();
  });

  it('opens the entries behind a reason', async () => {
    await renderReport();

    await pressControl(/Dropped/);

    expect(await screen.findByText('09:00 · Dropped')).toBeOnTheScreen();
    expect(screen.queryByText('09:00 · Spoiled')).toBeNull();
  });

  it("opens today's entries for a link with malformed filters", async () => {
    await renderApp({ path: '/waste/entries?startDate=x&endDate=2027-13-01&reason=x' });

    expect(await screen.findByText('12 Jan')).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-01', 1, 1],
    ['2027-01-31', 31, 1],
    ['2027-02-28', 9, 3],
    ['2028-01-01', 13, 31],
  ])('draws 1 January to %s as %i bars', (endDate, barCount, firstBarCost) => {
    const days = listDates({ startDate: '2027-01-01', endDate }).map((date) => ({ date, cost: 1 }));

    const bars = buildChartBars(days, 0);

    expect([bars.length, bars[0]?.cost]).toEqual([barCount, firstBarCost]);
  });
});
