import { z } from 'zod';

import type { ChecklistTemplateRead, ChecklistTemplateWrite } from '@/api/generated';
import { i18n } from '@/i18n';
import { isLocalTime, type LocalDate } from '@/lib/dates';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';
import { pickChangedValues } from '@/lib/pickChangedValues';

import { listDueTimes } from '../descriptions';
import type { ChecklistItem } from '../itemRules';

const t = i18n.getFixedT(null, 'checklists');

export const MAX_ITEM_COUNT = 200;
export const MAX_DUE_TIME_COUNT = 24;
export const SCHEDULE_KINDS = ['daily', 'weekly', 'once', 'on_demand'] as const;
export const NO_SOP = 'none';
const DEFAULT_DUE_TIME = '10:00';

const fieldsSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, t('editor.nameRequired')),
  departmentId: z.string().min(1, t('editor.departmentRequired')),
  sopId: z.string(),
  kind: z.enum(SCHEDULE_KINDS),
  days: z.array(z.number()),
  date: z.string(),
  dueTimes: z.array(z.object({ time: z.string() })),
  items: z.array(z.custom<ChecklistItem>()).min(1, t('editor.itemsRequired')),
  active: z.boolean(),
});

export type TemplateFields = z.infer<typeof fieldsSchema>;

export const templateSchema = fieldsSchema.superRefine(({ kind, days, dueTimes }, context) => {
  const addIssue = (message: string, ...path: (string | number)[]) =>
    context.addIssue({ code: 'custom', message, path });
  if (kind === 'weekly' && days.length === 0) addIssue(t('editor.daysRequired'), 'days');
  dueTimes.forEach(({ time }, index) => {
    if (kind !== 'on_demand' && !isLocalTime(time)) {
      addIssue(i18n.t('validation.time'), 'dueTimes', index, 'time');
    }
  });
});

/** `source` is a template, a preset, or only the defaults of a blank template. */
export function toTemplateFields(
  source: Partial<ChecklistTemplateRead>,
  today: LocalDate,
): TemplateFields {
  const { schedule, dueTime, extraDueTimes = [] } = source;
  const dueTimes = listDueTimes({ dueTime: dueTime ?? DEFAULT_DUE_TIME, extraDueTimes });
  return {
    name: source.name ?? '',
    departmentId: source.departmentId ?? '',
    sopId: source.sopId ?? NO_SOP,
    kind: schedule?.kind ?? 'daily',
    days: schedule?.days ?? [],
    date: schedule?.date ?? today,
    dueTimes: dueTimes.map((time) => ({ time })),
    items: source.items ?? [],
    active: source.active ?? true,
  };
}

/** Applies the edits from `initialFields` to `fields` on top of `latestFields`. */
export function mergeTemplateEdits(
  fields: TemplateFields,
  initialFields: TemplateFields,
  latestFields: TemplateFields,
): TemplateFields {
  const changes = pickChangedValues(fields, initialFields);
  // The schedule is one value: an edited `kind` with the latest `dueTimes` may be nobody's choice.
  const { kind, days, date, dueTimes } = fields;
  const schedule = { kind, days, date, dueTimes };
  const isScheduleEdited = Object.keys(schedule).some((name) => name in changes);
  return { ...latestFields, ...changes, ...(isScheduleEdited && schedule) };
}

export function toTemplateBody(fields: TemplateFields): ChecklistTemplateWrite {
  const { kind, days, date, dueTimes, sopId, ...sharedFields } = fields;
  const [dueTime, ...extraDueTimes] = kind === 'on_demand' ? [] : dueTimes.map(({ time }) => time);
  return {
    ...sharedFields,
    sopId: sopId === NO_SOP ? null : sopId,
    schedule: { kind, days, date },
    dueTime,
    extraDueTimes,
  };
}
