import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { addDays, getWeekRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { hasOverlap } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import { useWeekShifts } from '../useRosterWeek';

/** Returns the shifts of the one or two weeks in which a shift that overlaps `shift` can start. */
function useNearbyShifts(shift: ShiftRead): ShiftRead[] {
  const { weekStartDay, toLocalDate } = useVenueFormat();
  const firstWeek = getWeekRange(addDays(shift.date, -1), weekStartDay);
  const lastWeek = getWeekRange(toLocalDate(shift.end), weekStartDay);
  const { data: firstWeekShifts = [] } = useWeekShifts(firstWeek);
  const { data: lastWeekShifts = [] } = useWeekShifts(lastWeek);
  if (firstWeek.startDate === lastWeek.startDate) return firstWeekShifts;
  return [...firstWeekShifts, ...lastWeekShifts];
}

/** Who else in the department works during `shift`. */
export function ColleagueList({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('roster');
  const { formatTimeRange } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const nearbyShifts = useNearbyShifts(shift);
  const color = getDepartment(shift.departmentId)?.color;
  const colleagueShifts = nearbyShifts.filter(
    (other) =>
      other.id !== shift.id &&
      other.memberId !== null &&
      other.departmentId === shift.departmentId &&
      hasOverlap(other, shift),
  );

  if (colleagueShifts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('detail.colleagues')} variant="overline" />
      <RowGroup>
        {colleagueShifts.map(({ id, memberId, roleLabel, start, end }) => (
          <ListRow
            key={id}
            leading={<Avatar name={getMemberName(memberId)} color={color} />}
            title={getMemberName(memberId)}
            subtitle={joinDetails(formatTimeRange(start, end), roleLabel)}
          />
        ))}
      </RowGroup>
    </>
  );
}
