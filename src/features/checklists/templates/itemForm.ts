import { z } from 'zod';

import { i18n } from '@/i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  optionalDecimalSchema,
  TEXT_LIMITS,
} from '@/lib/fieldSchemas';
import { formatDecimalInput } from '@/lib/numbers';

import { type ChecklistItem, isStorableNumber } from '../itemRules';

const t = i18n.getFixedT(null, 'checklists');

export const ITEM_KINDS = ['tick', 'number', 'text', 'photo'] as const;

const boundSchema = optionalDecimalSchema.refine(
  (bound) => bound === null || isStorableNumber(bound),
  t('numberLimit'),
);
const NO_RANGE = { min: '', max: '', unit: '' };

const fieldsSchema = z.object({
  label: z.string(),
  kind: z.enum(ITEM_KINDS),
  min: z.string(),
  max: z.string(),
  unit: z.string(),
  required: z.boolean(),
});

/** The range fields are hidden, and so ignored, for every kind but `number`. */
export const itemSchema = fieldsSchema
  .transform((fields) => (fields.kind === 'number' ? fields : { ...fields, ...NO_RANGE }))
  .pipe(
    fieldsSchema.extend({
      label: createRequiredTextSchema(TEXT_LIMITS.name),
      min: boundSchema,
      max: boundSchema,
      unit: createTextSchema(TEXT_LIMITS.name),
    }),
  )
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: t('item.rangeReversed'),
  });

export function toItemFields(item: ChecklistItem): z.input<typeof itemSchema> {
  const { label, kind, unit, required } = item;
  const [min, max] = [formatDecimalInput(item.min), formatDecimalInput(item.max)];
  return { label, kind, min, max, unit, required };
}
