import { screen } from '@testing-library/react-native';

import type { ChecklistReading } from '@/api/generated';
import { createTemplates } from '@dev/fakeApi/handlers/checklistFixtures';
import { enterText, pressControl } from '@dev/testing/interactions';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

const HISTORY_PATH = '/checklists?segment=history';
const FRIDGE_RUN_PATH = '/runs/fridges-2027-01-12';

function buildReading(value: number, unit: string): ChecklistReading {
  return {
    id: `reading-${value}`,
    runId: 'fridges-2027-01-12',
    runName: 'Morning fridge check',
    itemId: 'item-0',
    label: 'Walk-in fridge',
    unit,
    min: null,
    max: null,
    value,
    outOfRange: false,
    note: '',
    memberName: 'Amara Okafor',
    effectiveAt: '2027-01-12T08:00:00Z',
  };
}

async function submitFridgeCheck() {
  await enterText('Walk-in fridge', '3');
  await pressControl('Door seals clean', 'checkbox');
  await pressControl('Submit');
}

describe('History', () => {
  const totals = { runCount: 5, doneCount: 3, lateCount: 1, notDoneCount: 1, flaggedCount: 2 };
  const renderHistory = () =>
    renderApp({
      path: HISTORY_PATH,
      arrange: ({ api }) => api.setHandler('getChecklistHistoryTotals', () => totals),
    });

  it('leaves a flagged run that is not due yet out of the on-time share', async () => {
    await renderHistory();

    expect(await screen.findByText('50%')).toBeOnTheScreen();
  });

  it('rounds the on-time share down', async () => {
    const monthTotals = { ...totals, runCount: 400, doneCount: 400, notDoneCount: 0 };
    await renderApp({
      path: HISTORY_PATH,
      arrange: ({ api }) => api.setHandler('getChecklistHistoryTotals', () => monthTotals),
    });

    expect(await screen.findByText('99%')).toBeOnTheScreen();
  });

  it('counts the runs of an outcome on its filter', async () => {
    await renderHistory();

    expect(await screen.findByRole('radio', { name: 'Late · 1' })).toBeOnTheScreen();
  });

  it('lists the runs of the chosen template', async () => {
    const { api } = await renderHistory();

    await pressControl(/^Checklist\b/);
    await pressControl('Kitchen closing');

    expect(api.getRequests('listChecklistHistory').at(-1)?.query.templateId).toBe('closing');
  });

  it('advances a preset range at midnight', async () => {
    const { api } = await renderApp({ path: HISTORY_PATH, now: '2027-01-12T23:59:30Z' });

    await advanceTime(60_000);

    expect(api.getRequests('listChecklistHistory').at(-1)?.query).toMatchObject({
      startDate: '2027-01-07',
      endDate: '2027-01-13',
    });
  });

  it('shares the inspection record of the chosen dates', async () => {
    const { api, device } = await renderHistory();

    await pressControl('Export');
    await pressControl(/PDF/);

    expect(api.getRequests('exportInspectionPdf')).toMatchObject([
      { query: { startDate: '2027-01-06', endDate: '2027-01-12' } },
    ]);
    expect(device.files.shareFile).toHaveBeenCalled();
  });
});

describe('Trends', () => {
  it('leaves a reading in another unit out of the chart', async () => {
    const readings = [buildReading(38, '°F'), buildReading(2, '°C'), buildReading(4, '°C')];
    await renderApp({
      path: HISTORY_PATH,
      arrange: ({ api }) => api.setHandler('listChecklistReadings', () => readings),
    });

    await pressControl('Trends');

    expect(await screen.findByRole('img', { name: /Lowest 2 °C · highest 4 °C/ })).toBeTruthy();
    expect(screen.getByText(/^1 reading in another unit/)).toBeOnTheScreen();
  });

  it('opens from a reading in a submitted run', async () => {
    const { getPathname, restartApp } = await renderApp({ path: FRIDGE_RUN_PATH });
    await submitFridgeCheck();
    await restartApp(FRIDGE_RUN_PATH);

    await pressControl(/Walk-in fridge/);

    expect(getPathname()).toBe('/templates/trend');
  });

  it('does not open from a reading whose item was removed', async () => {
    const templates = createTemplates().map((template) => ({ ...template, items: [] }));
    const { restartApp } = await renderApp({
      path: FRIDGE_RUN_PATH,
      arrange: ({ api }) => api.setHandler('listChecklistTemplates', () => templates),
    });
    await submitFridgeCheck();

    await restartApp(FRIDGE_RUN_PATH);

    expect(await screen.findByText('3 °C')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Walk-in fridge/ })).toBeNull();
  });
});
