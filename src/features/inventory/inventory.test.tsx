import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import type { ItemRead } from '@/api/generated';
import type { FakeApi } from '@dev/fakeApi/FakeApi';
import { buildItem, CHICKEN_ID, LEMONS_ID } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';
import { getRecord, Refusal } from '@dev/fakeApi/types';
import { enterText, mockBackButton, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

import { parseDraft, useCountDrafts } from './counts/countDrafts';

const COUNT_PATH = '/stock-counts/new?area=Walk-in';

async function previewPastedRows() {
  const app = await renderApp({ path: '/items/import' });
  await enterText('Or paste rows, with their headings', 'Salt,kg');
  await pressControl('Preview import');
  return app;
}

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

describe('the stock list', () => {
  it('shows only items below par under the low-stock filter', async () => {
    await renderApp({ path: '/stock?filter=low' });

    expect(await screen.findByText('Lemons')).toBeOnTheScreen();
    expect(screen.queryByText('Chicken breast')).toBeNull();
  });

  it('finds one of 5,000 items, ignoring case and accents', async () => {
    const items = Array.from({ length: 4999 }, (_, index) =>
      buildItem({ venueId: VENUE_ID, id: `item-${index}`, name: `Item ${index}` }),
    );
    items.push(buildItem({ venueId: VENUE_ID, id: 'item-cream', name: 'Thick crème fraîche' }));
    await renderApp({ path: '/stock', arrange: ({ api }) => (api.state.items = items) });

    await enterText('Search items', 'FRAICHE creme');

    expect(screen.getByText('Thick crème fraîche')).toBeOnTheScreen();
  });

  it('ignores the late layout event of a row that a search removed', async () => {
    await renderApp({ path: '/stock' });
    let cell = await screen.findByText('Lemons');
    while (!cell.props.onLayout && cell.parent) cell = cell.parent;
    const { onLayout } = cell.props;

    await enterText('Search items', 'oil');

    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 58 } } })).not.toThrow();
  });

  it('offers staff only waste', async () => {
    await renderApp({ role: 'staff', path: '/stock' });

    expect(await screen.findByRole('button', { name: 'Log waste' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Receive' })).toBeNull();
  });
});

describe('the catalogue', () => {
  it('saves an item typed with a decimal comma', async () => {
    const { api } = await renderApp({ path: '/items/new' });

    await enterText('Name', 'Basil');
    await enterText('Cost per unit', '12,5');
    await enterText('On hand now', '2');
    await pressControl('Dry store', 'radio');
    await pressControl('Save and new');

    expect(api.getRequests('createItem')).toMatchObject([
      { body: { name: 'Basil', costPerUnit: 12.5, par: 0, onHand: 2, area: 'Dry store' } },
    ]);
  });

  it('sends only the edited fields of an item', async () => {
    const { api } = await renderApp({ path: `/items/${LEMONS_ID}` });

    await pressControl('Edit item');
    await enterText('Name', 'Limes');
    await pressControl('Save item');

    expect(api.getRequests('updateItem')[0]?.body).toEqual({ name: 'Limes' });
  });

  it('saves the edits of an item that is archived from its form', async () => {
    const { api } = await renderApp({ path: `/items/${LEMONS_ID}` });
    await pressControl('Edit item');
    await enterText('Name', 'Old lemons');

    await pressControl('Archive item');

    expect(api.getRequests('updateItem')[0]?.body).toEqual({ name: 'Old lemons', archived: true });
  });

  it('restores an archived item', async () => {
    const { api } = await renderApp({ path: `/items/${LEMONS_ID}` });
    await pressControl('Edit item');
    await pressControl('Archive item');

    await pressControl('Restore');

    expect(api.getRequests('updateItem')).toMatchObject([
      { body: { archived: true } },
      { body: { archived: false } },
    ]);
  });

  it('applies an import only after its preview', async () => {
    const { api, device } = await renderApp({ path: '/items/import' });
    const file = { uri: 'file:///items.csv', name: 'items.csv', mimeType: 'text/csv' };
    device.files.pickFile.mockResolvedValue(file);

    await pressControl('Choose a file');
    await pressControl('Import 1 item');

    expect(api.getRequests('importItems').map(({ query }) => query.dryRun)).toEqual([true, false]);
  });

  it('confirms an import that an earlier attempt already applied', async () => {
    const { api } = await previewPastedRows();
    api.setHandler('importPastedItems', () => ({
      isApplied: true,
      createdCount: 0,
      updatedCount: 0,
      rows: [],
      rowErrors: [],
      ignoredColumns: [],
    }));

    await pressControl('Import 1 item');

    expect(await screen.findByText('All of these items are imported')).toBeOnTheScreen();
  });

  it("returns from the preview to the first step on Android's back button", async () => {
    const pressBackButton = mockBackButton();
    await previewPastedRows();

    await pressBackButton();

    expect(screen.getByDisplayValue('Salt,kg')).toBeOnTheScreen();
  });

  it('reports an import that fails after its preview was closed', async () => {
    const { api } = await previewPastedRows();
    api.injectFault('importPastedItems', { kind: 'delay', durationMs: 5000 });
    api.setHandler('importPastedItems', () => {
      throw new Refusal('INVALID_INPUT', 'Those rows are no longer valid.');
    });
    await pressControl('Import 1 item');

    await pressControl('Back');
    await advanceTime(5100);

    expect(screen.getByText('Those rows are no longer valid.')).toBeOnTheScreen();
  });

  it('keeps pasted rows that the server refuses', async () => {
    const { api } = await renderApp({ path: '/items/import' });
    const message = "We couldn't find the column headings.";
    api.injectFault('importPastedItems', { kind: 'refuse', code: 'INVALID_INPUT', message });
    await enterText('Or paste rows, with their headings', 'Salt,kg');

    await pressControl('Preview import');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Salt,kg')).toBeOnTheScreen();
  });
});

describe('a delivery', () => {
  it('sends every line, with a new cost only where one was typed', async () => {
    const { api } = await renderApp({ path: `/deliveries/new?itemId=${CHICKEN_ID}` });
    await enterText('Quantity of Chicken breast', '5');
    await pressControl('Lemons');
    await enterText('Quantity of Lemons', '40');
    await enterText('New unit cost of Lemons', '0.25');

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

describe('the order list', () => {
  it('shares par minus on hand by supplier, with edited quantities', async () => {
    const { device } = await renderApp({ path: '/order-list' });
    await enterText('Olive oil', '5');

    await pressControl('Share order');

    expect(device.files.shareText).toHaveBeenCalledWith(
      'Order for The Harbour Hotel, Tue 12 Jan\n\nCoastal\n- Olive oil, 5 L\n\nGreenacre\n- Lemons, 42',
    );
  });
});
