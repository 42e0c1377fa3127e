import { View } from 'react-native';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/dateFormat';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';
import { useDepartmentShades } from '@/theme/departmentColors';
import { useThemeColors } from '@/theme/useThemeColors';

import { GRID_TEXT_PROPS } from '../grid/ShiftBlock';
import { openShiftDetail } from '../openShiftDetail';
import { useRosterLookups } from '../useRosterLookups';
import { ShiftBadge } from './ShiftBadge';

/** Today is filled, a past day is muted, and a later day has its department's colour. */
function DateTile({ date, color }: { date: string; color: string | undefined }) {
  const { today } = useVenueFormat();
  const colors = useThemeColors();
  const departmentShades = useDepartmentShades(color);
  const todayShades = { soft: colors.primary, strong: colors.onPrimary };
  const pastShades = { soft: colors.surfaceMuted, strong: colors.textMuted };
  const otherDayShades = date < today ? pastShades : departmentShades;
  const { soft, strong } = date === today ? todayShades : otherDayShades;
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-control"
      style={{ backgroundColor: soft }}
    >
      <Text {...GRID_TEXT_PROPS} variant="micro" style={{ color: strong }}>
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text {...GRID_TEXT_PROPS} variant="label" style={{ color: strong }}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

export function DatedShiftRow({ shift, cover }: { shift: ShiftRead; cover?: ShiftCover }) {
  const { member } = useActiveVenue();
  const { formatTimeRange } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const department = getDepartment(shift.departmentId);
  const isOwn = shift.memberId === member.id;
  return (
    <ListRow
      leading={<DateTile date={shift.date} color={department?.color} />}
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
      onPress={() => openShiftDetail(shift)}
    >
      {(shift.status === 'draft' || (cover && (shift.memberId || cover.claimantId))) && (
        <ShiftBadge shift={shift} cover={cover} />
      )}
    </ListRow>
  );
}
