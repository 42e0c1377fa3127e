import { clsx } from 'clsx';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { toLocalTime } from '@/lib/dates';
import { useDepartmentShades } from '@/theme/departmentColors';

import { formatCompactTime } from '../rosterFormat';
import type { GridShift } from './gridRows';

/** Seven columns leave no room for larger text; the Day and My shifts views scale fully. */
export const GRID_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

export const BLOCK_CLASS_NAME = 'mx-[1.5px] my-0.5 h-11 items-center justify-center rounded-badge';

const NARROW_WINDOW_WIDTH = 360;
const NARROW_TEXT_STYLE = { fontSize: 10, letterSpacing: -0.4 };

/** A draft is outlined with dashes, and a published shift is filled. */
export function ShiftBlock({ shift, color, timezone }: GridShift & { timezone: string }) {
  const { soft, strong } = useDepartmentShades(color);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const isDraft = shift.status === 'draft';
  return (
    <View
      className={clsx(BLOCK_CLASS_NAME, isDraft && 'border border-dashed bg-surface')}
      style={isDraft ? { borderColor: strong } : { backgroundColor: soft }}
    >
      {[shift.start, shift.end].map((instant, index) => (
        <Text
          {...GRID_TEXT_PROPS}
          key={index}
          variant="micro"
          allowFontScaling={!isNarrow}
          style={[{ color: strong, letterSpacing: -0.2 }, isNarrow && NARROW_TEXT_STYLE]}
        >
          {formatCompactTime(toLocalTime(instant, timezone))}
        </Text>
      ))}
    </View>
  );
}
