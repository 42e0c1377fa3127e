import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ChecklistTemplateRead } from '@/api/generated';
import { combineQueriesIfEmpty } from '@/api/queryState';
import { CardList, type CardListSection } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { DepartmentChips } from '@/features/venues/DepartmentChips';
import { useDepartmentFilter } from '@/features/venues/useDepartmentFilter';
import { useDepartments } from '@/features/venues/useDepartments';
import { useNow } from '@/lib/useNow';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

import { OnDemandRow } from './OnDemandRow';
import { RunRow } from './RunRow';
import { getRunStatus, type Run } from './runRules';
import { useRuns } from './useRuns';
import { STATUS_INTERVAL_MS } from './useRunStatus';
import { useTemplates } from './useTemplates';

function NoRunsView() {
  const { t } = useTranslation('checklists');
  const { member, role } = useActiveVenue();
  const isManager = useHasRole('manager');
  const isUnassigned = role === 'staff' && member.departmentIds.length === 0;
  const staffMessage = t(isUnassigned ? 'today.noDepartment' : 'today.emptyStaff');
  const action = { label: t('templates.create'), onPress: () => router.navigate('/templates/new') };

  return (
    <EmptyView
      icon="checkbox-outline"
      title={t('today.emptyTitle')}
      message={isManager ? t('today.emptyManager') : staffMessage}
      action={isManager ? action : undefined}
    />
  );
}

export function TodayRuns() {
  const { t } = useTranslation('checklists');
  const now = useNow(STATUS_INTERVAL_MS);
  const query = useRuns(useVenueFormat().today);
  const templatesQuery = useTemplates();
  const { data: allDepartments = [] } = useDepartments();

  const activeTemplates = (templatesQuery.data ?? []).filter(({ active }) => active);
  const departments = allDepartments.filter(({ id }) =>
    activeTemplates.some((template) => template.departmentId === id),
  );
  const { hasFilter, departmentId, setDepartmentId } = useDepartmentFilter(departments);
  const matchesFilter = (record: { departmentId: string }) =>
    departmentId === undefined || record.departmentId === departmentId;
  const onDemandTemplates = activeTemplates.filter(
    (template) => template.schedule.kind === 'on_demand' && matchesFilter(template),
  );

  function buildSections(runs: Run[]): CardListSection<Run | ChecklistTemplateRead>[] {
    const listRuns = (...statuses: string[]) =>
      runs.filter((run) => matchesFilter(run) && statuses.includes(getRunStatus(run, now)));
    return [
      { title: t('status.overdue'), items: listRuns('overdue') },
      { title: t('today.toDo'), items: listRuns('open', 'in_progress') },
      { title: t('today.onDemand'), items: onDemandTemplates },
      { title: t('status.done'), items: listRuns('done') },
    ];
  }

  const departmentFilter = hasFilter && (
    <DepartmentChips
      departments={departments}
      allLabel={t('all')}
      value={departmentId}
      onChange={setDepartmentId}
    />
  );

  return (
    <QueryView query={combineQueriesIfEmpty(query, templatesQuery)}>
      {(runs) => (
        <CardList
          sections={buildSections(runs)}
          getKey={({ id }) => id}
          renderItem={(row) =>
            'schedule' in row ? <OnDemandRow template={row} /> : <RunRow run={row} />
          }
          header={departmentFilter}
          empty={<NoRunsView />}
          footer={
            <LoadFailureBanner query={templatesQuery} message={t('today.onDemandNotLoaded')} />
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
