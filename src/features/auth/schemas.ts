import { z } from 'zod';

import { i18n } from '@/i18n';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: i18n.t('auth:validation.email') }));

export const displayNameSchema = createRequiredTextSchema(
  TEXT_LIMITS.name,
  i18n.t('auth:validation.name'),
);

export const enteredPasswordSchema = z.string().min(1, i18n.t('auth:validation.password'));

export const credentialsSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

export const newPasswordSchema = z
  .string()
  .min(
    MIN_PASSWORD_LENGTH,
    i18n.t('auth:validation.passwordTooShort', { limit: MIN_PASSWORD_LENGTH }),
  )
  .max(MAX_PASSWORD_LENGTH, i18n.t('validation.tooLong', { limit: MAX_PASSWORD_LENGTH }));

export const codeSchema = z.string().trim().length(CODE_LENGTH, i18n.t('auth:validation.code'));
