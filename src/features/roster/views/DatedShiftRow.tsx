import type { ShiftCover, ShiftRead } from '@/api/generated';
import { DateTile } from '@/components/DateTile';
import { ListRow } from '@/components/ListRow';
import { formatDate } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';
import { useDepartmentShades } from '@/theme/departmentColors';
import { useColorTokens } from '@/theme/useColorTokens';

import { openShiftDetail } from '../openShiftDetail';
import { useRosterLookups } from '../useRosterLookups';
import { getCoverStatus } from '../useShiftCover';
import { ShiftBadge } from './ShiftBadge';

/** Today is filled, a past day is muted, and a later day has its department's colour. */
function ShiftDateTile({ date, color }: { date: string; color: string | undefined }) {
  const { today } = useVenueFormat();
  const colors = useColorTokens();
  const departmentShades = useDepartmentShades(color);
  const todayShades = { soft: colors.primary, strong: colors.onPrimary };
  const otherDayShades = date < today ? undefined : departmentShades;
  return <DateTile date={date} shades={date === today ? todayShades : otherDayShades} />;
}

export function DatedShiftRow({ shift, cover }: { shift: ShiftRead; cover?: ShiftCover }) {
  const { member } = useActiveVenue();
  const { formatTimeRange } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const department = getDepartment(shift.departmentId);
  const isOwn = shift.memberId === member.id;
  return (
    <ListRow
      leading={<ShiftDateTile date={shift.date} color={department?.color} />}
      title={formatTimeRange(shift.start, shift.end)}
      subtitle={
        isOwn
          ? joinDetails(shift.roleLabel, department?.name, formatPlannedHours(shift.hours))
          : joinDetails(
              formatDate(shift.date, 'short'),
              getMemberName(shift.memberId),
              shift.roleLabel,
            )
      }
      onPress={() => openShiftDetail(shift.id)}
    >
      {(shift.status === 'draft' || getCoverStatus(cover)) && (
        <ShiftBadge shift={shift} cover={cover} />
      )}
    </ListRow>
  );
}
