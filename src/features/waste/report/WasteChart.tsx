import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import type { DayTotal } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatDate, formatDateRange } from '@/lib/dateFormat';
import { useVenueFormat } from '@/store/useVenueFormat';
import { typography } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import { buildChartBars, getBarPeriod } from './chartBars';
import { openEntries } from './openEntries';

const HEIGHT = 140;
const LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_WIDTH_PERCENT = 22;
const MAX_LABELLED_BAR_COUNT = 7;
const MAX_LABEL_LENGTH = 6;

export function WasteChart({ days }: { days: DayTotal[] }) {
  const { t } = useTranslation('waste');
  const colors = useColorTokens();
  const { weekStartDay, formatCurrency } = useVenueFormat();
  const period = getBarPeriod(days.length);
  const bars = buildChartBars(days, weekStartDay);
  const highestBar = bars.reduce((highest, bar) => (bar.cost > highest.cost ? bar : highest));
  const slotPercent = 100 / bars.length;
  const barPercent = Math.min(slotPercent * BAR_WIDTH_RATIO, MAX_BAR_WIDTH_PERCENT);
  const hasWeekdayAxis = period === 'day' && bars.length <= MAX_LABELLED_BAR_COUNT;
  const hasValueLabels =
    hasWeekdayAxis && formatCurrency(highestBar.cost, 'whole').length <= MAX_LABEL_LENGTH;
  const getBarHeight = (cost: number) =>
    Math.max(MIN_BAR_HEIGHT, (cost / highestBar.cost) * (HEIGHT - LABEL_HEIGHT));
  const getBarColor = (cost: number) =>
    cost === highestBar.cost ? colors.primary : colors.primaryMuted;
  const axisDays = [days[0], days[Math.floor(days.length / 2)], days.at(-1)];

  return (
    <View className="gap-1.5">
      <View>
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {bars.map(({ startDate, cost }, index) => {
            const centerPercent = (index + 0.5) * slotPercent;
            const top = HEIGHT - getBarHeight(cost);
            return (
              <G key={startDate}>
                <Rect
                  x={`${centerPercent - barPercent / 2}%`}
                  y={top}
                  width={`${barPercent}%`}
                  height={HEIGHT - top}
                  rx={hasWeekdayAxis ? 6 : 3}
                  fill={cost > 0 ? getBarColor(cost) : colors.border}
                />
                {hasValueLabels && cost > 0 && (
                  <SvgText
                    x={`${centerPercent}%`}
                    y={top - 6}
                    textAnchor="middle"
                    fill={colors.text}
                    fontFamily={typography.micro.fontFamily}
                    fontSize={typography.micro.fontSize}
                  >
                    {formatCurrency(cost, cost < 1 ? 'standard' : 'whole')}
                  </SvgText>
                )}
              </G>
            );
          })}
        </Svg>
        <View className="absolute inset-0 flex-row">
          {bars.map(({ cost, ...range }) => (
            <Pressable
              key={range.startDate}
              role="button"
              aria-label={`${formatDateRange(range)}, ${formatCurrency(cost)}`}
              onPress={() => openEntries(range)}
              className="flex-1 active:bg-surface active:opacity-40"
            />
          ))}
        </View>
      </View>
      <View className="flex-row justify-between" aria-hidden>
        {hasWeekdayAxis
          ? days.map(({ date }) => (
              <Text
                key={date}
                variant="caption"
                maxFontSizeMultiplier={1.1}
                className="flex-1 text-center"
              >
                {formatDate(date, 'weekdayShort')}
              </Text>
            ))
          : axisDays.map(
              (day) =>
                day && (
                  <Text key={day.date} variant="caption">
                    {formatDate(day.date, period === 'month' ? 'withYear' : 'short')}
                  </Text>
                ),
            )}
      </View>
      {!hasValueLabels && (
        <Text variant="caption" color="text">
          {t(`report.highest.${period}`, {
            dates: formatDateRange(highestBar),
            cost: formatCurrency(highestBar.cost),
          })}
        </Text>
      )}
    </View>
  );
}
