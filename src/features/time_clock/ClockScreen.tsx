import { router } from 'expo-router';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClockState, PunchType } from '@/api/generated';
import { Banner } from '@/components/Banner';
import type { ButtonVariant } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ClockDial, DIAL_SIZE } from './ClockDial';
import { ClockNotices } from './ClockNotices';
import { ClockOutDialogs } from './ClockOutDialogs';
import { ClockSlotsContext } from './clockSlots';
import { PunchButton } from './PunchButton';
import { PunchRow } from './PunchRow';
import { type Clock, useClock } from './useClock';
import { usePunchActions } from './usePunchActions';

const BUTTON_ROWS: PunchType[][] = [
  ['in', 'out'],
  ['break_start', 'break_end'],
];
/** A button that is absent here is muted, and says why when it is tapped. */
const BUTTON_VARIANTS: Record<ClockState, Partial<Record<PunchType, ButtonVariant>>> = {
  off: { in: 'primary' },
  on_shift: { out: 'primary', break_start: 'secondary' },
  on_break: { break_end: 'primary', out: 'secondary' },
};

function ClockButtons({ clock }: { clock: Clock }) {
  const actions = usePunchActions(clock);
  return (
    <>
      {BUTTON_ROWS.map((types) => (
        <View key={types[0]} className="flex-row gap-2">
          {types.map((type) => (
            <PunchButton
              key={type}
              type={type}
              actions={actions}
              variant={BUTTON_VARIANTS[clock.state][type] ?? 'muted'}
            />
          ))}
        </View>
      ))}
      <ClockOutDialogs clock={clock} actions={actions} />
    </>
  );
}

function ClockContent({ clock }: { clock: Clock }) {
  const { t } = useTranslation('time_clock');
  const { today, toLocalDate } = useVenueFormat();
  const { HandoverNotes } = use(ClockSlotsContext);
  const { query, session } = clock;
  const punches = clock.punches.filter(
    (punch) =>
      toLocalDate(punch.effectiveAt) === today ||
      punch.isPendingSync ||
      session?.punches.includes(punch),
  );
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
      <SectionHeader title={t('today')} />
      <RowGroup>
        {punches.map((punch) => (
          <PunchRow key={punch.id} punch={punch} />
        ))}
        {punches.length === 0 && (
          <ListRow
            icon="time-outline"
            iconTone="neutral"
            title={t('noPunches')}
            subtitle={t('noPunchesHint')}
          />
        )}
      </RowGroup>
      <View className="flex-row items-center justify-between gap-3 px-1">
        <Text variant="caption" className="shrink">
          {query.data && t('weekHours', { hours: formatHours(query.data.weekHours) })}
        </Text>
        <TextLink label={t('myHours')} onPress={() => router.push('/my-hours')} />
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
      subtitle={shift && `${shift.roleLabel} · ${formatTimeRange(shift.start, shift.end)}`}
      footer={<ClockButtons clock={clock} />}
      onRefresh={clock.query.refetch}
    >
      {clock.isLoading ? (
        <>
          <View className="items-center">
            <Skeleton height={DIAL_SIZE} width={DIAL_SIZE} radius={DIAL_SIZE / 2} />
          </View>
          <ListSkeleton rowCount={2} />
        </>
      ) : (
        <ClockContent clock={clock} />
      )}
    </Screen>
  );
}
