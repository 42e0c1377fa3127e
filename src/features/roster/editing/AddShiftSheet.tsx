import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createShiftsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { FormSheet } from '@/components/FormSheet';
import { useMembers } from '@/features/team/useMembers';
import { getWeekRange } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

import { useRosterLookups } from '../useRosterLookups';
import { DayToggles } from './DayToggles';
import { ShiftFields } from './ShiftFields';
import { buildFormValues, buildShiftBody, type NewShift } from './shiftForm';
import { useShiftForm } from './useShiftForm';

export function AddShiftSheet({ newShift, onClose }: { newShift: NewShift; onClose: () => void }) {
  const { t } = useTranslation('roster');
  const { timezone, weekStartDay } = useActiveVenue().venue;
  const { editableDepartments } = useRosterLookups();
  const member = useMembers().data?.find(({ id }) => id === newShift.memberId);
  const department =
    editableDepartments.find(({ id }) => id === newShift.departmentId) ??
    editableDepartments.find(({ id }) => member?.departmentIds.includes(id)) ??
    editableDepartments[0];
  const form = useShiftForm(
    buildFormValues({ ...newShift, departmentId: department?.id }, timezone),
  );
  const { field: datesField, fieldState } = useController({ control: form.control, name: 'dates' });

  const { addRecordId } = useRecordIds();
  const createShifts = useApiMutation({
    ...createShiftsMutation(),
    topics: ['roster'],
    handledErrorCodes: 'all',
    successMessage: (shifts) => t('form.added', { count: shifts.length }),
    onSuccess: onClose,
  });
  const submitForm = form.handleSubmit((values) => {
    const shifts = values.dates.map((date) => addRecordId(buildShiftBody(values, date, timezone)));
    createShifts.mutate({ body: { shifts } });
  });

  return (
    <FormSheet
      title={t('form.addTitle')}
      subtitle={t('form.addSubtitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      error={createShifts.error?.message}
      submit={{
        label: t('form.add', { count: Math.max(datesField.value.length, 1) }),
        isLoading: createShifts.isPending,
        onPress: submitForm,
      }}
    >
      <ShiftFields
        form={form}
        dateField={
          <DayToggles
            label={t('form.days')}
            range={getWeekRange(newShift.date, weekStartDay)}
            value={datesField.value}
            error={fieldState.error?.message}
            onChange={datesField.onChange}
          />
        }
      />
    </FormSheet>
  );
}
