import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

/** A calendar date in the venue's zone, as `yyyy-MM-dd`. */
export type LocalDate = string;
/** A wall-clock time in the venue's zone, as `HH:mm`. */
export type LocalTime = string;
/** An ISO 8601 string with an offset, a Date, or epoch milliseconds. */
export type Instant = string | Date | number;

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

// Hermes rejects these IANA names on some OS versions and accepts their earlier spellings.
const LEGACY_ZONE_NAMES: Record<string, string> = {
  'America/Argentina/Buenos_Aires': 'America/Buenos_Aires',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
};

/** For a zone that is newer than the OS, uses the device's own, which is usually the venue's. */
function getOffsetMs(timestamp: number, timezone: string): number {
  const date = new Date(timestamp);
  for (const zoneName of [timezone, LEGACY_ZONE_NAMES[timezone]]) {
    const offsetMinutes = zoneName ? tzOffset(zoneName, date) : NaN;
    if (!Number.isNaN(offsetMinutes)) return offsetMinutes * millisecondsInMinute;
  }
  return -date.getTimezoneOffset() * millisecondsInMinute;
}

/** Returns a Date whose UTC fields are the wall clock of `timezone` at `instant`. */
function toWallClock(instant: Instant, timezone: string): Date {
  const timestamp = new Date(instant).getTime();
  return new Date(timestamp + getOffsetMs(timestamp, timezone));
}

/** Returns a Date whose UTC fields are `date` and `time`. */
export function parseWallClock(date: LocalDate, time: LocalTime = '00:00'): Date {
  return new Date(`${date}T${time}:00Z`);
}

export function toLocalDate(instant: Instant, timezone: string): LocalDate {
  return toWallClock(instant, timezone).toISOString().slice(0, 10);
}

export function toLocalTime(instant: Instant, timezone: string): LocalTime {
  return toWallClock(instant, timezone).toISOString().slice(11, 16);
}

/** Returns the timestamps at which `time` occurs on `date`: none if skipped, two if repeated. */
export function listOccurrences(date: LocalDate, time: LocalTime, timezone: string): number[] {
  const wallClockMs = parseWallClock(date, time).getTime();
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    (deltaMs) => wallClockMs - getOffsetMs(wallClockMs + deltaMs, timezone),
  );
  return [...new Set(candidates)].filter(
    (candidate) => toWallClock(candidate, timezone).getTime() === wallClockMs,
  );
}

/** Returns an ISO instant. A skipped local time moves forward; a repeated one takes the first. */
export function toInstant(date: LocalDate, time: LocalTime, timezone: string): string {
  const wallClockMs = parseWallClock(date, time).getTime();
  const timestamp =
    listOccurrences(date, time, timezone)[0] ??
    wallClockMs - getOffsetMs(wallClockMs - millisecondsInDay, timezone);
  return new Date(timestamp).toISOString();
}

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(parseWallClock(date).getTime() + dayCount * millisecondsInDay)
    .toISOString()
    .slice(0, 10);
}

export function getDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (
    (parseWallClock(endDate).getTime() - parseWallClock(startDate).getTime()) / millisecondsInDay
  );
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return (new Date(end).getTime() - new Date(start).getTime()) / millisecondsInMinute;
}

/** Returns 0 for Monday to 6 for Sunday, the numbering of the API. */
export function getWeekday(date: LocalDate): number {
  return (parseWallClock(date).getUTCDay() + 6) % 7;
}

export function listWeekdays(weekStartDay: number): number[] {
  return Array.from({ length: 7 }, (_, index) => (weekStartDay + index) % 7);
}

export function getWeekStart(date: LocalDate, weekStartDay: number): LocalDate {
  return addDays(date, -((getWeekday(date) - weekStartDay + 7) % 7));
}

export function getWeekRange(date: LocalDate, weekStartDay: number): DateRange {
  const startDate = getWeekStart(date, weekStartDay);
  return { startDate, endDate: addDays(startDate, 6) };
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  return Array.from({ length: getDaysBetween(startDate, endDate) + 1 }, (_, index) =>
    addDays(startDate, index),
  );
}
