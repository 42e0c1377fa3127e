import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DropdownField } from '@/components/DropdownField';
import { FormDropdownField, FormTextField } from '@/components/FormFields';
import { useMembers } from '@/features/team/useMembers';
import { useDepartments } from '@/features/venues/useDepartments';
import { useActiveVenue } from '@/store/activeVenue';

import { useRosterLookups } from '../useRosterLookups';
import { AbsenceNotice } from './AbsenceNotice';
import { listIntervals, OPEN_SHIFT } from './shiftForm';
import { ShiftTimeFields } from './ShiftTimeFields';
import type { ShiftForm } from './useShiftForm';

export function ShiftFields({ form, dateField }: { form: ShiftForm; dateField: ReactNode }) {
  const { t } = useTranslation('roster');
  const { control } = form;
  const { timezone } = useActiveVenue().venue;
  const [dates, startTime, endTime] = useWatch({
    control,
    name: ['dates', 'startTime', 'endTime'],
  });
  const intervals = listIntervals({ dates, startTime, endTime }, timezone);
  const { field: memberField, fieldState: memberState } = useController({
    control,
    name: 'memberId',
  });
  const memberId = memberField.value;
  const membersQuery = useMembers({ includeInactive: true });
  const departmentsQuery = useDepartments();
  // An existing shift can belong to a member who has since been deactivated.
  const members = (membersQuery.data ?? []).filter(
    ({ id, active }) => active || id === form.formState.defaultValues?.memberId,
  );
  const { editableDepartments, getDepartment } = useRosterLookups();
  // An existing shift can stay in a department that has since been archived.
  const initialDepartment = getDepartment(form.formState.defaultValues?.departmentId ?? '');
  const departments = initialDepartment?.archived
    ? [...editableDepartments, initialDepartment]
    : editableDepartments;

  const memberOptions = [
    { value: OPEN_SHIFT, label: t('openShift'), detail: t('form.openShiftDetail') },
    ...members.map(({ id, displayName, departmentIds: [departmentId] }) => ({
      value: id,
      label: displayName,
      detail: departmentId && getDepartment(departmentId)?.name,
    })),
  ];

  /** The department follows the member, unless they belong to the one already chosen. */
  function changeMember(newMemberId: string) {
    memberField.onChange(newMemberId);
    const departmentIds = members.find(({ id }) => id === newMemberId)?.departmentIds ?? [];
    const department = editableDepartments.find(({ id }) => departmentIds.includes(id));
    if (department && !departmentIds.includes(form.getValues('departmentId'))) {
      form.setValue('departmentId', department.id);
    }
  }

  return (
    <>
      <DropdownField
        label={t('form.member')}
        options={memberOptions}
        optionsQuery={membersQuery}
        value={memberId}
        error={memberState.error?.message}
        onChange={changeMember}
      />
      {dateField}
      {dates.map((date, index) => (
        <AbsenceNotice key={date} memberId={memberId} date={date} interval={intervals[index]} />
      ))}
      <ShiftTimeFields form={form} />
      <View className="flex-row flex-wrap gap-3">
        <FormDropdownField
          control={control}
          name="departmentId"
          label={t('form.department')}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          optionsQuery={departmentsQuery}
          className="grow basis-[160px]"
        />
        <FormTextField
          control={control}
          name="roleLabel"
          label={t('form.role')}
          placeholder={t('form.rolePlaceholder')}
          className="grow basis-[160px]"
        />
      </View>
      <FormTextField control={control} name="note" label={t('form.optionalNote')} multiline />
    </>
  );
}
