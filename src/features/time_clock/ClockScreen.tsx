import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { getWeekStart } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ClockButtonGrid } from './ClockButtonGrid';
import { ClockDial, ClockDialSkeleton } from './ClockDial';
import { ClockNotices } from './ClockNotices';
import { ClockOutDialogs } from './ClockOutDialogs';
import { ClockSlotsContext } from './clockSlots';
import { PunchRow } from './PunchRow';
import { type Clock, type ClockPunch, useClock } from './useClock';
import { usePunchActions } from './usePunchActions';

function ClockButtons({ clock }: { clock: Clock }) {
  const actions = usePunchActions(clock);
  return (
    <>
      <ClockButtonGrid state={clock.state} actions={actions} />
      <ClockOutDialogs clock={clock} actions={actions} />
    </>
  );
}

function ClockContent({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const { today, weekStartDay, toLocalDate } = useVenueFormat();
  const { HandoverNotes } = use(ClockSlotsContext);
  const { query, session, lastSession } = clock;
  const isToday = ({ effectiveAt }: ClockPunch) => toLocalDate(effectiveAt) === today;
  // An overnight work session is listed whole, also after its clock-out.
  const sessionPunches =
    lastSession && (session || isToday(lastSession.lastPunch)) ? lastSession.punches : [];
  const punches = clock.punches.filter(
    (punch) => isToday(punch) || punch.isPendingSync || sessionPunches.includes(punch),
  );
  // A work session counts in the week of its clock-in.
  const [clockIn] = sessionPunches;
  const weekStart = getWeekStart(today, weekStartDay);
  const isSessionInLastWeek = clockIn && toLocalDate(clockIn.effectiveAt) < weekStart;
  // A status that was fetched before `weekStart` has the total of an earlier week.
  const isStatusFromThisWeek = toLocalDate(query.dataUpdatedAt) >= weekStart;
  // `weekHours` has only the work sessions that the server knows to be finished.
  const weekHoursKey = session || clock.isPendingSync ? 'earlierWeekHours' : 'weekHours';
  return (
    <>
      {!query.data && (
        <Banner
          isInline
          message={t('statusUnknown')}
          action={{ label: t('actions.retry', { ns: 'common' }), onPress: query.refetch }}
        />
      )}
      <ClockDial clock={clock} />
      <ClockNotices clock={clock} />
      {(query.data || punches.length > 0) && (
        <SectionHeader title={t(punches.every(isToday) ? 'today' : 'latestPunches')} />
      )}
      <RowGroup>
        {punches.map((punch) => (
          <PunchRow key={punch.id} punch={punch} />
        ))}
        {query.data && punches.length === 0 && (
          <ListRow
            icon="time-outline"
            iconTone="neutral"
            title={t('noPunches')}
            subtitle={t('noPunchesHint')}
          />
        )}
      </RowGroup>
      {isSessionInLastWeek && (
        <Text variant="caption" className="px-1">
          {t('sessionInLastWeek')}
        </Text>
      )}
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="caption" className="shrink">
          {query.data &&
            isStatusFromThisWeek &&
            t(weekHoursKey, { hours: formatHours(query.data.weekHours) })}
        </Text>
        <TextLink label={t('myHours')} onPress={() => router.navigate('/my-hours')} />
      </View>
      {session && HandoverNotes && <HandoverNotes />}
    </>
  );
}

export function ClockScreen() {
  const { t } = useTranslation('time_clock');
  const { today, toLocalDate, formatTimeRange } = useVenueFormat();
  const clock = useClock();
  const { session, nextShift } = clock;
  const shiftToday = nextShift && toLocalDate(nextShift.start) === today ? nextShift : undefined;
  const shift = session ? clock.shift : shiftToday;

  return (
    <Screen
      title={t('title')}
      subtitle={shift && joinDetails(shift.roleLabel, formatTimeRange(shift.start, shift.end))}
      footer={<ClockButtons clock={clock} />}
      onRefresh={clock.query.refetch}
    >
      {clock.isLoading ? (
        <>
          <ClockDialSkeleton />
          <ListSkeleton rowCount={2} />
        </>
      ) : (
        <ClockContent clock={clock} />
      )}
    </Screen>
  );
}
