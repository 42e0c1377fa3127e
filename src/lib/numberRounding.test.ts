import { formatCurrency, formatPercent } from './numbers';

// Hermes on iOS leaves NSNumberFormatter at its default rounding mode.
describe('an Intl.NumberFormat that rounds half to even', () => {
  beforeAll(() => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode: 'halfEven' }),
      );
  });

  afterAll(() => jest.restoreAllMocks());

  it.each([
    [0.5 * 4.25, 'GBP', 'standard', '£2.13'],
    [12.5, 'GBP', 'whole', '£13'],
    [120.5, 'JPY', 'standard', 'JP¥121'],
  ] as const)('does not change the rounding of %d %s', (amount, currency, precision, expected) => {
    expect(formatCurrency(amount, currency, precision)).toBe(expected);
  });

  it('does not change the rounding of a percentage', () => {
    expect(formatPercent(0.625)).toBe('63%');
  });
});
