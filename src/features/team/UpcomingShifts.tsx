import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listShiftsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { addDays } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

export function UpcomingShifts({ memberId, dayCount }: { memberId: string; dayCount: number }) {
  const { t } = useTranslation('team');
  const { today, formatDay, formatTimeRange } = useVenueFormat();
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
              <ListRow
                key={shift.id}
                title={formatDay(shift.date)}
                subtitle={shift.roleLabel}
                value={formatTimeRange(shift.start, shift.end)}
                hasChevron
                onPress={() => router.push(`/shifts/${shift.id}`)}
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
