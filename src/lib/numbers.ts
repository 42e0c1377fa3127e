import { i18n } from '@/i18n';

import { getLocale } from './locale';
import { memoizeFunction } from './memoizeFunction';

/** The server stores numbers whose absolute value is below this limit. */
export const NUMBER_LIMIT = 1e9;

const getFormatter = memoizeFunction(
  (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);

/** Returns each number that `text` can mean: two if its separator could also group thousands. */
function listReadings(text: string): number[] {
  const signedText = text.trim().replace(/^[−–]/, '-');
  const decimal = Number(signedText.replace(',', '.'));
  if (!/^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(signedText) || !Number.isFinite(decimal)) return [];
  const groupedPattern = hasDecimalComma()
    ? /^[-+]?[1-9]\d{0,2}\.\d{3}$/
    : /^[-+]?[1-9]\d{0,2},\d{3}$/;
  return groupedPattern.test(signedText) ? [Math.round(decimal * 1000), decimal] : [decimal];
}

/** Parses typed text. Returns null if it is blank, invalid, or ambiguous like "1,500" in English. */
export function parseDecimal(text: string): number | null {
  const [value = null, otherValue] = listReadings(text);
  return otherValue === undefined ? value : null;
}

/** Returns the error message for `text` that `parseDecimal` rejects. */
export function describeInvalidDecimal(text: string): string {
  const [integer, decimal] = listReadings(text).map(formatDecimalInput);
  return decimal
    ? i18n.t('validation.ambiguousNumber', { integer, decimal })
    : i18n.t('validation.number');
}

/** The inverse of `parseDecimal`: the text of a number field that holds `value`. */
export function formatDecimalInput(value: number | null | undefined): string {
  if (value === null || value === undefined) return '';
  const text = getFormatter('en', { maximumFractionDigits: 6, useGrouping: false }).format(value);
  return hasDecimalComma() ? text.replace('.', ',') : text;
}

/** As `formatDecimalInput`, with 20.8 written as "20.80". */
export function formatMoneyInput(amount: number | null | undefined): string {
  return formatDecimalInput(amount).replace(/[.,]\d$/, '$&0');
}

/** Rounds half away from zero, as the server does. `toPrecision` removes binary rounding error. */
export function roundDecimal(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return (Math.sign(value) * Math.round(Number((Math.abs(value) * scale).toPrecision(15)))) / scale;
}

export function formatNumber(
  value: number,
  maximumFractionDigits = 3,
  locale = getLocale(),
): string {
  const roundedValue = roundDecimal(value, maximumFractionDigits) || 0;
  return getFormatter(locale, { maximumFractionDigits }).format(roundedValue).replace('-', '−');
}

/** Returns "6.25 kg", or the number alone when `unitLabel` is absent. */
export function formatMeasure(
  value: number,
  unitLabel?: string | null,
  locale = getLocale(),
): string {
  const quantity = formatNumber(value, 3, locale);
  return unitLabel ? `${quantity} ${unitLabel}` : quantity;
}

/** Returns "8.00 h". */
export function formatHours(hours: number, locale = getLocale()): string {
  const formatter = getFormatter(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
  return i18n.t('dates.hours', { hours: formatter.format(hours) });
}

/** Returns "42.5 h". Unlike paid hours, rostered hours are not padded to two decimals. */
export function formatPlannedHours(hours: number): string {
  return i18n.t('dates.hours', { hours: formatNumber(hours, 2) });
}

/** Formats `ratio` 0.6 as "60%". */
export function formatPercent(ratio: number, locale = getLocale()): string {
  return getFormatter(locale, { style: 'percent' }).format(roundDecimal(ratio, 2));
}

const getMaximumFractionDigits = memoizeFunction(
  (locale: string, options: Intl.NumberFormatOptions) =>
    getFormatter(locale, options).resolvedOptions().maximumFractionDigits ?? 0,
);

const MONEY_PRECISIONS = {
  /** The currency's minor unit: £4.00 */
  standard: {},
  /** For totals and chart labels: £3,784 */
  whole: { minimumFractionDigits: 0, maximumFractionDigits: 0 },
  /** For unit costs: £0.0045 */
  unitCost: { maximumFractionDigits: 6 },
} satisfies Record<string, Intl.NumberFormatOptions>;

export type MoneyPrecision = keyof typeof MONEY_PRECISIONS;

export function formatCurrency(
  amount: number,
  currency: string,
  precision: MoneyPrecision = 'standard',
  locale = getLocale(),
): string {
  const options = { style: 'currency', currency, ...MONEY_PRECISIONS[precision] } as const;
  // Hermes on iOS would round half to even, unlike the server.
  const roundedAmount = roundDecimal(amount, getMaximumFractionDigits(locale, options)) || 0;
  return getFormatter(locale, options).format(roundedAmount).replace('-', '−');
}

/** Returns "£" for GBP. Hermes on iOS has no `NumberFormat.formatToParts`. */
export function getCurrencySymbol(currency: string): string {
  return formatCurrency(0, currency, 'whole').replace(formatNumber(0), '').trim();
}

export function hasDecimalComma(): boolean {
  return formatNumber(0.5).includes(',');
}
