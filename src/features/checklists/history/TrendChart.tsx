import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import type { ChecklistReading } from '@/api/generated';
import { createScale, getAxisTicks } from '@/lib/chartScale';
import { formatDate } from '@/lib/dateFormat';
import { formatNumber } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';
import { typography } from '@/theme/tokens';
import { useColorTokens } from '@/theme/useColorTokens';

import type { Range } from '../itemRules';
import { getTickLabelWidth, listDateLabels } from './trendAxes';

const HEIGHT = 190;
const INSETS = { top: 8, right: 8, bottom: 24 };
const TICK_LABEL_GAP = 8;
/** With more readings than this, only those out of range get a dot. */
const MAX_DOT_COUNT = 45;

interface TrendChartProps {
  /** Oldest first, and not empty. */
  readings: ChecklistReading[];
  range: Range;
  /** The accessible description. */
  label: string;
}

/** The readings over time, on a band that marks the allowed range. */
export function TrendChart({ readings, range, label }: TrendChartProps) {
  const colors = useColorTokens();
  const { toLocalDate } = useVenueFormat();
  const [width, setWidth] = useState(0);

  const bounds = [range.min, range.max].filter((bound) => bound !== null);
  const ticks = getAxisTicks([...readings.map(({ value }) => value), ...bounds]);
  const times = readings.map(({ effectiveAt }) => Date.parse(effectiveAt));
  const [firstTime, lastTime] = [Math.min(...times), Math.max(...times)];
  const [lowestTick, highestTick] = [Math.min(...ticks), Math.max(...ticks)];
  const left = getTickLabelWidth(ticks) + TICK_LABEL_GAP;
  const right = Math.max(width - INSETS.right, left);
  const getX = createScale([firstTime, lastTime], [left, right]);
  const getY = createScale([lowestTick, highestTick], [HEIGHT - INSETS.bottom, INSETS.top]);
  const points = readings.map((reading) => ({
    ...reading,
    x: getX(Date.parse(reading.effectiveAt)),
    y: getY(reading.value),
  }));
  const dateLabels = listDateLabels([toLocalDate(firstTime), toLocalDate(lastTime)], [left, right]);
  const bandTop = getY(range.max ?? highestTick);
  const { fontFamily, fontSize } = typography.micro;
  const labelStyle = { fontFamily, fontSize, fill: colors.textMuted };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {bounds.length > 0 && (
          <Rect
            x={left}
            y={bandTop}
            width={right - left}
            height={getY(range.min ?? lowestTick) - bandTop}
            fill={colors.successSoft}
          />
        )}
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={left} x2={right} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
            <SvgText {...labelStyle} x={left - TICK_LABEL_GAP} y={getY(tick) + 4} textAnchor="end">
              {formatNumber(tick)}
            </SvgText>
          </G>
        ))}
        {dateLabels.map(({ date, x, anchor }) => (
          <SvgText key={date} {...labelStyle} x={x} y={HEIGHT - 4} textAnchor={anchor}>
            {formatDate(date, 'short')}
          </SvgText>
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
        {points
          .filter(({ outOfRange }) => outOfRange || points.length <= MAX_DOT_COUNT)
          .map(({ id, x, y, outOfRange }) => (
            <Circle
              key={id}
              cx={x}
              cy={y}
              r={outOfRange ? 5 : 2.5}
              fill={outOfRange ? colors.danger : colors.primary}
            />
          ))}
      </Svg>
    </View>
  );
}
