import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ShiftRead } from '@/api/generated';
import { invalidateTopics } from '@/api/topics';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { Screen } from '@/components/Screen';
import { RequestSheet } from '@/features/approvals/RequestSheet';
import { ReviewFailureBanner } from '@/features/approvals/ReviewFailureBanner';
import { useDecidableRequests } from '@/features/approvals/useDecidableRequests';
import { useMembers } from '@/features/team/useMembers';
import { getWeekRange, type LocalDate } from '@/lib/dates';
import { useActiveVenue } from '@/store/activeVenue';

import { AbsenceNotice } from '../editing/AbsenceNotice';
import { EditShiftSheet } from '../editing/EditShiftSheet';
import { useRosterLookups } from '../useRosterLookups';
import { useRosterWeek } from '../useRosterWeek';
import { findCover, useShiftCoverQuery } from '../useShiftCover';
import { CancelShiftDialog } from './CancelShiftDialog';
import { ColleagueList } from './ColleagueList';
import { ShiftSummaryCard } from './ShiftSummaryCard';
import { SwapSheet } from './SwapSheet';
import { SwapSummary } from './SwapSummary';
import { useCoverActions } from './useCoverActions';

function ButtonRow({ buttons }: { buttons: ButtonProps[] }) {
  if (buttons.length === 0) return null;
  return (
    <View className="flex-row gap-2">
      {buttons.map((button) => (
        <Button key={button.label} className="flex-1" {...button} />
      ))}
    </View>
  );
}

function AbsencesFailureBanner({ date }: { date: LocalDate }) {
  const { t } = useTranslation('roster');
  const { weekStartDay } = useActiveVenue().venue;
  const { absencesQuery } = useRosterWeek(getWeekRange(date, weekStartDay));
  return <LoadFailureBanner query={absencesQuery} message={t('absencesNotLoaded')} />;
}

export function ShiftDetail({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('roster');
  const { canEditDepartment } = useRosterLookups();
  const [sheet, setSheet] = useState<'edit' | 'cancel' | 'swap' | 'review' | null>(null);
  const closeSheet = () => setSheet(null);
  const membersQuery = useMembers();
  const coverQuery = useShiftCoverQuery();
  const cover = findCover(coverQuery.data ?? [], shift.id);
  const { message, buttons: coverButtons } = useCoverActions(shift, cover, () => setSheet('swap'));
  const claimedShiftId = (cover?.shift ?? shift).id;
  const request = useDecidableRequests().find(({ subjectId }) => subjectId === claimedShiftId);

  // The claim can be withdrawn or decided elsewhere, and the next one must not open by itself.
  if (sheet === 'review' && !request) closeSheet();
  const canEdit = shift.status !== 'cancelled' && canEditDepartment(shift.departmentId);
  const editorButtons: ButtonProps[] = [
    {
      label: t(shift.status === 'draft' ? 'cancel.draft.action' : 'cancel.published.action'),
      variant: 'danger',
      onPress: () => setSheet('cancel'),
    },
    {
      label: t('detail.edit'),
      variant: request ? 'secondary' : 'primary',
      onPress: () => setSheet('edit'),
    },
  ];
  const editorFooter = (
    <>
      {request && <Button label={t('cover.review')} onPress={() => setSheet('review')} />}
      <ButtonRow buttons={coverButtons.map((button) => ({ ...button, variant: 'secondary' }))} />
      <ButtonRow buttons={editorButtons} />
    </>
  );

  return (
    <Screen
      title={t('detail.title')}
      onRefresh={() => invalidateTopics(['roster', 'approvals'])}
      footer={
        canEdit ? editorFooter : coverButtons.length > 0 && <ButtonRow buttons={coverButtons} />
      }
    >
      {shift.status === 'published' && (
        <LoadFailureBanner query={coverQuery} message={t('cover.notLoaded')} />
      )}
      {shift.memberId ? (
        <LoadFailureBanner query={membersQuery} message={t('namesNotLoaded')} />
      ) : null}
      {canEdit && cover?.claimantId ? <ReviewFailureBanner /> : null}
      {message ? <Banner isInline tone="primary" message={message} /> : null}
      {canEdit && shift.memberId ? (
        <>
          <AbsencesFailureBanner date={shift.date} />
          <AbsenceNotice memberId={shift.memberId} date={shift.date} interval={shift} />
        </>
      ) : null}
      <ShiftSummaryCard shift={shift} />
      {cover?.swapShift && (
        <SwapSummary
          shift={shift}
          otherShift={cover.shift.id === shift.id ? cover.swapShift : cover.shift}
        />
      )}
      {shift.status !== 'cancelled' && <ColleagueList shift={shift} />}
      {sheet === 'edit' && <EditShiftSheet shift={shift} onClose={closeSheet} />}
      {sheet === 'cancel' && <CancelShiftDialog shift={shift} onClose={closeSheet} />}
      {sheet === 'swap' && <SwapSheet shift={shift} onClose={closeSheet} />}
      {sheet === 'review' && request && (
        <RequestSheet request={request} hasTimesheetLink={false} onClose={closeSheet} />
      )}
    </Screen>
  );
}
