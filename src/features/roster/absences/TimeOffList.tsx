import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOffRead } from '@/api/generated';
import {
  cancelTimeOffMutation,
  listUpcomingTimeOffOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { combineQueries } from '@/api/queryState';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { CardList } from '@/components/CardList';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { QueryView } from '@/components/QueryView';
import { RequestSheet } from '@/features/approvals/RequestSheet';
import { ReviewFailureBanner } from '@/features/approvals/ReviewFailureBanner';
import { useDecidableRequests } from '@/features/approvals/useDecidableRequests';
import { useMembers } from '@/features/team/useMembers';
import { formatDateRange } from '@/lib/dateFormat';
import { useActiveVenue } from '@/store/activeVenue';

import { TimeOffRow } from './TimeOffRow';

export function TimeOffList() {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const query = useQuery(listUpcomingTimeOffOptions());
  const membersQuery = useMembers();
  const [periodToCancel, setPeriodToCancel] = useState<TimeOffRead | null>(null);
  const [reviewedPeriodId, setReviewedPeriodId] = useState<string | null>(null);
  const requests = useDecidableRequests();
  const findRequest = (periodId: string | null) =>
    requests.find(({ subjectId }) => subjectId === periodId);
  const reviewedRequest = findRequest(reviewedPeriodId);
  const cancelTimeOff = useApiMutation({
    ...cancelTimeOffMutation(),
    topics: ['roster', 'approvals'],
    successMessage: t('timeOff.cancel.done'),
    onSettled: () => setPeriodToCancel(null),
  });

  return (
    <>
      <QueryView query={combineQueries(query, membersQuery)}>
        {(periods) => (
          <CardList
            sections={[
              {
                title: t('timeOff.yours'),
                items: periods.filter(({ memberId }) => memberId === member.id),
              },
              {
                title: t('timeOff.team'),
                items: periods.filter(({ memberId }) => memberId !== member.id),
              },
            ]}
            getKey={(period) => period.id}
            renderItem={(period) => (
              <TimeOffRow
                period={period}
                onReview={findRequest(period.id) && (() => setReviewedPeriodId(period.id))}
                onCancel={() => setPeriodToCancel(period)}
              />
            )}
            empty={
              <EmptyView
                icon="sunny-outline"
                title={t('timeOff.emptyTitle')}
                message={t('timeOff.emptyMessage')}
              />
            }
            footer={
              periods.some(({ reviewStatus }) => reviewStatus === 'pending') && (
                <ReviewFailureBanner />
              )
            }
            onRefresh={() => invalidateTopics(['roster', 'approvals'])}
          />
        )}
      </QueryView>
      {reviewedRequest && (
        <RequestSheet
          request={reviewedRequest}
          hasTimesheetLink={false}
          onClose={() => setReviewedPeriodId(null)}
        />
      )}
      {periodToCancel && (
        <ConfirmDialog
          isVisible
          isDestructive
          title={t('timeOff.cancel.title')}
          message={formatDateRange(periodToCancel)}
          confirmLabel={t('timeOff.cancel.action')}
          cancelLabel={t('cancel.keep')}
          isLoading={cancelTimeOff.isPending}
          onConfirm={() => cancelTimeOff.mutate({ path: { time_off_id: periodToCancel.id } })}
          onCancel={() => setPeriodToCancel(null)}
        />
      )}
    </>
  );
}
