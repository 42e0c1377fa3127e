import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { logIn, type LoginRequest } from '@/api/generated';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormFields';
import { TextLink } from '@/components/TextLink';

import { BrandScreen } from './BrandScreen';
import { CredentialFields } from './CredentialFields';
import { useMailRequest } from './magicLink';
import { credentialsSchema } from './schemas';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useSignIn(async (body: LoginRequest) => (await logIn({ body })).data);
  const mailRequest = useMailRequest();
  const submitForm = form.handleSubmit((values) => signIn.mutate(values));

  async function requestMail(isPasswordReset: boolean) {
    form.clearErrors();
    if (mailRequest.isPending || !(await form.trigger('email', { shouldFocus: true }))) return;
    mailRequest.mutate({ email: form.getValues('email').trim(), isPasswordReset });
  }

  return (
    <BrandScreen
      title={t('common:appName')}
      subtitle={t('signIn.tagline')}
      link={{
        prompt: t('signIn.signUpPrompt'),
        label: t('signIn.signUp'),
        onPress: () => router.navigate('/sign-up'),
      }}
    >
      <FormProvider {...form}>
        <CredentialFields onSubmit={submitForm} />
      </FormProvider>
      <View className="items-end">
        <TextLink label={t('signIn.forgotPassword')} onPress={() => requestMail(true)} />
      </View>
      <FormError message={signIn.error?.message} />
      <Button label={t('signIn.submit')} isLoading={signIn.isPending} onPress={submitForm} />
      <Button
        label={t('signIn.sendLink')}
        variant="secondary"
        icon="mail-outline"
        isLoading={mailRequest.isPending}
        onPress={() => requestMail(false)}
      />
    </BrandScreen>
  );
}
