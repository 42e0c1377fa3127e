import { router } from 'expo-router';

import type { WasteReason } from '@/api/generated';
import type { DateRange } from '@/lib/dates';

type EntryFilter = Pick<DateRange, 'startDate' | 'endDate'> & {
  reason?: WasteReason;
  itemId?: string;
};

export function openEntries(filter: EntryFilter): void {
  router.navigate({ pathname: '/waste/entries', params: filter });
}
