import { router } from 'expo-router';
import { Pressable } from 'react-native';

import { Text } from '@/components/Text';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';
import { useActiveVenue } from '@/store/activeVenue';

import { isOvertime } from '../shiftRules';
import { SLOT_HEIGHT, WIDE_GRID_WIDTH } from './gridLayout';
import type { MemberRow } from './gridRows';
import { GRID_TEXT_PROPS } from './ShiftBlock';
import { useGridWidth } from './useGridWidth';

/** The average width of a character at the regular size. */
const CHARACTER_WIDTH = 8.5;
const COMPACT_STYLE = { fontSize: 11, lineHeight: 14, letterSpacing: -0.2 };
const LINE_STYLE = { lineHeight: 15 };

export function RowLabel({ row, width }: { row: MemberRow; width: number }) {
  const { member, venue } = useActiveVenue();
  const hasOvertime = row.memberId !== null && isOvertime(row.hours, venue.overtimeThresholdHours);
  const isWide = useGridWidth() >= WIDE_GRID_WIDTH;
  const fullName = row.memberId === null ? row.nameLines.join(' ') : row.name;
  const lines = isWide ? [fullName] : row.nameLines;
  const isCompact =
    !isWide && (lines.length > 1 || lines.join('').length * CHARACTER_WIDTH > width);
  const nameColor = row.hasProfile ? 'text' : 'textMuted';
  const hours = formatPlannedHours(row.hours);

  return (
    <Pressable
      role="link"
      aria-label={joinDetails(row.name, hours)}
      disabled={!row.hasProfile}
      onPress={() => router.navigate(`/team/${row.memberId}`)}
      className="justify-center pl-2.5 active:opacity-60"
      style={{ width, height: SLOT_HEIGHT }}
    >
      {lines.map((line, index) => (
        <Text
          {...GRID_TEXT_PROPS}
          key={index}
          numberOfLines={isWide ? 2 : 1}
          variant="captionStrong"
          color={row.memberId === member.id ? 'primary' : nameColor}
          style={isCompact ? COMPACT_STYLE : LINE_STYLE}
        >
          {line}
        </Text>
      ))}
      <Text
        {...GRID_TEXT_PROPS}
        variant={hasOvertime ? 'small' : 'caption'}
        color={hasOvertime ? 'warning' : 'textMuted'}
        style={{ fontSize: 12, lineHeight: 16 }}
      >
        {hours}
      </Text>
    </Pressable>
  );
}
