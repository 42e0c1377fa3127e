import { View } from 'react-native';

import { formatDate } from '@/lib/dateFormat';
import type { LocalDate } from '@/lib/dates';
import type { Shades } from '@/theme/departmentColors';
import { useColorTokens } from '@/theme/useColorTokens';

import { Text } from './Text';

/** A weekday above its day of the month, to lead a row. It is muted without `shades`. */
export function DateTile({ date, shades }: { date: LocalDate; shades?: Shades }) {
  const colors = useColorTokens();
  const { soft, strong } = shades ?? { soft: colors.surfaceMuted, strong: colors.textMuted };
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.1, style: { color: strong } };
  return (
    <View
      className="h-11 w-11 items-center justify-center rounded-control"
      style={{ backgroundColor: soft }}
    >
      <Text {...textProps} variant="micro">
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text {...textProps} variant="label">
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}
