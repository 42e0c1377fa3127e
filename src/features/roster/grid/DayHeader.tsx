import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { ShiftRead } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatDate } from '@/lib/dateFormat';
import { type DateRange, listDates, type LocalDate } from '@/lib/dates';
import { formatPlannedHours, roundDecimal } from '@/lib/numbers';
import { useVenueFormat } from '@/store/useVenueFormat';

import { sumHours } from '../shiftRules';
import { getNameWidth, NARROW_GRID_WIDTH, TRAILING_PADDING } from './gridLayout';
import { GRID_TEXT_PROPS } from './ShiftBlock';
import { useGridWidth } from './useGridWidth';

interface DayHeaderProps {
  range: DateRange;
  /** Defaults to today. */
  highlightedDate?: LocalDate;
  /** When given, each day shows the hours of its shifts, unless the grid is narrow. */
  shifts?: readonly ShiftRead[];
  isFiltered: boolean;
  onPressFilter: () => void;
  onPressDate: (date: LocalDate) => void;
}

/** From this total, a decimal no longer fits a day's column. */
const WHOLE_HOURS_THRESHOLD = 100;

function formatDayHours(hours: number): string {
  return formatPlannedHours(roundDecimal(hours, hours < WHOLE_HOURS_THRESHOLD ? 1 : 0));
}

export function DayHeader(props: DayHeaderProps) {
  const { t } = useTranslation('roster');
  const { today } = useVenueFormat();
  const { range, highlightedDate = today } = props;
  const gridWidth = useGridWidth();
  const nameWidth = getNameWidth(gridWidth);
  const shifts = gridWidth < NARROW_GRID_WIDTH ? undefined : props.shifts;

  function renderDay(date: LocalDate) {
    const isHighlighted = date === highlightedDate;
    const dayColor = date === today ? 'primary' : 'text';
    const hours = shifts && sumHours(shifts.filter((shift) => shift.date === date));
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={formatDate(date, 'long')}
        onPress={() => props.onPressDate(date)}
        className="flex-1 items-center py-1.5 active:opacity-60"
      >
        <Text {...GRID_TEXT_PROPS} variant="micro" color="textMuted">
          {formatDate(date, 'weekdayShort')}
        </Text>
        <View
          className={clsx(
            'my-0.5 h-7 w-7 items-center justify-center rounded-full',
            isHighlighted && 'bg-primary',
          )}
        >
          <Text {...GRID_TEXT_PROPS} variant="label" color={isHighlighted ? 'onPrimary' : dayColor}>
            {formatDate(date, 'day')}
          </Text>
        </View>
        {hours !== undefined && (
          <Text {...GRID_TEXT_PROPS} variant="caption" style={{ fontSize: 11, lineHeight: 14 }}>
            {hours > 0 ? formatDayHours(hours) : '–'}
          </Text>
        )}
      </Pressable>
    );
  }

  return (
    <View
      className="flex-row border-b border-border bg-surface"
      style={{ paddingRight: TRAILING_PADDING }}
    >
      <View className="justify-center pl-2.5" style={{ width: nameWidth }}>
        <IconButton
          icon="filter"
          label={t('filter.title')}
          variant={props.isFiltered ? 'primary' : 'muted'}
          onPress={props.onPressFilter}
        />
      </View>
      {listDates(range).map(renderDay)}
    </View>
  );
}
