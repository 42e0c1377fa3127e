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

const DAY_COUNT = 7;

export function UpcomingShifts({ memberId }: { memberId: string }) {
  const { t } = useTranslation('team');
  const { today, formatDay, formatTimeRange } = useVenueFormat();
  const query = useQuery({
    ...listShiftsOptions({ query: { startDate: today, endDate: addDays(today, DAY_COUNT - 1) } }),
    select: (shifts) =>
      shifts.filter((shift) => shift.memberId === memberId && shift.status === 'published'),
  });

  return (
    <>
      <SectionHeader title={t('member.shiftsSection', { count: DAY_COUNT })} variant="overline" />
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
