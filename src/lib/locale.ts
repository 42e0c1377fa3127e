import { getCalendars, getLocales } from 'expo-localization';

let deviceLocale: string | undefined;

export function getLocale(): string {
  deviceLocale ??= getLocales()[0].languageTag;
  return deviceLocale;
}

/** Follows the device's clock setting, or the default of its locale if the setting is unknown. */
export function has12HourClock(): boolean {
  const [{ uses24hourClock }] = getCalendars();
  if (uses24hourClock !== null) return !uses24hourClock;
  const formatter = new Intl.DateTimeFormat(getLocale(), { hour: 'numeric' });
  return formatter.resolvedOptions().hour12 === true;
}
