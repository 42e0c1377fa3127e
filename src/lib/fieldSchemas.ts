import { z } from 'zod';

import { i18n } from '@/i18n';

import { isLocalTime } from './dates';
import { describeInvalidDecimal, parseDecimal } from './numbers';

/** The server's limits, in characters. */
export const TEXT_LIMITS = { name: 120, note: 2000, body: 5000 };

export function createTextSchema(limit: number) {
  return z.string().trim().max(limit, i18n.t('validation.tooLong', { limit }));
}

export function createRequiredTextSchema(
  limit: number,
  message: string = i18n.t('validation.required'),
) {
  return createTextSchema(limit).min(1, message);
}

/** Converts a NumberField's text to a number, and blank text to null. */
export const optionalDecimalSchema = z
  .string()
  .refine((text) => text.trim() === '' || parseDecimal(text) !== null, {
    error: ({ input }) => describeInvalidDecimal(String(input)),
  })
  .transform(parseDecimal);

/** As `optionalDecimalSchema`, but required. Add bounds with `.pipe(z.number().min(…))`. */
export const decimalSchema = optionalDecimalSchema.pipe(z.number(i18n.t('validation.number')));

export const localTimeSchema = z.string().refine(isLocalTime, i18n.t('validation.time'));
