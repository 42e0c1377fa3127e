import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistHistoryTotals } from '@/api/generated';
import { StatTile } from '@/components/StatTile';
import { formatNumber, formatPercent } from '@/lib/numbers';

export function HistoryTotals({ totals }: { totals: ChecklistHistoryTotals }) {
  const { t } = useTranslation('checklists');
  const { runCount, doneCount, lateCount, notDoneCount, flaggedCount } = totals;
  if (runCount === 0) return null;

  return (
    <View className="flex-row gap-3">
      <StatTile
        label={t('history.onTime')}
        value={formatPercent((doneCount - lateCount) / runCount)}
        caption={t('history.exceptions', { lateCount, notDoneCount })}
      />
      <StatTile
        label={t('status.outOfRange')}
        value={formatNumber(flaggedCount)}
        caption={t('history.ofRuns', { count: runCount })}
      />
    </View>
  );
}
