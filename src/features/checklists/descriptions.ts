import type { ChecklistAnswerRead, ChecklistPreset, ChecklistRunSummary } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { i18n } from '@/i18n';
import { formatDate, formatLocalTime, formatWeekday } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatNumber, formatMeasure } from '@/lib/numbers';

import type { ChecklistItem, Range } from './itemRules';

const t = i18n.getFixedT(null, 'checklists');

type ChecklistTiming = Pick<ChecklistPreset, 'schedule' | 'dueTime' | 'extraDueTimes'>;

export function getChecklistIcon(items: readonly ChecklistItem[] = []): IconName {
  const temperatureCount = items.filter(({ unit }) => unit.includes('°')).length;
  return temperatureCount > 1 ? 'thermometer-outline' : 'checkbox-outline';
}

/** Returns "Room turnover · 214". */
export function getRunTitle({ name, subject }: ChecklistRunSummary): string {
  return joinDetails(name, subject);
}

/** Returns "0 to 5 °C", or null when neither bound is set. */
export function describeRange({ min, max, unit }: Range & { unit: string }): string | null {
  if (min !== null && max !== null) {
    return t('range.between', { min: formatNumber(min), max: formatMeasure(max, unit) });
  }
  if (min !== null) return t('range.atLeast', { min: formatMeasure(min, unit) });
  return max === null ? null : t('range.atMost', { max: formatMeasure(max, unit) });
}

export function describeAnswer(item: ChecklistItem, answer: ChecklistAnswerRead): string {
  const { value, photoId } = answer;
  if (item.kind === 'photo') return t(photoId ? 'answer.photoTaken' : 'answer.cleared');
  if (typeof value === 'boolean') return t(value ? 'answer.ticked' : 'answer.unticked');
  if (typeof value === 'number') return formatMeasure(value, item.unit);
  return value ?? t('answer.cleared');
}

export function listDueTimes({
  dueTime,
  extraDueTimes,
}: Omit<ChecklistTiming, 'schedule'>): string[] {
  return dueTime ? [dueTime, ...extraDueTimes] : [];
}

function describeScheduleDays({ days, date }: ChecklistTiming['schedule']): string {
  if (date) return formatDate(date);
  if (days.length === 0) return t('schedule.everyDay');
  return t('schedule.everyWeek', { weekdays: days.map((day) => formatWeekday(day)).join(', ') });
}

/** Returns "Every Mon, Thu at 10:00, 15:00". */
export function describeSchedule(timing: ChecklistTiming): string {
  if (timing.schedule.kind === 'on_demand') return t('schedule.whenNeeded');
  const times = listDueTimes(timing).map((time) => formatLocalTime(time));
  const when = describeScheduleDays(timing.schedule);
  return t('schedule.at', { when, times: times.join(', ') });
}
