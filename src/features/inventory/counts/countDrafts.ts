import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CountLineCreate, ItemRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { decimalSchema } from '@/lib/fieldSchemas';

import { getUnitLabel, stockLevelSchema, UNITS } from '../units';

/** A typed quantity, with the device's time and the item's unit when it was typed. */
const draftLineSchema = z.object({
  text: z.string(),
  deviceAt: z.string(),
  /** Absent from a line that 0.2.0 or earlier stored. */
  unit: z.enum(UNITS).optional(),
});
/** The lines of one count by item id. */
const draftSchema = z.record(z.string(), draftLineSchema);
const draftsSchema = z.record(z.string(), draftSchema);
const countedSchema = decimalSchema.pipe(stockLevelSchema);

export type CountDraft = z.infer<typeof draftSchema>;

export const useCountDrafts = create<z.infer<typeof draftsSchema>>()(
  persist(() => ({}), {
    name: 'countDrafts',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedDrafts) => draftsSchema.safeParse(storedDrafts).data ?? {},
  }),
);

export function getDraftKey(memberId: string, area: string): string {
  return `${memberId}.${area}`;
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Blank `text` removes the line: an item that was not counted is not zero. */
export function setDraftLine(draftKey: string, { id, unit }: ItemRead, text: string): void {
  useCountDrafts.setState(({ [draftKey]: draft = {} }) => ({
    [draftKey]: text.trim()
      ? { ...draft, [id]: { text, unit, deviceAt: new Date().toISOString() } }
      : omitKey(draft, id),
  }));
}

export function deleteDraft(draftKey: string): void {
  useCountDrafts.setState((drafts) => omitKey(drafts, draftKey), true);
}

export function countDraftLines(draft: CountDraft | undefined, items: readonly ItemRead[]): number {
  return items.filter(({ id }) => draft?.[id]).length;
}

export function parseDraft(draft: CountDraft, items: readonly ItemRead[]) {
  const lines: CountLineCreate[] = [];
  const errorsByItemId = new Map<string, string | undefined>();
  for (const { id, unit } of items) {
    const line = draft[id];
    if (!line) continue;
    if (line.unit && line.unit !== unit) {
      errorsByItemId.set(
        id,
        i18n.t('inventory:count.unitChanged', { unit: getUnitLabel(line.unit) }),
      );
      continue;
    }
    const { data: counted, error } = countedSchema.safeParse(line.text);
    if (error) errorsByItemId.set(id, error.issues[0]?.message);
    else lines.push({ itemId: id, counted, unit, deviceAt: line.deviceAt });
  }
  return { lines, errorsByItemId };
}
