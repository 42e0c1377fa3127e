import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistReading } from '@/api/generated';
import { listChecklistReadingsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CardList } from '@/components/CardList';
import { DateRangeChips } from '@/components/DateRangeChips';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { type RangeSelection, resolveRange } from '@/lib/dateRanges';
import { joinDetails } from '@/lib/joinDetails';
import { formatMeasure } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { describeRange } from '../descriptions';
import type { ChecklistItem } from '../itemRules';
import { TrendCard } from './TrendCard';
import { filterByUnit } from './trendRules';

const RANGE_PRESETS = ['last7Days', 'last30Days'] as const;

function ReadingRow({ reading }: { reading: ChecklistReading }) {
  const { formatDateTime } = useVenueFormat();
  return (
    <ListRow
      title={formatDateTime(reading.effectiveAt)}
      subtitle={joinDetails(reading.memberName, reading.note)}
      icon={reading.outOfRange ? 'warning-outline' : undefined}
      iconTone="danger"
      value={formatMeasure(reading.value, reading.unit)}
      onPress={() => router.navigate(`/runs/${reading.runId}`)}
    />
  );
}

interface ItemTrendProps {
  templateId: string;
  item: ChecklistItem;
  itemPicker: ReactNode;
}

export function ItemTrend({ templateId, item, itemPicker }: ItemTrendProps) {
  const { t } = useTranslation('checklists');
  const { today, weekStartDay } = useVenueFormat();
  const [rangeSelection, setRangeSelection] = useState<RangeSelection>('last30Days');
  const range = resolveRange(rangeSelection, today, weekStartDay);
  const query = useQuery(
    listChecklistReadingsOptions({
      path: { template_id: templateId, item_id: item.id },
      query: range,
    }),
  );
  const readings = query.data ?? [];
  const newestFirst = [...readings].reverse();
  const chartedReadings = filterByUnit(readings, item.unit);
  const omittedCount = readings.length - chartedReadings.length;

  return (
    <CardList
      sections={[
        {
          title: t('status.outOfRange'),
          items: newestFirst.filter(({ outOfRange }) => outOfRange),
        },
        {
          title: t(describeRange(item) ? 'trend.inRange' : 'trend.readings'),
          items: newestFirst.filter(({ outOfRange }) => !outOfRange),
        },
      ]}
      getKey={(reading) => reading.id}
      renderItem={(reading) => <ReadingRow reading={reading} />}
      header={
        <>
          {itemPicker}
          <DateRangeChips
            presets={RANGE_PRESETS}
            today={today}
            weekStartDay={weekStartDay}
            value={rangeSelection}
            onChange={setRangeSelection}
          />
          {chartedReadings.length > 0 && <TrendCard item={item} readings={chartedReadings} />}
          {omittedCount > 0 && (
            <Text variant="caption">{t('trend.otherUnit', { count: omittedCount })}</Text>
          )}
        </>
      }
      empty={
        <QueryView query={query} skeleton={<Skeleton height={320} />}>
          {() => (
            <EmptyView
              icon="pulse-outline"
              title={t('trend.emptyTitle')}
              message={t('trend.emptyMessage')}
            />
          )}
        </QueryView>
      }
      onRefresh={query.refetch}
    />
  );
}
