import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Labour } from '@/api/generated';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { formatHours, formatPlannedHours } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

interface ComparisonProps {
  label: string;
  worked: number;
  rostered: number;
  formatValue: (value: number) => string;
  /** Defaults to `formatValue`. */
  formatRostered?: (value: number) => string;
}

function Comparison({
  label,
  worked,
  rostered,
  formatValue,
  formatRostered = formatValue,
}: ComparisonProps) {
  const { t } = useTranslation('dashboard');
  const isOver = worked > rostered;

  return (
    <View className="flex-1 gap-0.5">
      <Text variant="overline">{label}</Text>
      <Text variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatValue(worked)}
      </Text>
      <Text variant="caption" color={isOver ? 'warning' : undefined} className="grow pb-1.5">
        {isOver
          ? t('labour.over', { value: formatValue(worked - rostered) })
          : t('labour.of', { value: formatRostered(rostered) })}
      </Text>
      <ProgressBar
        label={label}
        progress={worked / rostered}
        tone={isOver ? 'warning' : 'primary'}
      />
    </View>
  );
}

export function LabourCard({ labour: { workedHours, rosteredHours, cost } }: { labour: Labour }) {
  const { t } = useTranslation('dashboard');
  const { formatCurrency, today } = useVenueFormat();

  return (
    <>
      <SectionHeader title={t('labour.title')} />
      <Card onPress={() => router.navigate(`/timesheets?date=${today}`)}>
        <View className="flex-row gap-4">
          <Comparison
            label={t('labour.hours')}
            worked={workedHours}
            rostered={rosteredHours}
            formatValue={formatHours}
            formatRostered={formatPlannedHours}
          />
          {cost && (
            <Comparison
              label={t('labour.cost')}
              worked={cost.worked}
              rostered={cost.rostered}
              formatValue={formatCurrency}
            />
          )}
        </View>
        {cost?.isRateMissing && (
          <Text variant="caption" color="warning">
            {t('labour.rateMissing')}
          </Text>
        )}
      </Card>
    </>
  );
}
