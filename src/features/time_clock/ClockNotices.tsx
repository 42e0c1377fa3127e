import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listPendingRequestsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Banner } from '@/components/Banner';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import type { Clock, ClockPunch } from './useClock';

function MissingClockOutNotice({ clockIn }: { clockIn: ClockPunch }) {
  const { t } = useTranslation('time_clock');
  const { member } = useActiveVenue();
  const { formatTimeOrDateTime, toLocalDate } = useVenueFormat();
  const { data: requests = [] } = useQuery(listPendingRequestsOptions());
  const date = clockIn.workDate ?? toLocalDate(clockIn.effectiveAt);
  const isCorrectionRequested = requests.some(
    ({ kind, memberId, workDate }) =>
      kind === 'punch_correction' && memberId === member.id && workDate === date,
  );
  if (isCorrectionRequested) return null;

  return (
    <Banner
      isInline
      icon="alert-circle-outline"
      message={t('missingClockOut', { time: formatTimeOrDateTime(clockIn.effectiveAt) })}
      action={{
        label: t('fixMissingClockOut'),
        onPress: () => router.push(`/my-hours?date=${date}`),
      }}
    />
  );
}

/** What could cost the member pay: a missing clock-out, or an early clock-in that is undecided. */
export function ClockNotices({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const { missingClockOutSession, session } = clock;
  return (
    <>
      {missingClockOutSession && <MissingClockOutNotice clockIn={missingClockOutSession.clockIn} />}
      {session?.clockIn.isEarly && session.clockIn.reviewStatus === 'pending' && (
        <Banner isInline tone="primary" icon="hourglass-outline" message={t('awaitingOverride')} />
      )}
    </>
  );
}
