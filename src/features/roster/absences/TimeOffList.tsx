import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimeOffRead } from '@/api/generated';
import {
  cancelTimeOffMutation,
  listUpcomingTimeOffOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { useApiMutation } from '@/api/useApiMutation';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ReviewBadge } from '@/features/approvals/ReviewBadge';
import { MemberAvatar } from '@/features/team/MemberAvatar';
import { formatDateRange } from '@/lib/dateFormat';
import { getDaysBetween } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { useRosterLookups } from '../useRosterLookups';

function TimeOffRow({ period, onCancel }: { period: TimeOffRead; onCancel: () => void }) {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const { getMemberName } = useRosterLookups();
  const { memberId, reviewStatus, decisionNote } = period;
  const isManager = useHasRole('manager');
  const isOwn = memberId === member.id;
  const dates = formatDateRange(period);

  function renderAction() {
    if (reviewStatus === 'declined') return null;
    if (reviewStatus === 'pending' && isManager) {
      return (
        <Button
          size="small"
          variant="soft"
          label={t('timeOff.review')}
          onPress={() => router.push('/requests')}
        />
      );
    }
    return (
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('timeOff.cancel.label', { dates })}
        onPress={onCancel}
      />
    );
  }

  return (
    <ListRow
      icon="sunny-outline"
      leading={
        isOwn ? undefined : <MemberAvatar memberId={memberId} name={getMemberName(memberId)} />
      }
      title={isOwn ? dates : getMemberName(memberId)}
      subtitle={joinDetails(
        !isOwn && dates,
        t('timeOff.dayCount', { count: getDaysBetween(period.startDate, period.endDate) + 1 }),
        period.note,
        decisionNote && t('timeOff.decisionNote', { note: decisionNote }),
      )}
      actions={renderAction()}
    >
      <ReviewBadge status={reviewStatus} />
    </ListRow>
  );
}

export function TimeOffList() {
  const { t } = useTranslation('roster');
  const { member } = useActiveVenue();
  const query = useQuery(listUpcomingTimeOffOptions());
  const [periodToCancel, setPeriodToCancel] = useState<TimeOffRead | null>(null);
  const cancelTimeOff = useApiMutation({
    ...cancelTimeOffMutation(),
    topics: ['roster', 'approvals'],
    successMessage: t('timeOff.cancel.done'),
    onSettled: () => setPeriodToCancel(null),
  });

  return (
    <>
      <QueryView query={query}>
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
              <TimeOffRow period={period} onCancel={() => setPeriodToCancel(period)} />
            )}
            empty={
              <EmptyView
                icon="sunny-outline"
                title={t('timeOff.emptyTitle')}
                message={t('timeOff.emptyMessage')}
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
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
