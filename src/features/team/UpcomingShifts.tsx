import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { listShiftsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { openShiftDetail } from '@/features/roster/openShiftDetail';
import { findCover, getCoverStatus, useShiftCover } from '@/features/roster/useShiftCover';
import { ShiftBadge } from '@/features/roster/views/ShiftBadge';
import { addDays } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

function UpcomingShiftRow({ shift, cover }: { shift: ShiftRead; cover: ShiftCover | undefined }) {
  const { formatDay, formatTimeRange } = useVenueFormat();
  return (
    <ListRow
      title={formatDay(shift.date)}
      subtitle={joinDetails(formatTimeRange(shift.start, shift.end), shift.roleLabel)}
      onPress={() => openShiftDetail(shift.id)}
    >
      {getCoverStatus(cover) && <ShiftBadge shift={shift} cover={cover} />}
    </ListRow>
  );
}

export function UpcomingShifts({ memberId, dayCount }: { memberId: string; dayCount: number }) {
  const { t } = useTranslation('team');
  const { today } = useVenueFormat();
  const coverEntries = useShiftCover();
  const query = useQuery({
    ...listShiftsOptions({ query: { startDate: today, endDate: addDays(today, dayCount - 1) } }),
    select: (shifts) =>
      shifts.filter((shift) => shift.memberId === memberId && shift.status === 'published'),
  });

  return (
    <>
      <SectionHeader title={t('member.shiftsSection', { count: dayCount })} variant="overline" />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(shifts) => (
          <RowGroup>
            {shifts.map((shift) => (
              <UpcomingShiftRow
                key={shift.id}
                shift={shift}
                cover={findCover(coverEntries, shift.id)}
              />
            ))}
            {shifts.length === 0 && (
              <ListRow icon="calendar-outline" iconTone="neutral" title={t('member.noShifts')} />
            )}
          </RowGroup>
        )}
      </QueryView>
    </>
  );
}
