import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/theme/tokens';

import { DAY_COUNT } from './gridLayout';

const ROW_COUNT = 8;

export function GridSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="-mx-3 gap-2.5">
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-1">
          <View className="w-[16%] pl-1.5">
            <Skeleton height={12} width="80%" />
          </View>
          {Array.from({ length: DAY_COUNT }, (_, dayIndex) => (
            <View key={dayIndex} className="flex-1">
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
