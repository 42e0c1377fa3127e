import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { updateShiftMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { FormDateTimeField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { pickChangedValues } from '@/lib/pickChangedValues';
import { useActiveVenue } from '@/store/activeVenue';

import { ShiftFields } from './ShiftFields';
import { buildFormValues, buildShiftBody, type ShiftFormValues } from './shiftForm';
import { useShiftForm } from './useShiftForm';

export function EditShiftSheet({ shift, onClose }: { shift: ShiftRead; onClose: () => void }) {
  const { t } = useTranslation('roster');
  const { timezone } = useActiveVenue().venue;
  const [initialValues] = useState(() => ({
    ...buildFormValues({ ...shift, template: shift }, timezone),
    note: shift.note,
  }));
  const form = useShiftForm(initialValues);

  const updateShift = useApiMutation({
    ...updateShiftMutation(),
    topics: ['roster', 'approvals'],
    handledErrorCodes: 'all',
    successMessage: t('form.saved'),
    onSuccess: onClose,
  });

  const buildBody = (values: ShiftFormValues) =>
    buildShiftBody(values, values.dates[0] ?? shift.date, timezone);
  const submitForm = form.handleSubmit((values) => {
    const { start, end } = buildBody(values);
    const changes = pickChangedValues(buildBody(values), buildBody(initialValues));
    // `start` and `end` go together, since the shift may have moved to another day.
    const body = changes.start || changes.end ? { ...changes, start, end } : changes;
    updateShift.mutate({ path: { shift_id: shift.id }, body });
  });

  return (
    <FormSheet
      title={t('form.editTitle')}
      subtitle={shift.status === 'published' ? t('form.publishedSubtitle') : undefined}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      error={updateShift.error?.message}
      submit={{
        label: t('form.save'),
        isLoading: updateShift.isPending,
        onPress: submitForm,
      }}
    >
      <ShiftFields
        form={form}
        dateField={
          <FormDateTimeField
            control={form.control}
            name="dates.0"
            mode="date"
            label={t('form.day')}
          />
        }
      />
    </FormSheet>
  );
}
