import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Clock } from './useClock';

/** What could cost the member pay: a missing clock-out, or an early clock-in that is undecided. */
export function ClockNotices({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const { formatDateTime, toLocalDate } = useVenueFormat();
  const unclosedAt = clock.missingClockOutSession?.clockIn.effectiveAt;
  const clockIn = clock.session?.clockIn;
  return (
    <>
      {unclosedAt !== undefined && (
        <Banner
          isInline
          icon="alert-circle-outline"
          message={t('missingClockOut', { time: formatDateTime(unclosedAt) })}
          action={{
            label: t('fixMissingClockOut'),
            onPress: () => router.push(`/my-hours?date=${toLocalDate(unclosedAt)}`),
          }}
        />
      )}
      {clockIn?.isEarly && clockIn.reviewStatus === 'pending' && (
        <Banner isInline tone="primary" icon="hourglass-outline" message={t('awaitingOverride')} />
      )}
    </>
  );
}
