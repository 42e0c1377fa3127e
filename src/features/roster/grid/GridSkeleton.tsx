import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/theme/tokens';

import { DAY_COUNT, getNameWidth, TRAILING_PADDING } from './gridLayout';
import { useGridWidth } from './useGridWidth';

const ROW_COUNT = 8;

export function GridSkeleton() {
  const { t } = useTranslation();
  const nameWidth = getNameWidth(useGridWidth());
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      className="-mx-4 gap-2.5"
      style={{ paddingRight: TRAILING_PADDING }}
    >
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center">
          <View testID="skeleton-name-cell" className="pl-2.5" style={{ width: nameWidth }}>
            <Skeleton height={12} width="80%" />
          </View>
          {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
            <View key={dayIndex} className="flex-1 px-[1.5px]">
              {(dayIndex + 2 * rowIndex) % DAY_COUNT < 5 && (
                <Skeleton height={44} radius={radii.badge} />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
