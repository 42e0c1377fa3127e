import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Overview } from '@/api/generated';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { InboxButton } from '@/features/notifications/InboxButton';
import { NotificationsOffBanner } from '@/features/notifications/NotificationsOffBanner';
import { HandoverNotes } from '@/features/posts/HandoverNotes';
import { CompactClockCard } from '@/features/time_clock/CompactClockCard';
import { formatDate } from '@/lib/dateFormat';
import { getDaysBetween } from '@/lib/dates';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { AttentionSection } from './AttentionSection';
import { LabourCard } from './LabourCard';
import { LiveStatus } from './LiveStatus';
import { MetricTiles } from './MetricTiles';
import { OnShiftSection } from './OnShiftSection';
import { refreshHome } from './refreshHome';
import { NoShiftsCard, SetupCards } from './SetupCards';
import { Shortcuts } from './Shortcuts';
import { UpdateSections } from './UpdateSections';
import { useDashboard } from './useDashboard';

const TILE_HEIGHT = 104;
const SETUP_PERIOD_DAYS = 7;

/** The clock does not wait for the dashboard, so that a slow reply never delays a punch. */
const SKELETON = (
  <>
    {[0, 1].map((rowIndex) => (
      <View key={rowIndex} className="flex-row gap-3">
        <Skeleton height={TILE_HEIGHT} />
        <Skeleton height={TILE_HEIGHT} />
      </View>
    ))}
    <CompactClockCard />
    <ListSkeleton />
  </>
);

function hasActivity({ setup, onShift, labour, attention }: Overview): boolean {
  const isAnyoneWorking = onShift.length > 0 || labour.workedHours > 0;
  const needsAttention = Object.values(attention).some((entries) => entries.length > 0);
  return (
    setup.hasItems || setup.hasChecklists || setup.hasShifts || isAnyoneWorking || needsAttention
  );
}

function OverviewSections({ overview }: { overview: Overview }) {
  const isManager = useHasRole('manager');
  const { venue } = useActiveVenue();
  const { today, toLocalDate } = useVenueFormat();
  // A venue that leaves a step undone on purpose should not see it first for ever.
  const isSetupFirst = getDaysBetween(toLocalDate(venue.createdAt), today) < SETUP_PERIOD_DAYS;
  const setupCards = isManager && <SetupCards setup={overview.setup} />;

  if (isManager && !hasActivity(overview)) {
    return (
      <>
        {setupCards}
        <NoShiftsCard />
      </>
    );
  }
  return (
    <>
      {isSetupFirst && setupCards}
      <MetricTiles overview={overview} />
      <CompactClockCard />
      {!isManager && <Shortcuts />}
      <AttentionSection attention={overview.attention} />
      <HandoverNotes />
      <OnShiftSection sessions={overview.onShift} />
      {overview.setup.hasShifts ? (
        <LabourCard labour={overview.labour} />
      ) : (
        isManager && <NoShiftsCard />
      )}
      {!isSetupFirst && setupCards}
    </>
  );
}

/** Home for a manager, and for a supervisor, whose figures cover their departments. */
export function OverviewHome() {
  const { t } = useTranslation('dashboard');
  const { venue } = useActiveVenue();
  const { today } = useVenueFormat();
  const query = useDashboard();

  return (
    <Screen
      title={venue.name}
      subtitle={
        <>
          {t('status.datePrefix', { date: formatDate(today, 'long') })}
          <LiveStatus updatedAtMs={query.dataUpdatedAt} />
        </>
      }
      actions={<InboxButton />}
      banner={<NotificationsOffBanner />}
      onRefresh={refreshHome}
    >
      <QueryView query={query} skeleton={SKELETON}>
        {({ overview, updates }) => (
          <>
            {overview && <OverviewSections overview={overview} />}
            {updates && <UpdateSections updates={updates} />}
          </>
        )}
      </QueryView>
      {query.isError && !query.data && <CompactClockCard />}
    </Screen>
  );
}
