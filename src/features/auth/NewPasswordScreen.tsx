import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { updatePasswordMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormFields';
import { updateUser, useSessionStore } from '@/store/session';

import { BrandScreen } from './BrandScreen';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';
import { newPasswordSchema } from './schemas';
import { useSignOut } from './useSignOut';

const formSchema = z.object({ newPassword: newPasswordSchema });

export function NewPasswordScreen() {
  const { t } = useTranslation('auth');
  const email = useSessionStore((state) => state.user?.email);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const signOut = useSignOut();
  const update = useApiMutation({
    ...updatePasswordMutation(),
    form,
    successMessage: t('newPassword.saved'),
    onSuccess: updateUser,
  });
  const submitForm = form.handleSubmit((body) => update.mutate({ body }));

  return (
    <BrandScreen
      title={t('newPassword.title')}
      subtitle={t('newPassword.subtitle', { email })}
      link={{ label: t('signOut.action'), onPress: () => signOut.mutate() }}
    >
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        autoFocus
        control={form.control}
        name="newPassword"
        label={t('fields.newPassword')}
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
      <Button label={t('newPassword.submit')} isLoading={update.isPending} onPress={submitForm} />
    </BrandScreen>
  );
}
