import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toApiError } from '@/api/ApiError';
import { updatePassword } from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { FormError, FormTextField } from '@/components/FormFields';
import { updateUser, useSessionStore } from '@/store/session';

import { BrandScreen } from './BrandScreen';
import { confirmNewPassword } from './confirmNewPassword';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';
import { newPasswordSchema } from './schemas';
import { useSignOut } from './useSignOut';

const formSchema = z.object({ newPassword: newPasswordSchema });

/** Rejects with WRONG_PASSWORD if the reset has expired and `newPassword` is not yet stored. */
async function savePassword({ newPassword }: z.infer<typeof formSchema>) {
  try {
    return (await updatePassword({ body: { newPassword } })).data;
  } catch (error) {
    if (!toApiError(error).fieldErrors.currentPassword) throw error;
    // A request whose reply was lost has ended the reset and made `newPassword` the current one.
    return confirmNewPassword(newPassword);
  }
}

export function NewPasswordScreen() {
  const { t } = useTranslation('auth');
  const email = useSessionStore((state) => state.user?.email);
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { newPassword: '' } });
  const signOut = useSignOut();
  const update = useApiMutation({
    mutationFn: savePassword,
    form,
    successMessage: t('newPassword.saved'),
    handledErrorCodes: ['WRONG_PASSWORD'],
    onSuccess: updateUser,
  });
  const submitForm = form.handleSubmit((body) => update.mutate(body));
  const isResetExpired = update.error?.code === 'WRONG_PASSWORD';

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
      <FormError message={isResetExpired ? t('newPassword.expired') : undefined} />
      <Button label={t('newPassword.submit')} isLoading={update.isPending} onPress={submitForm} />
    </BrandScreen>
  );
}
