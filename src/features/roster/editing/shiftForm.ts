import { z } from 'zod';

import type { ShiftCreate, ShiftRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { isLocalTime, type LocalDate, toLocalTime } from '@/lib/dates';
import { createTextSchema, localTimeSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

import { buildInterval, getIntervalHours, MAX_SHIFT_HOURS } from '../shiftRules';

/** The `memberId` of an open shift in the form. */
export const OPEN_SHIFT = 'open';

/** What is known when the form opens. `template` supplies the times and the role. */
export interface NewShift {
  date: LocalDate;
  memberId?: string | null;
  departmentId?: string;
  template?: ShiftRead;
}

const fieldsSchema = z.object({
  memberId: z.string().min(1, i18n.t('roster:form.errors.member')),
  departmentId: z.string().min(1, i18n.t('roster:form.errors.department')),
  dates: z.array(z.string()).min(1, i18n.t('roster:form.errors.dates')),
  startTime: localTimeSchema,
  endTime: localTimeSchema,
  roleLabel: createTextSchema(TEXT_LIMITS.name),
  note: createTextSchema(TEXT_LIMITS.note),
});

export type ShiftFormValues = z.infer<typeof fieldsSchema>;
type ShiftTimes = Pick<ShiftFormValues, 'dates' | 'startTime' | 'endTime'>;

/** Returns the shift's interval on each of `dates`, or none while a time is invalid. */
export function listIntervals({ dates, startTime, endTime }: ShiftTimes, timezone: string) {
  if (!isLocalTime(startTime) || !isLocalTime(endTime)) return [];
  return dates.map((date) => buildInterval(date, startTime, endTime, timezone));
}

/** Returns the length on each date, since a clock change alters it. */
export function listShiftHours(times: ShiftTimes, timezone: string) {
  return listIntervals(times, timezone).map(getIntervalHours);
}

export function createShiftSchema(timezone: string) {
  return fieldsSchema
    .refine((values) => listShiftHours(values, timezone).every((hours) => hours > 0), {
      path: ['endTime'],
      message: i18n.t('roster:form.errors.endBeforeStart'),
    })
    .refine(
      (values) => listShiftHours(values, timezone).every((hours) => hours <= MAX_SHIFT_HOURS),
      {
        path: ['endTime'],
        message: i18n.t('roster:form.errors.tooLong', { hours: MAX_SHIFT_HOURS }),
      },
    );
}

export function buildFormValues(newShift: NewShift, timezone: string): ShiftFormValues {
  const { date, memberId = '', departmentId = '', template } = newShift;
  return {
    memberId: memberId ?? OPEN_SHIFT,
    departmentId,
    dates: [date],
    startTime: template ? toLocalTime(template.start, timezone) : '09:00',
    endTime: template ? toLocalTime(template.end, timezone) : '17:00',
    roleLabel: template?.roleLabel ?? '',
    note: '',
  };
}

export function buildShiftBody(
  values: ShiftFormValues,
  date: LocalDate,
  timezone: string,
): Required<Omit<ShiftCreate, 'id'>> {
  const { memberId, departmentId, startTime, endTime, roleLabel, note } = values;
  return {
    memberId: memberId === OPEN_SHIFT ? null : memberId,
    departmentId,
    roleLabel,
    note,
    ...buildInterval(date, startTime, endTime, timezone),
  };
}
