import { getAxisTicks } from '@/lib/chartScale';
import { buildTemplate } from '@dev/fakeApi/handlers/checklistFixtures';

import { getTickLabelWidth, listDateLabels } from './history/trendAxes';
import { filterByUnit, getAverage } from './history/trendRules';
import type { ChecklistItem } from './itemRules';
import { parseDraft } from './run/answerDraft';
import { applyAnswer, buildOnDemandRun } from './runRules';
import { getNextDueAt } from './templates/getNextDueAt';
import { itemSchema, toItemFields } from './templates/itemForm';

const FRIDGE: ChecklistItem = {
  id: 'fridge',
  label: 'Fridge',
  kind: 'number',
  min: 0,
  max: 5,
  unit: '°C',
  required: true,
};

describe('parseDraft', () => {
  it.each([
    ['0', '', []],
    ['5', '', []],
    ['−1', '', ['note']],
    ['5,1', '  ', ['note']],
    ['8', 'Moved food', []],
    ['cold', '', ['text']],
    ['3.14159', '', ['text']],
  ])('gives "%s" with the note "%s" the errors %j', (text, note, expectedFields) => {
    expect(Object.keys(parseDraft({ item: FRIDGE, text, note }).errors)).toEqual(expectedFields);
  });
});

describe('applyAnswer', () => {
  const author = { id: 'amara', displayName: 'Amara' };
  const template = buildTemplate('fridges', {
    name: 'Fridges',
    departmentId: 'kitchen',
    schedule: { kind: 'on_demand' },
    items: [FRIDGE],
  });
  const run = buildOnDemandRun(template, { id: 'run', deviceAt: '2027-01-12T09:00:00Z' }, 'UTC');
  const buildAnswer = (value: number, time: string) => ({
    id: time,
    itemId: FRIDGE.id,
    value,
    deviceAt: `2027-01-12T${time}:00Z`,
  });

  it('counts zero as an answer', () => {
    expect(applyAnswer(run, buildAnswer(0, '09:00'), author).completedItemCount).toBe(1);
  });

  it("keeps a colleague's later answer current, and the run flagged", () => {
    const answeredRun = applyAnswer(run, buildAnswer(4, '09:10'), {
      id: 'ben',
      displayName: 'Ben',
    });

    expect(applyAnswer(answeredRun, buildAnswer(8, '09:00'), author)).toMatchObject({
      answers: [{ value: 4 }],
      earlierAnswers: [{ value: 8 }],
      hasOutOfRangeAnswer: true,
    });
  });
});

describe('getNextDueAt', () => {
  it.each([
    ['daily', '10:00', '2027-01-12T10:00:00.000Z'],
    ['daily', '08:00', '2027-01-13T08:00:00.000Z'],
    ['weekly', '08:00', '2027-01-19T08:00:00.000Z'],
    ['once', '08:00', undefined],
  ] as const)('on Tuesday at 09:00, gives %s at %s the time %s', (kind, time, expected) => {
    const timing = { kind, days: [1], date: '2027-01-12', dueTimes: [{ time }] };

    expect(getNextDueAt(timing, '2027-01-12T09:00:00Z', 'Europe/London')).toBe(expected);
  });
});

describe('itemSchema', () => {
  const reversedFields = { ...toItemFields(FRIDGE), min: '6' };

  it('rejects a reversed range', () => {
    expect(itemSchema.safeParse(reversedFields).error?.issues).toMatchObject([{ path: ['max'] }]);
  });

  it('drops the range of an item that is not a number', () => {
    expect(itemSchema.parse({ ...reversedFields, kind: 'tick' })).toMatchObject({ min: null });
  });
});

describe('getAxisTicks', () => {
  it.each([
    [
      [0, 5, 8],
      [-2, 0, 2, 4, 6, 8, 10],
    ],
    [[3], [2, 3, 4]],
  ])('encloses %j in %j', (values, expectedTicks) => {
    expect(getAxisTicks(values)).toEqual(expectedTicks);
  });
});

describe('the trend chart', () => {
  it('reserves width for its longest tick label', () => {
    expect(getTickLabelWidth([0, 5000, 10_000])).toBe(48);
  });

  it('labels each end of the axis with its date', () => {
    expect(listDateLabels(['2027-01-06', '2027-01-12'], [20, 300])).toEqual([
      { date: '2027-01-06', x: 20, anchor: 'start' },
      { date: '2027-01-12', x: 300, anchor: 'end' },
    ]);
  });

  it('labels the readings of one day once', () => {
    expect(listDateLabels(['2027-01-12', '2027-01-12'], [20, 300])).toEqual([
      { date: '2027-01-12', x: 160, anchor: 'middle' },
    ]);
  });

  it.each([
    ['°C', ['', '°C']],
    ['', ['', '°F']],
  ])('plots an item with the unit "%s" from readings in %j', (itemUnit, expectedUnits) => {
    const readings = ['', '°C', '°F'].map((unit) => ({ unit }));

    expect(filterByUnit(readings, itemUnit).map(({ unit }) => unit)).toEqual(expectedUnits);
  });

  it.each([
    [[3, 3, 4], 3.3],
    [[0.02, 0.04], 0.03],
    [[7.125], 7.125],
  ])('averages %j as %d', (values, expectedAverage) => {
    expect(getAverage(values)).toBe(expectedAverage);
  });
});
