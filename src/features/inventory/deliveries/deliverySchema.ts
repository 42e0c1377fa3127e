import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { DeliveryCreate, ItemRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { createTextSchema, optionalDecimalSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

import { movementQtySchema, unitCostSchema, UNITS } from '../units';

const lineSchema = z.object({
  movementId: z.string(),
  itemId: z.string(),
  qty: movementQtySchema,
  /** The item's unit when `qty` was typed. */
  unit: z.enum(UNITS),
  /** Blank keeps the item's cost. */
  costPerUnit: optionalDecimalSchema.pipe(unitCostSchema.nullable()),
});

export const deliverySchema = z
  .object({
    note: createTextSchema(TEXT_LIMITS.note),
    lines: z.array(lineSchema).min(1, i18n.t('inventory:delivery.noLines')),
  })
  .transform(({ note, lines }): DeliveryCreate => ({
    note,
    lines: lines.map(({ movementId, ...line }) => ({ id: movementId, ...line })),
  }));

export type DeliveryFormValues = z.input<typeof deliverySchema>;

export function createDeliveryLine(item: ItemRead): z.input<typeof lineSchema> {
  return { movementId: randomUUID(), itemId: item.id, qty: '', unit: item.unit, costPerUnit: '' };
}
