import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { transferOwnershipMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { DropdownField } from '@/components/DropdownField';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useMembers } from '@/features/team/useMembers';

import { useIdentityProof } from './useIdentityProof';

export function TransferOwnershipSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['administration', 'common']);
  const membersQuery = useMembers();
  const [memberId, setMemberId] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { proofFields, readProof, showProofError } = useIdentityProof();
  const transfer = useApiMutation({
    ...transferOwnershipMutation(),
    // Only a transfer ends the owner's role.
    retryRecoveries: { FORBIDDEN: () => undefined },
    topics: ['team', 'venues'],
    successMessage: t('transfer.transferred'),
    handledErrorCodes: 'all',
    onSuccess: onClose,
    onError: ({ message }) => showProofError(message),
  });
  const options = (membersQuery.data ?? [])
    .filter(({ userId, role }) => userId !== null && role !== 'owner')
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: t(`common:roles.${role}`),
    }));

  function submitTransfer() {
    setHasSubmitted(true);
    const proof = readProof();
    if (proof && memberId) transfer.mutate({ body: { ...proof, memberId } });
  }

  return (
    <FormSheet
      title={t('transfer.title')}
      onClose={onClose}
      submit={{
        label: t('transfer.title'),
        isLoading: transfer.isPending,
        onPress: submitTransfer,
      }}
    >
      <Text color="textMuted">{t('transfer.explanation')}</Text>
      <DropdownField
        label={t('transfer.newOwner')}
        hint={t('transfer.newOwnerHint')}
        error={hasSubmitted && !memberId ? t('transfer.newOwnerRequired') : undefined}
        options={options}
        optionsQuery={membersQuery}
        value={memberId}
        onChange={setMemberId}
      />
      {proofFields}
    </FormSheet>
  );
}
