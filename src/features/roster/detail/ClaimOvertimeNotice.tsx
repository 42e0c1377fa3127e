import { useTranslation } from 'react-i18next';

import type { ApprovalRequestRead } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { getWeekRange } from '@/lib/dates';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { findOvertimeTotal, type ShiftTransfer } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import { useWeekShifts } from '../useRosterWeek';
import { findCover, useShiftCover } from '../useShiftCover';
import { useShift } from './useShift';

function OvertimeBanner(transfer: ShiftTransfer) {
  const { t } = useTranslation('roster');
  const { weekStartDay, overtimeThresholdHours } = useActiveVenue().venue;
  const { getMemberName } = useRosterLookups();
  const { data: weekShifts } = useWeekShifts(getWeekRange(transfer.shift.date, weekStartDay));
  const hours = weekShifts && findOvertimeTotal(transfer, weekShifts, overtimeThresholdHours);
  if (!hours) return null;
  const message = t('cover.overtime', {
    name: getMemberName(transfer.memberId),
    hours: formatPlannedHours(hours),
  });
  return <Banner isInline icon="hourglass-outline" message={message} />;
}

/** Warns of each member to whom the claim or swap `request` would add overtime. */
export function ClaimOvertimeNotice({ request }: { request: ApprovalRequestRead }) {
  const { data: shift } = useShift(request.subjectId);
  const swapShift = findCover(useShiftCover(), request.subjectId)?.swapShift;
  if (!shift || (request.kind === 'shift_swap' && !swapShift)) return null;
  return (
    <>
      <OvertimeBanner memberId={request.memberId} shift={shift} releasedShift={swapShift} />
      {swapShift && shift.memberId ? (
        <OvertimeBanner memberId={shift.memberId} shift={swapShift} releasedShift={shift} />
      ) : null}
    </>
  );
}
