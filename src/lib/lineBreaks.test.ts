import { PixelRatio } from 'react-native';

import { formatDate, formatDateRange, formatLocalTimeRange, formatPlainDate } from './dateFormat';
import { preventLineBreaks } from './lineBreaks';

afterEach(() => jest.spyOn(PixelRatio, 'getFontScale').mockRestore());

describe('dates', () => {
  it.each([
    ['medium', 'en-GB', 1, 'Sun\u00a017\u00a0Jan'],
    ['medium', 'en-GB', 2, 'Sun 17\u00a0Jan'],
    ['medium', 'en-US', 2, 'Sun, Jan\u00a017'],
    ['long', 'en-GB', 1, 'Sunday 17\u00a0January'],
  ] as const)(
    'joins the day and month of a %s date in %s at font scale %d',
    (style, locale, fontScale, expected) => {
      jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

      expect(formatDate('2027-01-17', style, locale)).toBe(expected);
    },
  );

  it('allows a break in a day and month that could overflow a column', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(2);

    expect(formatDate('2027-09-30', 'long', 'en-GB')).toBe('Thursday 30 September');
  });

  it('breaks a long range only after the dash', () => {
    expect(formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' }, 'en-GB')).toBe(
      '28\u00a0Dec\u00a02026\u00a0– 3\u00a0Jan\u00a02027',
    );
  });

  it('has no line break opportunity in a date that the server wrote', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

    expect(preventLineBreaks('Off on Sun 17 Jan.')).toBe('Off on Sun\u00a017\u00a0Jan.');
  });

  it('has only ordinary spaces in a plain date', () => {
    expect(formatPlainDate('2027-01-17', 'medium', 'en-GB')).toBe('Sun 17 Jan');
  });
});

describe('time ranges', () => {
  it('has no line break opportunity in a 24-hour range', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

    expect(formatLocalTimeRange('09:00', '17:00', 'en-GB')).toBe('09:00\u00a0–\ufeff\u00a017:00');
  });

  it('has no line break opportunity in a range that the server wrote', () => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1);

    expect(preventLineBreaks('Take 09:00 – 17:00')).toBe('Take 09:00\u00a0–\ufeff\u00a017:00');
  });

  it('has no line break opportunity between the old and the new time of a correction', () => {
    expect(preventLineBreaks('clock-out 17:00 → 16:00')).toBe('clock-out 17:00\u00a0→\u00a016:00');
  });

  it.each([
    ['en-US', 1],
    ['en-GB', 1.3],
  ])('breaks only after the dash in %s at font scale %d', (locale, fontScale) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    expect(formatLocalTimeRange('09:00', '17:00', locale)).toMatch(/^[^ ]+– [^ ]+$/);
  });
});
