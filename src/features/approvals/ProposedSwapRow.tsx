import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { formatShiftTime } from '@/features/roster/rosterFormat';
import { useRosterLookups } from '@/features/roster/useRosterLookups';
import { useVenueFormat } from '@/store/useVenueFormat';

import { REQUEST_KINDS } from './requestKinds';
import { ReviewBadge } from './ReviewBadge';

/** A swap of the member's `shift` that has no approval request until the colleague answers. */
export interface ProposedSwap {
  id: string;
  shift: ShiftRead;
  swapShift: ShiftRead;
}

export function ProposedSwapRow({ swap: { shift, swapShift } }: { swap: ProposedSwap }) {
  const { t } = useTranslation('approvals');
  const { timezone } = useVenueFormat();
  const { getMemberName } = useRosterLookups();
  return (
    <ListRow
      title={t('rowTitle', {
        kind: t('kinds.shift_swap'),
        name: getMemberName(swapShift.memberId),
      })}
      subtitle={t('proposedSwap', {
        time: formatShiftTime(shift, timezone),
        swapTime: formatShiftTime(swapShift, timezone),
      })}
      icon={REQUEST_KINDS.shift_swap.icon}
      iconTone="primary"
      onPress={() => openShiftDetail(shift.id)}
    >
      <ReviewBadge status="pending" />
    </ListRow>
  );
}
