import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistProgress, OpenSession, Overview, StockSummary } from '@/api/generated';
import { ProgressBar } from '@/components/ProgressBar';
import { StatTile } from '@/components/StatTile';
import { formatNumber, formatPercent } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

function OnShiftTile({ sessions }: { sessions: OpenSession[] }) {
  const { t } = useTranslation('dashboard');
  const breakCount = sessions.filter(({ state }) => state === 'on_break').length;

  return (
    <StatTile
      label={t('tiles.onShift')}
      value={formatNumber(sessions.length)}
      caption={
        sessions.length > 0 ? t('tiles.onBreak', { count: breakCount }) : t('tiles.nobodyIn')
      }
      onPress={() => router.navigate('/roster?view=day')}
    />
  );
}

function ChecklistsTile({ progress }: { progress: ChecklistProgress }) {
  const { t } = useTranslation('dashboard');
  const { completionPercent, doneCount, runCount } = progress;

  return (
    <StatTile
      label={t('tiles.checklists')}
      value={completionPercent === null ? '–' : formatPercent(completionPercent / 100)}
      caption={completionPercent === null ? t('tiles.noChecklists') : undefined}
      onPress={() => router.navigate('/checklists')}
    >
      {completionPercent !== null && (
        <View className="pt-1.5">
          <ProgressBar
            progress={completionPercent / 100}
            tone={doneCount === runCount ? 'success' : 'primary'}
            label={t('doneOfTotal', { doneCount, totalCount: runCount })}
          />
        </View>
      )}
    </StatTile>
  );
}

function LowStockTile({ stock: { lowStockCount, lowStockNames } }: { stock: StockSummary }) {
  const { t } = useTranslation('dashboard');
  const names = lowStockNames.join(', ');
  const otherCount = lowStockCount - lowStockNames.length;

  return (
    <StatTile
      label={t('tiles.belowPar')}
      value={formatNumber(lowStockCount)}
      caption={
        otherCount > 0
          ? t('tiles.namesAndMore', { names, count: otherCount })
          : names || t('tiles.stockIsFine')
      }
      captionColor={lowStockCount > 0 ? 'warning' : undefined}
      onPress={() => router.navigate(lowStockCount > 0 ? '/stock?filter=low' : '/stock')}
    />
  );
}

function WasteTile({ stock }: { stock: StockSummary }) {
  const { t } = useTranslation('dashboard');
  const { formatCurrency } = useVenueFormat();

  return (
    <StatTile
      label={t('tiles.wasteToday')}
      value={formatCurrency(stock.wasteCostToday)}
      caption={t('tiles.wasteThisWeek', { cost: formatCurrency(stock.wasteCostThisWeek) })}
      onPress={() => router.navigate('/waste/report?range=thisWeek')}
    />
  );
}

export function MetricTiles({ overview }: { overview: Overview }) {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <OnShiftTile sessions={overview.onShift} />
        <ChecklistsTile progress={overview.checklists} />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <LowStockTile stock={overview.stock} />
        <WasteTile stock={overview.stock} />
      </View>
    </>
  );
}
