import { clsx } from 'clsx';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { toLocalTime } from '@/lib/dates';
import { useDepartmentShades } from '@/theme/departmentColors';

import { formatCompactTime } from '../rosterFormat';
import type { GridShift } from './gridCells';
import { NARROW_GRID_WIDTH, WIDE_GRID_WIDTH } from './gridLayout';
import { MarkerIcon } from './MarkerIcon';
import { useGridWidth } from './useGridWidth';

/** Seven columns leave no room for larger text; the Day and My shifts views scale fully. */
export const GRID_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

export const BLOCK_CLASS_NAME = 'mx-[1.5px] my-0.5 h-11 items-center justify-center rounded-badge';

const NARROW_TEXT_STYLE = { fontSize: 10, letterSpacing: -0.4 };

export function BlockLines({ lines, color }: { lines: string[]; color: string }) {
  const isNarrow = useGridWidth() < NARROW_GRID_WIDTH;
  return lines.map((line, index) => (
    <Text
      {...GRID_TEXT_PROPS}
      key={index}
      variant="micro"
      allowFontScaling={!isNarrow}
      style={[{ color, letterSpacing: -0.2 }, isNarrow && NARROW_TEXT_STYLE]}
    >
      {line}
    </Text>
  ));
}

/** A draft is outlined with dashes, and a published shift is filled. */
export function ShiftBlock({ shift, color, marker, timezone }: GridShift & { timezone: string }) {
  const { soft, strong } = useDepartmentShades(color);
  const isWide = useGridWidth() >= WIDE_GRID_WIDTH;
  const isDraft = shift.status === 'draft';
  const times = [shift.start, shift.end].map((instant) =>
    formatCompactTime(toLocalTime(instant, timezone)),
  );
  return (
    <View
      className={clsx(BLOCK_CLASS_NAME, isDraft && 'border border-dashed bg-surface')}
      style={isDraft ? { borderColor: strong } : { backgroundColor: soft }}
    >
      <BlockLines lines={isWide ? [times.join('–')] : times} color={strong} />
      {isWide && shift.roleLabel ? (
        <Text
          {...GRID_TEXT_PROPS}
          numberOfLines={2}
          variant="caption"
          className="px-1 text-center"
          style={{ color: strong, fontSize: 11, lineHeight: 12 }}
        >
          {shift.roleLabel}
        </Text>
      ) : null}
      {marker && (
        <View className="absolute -right-px -top-1">
          <MarkerIcon marker={marker} />
        </View>
      )}
    </View>
  );
}
