import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { useRosterLookups } from '@/features/roster/useRosterLookups';
import { useProposedSwaps } from '@/features/roster/useShiftCover';
import { useVenueFormat } from '@/store/useVenueFormat';

function SwapRequestRow({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('dashboard');
  const { formatDay, formatTimeRange } = useVenueFormat();
  const { getMemberName } = useRosterLookups();

  return (
    <ListRow
      icon="swap-horizontal-outline"
      iconTone="warning"
      title={t('swaps.request', { name: getMemberName(shift.memberId) })}
      subtitle={`${formatDay(shift.date)}, ${formatTimeRange(shift.start, shift.end)}`}
      onPress={() => openShiftDetail(shift.id)}
    />
  );
}

/** The swaps that the member has neither accepted nor declined. */
export function SwapRequestsSection() {
  const { t } = useTranslation('dashboard');
  const { receivedSwaps } = useProposedSwaps();
  if (receivedSwaps.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('swaps.title')} />
      <RowGroup>
        {receivedSwaps.map(({ shift }) => (
          <SwapRequestRow key={shift.id} shift={shift} />
        ))}
      </RowGroup>
    </>
  );
}
