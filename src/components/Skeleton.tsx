import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { radii } from '@/theme/tokens';

import { RowGroup } from './RowGroup';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function Skeleton({
  height,
  width = '100%',
  radius = Math.min(radii.card, height / 2),
}: SkeletonProps) {
  return (
    <View className="shrink bg-border opacity-60" style={{ height, width, borderRadius: radius }} />
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-3.5 py-2.5">
            <Skeleton height={38} width={38} radius={radii.control} />
            <View className="flex-1 gap-2">
              <Skeleton height={12} width={index % 2 === 0 ? '60%' : '45%'} />
              <Skeleton height={10} width="35%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
