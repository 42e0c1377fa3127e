import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportWasteEntries } from '@/api/generated';
import { getWasteReportOptions } from '@/api/generated/@tanstack/react-query.gen';
import { getCsvFormat, useShareExport } from '@/api/useShareExport';
import { DateRangeChips } from '@/components/DateRangeChips';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ListSkeleton, Skeleton } from '@/components/Skeleton';
import { formatDateRange } from '@/lib/dateFormat';
import { type RangePresetName, type RangeSelection, resolveRange } from '@/lib/dateRanges';
import { useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { Breakdowns } from './Breakdowns';
import { TotalCard } from './TotalCard';

const RANGE_PRESETS: RangePresetName[] = [
  'today',
  'last7Days',
  'thisWeek',
  'lastWeek',
  'last30Days',
];

const SKELETON = (
  <>
    <Skeleton height={270} />
    <ListSkeleton />
  </>
);

function Report() {
  const { t } = useTranslation('waste');
  const { today, weekStartDay } = useVenueFormat();
  const params = useLocalSearchParams<{ range?: string }>();
  const initialPreset = RANGE_PRESETS.find((preset) => preset === params.range) ?? 'last7Days';
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>(initialPreset);
  const range = resolveRange(rangeSelection, today, weekStartDay);
  const query = useQuery(getWasteReportOptions({ query: range }));
  const shareExport = useShareExport();

  function shareEntries() {
    const exportQuery = { ...range, csvFormat: getCsvFormat() };
    shareExport.mutate((options) => exportWasteEntries({ ...options, query: exportQuery }));
  }

  return (
    <Screen
      title={t('report.title')}
      subtitle={formatDateRange(range)}
      onRefresh={query.refetch}
      actions={
        <IconButton
          icon="share-outline"
          label={t('report.export')}
          isDisabled={shareExport.isPending || query.data?.byItem.length === 0}
          onPress={shareEntries}
        />
      }
    >
      <DateRangeChips
        presets={RANGE_PRESETS}
        today={today}
        weekStartDay={weekStartDay}
        value={rangeSelection}
        onChange={setRangeSelection}
      />
      <QueryView query={query} skeleton={SKELETON}>
        {(report) =>
          report.byItem.length > 0 ? (
            <>
              <TotalCard report={report} />
              <Breakdowns report={report} range={range} />
            </>
          ) : (
            <EmptyView
              icon="leaf-outline"
              tone="success"
              title={t('report.emptyTitle')}
              message={t('report.emptyMessage')}
              action={{ label: t('form.title'), onPress: () => router.navigate('/waste/new') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function WasteReportScreen() {
  const { t } = useTranslation('waste');
  return (
    <PermissionGate title={t('report.title')} isAllowed={useHasRole('supervisor')}>
      <Report />
    </PermissionGate>
  );
}
