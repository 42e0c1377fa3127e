import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetWeek } from '@/api/generated';
import { approveTimesheetsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { formatDateRange } from '@/lib/dateFormat';
import type { DateRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { sumTimesheets } from './totals';

interface ApproveButtonProps {
  label: string;
  week: DateRange;
  timesheets: readonly TimesheetWeek[];
}

export function ApproveButton({ label, week, timesheets }: ApproveButtonProps) {
  const { t } = useTranslation('timesheets');
  const { today, formatCurrency } = useVenueFormat();
  // A snapshot, so that a live update cannot change the totals that the manager confirms.
  const [reviewed, setReviewed] = useState<readonly TimesheetWeek[]>([]);
  const mutation = useApiMutation({
    ...approveTimesheetsMutation(),
    topics: ['timesheets'],
    successMessage: (approved) => t('approve.done', { count: approved.length }),
    onError: () => void invalidateTopics(['timesheets']),
    onSettled: () => setReviewed([]),
  });
  const { hours, cost, missingRateCount, missedShiftCount } = sumTimesheets(reviewed);
  const totals = joinDetails(formatHours(hours), cost !== null && formatCurrency(cost));
  const isWeekOver = week.endDate < today;

  function approveReviewed() {
    const reviewedTotals = reviewed.map(({ memberId, hours, cost }) => ({ memberId, hours, cost }));
    mutation.mutate({ body: { weekStart: week.startDate, timesheets: reviewedTotals } });
  }

  return (
    <>
      <Button
        label={label}
        variant={isWeekOver ? 'primary' : 'secondary'}
        onPress={() => setReviewed(timesheets)}
      />
      <ConfirmDialog
        isVisible={reviewed.length > 0}
        title={t('approve.title', { count: reviewed.length })}
        message={t('approve.message', { totals, dates: formatDateRange(week) })}
        confirmLabel={t('approve.confirm')}
        isLoading={mutation.isPending}
        onConfirm={approveReviewed}
        onCancel={() => setReviewed([])}
      >
        {!isWeekOver && <Banner isInline message={t('approve.weekNotOver')} />}
        {missedShiftCount > 0 && (
          <Banner isInline message={t('approve.missedShifts', { count: missedShiftCount })} />
        )}
        {missingRateCount > 0 && (
          <Banner isInline message={t('approve.rateMissing', { count: missingRateCount })} />
        )}
      </ConfirmDialog>
    </>
  );
}
