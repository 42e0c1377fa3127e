import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { useHasRole } from '@/store/activeVenue';

import type { NewShift } from './editing/shiftForm';
import { DayHeader } from './grid/DayHeader';
import { GridSkeleton } from './grid/GridSkeleton';
import type { RosterSelection } from './useRosterSelection';
import type { RosterWeek, useRosterWeek } from './useRosterWeek';
import { DayView } from './views/DayView';
import { MyShiftsView } from './views/MyShiftsView';
import { WeekView } from './views/WeekView';

interface RosterContentProps {
  selection: RosterSelection;
  query: ReturnType<typeof useRosterWeek>;
  /** The week's shifts that pass the department filter. */
  shifts: ShiftRead[];
  /** Whether the user may edit a department that passes the filter. */
  isEditor: boolean;
  onAddShift: (newShift: NewShift) => void;
  onOpenFilter: () => void;
}

export function RosterContent(props: RosterContentProps) {
  const { t } = useTranslation('roster');
  const { selection, query, shifts, isEditor, onAddShift } = props;
  const { view, date, departmentId } = selection;
  const isSupervisorOrAbove = useHasRole('supervisor');

  function renderView(week: RosterWeek) {
    const viewProps = { week, onRefresh: query.refetch };
    switch (view) {
      case 'week':
        return <WeekView {...viewProps} departmentId={departmentId} onAddShift={onAddShift} />;
      case 'day':
        return (
          <DayView
            {...viewProps}
            date={date}
            shifts={shifts.filter((shift) => shift.date === date)}
            onAddShift={isEditor ? () => onAddShift({ date, departmentId }) : undefined}
          />
        );
      case 'mine':
        return <MyShiftsView {...viewProps} />;
    }
  }

  return (
    <>
      {view !== 'mine' && (
        <DayHeader
          range={selection.range}
          highlightedDate={view === 'day' ? date : undefined}
          shifts={isSupervisorOrAbove ? shifts : undefined}
          isFiltered={departmentId !== undefined}
          onPressFilter={props.onOpenFilter}
          onPressDate={selection.selectDay}
        />
      )}
      {isEditor && view !== 'mine' && query.data && (
        <LoadFailureBanner
          query={query.absencesQuery}
          message={t('absencesNotLoaded')}
          isInline={false}
        />
      )}
      <QueryView query={query} skeleton={view === 'week' ? <GridSkeleton /> : undefined}>
        {renderView}
      </QueryView>
    </>
  );
}
