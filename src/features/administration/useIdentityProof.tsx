import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentityProof } from '@/api/generated';
import { requestMagicLinkMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { CODE_INPUT_PROPS, PASSWORD_INPUT_PROPS } from '@/features/auth/inputProps';
import { codeSchema, enteredPasswordSchema } from '@/features/auth/schemas';
import { useSessionStore } from '@/store/session';

/** Asks for the password or a mailed code. Render `proofFields`, and call `readProof` on submit. */
export function useIdentityProof() {
  const { t } = useTranslation(['administration', 'auth']);
  const email = useSessionStore((state) => state.user?.email ?? '');
  const [method, setMethod] = useState<keyof IdentityProof>('password');
  const [secret, setSecret] = useState('');
  const [error, setError] = useState<string>();
  const mailRequest = useApiMutation({
    ...requestMagicLinkMutation(),
    onSuccess: () => changeMethod('code'),
  });
  const isCode = method === 'code';

  function changeSecret(text: string) {
    setSecret(text);
    setError(undefined);
  }

  function changeMethod(nextMethod: keyof IdentityProof) {
    setMethod(nextMethod);
    changeSecret('');
  }

  /** Returns the proof, or null after showing what is missing. */
  function readProof(): IdentityProof | null {
    const result = (isCode ? codeSchema : enteredPasswordSchema).safeParse(secret);
    setError(result.error?.issues[0]?.message);
    return result.success ? { [method]: result.data } : null;
  }

  const proofFields = (
    <>
      <TextField
        key={method}
        {...(isCode ? CODE_INPUT_PROPS : PASSWORD_INPUT_PROPS)}
        label={t(isCode ? 'auth:fields.code' : 'identity.password')}
        hint={isCode ? t('identity.codeHint', { email }) : t('identity.passwordHint')}
        value={secret}
        error={error}
        onChangeText={changeSecret}
      />
      <Button
        label={t(isCode ? 'identity.usePassword' : 'identity.sendCode')}
        variant="text"
        size="small"
        isLoading={mailRequest.isPending}
        onPress={() =>
          isCode ? changeMethod('password') : mailRequest.mutate({ body: { email } })
        }
      />
    </>
  );

  return { proofFields, readProof, showProofError: setError };
}
