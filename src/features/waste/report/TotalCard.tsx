import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WasteReport } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatPercent } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { WasteChart } from './WasteChart';

const MIN_SHOWN_CHANGE = 0.005;

function ChangeBadge({ ratio }: { ratio: number }) {
  const { t } = useTranslation('waste');
  const percent = formatPercent(Math.abs(ratio));
  if (Math.abs(ratio) < MIN_SHOWN_CHANGE) return <Badge label={t('report.noChange')} />;
  return ratio < 0 ? (
    <Badge tone="success" icon="arrow-down" label={t('report.down', { percent })} />
  ) : (
    <Badge tone="danger" icon="arrow-up" label={t('report.up', { percent })} />
  );
}

export function TotalCard({ report }: { report: WasteReport }) {
  const { t } = useTranslation('waste');
  const { today, formatCurrency } = useVenueFormat();
  const { totalCost, previousTotalCost, byDay } = report;
  // Days still to come, or today alone, would make any change look like a fall.
  const isComparable =
    previousTotalCost > 0 &&
    byDay.some(({ date }) => date < today) &&
    byDay.every(({ date }) => date <= today);

  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="overline">{t('report.total')}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="figure" isTabular>
            {formatCurrency(totalCost)}
          </Text>
          {isComparable && <ChangeBadge ratio={totalCost / previousTotalCost - 1} />}
        </View>
        <Text variant="caption">
          {t('report.previous', { count: byDay.length, cost: formatCurrency(previousTotalCost) })}
        </Text>
      </View>
      {totalCost > 0 && byDay.length > 1 && <WasteChart days={byDay} />}
    </Card>
  );
}
