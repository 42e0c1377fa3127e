import { getLocales } from 'expo-localization';

let deviceLocale: string | undefined;

export function getLocale(): string {
  deviceLocale ??= getLocales()[0].languageTag;
  return deviceLocale;
}

/** Spreadsheet programs expect semicolons between values where the decimal separator is a comma. */
export function getCsvFormat(): 'comma' | 'semicolon' {
  return getLocales()[0].decimalSeparator === ',' ? 'semicolon' : 'comma';
}
