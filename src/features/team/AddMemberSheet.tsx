import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createMemberMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useRecordIds } from '@/api/useRecordIds';
import { FormNumberField, FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { useVenueFormat } from '@/store/useVenueFormat';

import { DepartmentsField } from './AssignmentFields';
import { PinField } from './PinField';
import { newMemberSchema } from './schemas';

export function AddMemberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('team');
  const { currencySymbol } = useVenueFormat();
  const form = useForm({
    resolver: zodResolver(newMemberSchema),
    defaultValues: { displayName: '', departmentIds: [], hourlyRate: '', pin: '' },
  });
  const { addRecordId } = useRecordIds();
  const creation = useApiMutation({
    ...createMemberMutation(),
    form,
    topics: ['team'],
    successMessage: ({ displayName }) => t('add.added', { name: displayName }),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('add.action')}
      subtitle={t('add.subtitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('add.submit'),
        isLoading: creation.isPending,
        onPress: form.handleSubmit((body) => creation.mutate({ body: addRecordId(body) })),
      }}
    >
      <FormProvider {...form}>
        <FormTextField
          autoFocus
          control={form.control}
          name="displayName"
          label={t('fields.name')}
          autoCapitalize="words"
        />
        <DepartmentsField />
        <PinField label={t('fields.pin')} />
        <FormNumberField
          control={form.control}
          name="hourlyRate"
          label={t('fields.optionalRate')}
          hint={t('fields.rateHint')}
          prefix={currencySymbol}
        />
      </FormProvider>
    </FormSheet>
  );
}
