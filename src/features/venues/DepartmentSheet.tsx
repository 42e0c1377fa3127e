import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  createDepartment,
  type DepartmentCreate,
  type DepartmentRead,
  type DepartmentUpdate,
  updateDepartment,
} from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { i18n } from '@/i18n';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';
import { pickDirtyValues } from '@/lib/pickDirtyValues';
import { departmentPalette, findNearestDepartmentColor } from '@/theme/departmentColors';

const departmentSchema = z.object({
  name: createRequiredTextSchema(TEXT_LIMITS.name, i18n.t('venues:departments.nameRequired')),
  color: z.string(),
});

interface DepartmentSheetProps {
  /** Absent for a new department. */
  department?: DepartmentRead;
  defaultColor: string;
  onClose: () => void;
}

export function DepartmentSheet({ department, defaultColor, onClose }: DepartmentSheetProps) {
  const { t } = useTranslation(['venues', 'common']);
  const form = useForm({
    resolver: zodResolver(departmentSchema),
    defaultValues: { name: department?.name ?? '', color: department?.color ?? defaultColor },
  });
  const { field: colorField } = useController({ control: form.control, name: 'color' });
  const { isDirty, dirtyFields } = form.formState;
  const { addRecordId } = useRecordIds();
  const save = useApiMutation({
    mutationFn: ({ archived, ...values }: DepartmentCreate & DepartmentUpdate) =>
      department
        ? updateDepartment({
            path: { department_id: department.id },
            body: { ...pickDirtyValues(values, dirtyFields), archived },
          })
        : createDepartment({ body: addRecordId(values) }),
    form,
    topics: ['venues'],
    successMessage: ({ data: { name, archived } }) =>
      t(archived ? 'departments.archived' : 'departments.saved', { name }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t(department ? 'departments.edit' : 'departments.add')}
      isDirty={isDirty}
      onClose={onClose}
      submit={{
        label: t('common:actions.save'),
        isLoading: save.isPending,
        onPress: form.handleSubmit((values) => save.mutate(values)),
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('departments.name')}
        autoFocus={!department}
      />
      <Field label={t('departments.color')}>
        <ChipRow isWrapped>
          {departmentPalette.map(({ name, color }) => (
            <Chip
              key={name}
              label={t(`common:colors.${name}`)}
              dotColor={color}
              isSelected={findNearestDepartmentColor(colorField.value).name === name}
              onPress={() => colorField.onChange(color)}
            />
          ))}
        </ChipRow>
      </Field>
      {department && (
        <>
          <Button
            label={t(department.archived ? 'departments.restore' : 'departments.archive')}
            variant="secondary"
            size="small"
            icon="archive-outline"
            isDisabled={save.isPending}
            onPress={form.handleSubmit((values) =>
              save.mutate({ ...values, archived: !department.archived }),
            )}
          />
          <Text variant="caption">{t('departments.archiveHint')}</Text>
        </>
      )}
    </FormSheet>
  );
}
