import { getLocales } from 'expo-localization';

let deviceLocale: string | undefined;

export function getLocale(): string {
  deviceLocale ??= getLocales()[0].languageTag;
  return deviceLocale;
}
