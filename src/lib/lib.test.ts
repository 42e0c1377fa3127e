import {
  formatDateRange,
  formatMinutes,
  formatInlineDay,
  formatPlainDate,
  formatRelativeDay,
  formatTime,
  formatTimer,
} from './dateFormat';
import { resolveRangePreset } from './dateRanges';
import { addDays, getMinutesBetween, getWeekStart, toInstant, toLocalDate } from './dates';
import { decimalSchema, optionalDecimalSchema } from './fieldSchemas';
import {
  formatDecimalInput,
  formatCurrency,
  formatMoneyInput,
  formatMeasure,
  getCurrencySymbol,
  parseDecimal,
  roundDecimal,
} from './numbers';
import { getDropIndex } from './reorder';
import { createSearch, matchesSearch } from './search';
import { createVenueFormat } from './venueFormat';

const LONDON = 'Europe/London';

describe('dates', () => {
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
});

describe('date formats', () => {
  it("writes a date in the user's locale", () => {
    expect(formatPlainDate('2027-01-12', 'long', 'de-DE')).toBe('Dienstag, 12. Januar');
  });

  it("writes a time in the venue's zone", () => {
    expect(formatTime('2027-07-01T06:00:00Z', LONDON)).toBe('07:00');
  });

  it.each([
    ['2027-01-11', '2027-01-17', 'en-GB', '11 – 17 Jan'],
    ['2027-01-11', '2027-01-17', 'en-US', 'Jan 11 – 17'],
    ['2027-01-25', '2027-02-07', 'en-GB', '25 Jan – 7 Feb'],
    ['2026-12-28', '2027-01-03', 'en-GB', '28 Dec 2026 – 3 Jan 2027'],
  ])('writes %s to %s in %s as %s', (startDate, endDate, locale, expected) => {
    expect(formatDateRange({ startDate, endDate }, locale).replace(/\s+/g, ' ')).toBe(expected);
  });

  it('names the day after today', () => {
    expect(formatRelativeDay('2027-01-01', '2026-12-31')).toBe('Tomorrow');
  });

  it('writes a relative day in lower case inside a sentence', () => {
    expect(formatInlineDay('2026-12-30', '2026-12-31')).toBe('yesterday');
  });

  it.each([
    ['2027-01-12T09:04:00Z', 'at 09:04'],
    ['2027-01-11T23:00:00Z', 'yesterday at 23:00'],
  ])('writes %s after a verb as "%s"', (instant, expected) => {
    const venue = { timezone: LONDON, currency: 'GBP', weekStartDay: 0 };

    expect(createVenueFormat(venue, '2027-01-12').formatTimePhrase(instant)).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [180, '3h'],
    [202.9, '3h 22m'],
  ])('writes %d minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });

  it("pads a timer's minutes and seconds", () => {
    expect(formatTimer(14_528)).toBe('4:02:08');
  });
});

describe('numbers', () => {
  it.each([
    ['5,1', 5.1],
    ['−18', -18],
    [' 0 ', 0],
    ['.5', 0.5],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '-', '1,000.5', '1e3', '2 kg'])('rejects "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('requires a number in a decimal field', () => {
    expect(decimalSchema.safeParse('').error?.issues[0]?.message).toBe('Enter a number');
  });

  it('reads a blank optional decimal as null', () => {
    expect(optionalDecimalSchema.parse(' ')).toBeNull();
  });

  it('keeps binary rounding error out of a field', () => {
    expect(formatDecimalInput(0.1 + 0.2)).toBe('0.3');
  });

  it('rounds a half up', () => {
    expect(roundDecimal(1.005, 2)).toBe(1.01);
  });

  it.each([
    [8, 'GBP', 'standard', '£8.00'],
    [800, 'JPY', 'standard', 'JP¥800'],
    [3784.4, 'GBP', 'whole', '£3,784'],
    [0.0045, 'GBP', 'unitCost', '£0.0045'],
  ] as const)('writes %d %s at %s precision as %s', (amount, currency, precision, expected) => {
    expect(formatCurrency(amount, currency, precision)).toBe(expected);
  });

  it.each([
    [20.8, '20.80'],
    [800, '800'],
    [0.0045, '0.0045'],
  ])('fills a money field with %d as %s', (amount, expected) => {
    expect(formatMoneyInput(amount)).toBe(expected);
  });

  it.each([
    ['GBP', '£'],
    ['CHF', 'CHF'],
  ])('gives %s the symbol %s', (currency, expected) => {
    expect(getCurrencySymbol(currency)).toBe(expected);
  });

  it('writes a quantity that rounds to zero without a sign', () => {
    expect(formatMeasure(-0.0001, 'kg')).toBe('0 kg');
  });
});

describe('search', () => {
  it.each([
    ['CREME', 'Crème brûlée'],
    ['lukasz', 'Łukasz'],
    ['milk (2', 'Whole milk (2 l)'],
  ])('finds "%s" in "%s"', (searchText, field) => {
    expect(matchesSearch(searchText, field)).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearch('oat milk', 'Whole milk')).toBe(false);
  });

  it('lists prefix matches first', () => {
    const searchNames = createSearch(['Brioche', 'Cheddar', 'Chicken', 'Milk'], (name) => name);

    expect(searchNames('ch')).toEqual(['Cheddar', 'Chicken', 'Brioche']);
  });
});

describe('reorder', () => {
  it.each([
    [99, 1],
    [100, 2],
    [900, 3],
    [-25, 0],
  ])('drops the second row, dragged by %i, at index %i', (distance, expected) => {
    expect(getDropIndex([50, 80, 200, 50], 1, distance)).toBe(expected);
  });
});
