import { z } from 'zod';

import type { SopRead } from '@/api/generated';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, createTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';

export const MAX_STEP_COUNT = 200;
export const WHOLE_VENUE = 'whole-venue';
export const EMPTY_STEP = { text: '', photoId: null };

export const sopFormSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.name, i18n.t('sops:editor.titleRequired')),
  departmentId: z.string().transform((value) => (value === WHOLE_VENUE ? null : value)),
  steps: z.array(
    z.object({
      text: createRequiredTextSchema(TEXT_LIMITS.body, i18n.t('sops:editor.stepRequired')),
      photoId: z.string().nullable(),
    }),
  ),
  changeNote: createTextSchema(TEXT_LIMITS.note),
});

export type SopFormValues = z.input<typeof sopFormSchema>;
export type SopFormOutput = z.output<typeof sopFormSchema>;

export function getFormValues(sop?: SopRead): SopFormValues {
  return {
    title: sop?.title ?? '',
    departmentId: sop?.departmentId ?? WHOLE_VENUE,
    steps: sop?.steps.map(({ text, photoId }) => ({ text, photoId })) ?? [EMPTY_STEP],
    changeNote: '',
  };
}

/** Returns the body that saving `sop` without edits would send. */
export function toSopBody(sop: SopRead): SopFormOutput {
  return { ...getFormValues(sop), departmentId: sop.departmentId };
}

/** True if saving `title` and `steps` publishes a new version of `sop`. */
export function hasContentChanged(
  sop: SopRead,
  title: string,
  steps: SopFormValues['steps'],
): boolean {
  return (
    title.trim() !== sop.title ||
    steps.length !== sop.steps.length ||
    steps.some(
      ({ text, photoId }, index) =>
        text.trim() !== sop.steps[index]?.text || photoId !== sop.steps[index].photoId,
    )
  );
}
