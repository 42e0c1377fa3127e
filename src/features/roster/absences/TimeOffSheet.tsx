import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTimeOffMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { DateTimeField } from '@/components/DateTimeField';
import { FormDateTimeField, FormDropdownField, FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useMembers } from '@/features/team/useMembers';
import { i18n } from '@/i18n';
import { addDays, type LocalDate } from '@/lib/dates';
import { createTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

const timeOffSchema = z
  .object({
    memberId: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    note: createTextSchema(TEXT_LIMITS.note),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: i18n.t('ranges.reversed'),
  });

export function TimeOffSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const isManager = useHasRole('manager');
  const kind = isManager ? 'add' : 'request';
  const { today } = useVenueFormat();
  const membersQuery = useMembers();
  const members = membersQuery.data ?? [];
  const tomorrow = addDays(today, 1);
  const form = useForm({
    defaultValues: { memberId: member.id, startDate: tomorrow, endDate: tomorrow, note: '' },
    resolver: zodResolver(timeOffSchema),
  });
  const { control } = form;
  const { field: startField } = useController({ control, name: 'startDate' });

  const { addRecordId } = useRecordIds();
  const createTimeOff = useApiMutation({
    ...createTimeOffMutation(),
    topics: ['roster', 'approvals'],
    handledErrorCodes: 'all',
    successMessage: t(`timeOff.${kind}.done`),
    onSuccess: onClose,
  });

  function changeStartDate(date: LocalDate) {
    startField.onChange(date);
    if (form.getValues('endDate') < date) form.setValue('endDate', date);
  }

  return (
    <FormSheet
      title={t(`timeOff.${kind}.title`)}
      subtitle={t(`timeOff.${kind}.subtitle`)}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      error={createTimeOff.error?.message}
      submit={{
        label: t(`timeOff.${kind}.submit`),
        isLoading: createTimeOff.isPending,
        onPress: form.handleSubmit((body) => createTimeOff.mutate({ body: addRecordId(body) })),
      }}
    >
      {isManager && (
        <FormDropdownField
          control={control}
          name="memberId"
          label={t('form.member')}
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          optionsQuery={membersQuery}
        />
      )}
      <DateTimeField
        mode="date"
        label={t('timeOff.firstDay')}
        value={startField.value}
        minimumDate={isManager ? undefined : today}
        onChange={changeStartDate}
      />
      <FormDateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t('timeOff.lastDay')}
        minimumDate={startField.value}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('timeOff.reason')}
        hint={t('timeOff.reasonHint')}
      />
    </FormSheet>
  );
}
