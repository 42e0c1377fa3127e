import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberTimesheet } from '@/api/generated';
import { listPendingRequestsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Banner } from '@/components/Banner';
import { DateTile } from '@/components/DateTile';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { RequestRow } from '@/features/approvals/RequestRow';
import { useMembers } from '@/features/team/useMembers';
import { formatHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { HistoryRow } from './HistoryRow';
import { createSessionDraft, type SessionDraft } from './sessionForm';
import { WeekTiles } from './WeekTiles';
import { WorkSessionRow } from './WorkSessionRow';

interface MemberWeekProps {
  timesheet: MemberTimesheet;
  onEdit: (draft: SessionDraft) => void;
  onAdd: () => void;
}

function Section({ title, children }: { title: string; children: ReactElement[] }) {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>{children}</RowGroup>
    </>
  );
}

/** A removed member is absent from the member list, and has no profile to link to. */
function RateMissingNotice({ memberId }: { memberId: string }) {
  const { t } = useTranslation('timesheets');
  const { data: members } = useMembers({ includeInactive: true });
  const isRemoved = members?.every(({ id }) => id !== memberId);
  const action = { label: t('setRate'), onPress: () => router.navigate(`/team/${memberId}`) };
  return (
    <Banner isInline message={t('rateMissingNotice')} action={isRemoved ? undefined : action} />
  );
}

export function MemberWeek({ timesheet, onEdit, onAdd }: MemberWeekProps) {
  const { t } = useTranslation('timesheets');
  const { formatTimeRange, toLocalDate, timezone } = useVenueFormat();
  const { workSessions, missedShifts, punches, overtimeHours } = timesheet;
  const hasPendingRequest = timesheet.flags.includes('pending_request');
  const requestsQuery = useQuery({ ...listPendingRequestsOptions(), enabled: hasPendingRequest });
  const requests = (requestsQuery.data ?? []).filter(({ id }) =>
    punches.some(({ requestId, reviewStatus }) => requestId === id && reviewStatus === 'pending'),
  );
  const changes = punches
    .filter(({ source, reviewStatus }) => source === 'edit' || reviewStatus !== null)
    .filter(({ reviewStatus }) => reviewStatus !== 'pending')
    .sort((left, right) => Date.parse(right.at) - Date.parse(left.at));
  const caption =
    overtimeHours > 0 ? t('overtime', { hours: formatHours(overtimeHours) }) : undefined;

  return (
    <>
      {timesheet.status === 'approved' && (
        <Banner isInline tone="success" icon="lock-closed" message={t('approvedNotice')} />
      )}
      {timesheet.status === 'open' && timesheet.flags.includes('rate_missing') && (
        <RateMissingNotice memberId={timesheet.memberId} />
      )}
      {workSessions.length > 0 ? (
        <WeekTiles timesheets={[timesheet]} caption={caption} />
      ) : (
        <EmptyView
          icon="time-outline"
          title={t('emptyTitle')}
          message={t('memberEmptyMessage')}
          action={{ label: t('addMissingHours'), variant: 'soft', onPress: onAdd }}
        />
      )}
      {hasPendingRequest && (
        <LoadFailureBanner query={requestsQuery} message={t('requestsNotLoaded')} />
      )}
      <Section title={t('sections.requests')}>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} isInTimesheet />
        ))}
      </Section>
      <Section title={t('sections.sessions')}>
        {workSessions.map((session) => (
          <WorkSessionRow
            key={session.id}
            session={session}
            onPress={() => onEdit(createSessionDraft(timesheet, session, timezone))}
          />
        ))}
      </Section>
      {!timesheet.canCorrect && timesheet.status !== 'approved' && workSessions.length > 0 && (
        <Text variant="caption" className="px-1">
          {t('correctionHint')}
        </Text>
      )}
      <Section title={t('sections.missed')}>
        {missedShifts.map((shift) => (
          <ListRow
            key={shift.id}
            leading={<DateTile date={toLocalDate(shift.start)} />}
            title={formatTimeRange(shift.start, shift.end)}
            subtitle={shift.roleLabel}
            onPress={() => onEdit({ date: toLocalDate(shift.start), punches: [], shift })}
          />
        ))}
      </Section>
      <Section title={t('sections.history')}>
        {changes.map((punch) => (
          <HistoryRow key={punch.id} punch={punch} />
        ))}
      </Section>
    </>
  );
}
