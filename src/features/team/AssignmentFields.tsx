import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckRow } from '@/components/CheckRow';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { RowGroup } from '@/components/RowGroup';
import { Skeleton } from '@/components/Skeleton';
import { useSelectableDepartments } from '@/features/venues/useDepartments';
import { toggleValue } from '@/lib/collections';
import { useActiveVenue } from '@/store/activeVenue';

import { getAssignableRoles } from './permissions';
import type { AssignmentValues } from './schemas';

/** The `role` of the enclosing FormProvider. */
export function RoleField() {
  const { t } = useTranslation(['team', 'common']);
  const { control } = useFormContext<AssignmentValues>();
  const { field } = useController({ control, name: 'role' });
  const assignableRoles = getAssignableRoles(useActiveVenue().role);

  return (
    <Field label={t('fields.role')}>
      <RowGroup>
        {assignableRoles.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            title={t(`common:roles.${role}`)}
            subtitle={t(`roleDescriptions.${role}`)}
            isChecked={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </RowGroup>
    </Field>
  );
}

/** The `departmentIds` of the enclosing FormProvider. */
export function DepartmentsField() {
  const { t } = useTranslation('team');
  const { control, formState } = useFormContext<AssignmentValues>();
  const { field } = useController({ control, name: 'departmentIds' });
  // Archiving keeps a department's members, so it stays listed for them until it is deselected.
  const query = useSelectableDepartments(formState.defaultValues?.departmentIds ?? []);
  if (query.data?.length === 0) return null;
  return (
    <Field label={t('fields.departments')} hint={t('fields.departmentsHint')}>
      <LoadFailureBanner query={query} message={t('fields.departmentsNotLoaded')} />
      {query.isPending && <Skeleton height={36} />}
      {query.data && (
        <ChipRow isWrapped>
          {query.data.map(({ id, name, color, archived }) => (
            <Chip
              key={id}
              role="checkbox"
              label={archived ? t('fields.archivedDepartment', { name }) : name}
              dotColor={color}
              isSelected={field.value.includes(id)}
              onPress={() => field.onChange(toggleValue(field.value, id))}
            />
          ))}
        </ChipRow>
      )}
    </Field>
  );
}
