import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { type ShiftRead, updateShift } from '@/api/generated';
import { listShiftsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateTopics } from '@/api/topics';
import { useApiMutation } from '@/api/useApiMutation';
import { showErrorToast, showSuccessToast } from '@/components/toast';
import { useActiveVenue } from '@/store/activeVenue';

import { formatShiftTime } from '../rosterFormat';
import { findOverlappingShift, moveShift, type ShiftTarget } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import type { RosterWeek } from '../useRosterWeek';

interface Move {
  from: ShiftRead;
  to: ShiftRead;
}

/** Returns a function that shows a move at once and saves it. It returns false if nothing moves. */
export function useMoveShift({ range, shifts }: RosterWeek) {
  const { t } = useTranslation('roster');
  const { timezone } = useActiveVenue().venue;
  const { getMemberName } = useRosterLookups();
  const queryClient = useQueryClient();
  const { queryKey } = listShiftsOptions({ query: range });

  function replaceCachedShift(shift: ShiftRead) {
    // A reply to an earlier fetch would put the shift back.
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData(queryKey, (cachedShifts) =>
      cachedShifts?.map((cachedShift) => (cachedShift.id === shift.id ? shift : cachedShift)),
    );
  }

  const move = useApiMutation({
    topics: ['roster'],
    mutationFn: ({ to: { id, memberId, start, end } }: Move) =>
      updateShift({ path: { shift_id: id }, body: { memberId, start, end }, throwOnError: true }),
    onMutate: ({ to }) => replaceCachedShift(to),
    onError(_error, { from }) {
      replaceCachedShift(from);
      // The server may have saved a move whose reply was lost.
      void invalidateTopics(['roster']);
    },
  });

  function offerUndo({ from, to }: Move) {
    const isOpenShift = from.memberId === null && to.memberId === null;
    const message = t(
      to.status === 'draft' || isOpenShift ? 'move.moved' : 'move.movedAndNotified',
    );
    showSuccessToast(message, { onUndo: () => move.mutate({ from: to, to: from }) });
  }

  return function requestMove(shift: ShiftRead, target: ShiftTarget): boolean {
    if (shift.memberId === target.memberId && shift.date === target.date) return false;
    const change = { from: shift, to: moveShift(shift, target, timezone) };
    const overlappingShift = findOverlappingShift(change.to, shifts);
    if (overlappingShift) {
      const time = formatShiftTime(overlappingShift, timezone);
      showErrorToast(t('move.overlap', { name: getMemberName(target.memberId), time }));
      return false;
    }
    move.mutate(change, { onSuccess: () => offerUndo(change) });
    return true;
  };
}
