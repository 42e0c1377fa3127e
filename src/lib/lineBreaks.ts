import { PixelRatio } from 'react-native';

/** The characters, at font scale 1, that fit one line of the narrowest column of dates or times. */
const MAX_UNBROKEN_LENGTH = 15;
// A line can break after a dash even before U+00A0. The zero-width U+FEFF prevents that.
const UNBROKEN_SEPARATOR = '\u00a0–\ufeff\u00a0';
const BREAKABLE_SEPARATOR = '\u00a0– ';
const SERVER_DATE_PATTERN = /\b(?:Mon|Tue|Wed|Thu|Fri|Sat|Sun) (\d\d? [A-Z][a-z]{2})\b/g;
const SERVER_TIME_RANGE_PATTERN = /\d\d:\d\d – \d\d:\d\d/g;

function canFitOneLine(text: string): boolean {
  return text.length * PixelRatio.getFontScale() <= MAX_UNBROKEN_LENGTH;
}

function replaceWithNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** A line can break in the result only if it is long, and only after the dash. */
export function joinRange(...formattedBounds: string[]): string {
  const bounds = formattedBounds.map(replaceWithNoBreakSpaces);
  const breakableRange = bounds.join(BREAKABLE_SEPARATOR);
  return canFitOneLine(breakableRange) ? bounds.join(UNBROKEN_SEPARATOR) : breakableRange;
}

/** Keeps `dateText` on one line if it is short, otherwise only its `dayAndMonth` if that is short. */
export function joinDate(dateText: string, dayAndMonth: string): string {
  const unbrokenText = [dateText, dayAndMonth].find(canFitOneLine);
  return unbrokenText ? dateText.replace(unbrokenText, replaceWithNoBreakSpaces) : dateText;
}

/**
 * Makes the dates and time ranges in `serverText` wrap as those of `formatDate` and
 * `formatTimeRange` do, and keeps a correction such as "17:00 → 16:00" on one line.
 */
export function preventLineBreaks(serverText: string): string {
  return serverText
    .replace(SERVER_DATE_PATTERN, joinDate)
    .replace(SERVER_TIME_RANGE_PATTERN, (range) => joinRange(...range.split(' – ')))
    .replaceAll(' → ', '\u00a0→\u00a0');
}
