import { useTranslation } from 'react-i18next';

import type { SopRead } from '@/api/generated';
import { acknowledgeSopVersionMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useVenueFormat } from '@/store/useVenueFormat';

import { storeSop } from './sopQueries';

export function SopAcknowledgement({ sop }: { sop: SopRead }) {
  const { t } = useTranslation('sops');
  const { formatDay, toLocalDate } = useVenueFormat();
  const mutation = useApiMutation({
    ...acknowledgeSopVersionMutation(),
    topics: ['sops'],
    successMessage: t('reader.acknowledged'),
    onSuccess: storeSop,
  });

  if (sop.acknowledgedAt) {
    const date = formatDay(toLocalDate(sop.acknowledgedAt));
    return (
      <Banner
        isInline
        tone="success"
        icon="checkmark-circle"
        message={t('reader.acknowledgedAt', { date })}
      />
    );
  }
  return (
    <Button
      label={t('reader.acknowledge')}
      icon="checkmark"
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ path: { sop_id: sop.id, version: sop.version } })}
    />
  );
}
