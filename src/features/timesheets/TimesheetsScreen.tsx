import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TimesheetWeek } from '@/api/generated';
import { listTimesheetsOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { ApproveButton } from './ApproveButton';
import { ExportSheet } from './ExportSheet';
import { MemberPickerSheet } from './MemberPickerSheet';
import { TimesheetRow } from './TimesheetRow';
import { useSelectedWeek } from './useSelectedWeek';
import { WeekSwitcher } from './WeekSwitcher';
import { WeekSkeleton, WeekTiles } from './WeekTiles';

const SECTIONS = ['problem', 'ready', 'onShift', 'approved', 'empty'] as const;

function getSection({ status, flags, isReadyToApprove }: TimesheetWeek): (typeof SECTIONS)[number] {
  if (flags.includes('missing_clock_out') || flags.includes('pending_request')) return 'problem';
  if (status === 'approved') return 'approved';
  if (isReadyToApprove) return 'ready';
  return flags.includes('on_shift') ? 'onShift' : 'empty';
}

function TeamTimesheetsScreen() {
  const { t } = useTranslation('timesheets');
  const isManager = useHasRole('manager');
  const { week, selectDate } = useSelectedWeek();
  const [isExporting, setIsExporting] = useState(false);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const query = useQuery(listTimesheetsOptions({ query: { weekStart: week.startDate } }));
  const readyTimesheets = query.data?.filter(({ isReadyToApprove }) => isReadyToApprove) ?? [];
  const addHoursAction = { label: t('addForMember'), onPress: () => setIsPickingMember(true) };

  function describeProgress(timesheets: TimesheetWeek[]) {
    const count = timesheets.filter(({ status }) => status === 'approved').length;
    const total = timesheets.filter((timesheet) => getSection(timesheet) !== 'empty').length;
    return isManager && total > 0 ? t('tiles.approvedCount', { count, total }) : undefined;
  }

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={
        <IconButton
          icon="share-outline"
          label={t('export.title')}
          onPress={() => setIsExporting(true)}
        />
      }
      accessory={<WeekSwitcher week={week} onChange={selectDate} />}
      footer={
        isManager &&
        readyTimesheets.length > 0 && (
          <ApproveButton
            label={t('approve.many', { count: readyTimesheets.length })}
            week={week}
            timesheets={readyTimesheets}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<WeekSkeleton />}>
        {(timesheets) => (
          <CardList
            key={week.startDate}
            sectionTitleVariant="heading"
            sections={SECTIONS.map((section) => ({
              title: t(
                `sections.${section === 'ready' && !isManager ? 'readyForManager' : section}`,
              ),
              items: timesheets.filter((timesheet) => getSection(timesheet) === section),
            }))}
            getKey={({ id }) => id}
            renderItem={(timesheet) => <TimesheetRow timesheet={timesheet} />}
            header={
              timesheets.length > 0 && (
                <WeekTiles timesheets={timesheets} caption={describeProgress(timesheets)} />
              )
            }
            empty={
              <EmptyView
                icon="time-outline"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                action={{ ...addHoursAction, variant: 'soft' }}
              />
            }
            footer={
              timesheets.length > 0 && <Button {...addHoursAction} variant="text" icon="add" />
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {isPickingMember && (
        <MemberPickerSheet weekStart={week.startDate} onClose={() => setIsPickingMember(false)} />
      )}
      {isExporting && <ExportSheet initialRange={week} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}

export function TimesheetsScreen() {
  const { t } = useTranslation('timesheets');
  return (
    <PermissionGate title={t('title')} isAllowed={useHasRole('supervisor')}>
      <TeamTimesheetsScreen />
    </PermissionGate>
  );
}
