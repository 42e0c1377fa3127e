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
        onPress: () => router.navigate(`/my-hours?date=${date}&sessionId=${clockIn.id}`),
      }}
    />
  );
}

/** What affects the member's pay: a missing clock-out, or an undecided or declined early clock-in. */
export function ClockNotices({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const { formatTime } = useVenueFormat();
  const { missingClockOutSession, session, nowMs } = clock;
  const clockIn = session?.clockIn;
  // Declining an early clock-in moves it to the start of the shift, which can be in the future.
  const isPostponed = clockIn?.source === 'edit' && Date.parse(clockIn.effectiveAt) > nowMs;
  return (
    <>
      {missingClockOutSession && <MissingClockOutNotice clockIn={missingClockOutSession.clockIn} />}
      {clockIn?.isEarly && clockIn.reviewStatus === 'pending' && (
        <Banner isInline tone="primary" icon="hourglass-outline" message={t('awaitingOverride')} />
      )}
      {isPostponed && (
        <Banner
          isInline
          tone="primary"
          message={t('postponedClockIn', { time: formatTime(clockIn.effectiveAt) })}
        />
      )}
    </>
  );
}
