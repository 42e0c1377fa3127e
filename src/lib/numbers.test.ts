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

it.each([
  ['5,1', 5.1],
  ['−18', -18],
  [' 0 ', 0],
  ['.5', 0.5],
  ['1.500', 1.5],
  ['0,250', 0.25],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', '-', '1,000.5', '1e3', '2 kg'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

it('requires a number in a decimal field', () => {
  expect(decimalSchema.safeParse('').error?.issues[0]?.message).toBe('Enter a number');
});

it('asks which number is meant when a comma could group thousands', () => {
  expect(decimalSchema.safeParse('1,500').error?.issues[0]?.message).toBe('Type 1500 or 1.5');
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
