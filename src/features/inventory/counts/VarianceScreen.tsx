import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CountLineRead, CountRead } from '@/api/generated';
import { getStockCountOptions } from '@/api/generated/@tanstack/react-query.gen';
import { CardList } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { StatTile } from '@/components/StatTile';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { formatStockChange, formatUnbrokenStock } from '../units';

function VarianceRow({ line }: { line: CountLineRead }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const counted = formatUnbrokenStock(line.counted, line.unit);
  const expected = formatUnbrokenStock(line.expected, line.unit);
  const rowProps = {
    title: line.itemName,
    onPress: () => router.navigate(`/items/${line.itemId}`),
  };
  if (line.variance === 0) return <ListRow {...rowProps} value={counted} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={t('variance.line', { counted, expected })}
      value={formatStockChange(line.variance, line.unit)}
      valueCaption={formatCurrency(line.varianceCost)}
    />
  );
}

function VarianceList({ count, onRefresh }: { count: CountRead; onRefresh: () => unknown }) {
  const { t } = useTranslation('inventory');
  const { formatCurrency } = useVenueFormat();
  const lines = [...count.lines].sort(
    (left, right) => Math.abs(right.varianceCost) - Math.abs(left.varianceCost),
  );
  const direction = count.varianceCost < 0 ? 'less' : 'more';

  return (
    <CardList
      header={
        <View className="flex-row">
          <StatTile
            label={t('variance.total', { count: lines.length })}
            value={formatCurrency(count.varianceCost)}
            caption={t(`variance.${count.varianceCost === 0 ? 'none' : direction}`)}
            captionColor={count.varianceCost < 0 ? 'danger' : undefined}
          />
        </View>
      }
      sections={[
        { title: t('variance.short'), items: lines.filter(({ variance }) => variance < 0) },
        { title: t('variance.over'), items: lines.filter(({ variance }) => variance > 0) },
        { title: t('variance.matching'), items: lines.filter(({ variance }) => variance === 0) },
      ]}
      getKey={(line) => line.itemId}
      renderItem={(line) => <VarianceRow line={line} />}
      onRefresh={onRefresh}
    />
  );
}

export function VarianceScreen() {
  const { t } = useTranslation('inventory');
  const { formatDateTime } = useVenueFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(getStockCountOptions({ path: { count_id: id } }));
  const { data } = query;

  return (
    <Screen
      title={data?.area ? t('variance.title', { area: data.area }) : t('count.title')}
      subtitle={data && joinDetails(formatDateTime(data.completedAt), data.memberName)}
      isScrollable={false}
    >
      <QueryView query={query}>
        {(count) => <VarianceList count={count} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
