import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import {
  type MagicLinkRedemption,
  type MagicLinkRequest,
  redeemMagicLink,
  requestMagicLink,
} from '@/api/generated';
import { useApiMutation } from '@/api/useApiMutation';

import { useSignIn } from './useSignIn';

/** The last mail requested here. It is not a route parameter, since the mailed link has its own. */
export const useMailRequestStore = create<{ request: MagicLinkRequest | null }>(() => ({
  request: null,
}));

/** Requests the mail, then opens the screen that takes its code. */
export function useMailRequest() {
  return useApiMutation({
    mutationFn: (body: MagicLinkRequest) => requestMagicLink({ body }),
    onSuccess(_, request) {
      useMailRequestStore.setState({ request });
      router.navigate('/magic');
    },
  });
}

export function useMagicLinkSignIn({ isPasswordReset = false }) {
  const { t } = useTranslation('auth');
  return useSignIn(async (body: MagicLinkRedemption) => {
    const { token, user } = (await redeemMagicLink({ body })).data;
    return { token, user: { ...user, mustSetPassword: user.mustSetPassword || isPasswordReset } };
  }, t('code.confirmed'));
}
