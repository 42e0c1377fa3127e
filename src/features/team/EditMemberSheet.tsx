import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { BottomSheet } from '@/components/BottomSheet';
import { EmptyView } from '@/components/EmptyView';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useSelectableDepartments } from '@/features/venues/useDepartments';
import { pickDirtyValues } from '@/lib/pickDirtyValues';
import { useActiveVenue } from '@/store/activeVenue';

import { DepartmentsField, RoleField } from './AssignmentFields';
import { canEditMember } from './permissions';
import { memberDetailsSchema } from './schemas';
import { useMemberUpdate } from './useMemberUpdate';

interface EditMemberSheetProps {
  member: TeamMemberRead;
  onClose: () => void;
}

export function EditMemberSheet({ member, onClose }: EditMemberSheetProps) {
  const { t } = useTranslation(['team', 'common']);
  const canEdit = canEditMember(useActiveVenue().role, member.role);
  const { displayName, role, departmentIds, payrollId } = member;
  const departmentsQuery = useSelectableDepartments(departmentIds);
  const form = useForm({
    resolver: zodResolver(memberDetailsSchema),
    defaultValues: { displayName, role, departmentIds, payrollId: payrollId ?? '' },
  });
  const { isDirty, dirtyFields } = form.formState;
  const update = useMemberUpdate(member.id, {
    form,
    successMessage: t('member.saved'),
    onSuccess: onClose,
  });

  // Without `canEdit`, `departmentIds` is the only field.
  if (!canEdit && departmentsQuery.data?.length === 0) {
    const action = {
      label: t('member.addDepartments'),
      onPress() {
        onClose();
        router.navigate('/departments');
      },
    };
    return (
      <BottomSheet title={t('member.edit')} subtitle={displayName} onClose={onClose}>
        <EmptyView
          icon="albums-outline"
          title={t('member.noDepartmentsTitle')}
          message={t('member.noDepartmentsMessage')}
          action={action}
        />
      </BottomSheet>
    );
  }

  return (
    <FormSheet
      title={t('member.edit')}
      subtitle={displayName}
      isDirty={isDirty}
      onClose={onClose}
      submit={{
        label: t('common:actions.save'),
        isLoading: update.isPending,
        onPress: form.handleSubmit((values) => update.mutate(pickDirtyValues(values, dirtyFields))),
      }}
    >
      {!member.userId && (
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('fields.name')}
          autoCapitalize="words"
        />
      )}
      <FormProvider {...form}>
        {canEdit && role !== 'owner' && <RoleField />}
        <DepartmentsField />
      </FormProvider>
      {canEdit && (
        <FormTextField
          control={form.control}
          name="payrollId"
          label={t('fields.optionalPayrollId')}
          hint={t('fields.payrollIdHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </FormSheet>
  );
}
