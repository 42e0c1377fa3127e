import { resolveRangePreset } from './dateRanges';
import { addDays, getMinutesBetween, getWeekStart, toInstant, toLocalDate } from './dates';

const LONDON = 'Europe/London';

it("takes the local date from the venue's zone", () => {
  expect(toLocalDate('2027-01-12T19:00:00Z', 'Asia/Kolkata')).toBe('2027-01-13');
});

it("falls back to the device's zone for a zone that the OS lacks", () => {
  expect(toLocalDate(new Date(2027, 0, 12, 23, 30), 'America/Unknown')).toBe('2027-01-12');
});

it.each([
  ['an ordinary time', '2027-07-01', '09:00', LONDON, '2027-07-01T08:00:00.000Z'],
  ['a skipped time forward', '2027-03-28', '01:30', LONDON, '2027-03-28T01:30:00.000Z'],
  ['a repeated time to the first', '2027-10-31', '01:30', LONDON, '2027-10-31T00:30:00.000Z'],
  [
    'a skipped time west of UTC',
    '2027-03-14',
    '02:30',
    'America/New_York',
    '2027-03-14T07:30:00.000Z',
  ],
  [
    'a repeated time east of UTC',
    '2027-04-04',
    '02:30',
    'Australia/Sydney',
    '2027-04-03T15:30:00.000Z',
  ],
])('converts %s', (_name, date, time, timezone, expected) => {
  expect(toInstant(date, time, timezone)).toBe(expected);
});

it.each([
  ['2027-03-27', 420],
  ['2027-10-30', 540],
])('measures 23:00 to 07:00 from %s as %i minutes', (date, expected) => {
  expect(
    getMinutesBetween(
      toInstant(date, '23:00', LONDON),
      toInstant(addDays(date, 1), '07:00', LONDON),
    ),
  ).toBe(expected);
});

it.each([
  [0, '2027-01-04'],
  [6, '2027-01-10'],
])("starts Sunday's week on weekday %i at %s", (weekStartDay, expected) => {
  expect(getWeekStart('2027-01-10', weekStartDay)).toBe(expected);
});

it('includes today in the last 30 days', () => {
  expect(resolveRangePreset('last30Days', '2027-01-30', 0)).toEqual({
    startDate: '2027-01-01',
    endDate: '2027-01-30',
  });
});
