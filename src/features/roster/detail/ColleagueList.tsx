import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { getWeekRange } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { useVenueFormat } from '@/store/useVenueFormat';

import { hasOverlap } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import { useWeekShifts } from '../useRosterWeek';

/** Who else in the department works during `shift`. */
export function ColleagueList({ shift }: { shift: ShiftRead }) {
  const { t } = useTranslation('roster');
  const { weekStartDay, formatTimeRange } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const { data: weekShifts = [] } = useWeekShifts(getWeekRange(shift.date, weekStartDay));
  const color = getDepartment(shift.departmentId)?.color;
  const colleagueShifts = weekShifts.filter(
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
