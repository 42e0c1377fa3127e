import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/api/ApiError';
import { deleteAccountMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { CheckRow } from '@/components/CheckRow';
import { FormSheet } from '@/components/FormSheet';
import { RowGroup } from '@/components/RowGroup';
import { showErrorToast } from '@/components/toast';
import { useDeviceServices } from '@/device/useDeviceServices';
import { deleteUploads } from '@/features/photos/uploadStore';
import { useClock } from '@/features/time_clock/useClock';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';
import { useWriteQueue } from '@/offline/useWriteQueue';
import { getMembership, signOut, useSessionStore } from '@/store/session';

import { Consequences } from './Consequences';
import { type ClockCheck, useClockCheck } from './useClockCheck';

/** A work session without a clock-out has no hours, and a deleted account cannot add one. */
function ClockedInBanner() {
  const { t } = useTranslation('administration');
  return useClock().state !== 'off' && <Banner isInline message={t('deleteAccount.clockedIn')} />;
}

function ClockCheckBanners({ clockCheck }: { clockCheck: ClockCheck }) {
  const { t } = useTranslation('administration');
  const { isLoading, otherClockedInVenueNames, uncheckedVenueNames } = clockCheck;
  return (
    <>
      {otherClockedInVenueNames.length > 0 && (
        <Banner
          isInline
          message={t('deleteAccount.clockedInAt', { names: otherClockedInVenueNames.join(', ') })}
        />
      )}
      {uncheckedVenueNames.length > 0 && (
        <Banner
          isInline
          message={t('deleteAccount.clockCheckFailed', { names: uncheckedVenueNames.join(', ') })}
        />
      )}
      {isLoading && <Banner isInline message={t('deleteAccount.checkingClock')} />}
    </>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('administration');
  const memberships = useSessionStore((state) => state.memberships);
  const userId = useSessionStore((state) => state.user?.id);
  const hasActiveVenue = useSessionStore((state) => getMembership(state) !== undefined);
  const device = useDeviceServices();
  const queue = useWriteQueue();
  const unsyncedCount = useUnsyncedEntries().pendingEntries.length;
  const clockCheck = useClockCheck();
  const [isConfirmed, setIsConfirmed] = useState(false);
  const isOutcomeUnknownRef = useRef(false);

  // A deleted account and a revoked session both get status 401, so the queued entries are kept.
  const reportUnconfirmedDeletion = useCallback(() => {
    const isSignedOut = useSessionStore.getState().token === null;
    if (isOutcomeUnknownRef.current && isSignedOut) showErrorToast(t('deleteAccount.unconfirmed'));
  }, [t]);
  // Any request can receive that 401, before or after the deletion request fails.
  useEffect(
    () => useSessionStore.subscribe(reportUnconfirmedDeletion),
    [reportUnconfirmedDeletion],
  );

  const deletion = useApiMutation({
    ...deleteAccountMutation(),
    successMessage: t('deleteAccount.deleted'),
    handledErrorCodes: 'all',
    onError(error) {
      if (toApiError(error).isOutcomeUnknown) isOutcomeUnknownRef.current = true;
      reportUnconfirmedDeletion();
    },
    onSuccess() {
      isOutcomeUnknownRef.current = false;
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
        isDisabled: !isConfirmed || clockCheck.isLoading,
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
      {!isOwner && <ClockCheckBanners clockCheck={clockCheck} />}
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
