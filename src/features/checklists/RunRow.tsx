import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ChecklistRunSummary } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { PendingSyncBadge } from '@/components/PendingSyncBadge';
import type { LocalDate } from '@/lib/dates';

import { getChecklistIcon, getRunTitle } from './descriptions';
import type { Run } from './runRules';
import { useRunStatus } from './useRunStatus';

const OUTCOME_STYLES = {
  done: { icon: 'checkmark', tone: 'success' },
  late: { icon: 'checkmark', tone: 'warning' },
  overdue: { icon: 'alarm-outline', tone: 'danger' },
  missed: { icon: 'close', tone: 'danger' },
} as const;

interface RunRowProps {
  run: ChecklistRunSummary & Partial<Run>;
  /** The date that the surrounding list already names. Defaults to today. */
  contextDate?: LocalDate;
}

/** A run in a list. A tap opens it. */
export function RunRow({ run, contextDate }: RunRowProps) {
  const { t } = useTranslation('checklists');
  const { status, statusLine } = useRunStatus(run, contextDate);
  const doneOutcome = run.isCompletedLate ? 'late' : 'done';
  const overdueOutcome = run.isMissed ? 'missed' : 'overdue';
  const outcome = status === 'done' ? doneOutcome : status === 'overdue' && overdueOutcome;
  const style = outcome ? OUTCOME_STYLES[outcome] : undefined;

  return (
    <ListRow
      title={getRunTitle(run)}
      subtitle={statusLine}
      icon={style?.icon ?? getChecklistIcon(run.items)}
      iconTone={style?.tone}
      trailing={outcome && <Badge label={t(`status.${outcome}`)} tone={style?.tone} />}
      onPress={() => router.navigate(`/runs/${run.id}`)}
    >
      {(run.hasOutOfRangeAnswer || run.isPendingSync) && (
        <>
          {run.hasOutOfRangeAnswer && (
            <Badge label={t('status.outOfRange')} tone="danger" icon="warning" />
          )}
          {run.isPendingSync && <PendingSyncBadge />}
        </>
      )}
    </ListRow>
  );
}
