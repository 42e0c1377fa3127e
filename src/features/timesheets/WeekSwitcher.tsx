import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatDateRange } from '@/lib/dateFormat';
import { addDays, type DateRange, getWeekStart, type LocalDate } from '@/lib/dates';
import { useVenueFormat } from '@/store/useVenueFormat';

interface WeekSwitcherProps {
  week: DateRange;
  onChange: (date: LocalDate) => void;
}

export function WeekSwitcher({ week, onChange }: WeekSwitcherProps) {
  const { t } = useTranslation('timesheets');
  const { today, weekStartDay } = useVenueFormat();
  const currentWeekStart = getWeekStart(today, weekStartDay);
  const dates = formatDateRange(week);
  const labelsByWeekStart = {
    [currentWeekStart]: t('week.current', { dates }),
    [addDays(currentWeekStart, -7)]: t('week.last', { dates }),
  };

  return (
    <View className="flex-row items-center gap-2 rounded-control bg-surface-muted">
      <IconButton
        icon="chevron-back"
        label={t('week.previous')}
        onPress={() => onChange(addDays(week.startDate, -7))}
      />
      <Text variant="label" aria-live="polite" className="flex-1 text-center">
        {labelsByWeekStart[week.startDate] ?? dates}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('week.next')}
        isDisabled={week.startDate >= currentWeekStart}
        onPress={() => onChange(addDays(week.startDate, 7))}
      />
    </View>
  );
}
