import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updatePasswordMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { FormSheet } from '@/components/FormSheet';

import { confirmNewPassword } from './confirmNewPassword';
import { NEW_PASSWORD_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './inputProps';
import { useMailRequest } from './magicLink';
import { enteredPasswordSchema, newPasswordSchema } from './schemas';

const formSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const mailRequest = useMailRequest();
  const update = useApiMutation({
    ...updatePasswordMutation(),
    retryRecoveries: { WRONG_PASSWORD: ({ body }) => confirmNewPassword(body.newPassword) },
    form,
    successMessage: t('newPassword.saved'),
    handledErrorCodes: ['WRONG_PASSWORD'],
    onSuccess: onClose,
    onError({ code, message }) {
      if (code === 'WRONG_PASSWORD') form.setError('currentPassword', { message });
    },
  });

  return (
    <FormSheet
      title={t('changePassword.title')}
      subtitle={t('changePassword.subtitle')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      submit={{
        label: t('newPassword.submit'),
        isLoading: update.isPending,
        onPress: form.handleSubmit((body) => update.mutate({ body })),
      }}
    >
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('fields.currentPassword')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
      />
      <Button
        label={t('signIn.forgotPassword')}
        variant="text"
        size="small"
        isLoading={mailRequest.isPending}
        onPress={() => mailRequest.mutate({ email, isPasswordReset: true }, { onSuccess: onClose })}
      />
    </FormSheet>
  );
}
