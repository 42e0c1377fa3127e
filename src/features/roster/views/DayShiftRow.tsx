import { View } from 'react-native';

import type { ShiftCover, ShiftRead } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getMinutesBetween } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';
import { useDepartmentShades } from '@/theme/departmentColors';

import { openShiftDetail } from '../openShiftDetail';
import type { Interval } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import { ShiftBadge } from './ShiftBadge';

interface DayShiftRowProps {
  shift: ShiftRead;
  cover: ShiftCover | undefined;
  /** From the day's first start to its last end. Every row draws its bar on this scale. */
  daySpan: Interval;
}

function getPercentOfSpan(start: string, end: string, span: Interval): `${number}%` {
  return `${(100 * getMinutesBetween(start, end)) / getMinutesBetween(span.start, span.end)}%`;
}

export function DayShiftRow({ shift, cover, daySpan }: DayShiftRowProps) {
  const { formatTimeRange } = useVenueFormat();
  const { getMemberName, getDepartment } = useRosterLookups();
  const color = getDepartment(shift.departmentId)?.color;
  const name = getMemberName(shift.memberId);
  const barStyle = {
    left: getPercentOfSpan(daySpan.start, shift.start, daySpan),
    width: getPercentOfSpan(shift.start, shift.end, daySpan),
    backgroundColor: useDepartmentShades(color).strong,
  };

  return (
    <Touchable
      onPress={() => openShiftDetail(shift.id)}
      contentClassName="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      {shift.memberId ? (
        <Avatar name={name} color={color} />
      ) : (
        <IconTile icon="hand-left-outline" isRound />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink">
            {name}
          </Text>
          <Text variant="captionStrong" isTabular>
            {formatTimeRange(shift.start, shift.end)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" numberOfLines={2} className="flex-1">
            {joinDetails(shift.roleLabel, formatPlannedHours(shift.hours))}
          </Text>
          <ShiftBadge shift={shift} cover={cover} />
        </View>
        <View className="mt-1 h-1 rounded-full bg-surface-muted">
          <View className="absolute h-1 rounded-full opacity-70" style={barStyle} />
        </View>
      </View>
    </Touchable>
  );
}
