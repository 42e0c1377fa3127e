import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useDateTimePicker } from '@/components/useDateTimePicker';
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
  const { openPicker, picker } = useDateTimePicker({
    label: t('week.choose'),
    mode: 'date',
    value: week.startDate,
    maximumDate: today,
    onChange,
  });

  function describeWeek() {
    const dates = formatDateRange(week);
    if (week.startDate === currentWeekStart) return t('week.current', { dates });
    if (week.startDate === addDays(currentWeekStart, -7)) return t('week.last', { dates });
    const year = week.startDate.slice(0, 4);
    // `dates` already has the years of a week that spans New Year.
    const needsYear = week.endDate.startsWith(year) && !today.startsWith(year);
    return needsYear ? t('week.withYear', { dates, year }) : dates;
  }

  const weekLabel = describeWeek();
  useAnnouncement(weekLabel);

  return (
    <View className="flex-row items-center rounded-control bg-surface-muted">
      <IconButton
        icon="chevron-back"
        label={t('week.previous')}
        onPress={() => onChange(addDays(week.startDate, -7))}
      />
      <Touchable
        accessibilityHint={t('week.choose')}
        onPress={openPicker}
        className="flex-1 rounded-control"
        contentClassName="min-h-11 flex-row items-center justify-center gap-1.5"
      >
        <Icon name="calendar-outline" size={18} color="primary" />
        <Text variant="label" className="shrink text-center">
          {weekLabel}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('week.next')}
        isDisabled={week.startDate >= currentWeekStart}
        onPress={() => onChange(addDays(week.startDate, 7))}
      />
      {picker}
    </View>
  );
}
