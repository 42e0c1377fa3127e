import type { UnavailablePeriod } from '@/api/generated';
import { i18n } from '@/i18n';

import { formatLocalTimeRange } from '../rosterFormat';

export const ALL_DAY = { startTime: '00:00', endTime: '00:00' };

export function isAllDay({ startTime, endTime }: UnavailablePeriod): boolean {
  return startTime === ALL_DAY.startTime && endTime === ALL_DAY.endTime;
}

export function describeUnavailability(period: UnavailablePeriod): string {
  if (isAllDay(period)) return i18n.t('roster:availability.allDay');
  const times = formatLocalTimeRange(period.startTime, period.endTime);
  return i18n.t('roster:availability.between', { times });
}
