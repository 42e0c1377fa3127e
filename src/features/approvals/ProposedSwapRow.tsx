import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { formatShiftTime } from '@/features/roster/rosterFormat';
import { useRosterLookups } from '@/features/roster/useRosterLookups';
import type { ProposedSwap } from '@/features/roster/useShiftCover';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { REQUEST_KINDS } from './requestKinds';
import { ReviewBadge } from './ReviewBadge';

export function ProposedSwapRow({ swap: { shift, swapShift } }: { swap: ProposedSwap }) {
  const { t } = useTranslation('approvals');
  const { timezone } = useVenueFormat();
  const { getMemberName } = useRosterLookups();
  const { member } = useActiveVenue();
  const isSent = shift.memberId === member.id;
  const [ownShift, colleagueShift] = isSent ? [shift, swapShift] : [swapShift, shift];
  return (
    <ListRow
      title={t('rowTitle', {
        kind: t('kinds.shift_swap'),
        name: getMemberName(colleagueShift.memberId),
      })}
      subtitle={t('proposedSwap', {
        time: formatShiftTime(ownShift, timezone),
        swapTime: formatShiftTime(colleagueShift, timezone),
      })}
      icon={REQUEST_KINDS.shift_swap.icon}
      iconTone="primary"
      onPress={() => openShiftDetail(shift.id)}
    >
      {isSent && <ReviewBadge status="pending" />}
    </ListRow>
  );
}
