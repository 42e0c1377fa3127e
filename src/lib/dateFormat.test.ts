import {
  formatDateRange,
  formatMinutes,
  formatInlineDay,
  formatPlainDate,
  formatRelativeDay,
  formatTime,
  formatTimer,
} from './dateFormat';
import { createVenueFormat } from './venueFormat';

const LONDON = 'Europe/London';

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
