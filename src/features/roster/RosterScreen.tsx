import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ShiftRead } from '@/api/generated';
import { Screen } from '@/components/Screen';
import { formatDate } from '@/lib/dateFormat';

import { DepartmentFilterSheet } from './DepartmentFilterSheet';
import { AddShiftSheet } from './editing/AddShiftSheet';
import { CopyReportSheet } from './editing/CopyReportSheet';
import { DeleteDraftsDialog } from './editing/DeleteDraftsDialog';
import { DraftsFooter, EmptyWeekFooter } from './editing/EditorFooters';
import { PublishSheet } from './editing/PublishSheet';
import type { NewShift } from './editing/shiftForm';
import { type CopyResult, useCopyWeek } from './editing/useCopyWeek';
import { RosterContent } from './RosterContent';
import { RosterActions, RosterViewSwitch } from './RosterControls';
import { formatWeekTitle } from './rosterFormat';
import { RosterMenu } from './RosterMenu';
import { useRosterLookups } from './useRosterLookups';
import { useRosterSelection } from './useRosterSelection';
import { useRosterSummary } from './useRosterSummary';
import { useRosterWeek } from './useRosterWeek';

type Sheet = 'menu' | 'filter' | 'publish' | 'deleteDrafts';

export function RosterScreen() {
  const { t } = useTranslation('roster');
  const selection = useRosterSelection();
  const { view, date, range, departmentId, scope } = selection;
  const query = useRosterWeek(range);
  const { editableDepartments, canEditDepartment } = useRosterLookups();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [newShift, setNewShift] = useState<NewShift | null>(null);
  const [copyResult, setCopyResult] = useState<CopyResult | null>(null);
  const { copyPreviousWeek, isCopying } = useCopyWeek(scope, setCopyResult);

  // A sheet acts on the week on screen, which can change beneath it at midnight.
  const [weekStart, setWeekStart] = useState(range.startDate);
  if (weekStart !== range.startDate) {
    setWeekStart(range.startDate);
    setSheet(null);
  }

  const matchesFilter = (shift: ShiftRead) => !departmentId || shift.departmentId === departmentId;
  const canEditShift = (shift: ShiftRead) =>
    matchesFilter(shift) && canEditDepartment(shift.departmentId);
  const shifts = (query.data?.shifts ?? []).filter(matchesFilter);
  const drafts = shifts.filter(({ status }) => status === 'draft');
  const isEditor = editableDepartments.some(({ id }) => !departmentId || id === departmentId);
  const summary = useRosterSummary(selection, shifts);
  const closeSheet = () => setSheet(null);
  const addShift = () => setNewShift({ date, departmentId });

  function openPublishSheet() {
    setCopyResult(null);
    setSheet('publish');
  }

  function renderFooter() {
    if (!query.data || !isEditor || view === 'mine') return null;
    if (drafts.length > 0) return <DraftsFooter drafts={drafts} onPublish={openPublishSheet} />;
    if (view === 'day' || shifts.some(canEditShift)) return null;
    return (
      <EmptyWeekFooter
        range={range}
        canCopyShift={canEditShift}
        isCopying={isCopying}
        onCopy={copyPreviousWeek}
        onAdd={addShift}
      />
    );
  }

  return (
    <Screen
      title={view === 'day' ? formatDate(date) : formatWeekTitle(range)}
      subtitle={query.data ? summary : t(query.error ? 'summary.notLoaded' : 'summary.loading')}
      actions={<RosterActions selection={selection} onOpenMenu={() => setSheet('menu')} />}
      accessory={<RosterViewSwitch selection={selection} />}
      footer={renderFooter()}
      isScrollable={false}
      isFullWidth
    >
      <RosterContent
        selection={selection}
        query={query}
        shifts={shifts}
        isEditor={isEditor}
        onAddShift={setNewShift}
        onOpenFilter={() => setSheet('filter')}
      />
      {sheet === 'menu' && (
        <RosterMenu
          isEditor={isEditor}
          hasDrafts={drafts.length > 0}
          hasDragHint={isEditor && view === 'week'}
          onAddShift={addShift}
          onCopyWeek={copyPreviousWeek}
          onDeleteDrafts={() => setSheet('deleteDrafts')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'filter' && (
        <DepartmentFilterSheet
          value={departmentId}
          onChange={selection.setDepartmentId}
          onClose={closeSheet}
        />
      )}
      {sheet === 'publish' && <PublishSheet scope={scope} drafts={drafts} onClose={closeSheet} />}
      {sheet === 'deleteDrafts' && (
        <DeleteDraftsDialog scope={scope} draftCount={drafts.length} onClose={closeSheet} />
      )}
      {newShift && <AddShiftSheet newShift={newShift} onClose={() => setNewShift(null)} />}
      {copyResult && (
        <CopyReportSheet
          report={copyResult.report}
          onPublish={copyResult.targetWeekStart === range.startDate ? openPublishSheet : undefined}
          onClose={() => setCopyResult(null)}
        />
      )}
    </Screen>
  );
}
