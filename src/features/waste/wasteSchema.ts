import { z } from 'zod';

import type { WasteReason } from '@/api/generated';
import { movementQtySchema } from '@/features/inventory/units';
import { i18n } from '@/i18n';
import { createTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

export const WASTE_REASONS = [
  'spoiled',
  'overproduced',
  'dropped',
  'expired',
  'returned',
  'other',
] as const satisfies WasteReason[];

export const wasteSchema = z.object({
  itemId: z.string().min(1, i18n.t('waste:form.itemRequired')),
  qty: movementQtySchema,
  reason: z.enum(WASTE_REASONS, i18n.t('waste:form.reasonRequired')),
  photoId: z.string().nullable(),
  note: createTextSchema(TEXT_LIMITS.note),
});

export type WasteFormValues = z.input<typeof wasteSchema>;
export type WasteValues = z.output<typeof wasteSchema>;
