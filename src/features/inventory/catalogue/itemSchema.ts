import { z } from 'zod';

import type { ItemRead } from '@/api/generated';
import { i18n } from '@/i18n';
import {
  createRequiredTextSchema,
  createTextSchema,
  decimalSchema,
  TEXT_LIMITS,
} from '@/lib/fieldSchemas';
import { formatDecimalInput, formatMoneyInput } from '@/lib/numbers';

import { optionalStockLevelSchema, unitCostSchema, UNITS } from '../units';

export const itemSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, i18n.t('inventory:form.nameRequired')),
  unit: z.enum(UNITS),
  costPerUnit: decimalSchema.pipe(unitCostSchema),
  par: optionalStockLevelSchema,
  onHand: optionalStockLevelSchema,
  area: createTextSchema(TEXT_LIMITS.name),
  supplier: createTextSchema(TEXT_LIMITS.name),
});

export type ItemFormValues = z.input<typeof itemSchema>;
export type ItemValues = z.output<typeof itemSchema>;

export function getItemFormValues(item?: ItemRead): ItemFormValues {
  return {
    name: item?.name ?? '',
    unit: item?.unit ?? 'kg',
    costPerUnit: formatMoneyInput(item?.costPerUnit),
    par: formatDecimalInput(item?.par),
    onHand: '',
    area: item?.area ?? '',
    supplier: item?.supplier ?? '',
  };
}
