import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { KioskRead } from '@/api/generated';
import { revokeKioskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { formatDate } from '@/lib/dateFormat';
import { useVenueFormat } from '@/store/useVenueFormat';

export function KioskList({ kiosks }: { kiosks: KioskRead[] }) {
  const { t } = useTranslation('kiosk');
  const { toLocalDate } = useVenueFormat();
  const [selectedKiosk, setSelectedKiosk] = useState<KioskRead | null>(null);
  const mutation = useApiMutation({
    ...revokeKioskMutation(),
    topics: ['kiosk'],
    successMessage: t('settings.revoked'),
    onSettled: () => setSelectedKiosk(null),
  });

  if (kiosks.length === 0) {
    return (
      <EmptyView
        icon="tablet-portrait-outline"
        title={t('settings.emptyTitle')}
        message={t('settings.emptyMessage')}
      />
    );
  }
  return (
    <>
      <RowGroup>
        {kiosks.map((kiosk) => (
          <ListRow
            key={kiosk.id}
            title={kiosk.name}
            subtitle={t('settings.createdAt', {
              date: formatDate(toLocalDate(kiosk.createdAt), 'withYear'),
            })}
            icon="tablet-portrait-outline"
            actions={
              <Button
                label={t('settings.revoke')}
                accessibilityLabel={t('settings.revokeNamed', { name: kiosk.name })}
                variant="danger"
                size="small"
                onPress={() => setSelectedKiosk(kiosk)}
              />
            }
          />
        ))}
      </RowGroup>
      {selectedKiosk && (
        <ConfirmDialog
          isVisible
          title={t('settings.revokeTitle', { name: selectedKiosk.name })}
          message={t('settings.revokeMessage')}
          confirmLabel={t('settings.revoke')}
          isDestructive
          isLoading={mutation.isPending}
          onConfirm={() => mutation.mutate({ path: { kiosk_id: selectedKiosk.id } })}
          onCancel={() => setSelectedKiosk(null)}
        />
      )}
    </>
  );
}
