import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import type { ItemRead } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildItem, CHICKEN_ID, LEMONS_ID } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';
import { getRecord } from '@dev/fakeApi/types';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { parseDraft, useCountDrafts } from './counts/countDrafts';

const COUNT_PATH = '/stock-counts/new?area=Walk-in';

/** Drops the drafts held in memory and reads them from storage, as a new process does. */
async function reloadCountDrafts() {
  const storedDrafts = await AsyncStorage.getItem('countDrafts');
  await act(async () => {
    useCountDrafts.setState({}, true);
    await AsyncStorage.setItem('countDrafts', storedDrafts ?? '');
    await useCountDrafts.persist.rehydrate();
  });
}

async function changeChicken(api: FakeApi, changes: Partial<ItemRead>) {
  Object.assign(getRecord(api.state.items, CHICKEN_ID), changes);
  api.publishEvent('inventory');
  await advanceTime(5000);
}

beforeEach(() => useCountDrafts.setState({}, true));

describe('a delivery', () => {
  it('sends every line, with a new cost only where one was typed', async () => {
    const { api } = await renderApp({ path: `/deliveries/new?itemId=${CHICKEN_ID}` });
    await enterText('Quantity of Chicken breast', '5');
    await pressControl('Lemons');
    await enterText('Quantity of Lemons', '40');
    await enterText('New cost per unit of Lemons', '0.25');

    await pressControl('Save delivery');

    expect(api.getRequests('receiveDelivery')[0]?.body.lines).toMatchObject([
      { itemId: CHICKEN_ID, qty: 5, costPerUnit: null },
      { itemId: LEMONS_ID, qty: 40, costPerUnit: 0.25 },
    ]);
  });

  it('keeps the line of an item that was archived meanwhile', async () => {
    const { api } = await renderApp({ path: `/deliveries/new?itemId=${CHICKEN_ID}` });
    await enterText('Quantity of Chicken breast', '5');

    await changeChicken(api, { archived: true });

    expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
  });

  it('is refused when a unit changed after the quantity was typed', async () => {
    const { api } = await renderApp({ path: `/deliveries/new?itemId=${CHICKEN_ID}` });
    await enterText('Quantity of Chicken breast', '5');
    await changeChicken(api, { unit: 'g' });

    await pressControl('Save delivery');

    expect(screen.getByText(/changed from kg to g/)).toBeOnTheScreen();
  });

  it('sends a retyped quantity in the changed unit', async () => {
    const { api } = await renderApp({ path: `/deliveries/new?itemId=${CHICKEN_ID}` });
    await enterText('Quantity of Chicken breast', '5');
    await changeChicken(api, { unit: 'g' });

    await enterText('Quantity of Chicken breast', '5000');
    await pressControl('Save delivery');

    expect(api.state.movements).toMatchObject([{ qty: 5000, unit: 'g' }]);
  });
});

describe('a count', () => {
  it('sends each typed line with its own time, and no blank line', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await enterText('Chicken breast', '0');
    await advanceTime(120_000);

    await pressControl('Finish count');
    await pressControl('Finish anyway');

    expect(api.getRequests('createStockCount')[0]?.body.lines).toEqual([
      {
        itemId: CHICKEN_ID,
        counted: 0,
        unit: 'kg',
        deviceAt: expect.stringContaining('2027-01-12T09:00'),
      },
    ]);
  });

  it('limits "No difference" to the value when an item with no cost is short', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await changeChicken(api, { costPerUnit: 0 });
    await enterText('Chicken breast', '0');

    await pressControl('Finish count');
    await pressControl('Finish anyway');

    expect(await screen.findByText('Short')).toBeOnTheScreen();
    expect(screen.getByText('No difference in value')).toBeOnTheScreen();
  });

  it('names a line that is not a number and sends nothing', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await enterText('Chicken breast', '7');
    await enterText('Lemons', '1..5');

    await pressControl('Finish count');

    expect(screen.getByText('Check the number for Lemons')).toBeOnTheScreen();
    expect(api.getRequests('createStockCount')).toEqual([]);
  });

  it('asks again for a line that was typed before its unit changed', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await enterText('Chicken breast', '7');
    await changeChicken(api, { unit: 'g' });

    await pressControl('Finish count');

    expect(screen.getByText('The unit was kg. Enter it again.')).toBeOnTheScreen();
  });

  it('is refused when the server has another unit for its only line', async () => {
    const { api } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await enterText('Chicken breast', '7');
    getRecord(api.state.items, CHICKEN_ID).unit = 'g';

    await pressControl('Finish count');
    await pressControl('Finish anyway');

    expect(screen.getByText(/changed from kg to g/)).toBeOnTheScreen();
  });

  it('accepts a draft line that was stored without a unit', () => {
    const item = buildItem({ venueId: VENUE_ID, id: 'item-1', name: 'Basil' });

    const { lines } = parseDraft({ 'item-1': { text: '7', deviceAt: '2027-01-12T09:00Z' } }, [
      item,
    ]);

    expect(lines).toMatchObject([{ itemId: 'item-1', counted: 7 }]);
  });

  it('lists its lines under "Not saved" when it is refused at sync', async () => {
    const { api, setOnline } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    api.injectFault('createStockCount', { kind: 'refuse', code: 'FORBIDDEN', message: 'Refused' });
    await enterText('Chicken breast', '7');
    await enterText('Lemons', '12');
    await setOnline(false);
    await pressControl('Finish count');

    await setOnline(true);
    await screen.findByText("1 change wasn't saved.");
    await pressControl('View');

    expect(screen.getByText('Walk-in\nChicken breast, 7 kg\nLemons, 12')).toBeOnTheScreen();
  });

  it('offers the other areas when its area has no items', async () => {
    await renderApp({ role: 'supervisor', path: '/stock-counts/new?area=Old%20cellar' });

    await pressControl('Choose an area');

    expect(await screen.findByRole('button', { name: /Walk-in/ })).toBeOnTheScreen();
  });

  it('keeps its lines across a restart with no signal', async () => {
    const { restartApp, setOnline } = await renderApp({ role: 'supervisor', path: COUNT_PATH });
    await enterText('Chicken breast', '7');
    await advanceTime(2000);
    await setOnline(false);

    await reloadCountDrafts();
    await restartApp();

    expect(await screen.findByDisplayValue('7')).toBeOnTheScreen();
  });
});
