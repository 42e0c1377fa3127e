import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistReading } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/joinDetails';
import { formatMeasure } from '@/lib/numbers';

import { describeRange } from '../descriptions';
import type { ChecklistItem } from '../itemRules';
import { TrendChart } from './TrendChart';
import { getAverage } from './trendRules';

export function TrendCard({
  item,
  readings,
}: {
  item: ChecklistItem;
  readings: ChecklistReading[];
}) {
  const { t } = useTranslation('checklists');
  const values = readings.map(({ value }) => value);
  const outOfRangeCount = readings.filter(({ outOfRange }) => outOfRange).length;
  const allowedRange = describeRange(item);
  const summary = t('trend.extremes', {
    lowest: formatMeasure(Math.min(...values), item.unit),
    highest: formatMeasure(Math.max(...values), item.unit),
  });

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="overline">{t('trend.average', { count: readings.length })}</Text>
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="figure">{formatMeasure(getAverage(values), item.unit)}</Text>
          {outOfRangeCount > 0 ? (
            <Badge
              tone="danger"
              icon="warning"
              label={t('trend.outOfRange', { count: outOfRangeCount })}
            />
          ) : (
            allowedRange && <Badge tone="success" label={t('trend.allInRange')} />
          )}
        </View>
        <Text variant="caption">{summary}</Text>
      </View>
      <TrendChart readings={readings} range={item} label={joinDetails(item.label, summary)} />
      {allowedRange && (
        <View className="flex-row items-center gap-2">
          <View className="h-3 w-5 rounded-sm bg-success-soft" />
          <Text variant="caption">{t('trend.allowed', { range: allowedRange })}</Text>
        </View>
      )}
    </Card>
  );
}
