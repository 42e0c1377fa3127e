import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { CODE_TEXT_STYLE } from '@/features/auth/inputProps';
import { selectVenue } from '@/store/session';

import { extractInviteCodes, INVITE_CODE_LENGTH, redeemFirstUnusedCode } from './inviteCode';

export function JoinVenueScreen() {
  const { t } = useTranslation('venues');
  const [codes, setCodes] = useState<string[]>([]);
  const [code = ''] = codes;
  const [error, setError] = useState<string>();
  const redemption = useApiMutation({
    mutationFn: redeemFirstUnusedCode,
    successMessage: ({ venue }) => t('join.joined', { name: venue.name }),
    handledErrorCodes: 'all',
    onSuccess: selectVenue,
    onError({ message }) {
      setError(message);
      // After a lost reply the membership exists, and the venue picker below has to list it.
      void invalidateTopics(['venues']);
    },
  });

  function changeCode(text: string) {
    setCodes(extractInviteCodes(text));
    setError(undefined);
  }

  function submitCode() {
    if (code.length === INVITE_CODE_LENGTH) redemption.mutate(codes);
    else setError(t('join.codeInvalid'));
  }

  return (
    <Screen
      title={t('join.title')}
      footer={
        <Button label={t('join.submit')} isLoading={redemption.isPending} onPress={submitCode} />
      }
    >
      <TextField
        autoFocus
        label={t('join.code')}
        hint={t('join.codeHint')}
        value={code}
        error={error}
        style={CODE_TEXT_STYLE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="join"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
    </Screen>
  );
}
