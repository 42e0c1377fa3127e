import { useTranslation } from 'react-i18next';

import { exportVenue } from '@/api/generated';
import { deleteVenueMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { useShareExport } from '@/api/useShareExport';
import { Button } from '@/components/Button';
import { FormSheet } from '@/components/FormSheet';
import { useActiveVenue } from '@/store/activeVenue';
import { forgetVenue } from '@/store/session';

import { Consequences } from './Consequences';
import { useIdentityProof } from './useIdentityProof';

export function DeleteVenueSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('administration');
  const { venue } = useActiveVenue();
  const shareExport = useShareExport();
  const { proofFields, readProof, showProofError } = useIdentityProof();
  const deletion = useApiMutation({
    ...deleteVenueMutation(),
    retryRecoveries: { NOT_A_MEMBER: () => undefined },
    successMessage: t('deleteVenue.deleted'),
    handledErrorCodes: 'all',
    onSuccess: () => forgetVenue(venue.id),
    onError: ({ message }) => showProofError(message),
  });

  function submitDeletion() {
    const proof = readProof();
    if (proof) deletion.mutate({ body: proof });
  }

  return (
    <FormSheet
      title={t('deleteVenue.title')}
      subtitle={t('deleteVenue.subtitle', { name: venue.name })}
      onClose={onClose}
      submit={{
        label: t('deleteVenue.submit'),
        variant: 'danger',
        isLoading: deletion.isPending,
        onPress: submitDeletion,
      }}
    >
      <Consequences erased={t('deleteVenue.erased')} kept={t('deleteVenue.kept')} />
      <Button
        label={t('deleteVenue.exportFirst')}
        variant="soft"
        icon="download-outline"
        isLoading={shareExport.isPending}
        onPress={() => shareExport.mutate(exportVenue)}
      />
      {proofFields}
    </FormSheet>
  );
}
