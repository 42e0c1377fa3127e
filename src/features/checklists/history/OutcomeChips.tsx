import { useTranslation } from 'react-i18next';

import type { ChecklistHistoryTotals, ChecklistOutcome } from '@/api/generated';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { joinDetails } from '@/lib/joinDetails';
import { formatNumber } from '@/lib/numbers';

const OUTCOMES = [
  { outcome: 'flagged', countKey: 'flaggedCount' },
  { outcome: 'not_done', countKey: 'notDoneCount' },
  { outcome: 'late', countKey: 'lateCount' },
  { outcome: 'done', countKey: 'doneCount' },
] as const;

interface OutcomeChipsProps {
  totals: ChecklistHistoryTotals | undefined;
  /** Undefined selects every outcome. */
  value: ChecklistOutcome | undefined;
  onChange: (outcome: ChecklistOutcome | undefined) => void;
}

export function OutcomeChips({ totals, value, onChange }: OutcomeChipsProps) {
  const { t } = useTranslation('checklists');
  return (
    <ChipRow>
      <Chip label={t('all')} isSelected={!value} onPress={() => onChange(undefined)} />
      {OUTCOMES.map(({ outcome, countKey }) => {
        const count = totals?.[countKey] ?? 0;
        return (
          <Chip
            key={outcome}
            label={joinDetails(t(`history.outcomes.${outcome}`), count > 0 && formatNumber(count))}
            isSelected={outcome === value}
            onPress={() => onChange(outcome)}
          />
        );
      })}
    </ChipRow>
  );
}
