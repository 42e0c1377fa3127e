import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { exitKioskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/features/auth/inputProps';
import { emailSchema, enteredPasswordSchema } from '@/features/auth/schemas';
import { signIn } from '@/store/session';

const credentialsSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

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
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('exit.email')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('exit.password')}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
