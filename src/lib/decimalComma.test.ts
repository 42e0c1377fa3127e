import { formatDecimalInput, formatMoneyInput, parseDecimal } from './numbers';

jest.mock('./locale', () => ({ getLocale: () => 'de-DE' }));

describe('a number field in a locale with a decimal comma', () => {
  it('holds no point, which that locale reads as a thousands separator', () => {
    expect(formatDecimalInput(1.125)).toBe('1,125');
  });

  it('rejects a point that could group thousands', () => {
    expect(parseDecimal('1.500')).toBeNull();
  });

  it('pads an amount to two decimals', () => {
    expect(formatMoneyInput(20.8)).toBe('20,80');
  });

  it('parses to the value that it was given', () => {
    expect(parseDecimal(formatDecimalInput(-1234.5))).toBe(-1234.5);
  });
});
