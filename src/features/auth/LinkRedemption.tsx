import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { Button } from '@/components/Button';
import { FormError } from '@/components/FormFields';
import { useSessionStore } from '@/store/session';

import { BrandScreen } from './BrandScreen';
import { useMagicLinkSignIn } from './magicLink';

interface LinkRedemptionProps {
  token: string;
  isPasswordReset: boolean;
}

/** Redeems `token` at once, unless that would replace a signed-in user without their consent. */
export function LinkRedemption({ token, isPasswordReset }: LinkRedemptionProps) {
  const { t } = useTranslation('auth');
  const [initialUser] = useState(() => useSessionStore.getState().user);
  const { mutate: signIn, error, isPending } = useMagicLinkSignIn({ isPasswordReset });
  const isRefused = error !== null && toApiError(error).isRefusal;
  const dismissScreen = () => router.dismissTo(initialUser ? '/' : '/sign-in');

  useEffect(() => {
    if (!initialUser) signIn({ token });
  }, [initialUser, signIn, token]);

  return (
    <BrandScreen
      title={t('link.title')}
      subtitle={initialUser ? t('link.signedInAs', { email: initialUser.email }) : undefined}
      link={{
        label: t(initialUser ? 'link.cancel' : 'link.back'),
        onPress: dismissScreen,
      }}
    >
      <FormError message={error?.message} />
      {isRefused && !initialUser && <Button label={t('link.requestNew')} onPress={dismissScreen} />}
      {!isRefused && (
        <Button label={t('link.submit')} isLoading={isPending} onPress={() => signIn({ token })} />
      )}
    </BrandScreen>
  );
}
