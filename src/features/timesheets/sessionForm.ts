import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type {
  MemberTimesheet,
  PunchChange,
  PunchRead,
  PunchType,
  RosteredShift,
  WorkSessionRead,
} from '@/api/generated';
import { CLOCK_OUT_TIMEOUT_MS } from '@/features/time_clock/clockState';
import { i18n } from '@/i18n';
import {
  addDays,
  isLocalTime,
  listOccurrences,
  type LocalDate,
  type LocalTime,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/lib/dates';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

type OriginalPunch = Pick<PunchRead, 'id' | 'type' | 'effectiveAt'>;

/** What the editor opens with: a work session's punches in sequence, or none for a new one. */
export interface SessionDraft {
  date: LocalDate;
  punches: readonly OriginalPunch[];
  /** The rostered shift. It suggests the times of a new work session only. */
  shift?: Pick<RosteredShift, 'start' | 'end'>;
}

export function createSessionDraft(
  { punches }: MemberTimesheet,
  { id, clockInAt, shiftStart: start, shiftEnd: end }: WorkSessionRead,
  timezone: string,
): SessionDraft {
  return {
    date: toLocalDate(clockInAt, timezone),
    punches: punches.filter(({ workSessionId }) => workSessionId === id),
    shift: start && end ? { start, end } : undefined,
  };
}

const timeFieldSchema = z.object({ time: z.string(), punchId: z.string().optional() });
const timesSchema = z.object({
  date: z.string(),
  clockIn: timeFieldSchema,
  breaks: z.array(z.object({ start: timeFieldSchema, end: timeFieldSchema })),
  clockOut: timeFieldSchema,
  isLongShift: z.boolean(),
});

export type SessionTimes = z.infer<typeof timesSchema>;
export type SessionValues = SessionTimes & { reason: string };

export function createSessionValues(draft: SessionDraft, timezone: string): SessionValues {
  const listPunches = (type: PunchType) => draft.punches.filter((punch) => punch.type === type);
  function createField(punch: OriginalPunch | undefined, suggestedAt?: string) {
    const instant = punch?.effectiveAt ?? suggestedAt;
    return { time: instant ? toLocalTime(instant, timezone) : '', punchId: punch?.id };
  }
  const suggestion = draft.punches.length === 0 ? draft.shift : undefined;
  return {
    date: draft.date,
    clockIn: createField(listPunches('in')[0], suggestion?.start),
    breaks: listPunches('break_start').map((start, index) => ({
      start: createField(start),
      end: createField(listPunches('break_end')[index]),
    })),
    clockOut: createField(listPunches('out')[0], suggestion?.end),
    isLongShift: listPunches('out').length > 0 && isLongSession(draft.punches),
    reason: '',
  };
}

function listFields({ clockIn, breaks, clockOut }: SessionTimes) {
  return [
    { ...clockIn, type: 'in' as const, path: ['clockIn', 'time'] },
    ...breaks.flatMap(({ start, end }, index) => [
      { ...start, type: 'break_start' as const, path: ['breaks', index, 'start', 'time'] },
      { ...end, type: 'break_end' as const, path: ['breaks', index, 'end', 'time'] },
    ]),
    { ...clockOut, type: 'out' as const, path: ['clockOut', 'time'] },
  ];
}

interface ResolvedTime {
  date: LocalDate;
  time: LocalTime;
  instantMs: number;
}

/** A `time` earlier than `previous` is on the next day, unless a clock change repeats it sooner. */
function resolveNextTime(time: LocalTime, previous: ResolvedTime, timezone: string) {
  const sameDayMs = listOccurrences(previous.date, time, timezone).find(
    (timestamp) => timestamp + millisecondsInMinute > previous.instantMs,
  );
  const isNextDay = time < previous.time && sameDayMs === undefined;
  const date = isNextDay ? addDays(previous.date, 1) : previous.date;
  const instantMs = sameDayMs ?? Date.parse(toInstant(date, time, timezone));
  return { date, instantMs: Math.max(instantMs, previous.instantMs) };
}

/**
 * Returns the punches that the valid times describe. An unchanged time keeps its original instant,
 * seconds included.
 */
export function resolvePunches(times: SessionTimes, draft: SessionDraft, timezone: string) {
  let previous: ResolvedTime = { date: times.date, time: '00:00', instantMs: 0 };
  return listFields(times)
    .filter(({ time }) => isLocalTime(time))
    .map((field) => {
      const { time } = field;
      const { date, instantMs: enteredMs } = resolveNextTime(time, previous, timezone);
      const originalAt = draft.punches.find(({ id }) => id === field.punchId)?.effectiveAt;
      const isUnchanged =
        originalAt !== undefined &&
        toLocalDate(originalAt, timezone) === date &&
        toLocalTime(originalAt, timezone) === time;
      const instantMs = isUnchanged ? Date.parse(originalAt) : enteredMs;
      previous = { date, time, instantMs };
      return { ...field, date, isUnchanged, effectiveAt: new Date(instantMs).toISOString() };
    });
}

export function isLongSession(punches: readonly Pick<PunchRead, 'effectiveAt'>[]): boolean {
  const instants = punches.map(({ effectiveAt }) => Date.parse(effectiveAt));
  return Math.max(...instants) - Math.min(...instants) > CLOCK_OUT_TIMEOUT_MS;
}

export function listVoidChanges(punches: readonly OriginalPunch[]): PunchChange[] {
  return punches.map(({ id, type }) => ({ punchId: id, type }));
}

export function listChanges(
  times: SessionTimes,
  draft: SessionDraft,
  timezone: string,
): PunchChange[] {
  const punches = resolvePunches(times, draft, timezone);
  const removedPunches = draft.punches.filter(
    ({ id }) => !punches.some(({ punchId }) => punchId === id),
  );
  return [
    ...punches
      .filter(({ isUnchanged }) => !isUnchanged)
      .map(({ punchId, type, effectiveAt }) => ({ punchId, type, effectiveAt })),
    ...listVoidChanges(removedPunches),
  ];
}

/** Only the last times may be blank, as they are while the member is still on the clock. */
function findInvalidFields(times: SessionTimes) {
  const fields = listFields(times);
  return fields.filter(({ type, time }, index) => {
    const isOptional = type === 'out' || type === 'break_end';
    const isBlankToEnd = fields.slice(index).every((field) => field.time === '');
    return !isLocalTime(time) && !(isOptional && isBlankToEnd);
  });
}

export function createSessionSchema(draft: SessionDraft, timezone: string) {
  const reason = createRequiredTextSchema(
    TEXT_LIMITS.note,
    i18n.t('timesheets:editor.errors.reason'),
  );
  return timesSchema.extend({ reason }).superRefine((times, context) => {
    const addIssue = (path: PropertyKey[], message: string) =>
      context.addIssue({ code: 'custom', path, message });
    const punches = resolvePunches(times, draft, timezone);
    const nextDayPunch = punches.find(({ date }) => date !== times.date) ?? punches.at(-1);
    const futurePunch = punches.find(
      ({ effectiveAt, isUnchanged }) => !isUnchanged && Date.parse(effectiveAt) > Date.now(),
    );

    for (const { path } of findInvalidFields(times)) addIssue(path, i18n.t('validation.time'));
    if (nextDayPunch && isLongSession(punches) && !times.isLongShift) {
      addIssue(nextDayPunch.path, i18n.t('timesheets:editor.errors.order'));
    } else if (futurePunch) {
      addIssue(futurePunch.path, i18n.t('timesheets:editor.errors.future'));
    }
  });
}
