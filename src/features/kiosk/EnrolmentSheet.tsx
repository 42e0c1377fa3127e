import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { enrolKioskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { createRequiredTextSchema, TEXT_LIMITS } from '@/lib/fieldSchemas';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';
import { useActiveVenue } from '@/store/activeVenue';
import { enterKioskMode } from '@/store/session';

const enrolmentSchema = z.object({ name: createRequiredTextSchema(TEXT_LIMITS.name) });

export function EnrolmentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('kiosk');
  const { venue } = useActiveVenue();
  const pendingCount = useUnsyncedEntries().pendingEntries.length;
  const form = useForm({
    resolver: zodResolver(enrolmentSchema),
    defaultValues: { name: t('enrolment.defaultName') as string },
  });
  const mutation = useApiMutation({
    ...enrolKioskMutation(),
    handledErrorCodes: 'all',
    onSuccess: ({ token, kiosk }) => enterKioskMode(token, { id: kiosk.id, venue }),
  });
  const submitForm = form.handleSubmit((body) => mutation.mutate({ body }));

  return (
    <FormSheet
      title={t('enrolment.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      error={mutation.error?.message}
      submit={{
        label: t('enrolment.submit'),
        isLoading: mutation.isPending,
        onPress: submitForm,
      }}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('enrolment.name')}
        hint={t('enrolment.nameHint')}
        onSubmitEditing={submitForm}
      />
      <Banner
        isInline
        tone="primary"
        icon="lock-closed-outline"
        message={t('enrolment.signOutNotice')}
      />
      {pendingCount > 0 && (
        <Banner isInline message={t('enrolment.pending', { count: pendingCount })} />
      )}
    </FormSheet>
  );
}
