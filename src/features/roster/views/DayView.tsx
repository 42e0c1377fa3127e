import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { Banner } from '@/components/Banner';
import { Button, type ButtonProps } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import type { LocalDate } from '@/lib/dates';
import { joinDetails } from '@/lib/joinDetails';
import { formatPlannedHours } from '@/lib/numbers';

import { type Interval, isOnTimeOff, sumHours } from '../shiftRules';
import { useRosterLookups } from '../useRosterLookups';
import type { RosterWeek } from '../useRosterWeek';
import { findCover, useShiftCover } from '../useShiftCover';
import { DayShiftRow } from './DayShiftRow';

interface DayViewProps {
  week: RosterWeek;
  date: LocalDate;
  /** The shifts of `date` that pass the department filter. */
  shifts: ShiftRead[];
  /** Absent when the user may not add a shift to the departments shown. */
  onAddShift: (() => void) | undefined;
  onRefresh: () => unknown;
}

function getSpan(shifts: readonly ShiftRead[]): Interval {
  return {
    start: new Date(Math.min(...shifts.map(({ start }) => Date.parse(start)))).toISOString(),
    end: new Date(Math.max(...shifts.map(({ end }) => Date.parse(end)))).toISOString(),
  };
}

export function DayView({ week, date, shifts, onAddShift, onRefresh }: DayViewProps) {
  const { t } = useTranslation('roster');
  const { getMemberName } = useRosterLookups();
  const coverEntries = useShiftCover();
  const addAction: ButtonProps | undefined = onAddShift && {
    label: t('menu.addShift'),
    icon: 'add',
    onPress: onAddShift,
  };

  const sections = week.departments.map(({ id, name }) => {
    const items = shifts.filter((shift) => shift.departmentId === id);
    return { title: joinDetails(name, formatPlannedHours(sumHours(items))), items };
  });
  const names = week.timeOff
    .filter((period) => period.reviewStatus === 'approved' && isOnTimeOff(period, date))
    .map(({ memberId }) => getMemberName(memberId))
    .join(', ');

  return (
    <CardList
      sections={sections}
      sectionTitleVariant="heading"
      getKey={(shift) => shift.id}
      renderItem={(shift) => (
        <DayShiftRow
          shift={shift}
          cover={findCover(coverEntries, shift.id)}
          daySpan={getSpan(shifts)}
        />
      )}
      header={
        names && (
          <Banner isInline tone="neutral" icon="sunny-outline" message={t('day.away', { names })} />
        )
      }
      footer={addAction && shifts.length > 0 && <Button variant="soft" {...addAction} />}
      empty={
        <EmptyView
          icon="calendar-outline"
          title={t('empty.dayTitle')}
          message={addAction ? undefined : t('empty.staffMessage')}
          action={addAction}
        />
      }
      onRefresh={onRefresh}
    />
  );
}
