import { screen } from '@testing-library/react-native';

import type { ImportResult } from '@/api/generated';
import { buildItem, LEMONS_ID } from '@dev/fakeApi/items';
import { VENUE_ID } from '@dev/fakeApi/state';
import { Refusal } from '@dev/fakeApi/types';
import { enterText, mockBackButton, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const EMPTY_IMPORT_RESULT: ImportResult = {
  isApplied: false,
  createdCount: 0,
  updatedCount: 0,
  rows: [],
  rowErrors: [],
  ignoredColumns: [],
  sheetName: null,
  ignoredSheets: [],
};

async function previewPastedRows() {
  const app = await renderApp({ path: '/items/import' });
  await enterText('Or paste rows, with their headings', 'Salt,kg');
  await pressControl('Preview import');
  return app;
}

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

  it("lets the preview's tiles wrap, which stacks them with large text", async () => {
    await previewPastedRows();

    let tileRow = screen.UNSAFE_getByProps({ label: 'New items' }).parent;
    while (tileRow && !tileRow.props.className) tileRow = tileRow.parent;

    expect(tileRow?.props.className).toContain('flex-wrap');
  });

  it('names the sheets that an import leaves out', async () => {
    const { api, device } = await renderApp({ path: '/items/import' });
    device.files.pickFile.mockResolvedValue({
      uri: 'file:///items.xlsx',
      name: 'items.xlsx',
      mimeType: 'application/octet-stream',
    });
    api.setHandler('importItems', () => ({
      ...EMPTY_IMPORT_RESULT,
      sheetName: 'Kitchen',
      ignoredSheets: ['Bar', 'Notes'],
    }));

    await pressControl('Choose a file');

    expect(
      await screen.findByText('Only the sheet “Kitchen” was read. Sheets left out: Bar, Notes'),
    ).toBeOnTheScreen();
  });

  it('confirms an import that an earlier attempt already applied', async () => {
    const { api } = await previewPastedRows();
    api.setHandler('importPastedItems', () => ({ ...EMPTY_IMPORT_RESULT, isApplied: true }));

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
