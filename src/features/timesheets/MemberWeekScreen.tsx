import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { MemberTimesheet } from '@/api/generated';
import { getMemberTimesheetOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { showInfoToast } from '@/components/toast';
import type { DateRange } from '@/lib/dates';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { ApproveButton } from './ApproveButton';
import { MemberWeek } from './MemberWeek';
import { PendingPunchesNotice } from './PendingPunchesNotice';
import { ReopenButton } from './ReopenButton';
import type { SessionDraft } from './sessionForm';
import { SessionSheet } from './SessionSheet';
import { useSelectedWeek } from './useSelectedWeek';
import { useSessionDraft } from './useSessionDraft';
import { WeekSwitcher } from './WeekSwitcher';
import { WeekSkeleton } from './WeekTiles';

interface MemberWeekScreenProps {
  memberId: string;
  /** Defaults to the member's name. */
  title?: string;
}

function ApprovalFooter({ timesheet, week }: { timesheet: MemberTimesheet; week: DateRange }) {
  const { t } = useTranslation('timesheets');
  if (timesheet.status === 'approved') {
    return <ReopenButton memberId={timesheet.memberId} weekStart={timesheet.weekStart} />;
  }
  if (timesheet.isReadyToApprove) {
    return <ApproveButton label={t('approve.one')} week={week} timesheets={[timesheet]} />;
  }
  const isOnShift = timesheet.flags.includes('on_shift');
  const reason = t(isOnShift ? 'approve.stillOnShift' : 'approve.blocked');
  return <Button label={t('approve.one')} variant="muted" onPress={() => showInfoToast(reason)} />;
}

export function MemberWeekScreen({ memberId, title }: MemberWeekScreenProps) {
  const { t } = useTranslation('timesheets');
  const { today } = useVenueFormat();
  const isManager = useHasRole('manager');
  const isOwnTimesheet = useActiveVenue().member.id === memberId;
  const { week, selectDate } = useSelectedWeek();
  const query = useQuery(
    getMemberTimesheetOptions({
      path: { member_id: memberId },
      query: { weekStart: week.startDate },
    }),
  );
  const { draft, setDraft } = useSessionDraft(query);
  const timesheet = query.data;
  const canDecide =
    isManager && (timesheet?.workSessions.length || timesheet?.status === 'approved');

  function openEditor(newDraft: SessionDraft) {
    // A member can still ask about an approved week; the manager reopens it to agree.
    if (timesheet?.canCorrect && timesheet.status === 'approved') showInfoToast(t('reopenFirst'));
    else setDraft(newDraft);
  }

  const addHours = () =>
    openEditor({ date: week.endDate < today ? week.startDate : today, punches: [] });

  return (
    <Screen
      title={title ?? timesheet?.displayName ?? t('memberTitle')}
      actions={timesheet && <IconButton icon="add" label={t('addHours')} onPress={addHours} />}
      accessory={<WeekSwitcher week={week} onChange={selectDate} />}
      footer={timesheet && canDecide ? <ApprovalFooter timesheet={timesheet} week={week} /> : null}
      onRefresh={query.refetch}
    >
      {isOwnTimesheet && <PendingPunchesNotice week={week} />}
      <QueryView query={query} skeleton={<WeekSkeleton />}>
        {(data) => <MemberWeek timesheet={data} onEdit={openEditor} onAdd={addHours} />}
      </QueryView>
      {timesheet && draft && (
        <SessionSheet timesheet={timesheet} draft={draft} onClose={() => setDraft(null)} />
      )}
    </Screen>
  );
}
