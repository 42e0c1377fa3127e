import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { logIn, signUp, type SignupRequest } from '@/api/generated';
import { useRetryRecovery } from '@/api/useRetryRecovery';
import { Button } from '@/components/Button';
import { FormError, FormTextField } from '@/components/FormFields';

import { BrandScreen } from './BrandScreen';
import { CredentialFields } from './CredentialFields';
import { NAME_INPUT_PROPS } from './inputProps';
import { useMailRequest } from './magicLink';
import { displayNameSchema, emailSchema, newPasswordSchema } from './schemas';
import { useSignIn } from './useSignIn';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen() {
  const { t } = useTranslation('auth');
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { sendWithRecovery } = useRetryRecovery({
    EMAIL_TAKEN: ({ email, password }: SignupRequest) => logIn({ body: { email, password } }),
  });
  const signIn = useSignIn(
    async (body: SignupRequest) => (await sendWithRecovery(body, () => signUp({ body }))).data,
  );
  const mailRequest = useMailRequest();
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  async function requestMail() {
    form.clearErrors();
    if (!(await form.trigger(['displayName', 'email'], { shouldFocus: true }))) return;
    const { displayName, email } = form.getValues();
    mailRequest.mutate({ displayName, email: email.trim() });
  }

  return (
    <BrandScreen
      title={t('signUp.title')}
      subtitle={t('signUp.subtitle')}
      link={{
        prompt: t('signUp.signInPrompt'),
        label: t('signIn.submit'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label={t('fields.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormProvider {...form}>
        <CredentialFields isNewPassword onSubmit={submitForm} />
      </FormProvider>
      <FormError message={signIn.error?.message} />
      <Button label={t('signUp.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('signUp.sendLink')}
        variant="secondary"
        icon="mail-outline"
        isLoading={mailRequest.isPending}
        onPress={requestMail}
      />
    </BrandScreen>
  );
}
