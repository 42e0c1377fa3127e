import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { splitIntoSessions } from '@/features/time_clock/clockState';
import { type ClockPunch, useClock } from '@/features/time_clock/useClock';
import type { DateRange } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

/** Reports the active member's queued punches in `week`, which the server's totals exclude. */
export function PendingPunchesNotice({ week }: { week: DateRange }) {
  const { t } = useTranslation('timesheets');
  const { toLocalDate } = useVenueFormat();
  const { punches } = useClock();
  const sessions = splitIntoSessions(punches);

  function getWorkDate(punch: ClockPunch) {
    const session = sessions.find((candidate) => candidate.punches.includes(punch));
    const { workDate, effectiveAt } = session?.clockIn ?? punch;
    return workDate ?? toLocalDate(effectiveAt);
  }

  const punchCount = punches
    .filter(({ isPendingSync }) => isPendingSync)
    .map(getWorkDate)
    .filter((date) => week.startDate <= date && date <= week.endDate).length;
  if (punchCount === 0) return null;

  return (
    <Banner
      isInline
      tone="primary"
      icon="cloud-upload-outline"
      message={t('pendingPunches', { count: punchCount })}
      action={{ label: t('seePendingPunches'), onPress: () => router.navigate('/sync') }}
    />
  );
}
