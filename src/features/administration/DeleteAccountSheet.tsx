import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  deleteAccountMutation,
  getClockStatusOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/FormSheet';
import { RowGroup } from '@/components/RowGroup';
import { useDeviceServices } from '@/device/useDeviceServices';
import { deleteUploads } from '@/features/photos/uploadStore';
import { useClock } from '@/features/time_clock/useClock';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';
import { useWriteQueue } from '@/offline/useWriteQueue';
import { getMembership, signOut, useSessionStore } from '@/store/session';

import { Consequences } from './Consequences';

/** A work session without a clock-out has no hours, and a deleted account cannot add one. */
function ClockedInBanner() {
  const { t } = useTranslation('administration');
  return useClock().state !== 'off' && <Banner isInline message={t('deleteAccount.clockedIn')} />;
}

function OtherVenuesClockedInBanner() {
  const { t } = useTranslation('administration');
  const { memberships, activeVenueId } = useSessionStore();
  const venues = memberships.map(({ venue }) => venue).filter(({ id }) => id !== activeVenueId);
  const statuses = useQueries({
    queries: venues.map(({ id }) => ({
      ...getClockStatusOptions({ headers: { 'X-Venue-Id': id } }),
      // Live events cover only the active venue, so these replies are not reused.
      gcTime: 0,
    })),
  });
  const names = venues
    .filter((_, index) => (statuses[index]?.data?.state ?? 'off') !== 'off')
    .map(({ name }) => name);

  if (names.length === 0) return null;
  return <Banner isInline message={t('deleteAccount.clockedInAt', { names: names.join(', ') })} />;
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('administration');
  const memberships = useSessionStore((state) => state.memberships);
  const userId = useSessionStore((state) => state.user?.id);
  const hasActiveVenue = useSessionStore((state) => getMembership(state) !== undefined);
  const device = useDeviceServices();
  const queue = useWriteQueue();
  const unsyncedCount = useUnsyncedEntries().pendingEntries.length;
  const [isConfirmed, setIsConfirmed] = useState(false);
  const deletion = useApiMutation({
    ...deleteAccountMutation(),
    successMessage: t('deleteAccount.deleted'),
    handledErrorCodes: 'all',
    onSuccess() {
      void queue.deleteEntries(({ author }) => author.ownerId === userId);
      void deleteUploads(device, ({ author }) => author.ownerId === userId);
      signOut();
    },
  });
  const ownedVenueNames = memberships
    .filter(({ member }) => member.role === 'owner')
    .map(({ venue }) => venue.name);
  const isOwner = ownedVenueNames.length > 0;

  return (
    <FormSheet
      title={t('deleteAccount.title')}
      subtitle={t('deleteAccount.subtitle')}
      onClose={onClose}
      error={deletion.error?.message}
      submit={{
        label: t('deleteAccount.submit'),
        variant: 'danger',
        isDisabled: !isConfirmed,
        isLoading: deletion.isPending,
        onPress: () => deletion.mutate({}),
      }}
    >
      {isOwner && (
        <Banner
          isInline
          message={t('deleteAccount.ownsVenues', { names: ownedVenueNames.join(', ') })}
        />
      )}
      {hasActiveVenue && !isOwner && <ClockedInBanner />}
      {!isOwner && <OtherVenuesClockedInBanner />}
      {unsyncedCount > 0 && (
        <Banner isInline message={t('deleteAccount.unsynced', { count: unsyncedCount })} />
      )}
      <Consequences erased={t('deleteAccount.erased')} kept={t('deleteAccount.kept')} />
      {!isOwner && (
        <RowGroup>
          <CheckRow
            title={t('deleteAccount.confirmation')}
            isChecked={isConfirmed}
            onPress={() => setIsConfirmed(!isConfirmed)}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
