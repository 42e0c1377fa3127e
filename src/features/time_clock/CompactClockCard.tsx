import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ClockNotices } from './ClockNotices';
import { STATE_TONES } from './punchStyles';
import { QuickPunchButtons } from './QuickPunchButtons';
import { RunningTimer } from './RunningTimer';
import { useClock } from './useClock';

/** The clock for a manager's Home, where the venue's figures come first. */
export function CompactClockCard() {
  const { t } = useTranslation('time_clock');
  const { formatTime, formatTimeOrDateTime, formatTimePhrase } = useVenueFormat();
  const clock = useClock();
  const { session, state, nextShift, nowMs } = clock;
  if (clock.isLoading) return <ListSkeleton rowCount={2} />;

  function describeDetail() {
    if (clock.isPendingSync) return t('states.pendingSync', { ns: 'common' });
    if (session) return t('compact.since', { time: formatTime(session.clockIn.effectiveAt) });
    if (!clock.query.data) return t('statusUnknown');
    if (!nextShift) return undefined;
    const hasStarted = Date.parse(nextShift.start) <= nowMs;
    return hasStarted
      ? t('compact.shiftStarted', { when: formatTimePhrase(nextShift.start) })
      : t('compact.nextShift', { time: formatTimeOrDateTime(nextShift.start) });
  }

  return (
    <>
      <Card contentClassName="">
        <ListRow
          icon="time-outline"
          iconTone={STATE_TONES[state]}
          title={t(session || clock.query.data ? `compact.${state}` : 'hero.unknownTitle')}
          subtitle={describeDetail()}
          trailing={
            session && (
              <Text role="timer" variant="heading" isTabular>
                <RunningTimer session={session} />
              </Text>
            )
          }
          onPress={() => router.navigate('/clock')}
        />
        <View className="px-3.5 pb-3.5">
          <QuickPunchButtons
            clock={clock}
            mainVariant="soft"
            otherVariant="secondary"
            size="small"
          />
        </View>
      </Card>
      <ClockNotices clock={clock} />
    </>
  );
}
