import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import type { ItemDetail } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/components/useIsCompactHeight';
import { createScale } from '@/lib/chartScale';
import { formatDate } from '@/lib/dateFormat';
import { useColorTokens } from '@/theme/useColorTokens';

import { formatStock } from '../units';

const REGULAR_HEIGHT = 104;
const COMPACT_HEIGHT = 72;
const PADDING = 4;
const LEGEND_WIDTH = 20;

/** The closing stock of each recent day, as steps against a dashed line at par. */
export function StockChart({ item }: { item: ItemDetail }) {
  const { t } = useTranslation(['inventory', 'common']);
  const colors = useColorTokens();
  const height = useIsCompactHeight() ? COMPACT_HEIGHT : REGULAR_HEIGHT;
  const { stockLevels, par, unit } = item;
  const quantities = stockLevels.map(({ onHand }) => onHand);
  const [minQty, maxQty] = [Math.min(...quantities), Math.max(...quantities)];
  const bottomQty = Math.min(0, minQty);
  const topQty = Math.max(maxQty, par) || 1;
  const getY = createScale([bottomQty, topQty], [height - PADDING, PADDING]);
  const steps = quantities.map((qty, index) => `V${getY(qty)} H${index + 1}`).join(' ');
  const [min, max] = [formatStock(minQty, unit), formatStock(maxQty, unit)];
  const range = min === max ? min : t('detail.chartRange', { min, max });
  const parStroke = { stroke: colors.warningFill, strokeWidth: 1.5, strokeDasharray: '4 4' };
  const [firstLevel] = stockLevels;
  if (!firstLevel) return null;

  return (
    <Card contentClassName="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline">{t('detail.chartTitle', { count: stockLevels.length })}</Text>
        <Text variant="caption">{range}</Text>
      </View>
      <View accessible role="img" aria-label={range}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${quantities.length} ${height}`}
          preserveAspectRatio="none"
        >
          <Path d={`M0 ${getY(0)} ${steps} V${getY(0)} Z`} fill={colors.primarySoft} />
          {par > 0 && (
            <Line
              {...parStroke}
              x2={quantities.length}
              y1={getY(par)}
              y2={getY(par)}
              vectorEffect="non-scaling-stroke"
            />
          )}
          <Path
            d={`M0 ${getY(firstLevel.onHand)} ${steps}`}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{formatDate(firstLevel.date, 'short')}</Text>
        {par > 0 && (
          <View className="flex-row items-center gap-1.5">
            <Svg width={LEGEND_WIDTH} height={2}>
              <Line {...parStroke} x2={LEGEND_WIDTH} y1={1} y2={1} />
            </Svg>
            <Text variant="caption">{t('par', { quantity: formatStock(par, unit) })}</Text>
          </View>
        )}
        <Text variant="caption">{t('common:dates.today')}</Text>
      </View>
    </Card>
  );
}
