import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Overview } from '@/api/generated';
import { Banner } from '@/components/Banner';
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
import { SetupCards } from './SetupCards';
import { Shortcuts } from './Shortcuts';
import { SwapRequestsSection } from './SwapRequestsSection';
import { UpdateSections } from './UpdateSections';
import { useDashboard } from './useDashboard';
import { useUnapprovedWeek } from './useUnapprovedWeek';

const TILE_HEIGHT = 104;
const SETUP_PERIOD_DAYS = 7;

const TILES_SKELETON = [0, 1].map((rowIndex) => (
  <View key={rowIndex} className="flex-row gap-3">
    <Skeleton height={TILE_HEIGHT} />
    <Skeleton height={TILE_HEIGHT} />
  </View>
));

function hasActivity({ setup, onShift, labour, attention }: Overview): boolean {
  const isAnyoneWorking = onShift.length > 0 || labour.workedHours > 0;
  const needsAttention = Object.values(attention).some((entries) => entries.length > 0);
  return (
    setup.hasItems || setup.hasChecklists || setup.hasShifts || isAnyoneWorking || needsAttention
  );
}

function useOverviewLayout(overview: Overview) {
  const isManager = useHasRole('manager');
  const { venue } = useActiveVenue();
  const { today, toLocalDate } = useVenueFormat();
  const unapprovedWeek = useUnapprovedWeek();

  return {
    isManager,
    isSetupOnly: isManager && !hasActivity(overview) && !unapprovedWeek,
    // A venue that leaves a step undone on purpose should not see it first for ever.
    isSetupFirst: getDaysBetween(toLocalDate(venue.createdAt), today) < SETUP_PERIOD_DAYS,
  };
}

function SectionsAboveClock({ overview }: { overview: Overview }) {
  const { t } = useTranslation('dashboard');
  const { member } = useActiveVenue();
  const { isManager, isSetupOnly, isSetupFirst } = useOverviewLayout(overview);

  return (
    <>
      {!isManager && member.departmentIds.length === 0 && (
        <Banner isInline message={t('supervisorWithoutDepartment')} />
      )}
      {isManager && (isSetupOnly || isSetupFirst) && <SetupCards setup={overview.setup} />}
      {!isSetupOnly && <MetricTiles overview={overview} />}
    </>
  );
}

function SectionsBelowClock({ overview }: { overview: Overview }) {
  const { isManager, isSetupOnly, isSetupFirst } = useOverviewLayout(overview);
  if (isSetupOnly) return null;

  return (
    <>
      {!isManager && <Shortcuts />}
      <AttentionSection attention={overview.attention} />
      <HandoverNotes />
      <SwapRequestsSection />
      <OnShiftSection sessions={overview.onShift} />
      {overview.setup.hasShifts && <LabourCard labour={overview.labour} />}
      {isManager && !isSetupFirst && <SetupCards setup={overview.setup} />}
    </>
  );
}

/** Home for a manager, and for a supervisor, whose figures cover their departments. */
export function OverviewHome() {
  const { t } = useTranslation('dashboard');
  const { venue } = useActiveVenue();
  const date = formatDate(useVenueFormat().today, 'long');
  const query = useDashboard();
  const { overview, updates } = query.data ?? {};

  return (
    <Screen
      title={venue.name}
      subtitle={
        query.data ? (
          <>
            {t('status.datePrefix', { date })}
            <LiveStatus updatedAtMs={query.dataUpdatedAt} />
          </>
        ) : (
          date
        )
      }
      actions={<InboxButton />}
      banner={<NotificationsOffBanner />}
      onRefresh={refreshHome}
    >
      <QueryView query={query} skeleton={TILES_SKELETON}>
        {() => overview && <SectionsAboveClock overview={overview} />}
      </QueryView>
      {/* Outside QueryView: a punch does not wait for `query`, and a remount would close its sheet. */}
      <CompactClockCard />
      {query.isLoading && <ListSkeleton />}
      {overview && <SectionsBelowClock overview={overview} />}
      {updates && <UpdateSections updates={updates} />}
    </Screen>
  );
}
