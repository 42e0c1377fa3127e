import { useTranslation } from 'react-i18next';

import type { RosterRange, WeekCopyReport } from '@/api/generated';
import { copyWeekMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { showInfoToast, showSuccessToast } from '@/components/toast';
import { addDays, type LocalDate } from '@/lib/dates';

export interface CopyResult {
  report: WeekCopyReport;
  targetWeekStart: LocalDate;
}

/** Copies the week before `scope` into it. `onSkipped` receives a report that has skipped shifts. */
export function useCopyWeek(scope: RosterRange, onSkipped: (result: CopyResult) => void) {
  const { t } = useTranslation('roster');
  const mutation = useApiMutation({
    ...copyWeekMutation(),
    topics: ['roster'],
    onSuccess(report, { body: { targetWeekStart } }) {
      if (report.skipped.length > 0) onSkipped({ report, targetWeekStart });
      else if (report.createdCount === 0) showInfoToast(t('copy.nothing'));
      else showSuccessToast(t('copy.done', { count: report.createdCount }));
    },
  });
  const body = {
    sourceWeekStart: addDays(scope.startDate, -7),
    targetWeekStart: scope.startDate,
    departmentId: scope.departmentId,
  };
  return { copyPreviousWeek: () => mutation.mutate({ body }), isCopying: mutation.isPending };
}
