import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistHistoryTotals } from '@/api/generated';
import { StatTile } from '@/components/StatTile';
import { formatNumber, formatPercent } from '@/lib/numbers';

export function HistoryTotals({ totals }: { totals: ChecklistHistoryTotals }) {
  const { t } = useTranslation('checklists');
  const { runCount, doneCount, lateCount, notDoneCount, flaggedCount } = totals;
  // `runCount` also has flagged runs that are neither submitted nor due yet.
  const dueCount = doneCount + notDoneCount;
  if (runCount === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-3">
      {dueCount > 0 && (
        <StatTile
          label={t('history.onTime')}
          value={formatPercent(Math.floor((100 * (doneCount - lateCount)) / dueCount) / 100)}
          caption={t('history.ofRuns', { count: dueCount })}
        />
      )}
      <StatTile
        label={t('status.outOfRange')}
        value={formatNumber(flaggedCount)}
        caption={t('history.ofRuns', { count: runCount })}
      />
    </View>
  );
}
