import type { CurrencyRead, TimeZoneRead } from '@/api/generated';
import type { DropdownOption } from '@/components/OptionList';

/** Returns "Buenos Aires" for `America/Argentina/Buenos_Aires`. */
export function getZoneCity(zoneName: string): string {
  return zoneName.replace(/.*\//, '').replaceAll('_', ' ');
}

/** Includes `selectedName`, which can be a valid zone that the server's list omits, such as UTC. */
export function buildTimeZoneOptions(zones: TimeZoneRead[], selectedName: string) {
  const options: DropdownOption[] = zones.map(({ name, country }) => ({
    value: name,
    label: `${getZoneCity(name)}, ${country}`,
  }));
  if (selectedName && !zones.some(({ name }) => name === selectedName)) {
    options.push({ value: selectedName, label: getZoneCity(selectedName) });
  }
  return options.sort((left, right) => (left.label < right.label ? -1 : 1));
}

export function buildCurrencyOptions(currencies: CurrencyRead[]): DropdownOption[] {
  return currencies.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));
}
