import { z } from 'zod';

import type { DepartmentRead, PostCreate, PostKind } from '@/api/generated';
import { i18n } from '@/i18n';
import { createTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';
import { type ActiveVenue, isRoleAtLeast } from '@/store/activeVenue';

import { POST_KINDS } from './postKinds';

export const WHOLE_VENUE = 'venue';

const fieldsSchema = z.object({
  kind: z.enum(POST_KINDS),
  departmentId: z.string(),
  title: z.string(),
  body: z.string(),
  photoId: z.string().nullable(),
  isPinned: z.boolean(),
});

/** One form serves every kind, so switching keeps the text. A handover's hidden title is ignored. */
export const postFormSchema = fieldsSchema
  .transform((fields) => (fields.kind === 'handover' ? { ...fields, title: '' } : fields))
  .pipe(
    fieldsSchema.extend({
      title: createTextSchema(TEXT_LIMITS.name),
      body: createTextSchema(TEXT_LIMITS.body),
    }),
  )
  .refine(({ kind, title }) => kind !== 'announcement' || title !== '', {
    path: ['title'],
    message: i18n.t('posts:form.announcement.titleRequired'),
  })
  .refine(({ kind, title }) => kind !== 'fault' || title !== '', {
    path: ['title'],
    message: i18n.t('posts:form.fault.titleRequired'),
  })
  .refine(({ kind, body }) => kind !== 'handover' || body !== '', {
    path: ['body'],
    message: i18n.t('posts:form.bodyRequired'),
  })
  .refine(({ kind, departmentId }) => kind !== 'handover' || departmentId !== WHOLE_VENUE, {
    path: ['departmentId'],
    message: i18n.t('posts:form.departmentRequired'),
  });

export type PostFormValues = z.infer<typeof postFormSchema>;

export function buildPostBody(values: PostFormValues): PostCreate {
  const { kind, departmentId, isPinned } = values;
  return {
    ...values,
    departmentId: departmentId === WHOLE_VENUE ? null : departmentId,
    isPinned: kind === 'announcement' && isPinned,
  };
}

/** The first kind is the default. */
export function listAllowedKinds({ role }: ActiveVenue): [PostKind, ...PostKind[]] {
  return isRoleAtLeast(role, 'supervisor') ? [...POST_KINDS] : ['fault', 'handover'];
}

export function listAllowedDepartments(
  { member, role }: ActiveVenue,
  kind: PostKind,
  departments: DepartmentRead[],
): DepartmentRead[] {
  if (kind === 'fault' || isRoleAtLeast(role, 'manager')) return departments;
  return departments.filter(({ id }) => member.departmentIds.includes(id));
}

/** A handover note goes to the author's first department that is not archived. */
export function getDefaultAudience(
  { member }: ActiveVenue,
  kind: PostKind,
  departments: DepartmentRead[],
): string {
  if (kind !== 'handover') return WHOLE_VENUE;
  const archivedIds = departments.filter(({ archived }) => archived).map(({ id }) => id);
  return member.departmentIds.find((id) => !archivedIds.includes(id)) ?? WHOLE_VENUE;
}
