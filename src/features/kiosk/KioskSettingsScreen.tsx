import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { KioskRead } from '@/api/generated';
import { listKiosksOptions, revokeKioskMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { useMembers } from '@/features/team/useMembers';
import { formatDate } from '@/lib/dateFormat';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { EnrolmentSheet } from './EnrolmentSheet';

function KioskList({ kiosks }: { kiosks: KioskRead[] }) {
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

function MissingPinsBanner() {
  const { t } = useTranslation('kiosk');
  const count = useMembers().data?.filter(({ hasPin }) => !hasPin).length ?? 0;
  const action = { label: t('settings.openTeam'), onPress: () => router.push('/team') };
  return (
    count > 0 && (
      <Banner
        isInline
        icon="keypad-outline"
        message={t('settings.missingPins', { count })}
        action={action}
      />
    )
  );
}

function KioskSettings() {
  const { t } = useTranslation('kiosk');
  const query = useQuery(listKiosksOptions());
  const [isEnrolling, setIsEnrolling] = useState(false);

  return (
    <Screen
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      onRefresh={query.refetch}
      footer={<Button label={t('enrolment.title')} onPress={() => setIsEnrolling(true)} />}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(kiosks) => <KioskList kiosks={kiosks} />}
      </QueryView>
      <MissingPinsBanner />
      {isEnrolling && <EnrolmentSheet onClose={() => setIsEnrolling(false)} />}
    </Screen>
  );
}

export function KioskSettingsScreen() {
  const { t } = useTranslation('kiosk');
  return (
    <PermissionGate title={t('settings.title')} isAllowed={useHasRole('manager')}>
      <KioskSettings />
    </PermissionGate>
  );
}
