import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { SLOT_HEIGHT } from './gridLayout';
import type { MemberRow } from './gridRows';
import { GRID_TEXT_PROPS } from './ShiftBlock';

const FULL_NAME_MIN_WIDTH = 120;

export function RowLabel({ row, width }: { row: MemberRow; width: number }) {
  const { member, venue } = useActiveVenue();
  const threshold = venue.overtimeThresholdHours;
  const isOvertime = row.memberId !== null && threshold !== null && row.hours > threshold;
  return (
    <View className="justify-center pl-2.5" style={{ width, height: SLOT_HEIGHT }}>
      <Text
        {...GRID_TEXT_PROPS}
        variant="captionStrong"
        color={row.memberId === member.id ? 'primary' : 'text'}
      >
        {width >= FULL_NAME_MIN_WIDTH ? row.name : row.shortName}
      </Text>
      <Text
        {...GRID_TEXT_PROPS}
        variant={isOvertime ? 'small' : 'caption'}
        color={isOvertime ? 'warning' : 'textMuted'}
        style={{ fontSize: 12 }}
      >
        {formatPlannedHours(row.hours)}
      </Text>
    </View>
  );
}
