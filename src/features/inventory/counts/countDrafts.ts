import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { CountLineCreate, ItemRead } from '@/api/generated';
import { decimalSchema } from '@/lib/fieldSchemas';

import { stockLevelSchema } from '../units';

/** The typed lines of one count by item id, each with the device's time when it was typed. */
const draftSchema = z.record(z.string(), z.object({ text: z.string(), deviceAt: z.string() }));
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
export function setDraftLine(draftKey: string, itemId: string, text: string): void {
  useCountDrafts.setState(({ [draftKey]: draft = {} }) => ({
    [draftKey]: text.trim()
      ? { ...draft, [itemId]: { text, deviceAt: new Date().toISOString() } }
      : omitKey(draft, itemId),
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
  for (const { id } of items) {
    const line = draft[id];
    if (!line) continue;
    const { data: counted, error } = countedSchema.safeParse(line.text);
    if (error) errorsByItemId.set(id, error.issues[0]?.message);
    else lines.push({ itemId: id, counted, deviceAt: line.deviceAt });
  }
  return { lines, errorsByItemId };
}
