import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { offerShiftMutation } from '@/api/generated/@tanstack/react-query.gen';
import { combineQueries } from '@/api/queryState';
import { useApiMutation } from '@/api/useApiMutation';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { CheckRow } from '@/components/CheckRow';
import { DropdownField } from '@/components/DropdownField';
import { EmptyView } from '@/components/EmptyView';
import { FormError } from '@/components/FormFields';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { useMembers } from '@/features/team/useMembers';
import { formatDate, formatDateRange, formatTimeRange } from '@/lib/dateFormat';
import { getWeekRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useNow } from '@/lib/useNow';
import { useActiveVenue } from '@/store/activeVenue';

import { formatShiftTime } from '../rosterFormat';
import { addWeeks, useWeekShifts } from '../useRosterWeek';
import { findCover, useShiftCover } from '../useShiftCover';
import { listSwapCandidates } from './swapCandidates';

export function SwapSheet({ shift, onClose }: { shift: ShiftRead; onClose: () => void }) {
  const { t } = useTranslation('roster');
  const { timezone, weekStartDay } = useActiveVenue().venue;
  const range = getWeekRange(shift.date, weekStartDay);
  const weekQuery = useWeekShifts(range);
  const nextRange = addWeeks(range, 1);
  const nextWeekQuery = useWeekShifts(nextRange);
  const membersQuery = useMembers();
  const members = membersQuery.data ?? [];
  const coverEntries = useShiftCover();
  const [chosenColleagueId, setChosenColleagueId] = useState<string>();
  const [swapShiftId, setSwapShiftId] = useState<string>();

  const shifts = [...(weekQuery.data ?? []), ...(nextWeekQuery.data ?? [])];
  // The server refuses a shift that is part of another offer or swap, but accepts a retry.
  const otherEntries = coverEntries.filter((entry) => entry.shift.id !== shift.id);
  const candidates = listSwapCandidates(shift, shifts, members, useNow()).filter(
    ({ id }) => !findCover(otherEntries, id),
  );
  const colleagues = members.filter(({ id }) => candidates.some(({ memberId }) => memberId === id));
  const colleagueId = chosenColleagueId ?? colleagues[0]?.id;
  const colleagueShifts = candidates.filter(({ memberId }) => memberId === colleagueId);

  const proposeSwap = useApiMutation({
    ...offerShiftMutation(),
    topics: ['roster'],
    handledErrorCodes: 'all',
    successMessage: t('swap.sent'),
    onSuccess: onClose,
  });

  function selectShift(shiftId: string) {
    // The default `colleagueId` can change when `nextWeekQuery` loads.
    setChosenColleagueId(colleagueId);
    setSwapShiftId(shiftId);
  }

  const footer = (
    <>
      <FormError message={proposeSwap.error?.message} />
      <Button
        label={t('swap.send')}
        isDisabled={!colleagueShifts.some(({ id }) => id === swapShiftId)}
        isLoading={proposeSwap.isPending}
        onPress={() => proposeSwap.mutate({ path: { shift_id: shift.id }, body: { swapShiftId } })}
      />
    </>
  );
  const choices = (
    <>
      <DropdownField
        label={t('swap.colleague')}
        options={colleagues.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        value={colleagueId}
        onChange={setChosenColleagueId}
      />
      <RowGroup>
        {colleagueShifts.map((candidate) => (
          <CheckRow
            key={candidate.id}
            role="radio"
            title={formatDate(candidate.date)}
            subtitle={joinDetails(
              formatTimeRange(candidate.start, candidate.end, timezone),
              candidate.roleLabel,
            )}
            isChecked={candidate.id === swapShiftId}
            onPress={() => selectShift(candidate.id)}
          />
        ))}
      </RowGroup>
      <LoadFailureBanner
        query={nextWeekQuery}
        message={t('swap.notLoaded', { dates: formatDateRange(nextRange) })}
      />
    </>
  );
  const emptyView = (
    <QueryView query={nextWeekQuery}>
      {() => (
        <EmptyView
          icon="swap-horizontal"
          title={t('swap.emptyTitle')}
          message={t('swap.emptyMessage')}
        />
      )}
    </QueryView>
  );

  return (
    <BottomSheet
      title={t('swap.title')}
      subtitle={t('swap.subtitle', { time: formatShiftTime(shift, timezone) })}
      isSaving={proposeSwap.isPending}
      footer={candidates.length > 0 && footer}
      onClose={onClose}
    >
      <QueryView query={combineQueries(weekQuery, membersQuery)}>
        {() => (candidates.length > 0 ? choices : emptyView)}
      </QueryView>
    </BottomSheet>
  );
}
