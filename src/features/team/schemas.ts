import { z } from 'zod';

import { PIN_LENGTH } from '@/components/PinKeypad';
import { i18n } from '@/i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  decimalSchema,
  optionalDecimalSchema,
  TEXT_LIMITS,
} from '@/lib/fieldSchemas';

const MAX_INVITE_COUNT = 50;

const rateSchema = z.number().min(0, i18n.t('team:fields.rateNegative'));
const pinSchema = z.string().length(PIN_LENGTH, i18n.t('team:fields.pinInvalid'));
const countMessage = i18n.t('team:invite.countInvalid', { limit: MAX_INVITE_COUNT });

const assignmentSchema = z.object({
  role: z.enum(['staff', 'supervisor', 'manager', 'owner']),
  departmentIds: z.array(z.string()),
});

export type AssignmentValues = z.infer<typeof assignmentSchema>;

export const memberDetailsSchema = assignmentSchema.extend({
  displayName: createRequiredTextSchema(TEXT_LIMITS.name, i18n.t('team:fields.nameRequired')),
  payrollId: createTextSchema(TEXT_LIMITS.name),
});

export const newMemberSchema = memberDetailsSchema
  .pick({ displayName: true, departmentIds: true })
  .extend({
    hourlyRate: optionalDecimalSchema.pipe(rateSchema.nullable()),
    pin: z
      .string()
      .transform((pin) => pin || null)
      .pipe(pinSchema.nullable()),
  });

export const rateChangeSchema = z.object({
  hourlyRate: decimalSchema.pipe(rateSchema),
  rateEffectiveDate: z.string(),
});

export const pinChangeSchema = z.object({ pin: pinSchema });

export const inviteSchema = assignmentSchema.extend({
  count: decimalSchema.pipe(
    z.int(countMessage).min(1, countMessage).max(MAX_INVITE_COUNT, countMessage),
  ),
});
