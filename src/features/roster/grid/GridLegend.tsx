import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import { MarkerIcon } from './MarkerIcon';
import { UnavailabilityIcon } from './UnavailabilityIcon';

function LegendItem({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function GridLegend() {
  const { t } = useTranslation('roster');
  return (
    <View className="gap-3 p-4">
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1.5">
        <LegendItem label={t('status.draft')}>
          <View className="h-3.5 w-3.5 rounded border border-dashed border-input-border" />
        </LegendItem>
        {(['cover', 'conflict'] as const).map((marker) => (
          <LegendItem key={marker} label={t(`grid.markers.${marker}`)}>
            <MarkerIcon marker={marker} />
          </LegendItem>
        ))}
        {(['allDay', 'partDay'] as const).map((extent) => (
          <LegendItem key={extent} label={t(`grid.absences.${extent}`)}>
            <UnavailabilityIcon extent={extent} />
          </LegendItem>
        ))}
      </View>
      <Text variant="caption" className="text-center">
        {t('menu.dragHint')}
      </Text>
    </View>
  );
}
