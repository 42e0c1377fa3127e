import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UpcomingShift } from '@/api/generated';
import { HeroCard } from '@/components/HeroCard';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { formatMinutes } from '@/lib/dateFormat';
import { getMinutesBetween } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';
import { radii } from '@/theme/tokens';

import { ClockNotices } from './ClockNotices';
import { QuickPunchButtons } from './QuickPunchButtons';
import { RunningTimer } from './RunningTimer';
import { type Clock, useClock } from './useClock';

const SKELETON_HEIGHT = 214;
/** A shift that is further away is named by its day. */
const COUNTDOWN_MINUTES = 6 * 60;

function useHeroText({ query, session, state, shift, nextShift, nowMs }: Clock) {
  const { t } = useTranslation('time_clock');
  const { formatTime, formatTimeRange, formatDay, toLocalDate } = useVenueFormat();

  function describeCoworkers({ coworkerNames }: UpcomingShift) {
    const [first, second, ...others] = coworkerNames.map((name) => name.split(' ')[0]);
    if (others.length > 0) return t('hero.withMany', { first, second, count: others.length });
    return second ? t('hero.withTwo', { first, second }) : first && t('hero.withOne', { first });
  }

  function describeStart({ start }: UpcomingShift) {
    const minutes = Math.ceil(getMinutesBetween(nowMs, start));
    if (minutes <= 0) return t('hero.shiftStarted');
    return minutes <= COUNTDOWN_MINUTES
      ? t('hero.nextShiftIn', { duration: formatMinutes(minutes) })
      : t('hero.nextShiftOn', { day: formatDay(toLocalDate(start)) });
  }

  if (session) {
    const since = state === 'on_break' ? session.lastPunch : session.clockIn;
    return {
      overline: t('hero.since', {
        state: t(`states.${state}`),
        time: formatTime(since.effectiveAt),
      }),
      title: <RunningTimer session={session} />,
      subtitle: shift
        ? joinDetails(shift.roleLabel, formatTimeRange(shift.start, shift.end))
        : t('unscheduledShift'),
    };
  }
  if (nextShift) {
    const details = [nextShift.roleLabel, nextShift.departmentName, describeCoworkers(nextShift)];
    return {
      overline: describeStart(nextShift),
      title: formatTimeRange(nextShift.start, nextShift.end),
      subtitle: joinDetails(...details),
    };
  }
  return {
    overline: t('title'),
    title: t(query.data ? 'hero.noShiftTitle' : 'hero.unknownTitle'),
    subtitle: t(query.data ? 'hero.noShiftMessage' : 'statusUnknown'),
  };
}

/** A staff member's next shift or running timer, with the clock's buttons. */
export function ClockHeroCard() {
  const { t } = useTranslation('time_clock');
  const clock = useClock();
  const heroText = useHeroText(clock);
  if (clock.isLoading) return <Skeleton height={SKELETON_HEIGHT} radius={radii.hero} />;

  return (
    <>
      <HeroCard {...heroText}>
        <QuickPunchButtons clock={clock} mainVariant="onBrand" otherVariant="onBrandOutline" />
        <View className="-my-1 flex-row items-center justify-between gap-3">
          <TextLink
            label={t('hero.open')}
            color="onBrandMuted"
            onPress={() => router.navigate('/clock')}
          />
          {clock.isPendingSync && (
            <Text variant="caption" color="onBrandMuted">
              {t('states.pendingSync', { ns: 'common' })}
            </Text>
          )}
        </View>
      </HeroCard>
      <ClockNotices clock={clock} />
    </>
  );
}
