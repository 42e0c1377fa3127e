import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { exitKioskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { FormSheet } from '@/components/FormSheet';
import { CredentialFields } from '@/features/auth/CredentialFields';
import { credentialsSchema } from '@/features/auth/schemas';
import { signIn } from '@/store/session';

export function ExitSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('kiosk');
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const mutation = useApiMutation({
    ...exitKioskMutation(),
    handledErrorCodes: 'all',
    onSuccess: ({ membership, ...session }) => signIn(session, [membership]),
  });
  const submitForm = form.handleSubmit((body) => mutation.mutate({ body }));

  return (
    <FormSheet
      title={t('exit.title')}
      subtitle={t('exit.subtitle')}
      onClose={onClose}
      error={mutation.error?.message}
      submit={{
        label: t('exit.submit'),
        isLoading: mutation.isPending,
        onPress: submitForm,
      }}
    >
      <FormProvider {...form}>
        <CredentialFields isSharedDevice onSubmit={submitForm} />
      </FormProvider>
    </FormSheet>
  );
}
