import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MagicLinkRequest } from '@/api/generated';
import { requestMagicLinkMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { navigateBack } from '@/components/AppBar';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';

import { BrandScreen } from './BrandScreen';
import { CODE_INPUT_PROPS, CODE_TEXT_STYLE } from './inputProps';
import { useMagicLinkSignIn } from './magicLink';
import { CODE_LENGTH } from './schemas';

export function CodeEntry({ request }: { request: MagicLinkRequest }) {
  const { t } = useTranslation('auth');
  const { email, displayName, isPasswordReset } = request;
  const [code, setCode] = useState('');
  const signIn = useMagicLinkSignIn({ isPasswordReset });
  const resend = useApiMutation({
    ...requestMagicLinkMutation(),
    successMessage: t('code.resent'),
    onSuccess: () => changeCode(''),
  });

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    if (digits.length === CODE_LENGTH) signIn.mutate({ email, code: digits });
    else signIn.reset();
  }

  return (
    <BrandScreen
      title={t('code.title')}
      subtitle={t(displayName ? 'code.signUpSubtitle' : 'code.subtitle', { email })}
      link={{ label: t('code.back'), onPress: navigateBack }}
    >
      <TextField
        {...CODE_INPUT_PROPS}
        autoFocus
        label={t('fields.code')}
        value={code}
        error={signIn.error?.message}
        style={CODE_TEXT_STYLE}
        onChangeText={changeCode}
      />
      <Button
        label={t('code.submit')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate({ email, code })}
      />
      <Button
        label={t('code.resend')}
        variant="secondary"
        icon="refresh-outline"
        isLoading={resend.isPending}
        onPress={() => resend.mutate({ body: request })}
      />
    </BrandScreen>
  );
}
