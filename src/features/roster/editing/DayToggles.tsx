import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Field } from '@/components/Field';
import { Text } from '@/components/Text';
import { toggleValue } from '@/lib/collections';
import { formatDate } from '@/lib/dateFormat';
import { type DateRange, listDates, type LocalDate } from '@/lib/dates';

import { GRID_TEXT_PROPS } from '../grid/ShiftBlock';

interface DayTogglesProps {
  label: string;
  range: DateRange;
  value: LocalDate[];
  error: string | undefined;
  onChange: (dates: LocalDate[]) => void;
}

export function DayToggles({ label, range, value, error, onChange }: DayTogglesProps) {
  function renderToggle(date: LocalDate) {
    const isSelected = value.includes(date);
    return (
      <Pressable
        key={date}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={formatDate(date, 'long')}
        onPress={() => onChange(toggleValue(value, date).sort())}
        className={clsx(
          'h-12 flex-1 items-center justify-center rounded-chip active:opacity-60',
          isSelected ? 'bg-primary' : 'bg-surface-muted',
        )}
      >
        <Text {...GRID_TEXT_PROPS} variant="micro" color={isSelected ? 'onPrimary' : 'textMuted'}>
          {formatDate(date, 'weekdayShort')}
        </Text>
        <Text {...GRID_TEXT_PROPS} variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {formatDate(date, 'day')}
        </Text>
      </Pressable>
    );
  }

  return (
    <Field label={label} error={error}>
      <View className="flex-row gap-1">{listDates(range).map(renderToggle)}</View>
    </Field>
  );
}
