import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { combineQueries } from '@/api/queryState';
import { ListRow } from '@/components/ListRow';
import { LoadFailureBanner } from '@/components/LoadFailureBanner';
import { QueryView } from '@/components/QueryView';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { ListSkeleton } from '@/components/Skeleton';
import { OnDemandRow } from '@/features/checklists/OnDemandRow';
import { RunRow } from '@/features/checklists/RunRow';
import { useRuns } from '@/features/checklists/useRuns';
import { useTemplates } from '@/features/checklists/useTemplates';
import { useActiveVenue } from '@/store/activeVenue';
import { useVenueFormat } from '@/store/useVenueFormat';

export function DueTodaySection() {
  const { t } = useTranslation(['dashboard', 'checklists']);
  const { member } = useActiveVenue();
  const { today } = useVenueFormat();
  const query = useRuns(today);
  const previousRuns = query.data?.filter(({ date }) => date < today) ?? [];
  const runs = query.data?.filter(({ date }) => date === today) ?? [];
  const doneRuns = runs.filter((run) => run.completedAt);
  const unfinishedRuns = runs.filter((run) => !run.completedAt);
  const templatesQuery = useTemplates();
  const onDemandTemplates = (templatesQuery.data ?? []).filter(
    ({ schedule }) => schedule.kind === 'on_demand',
  );
  const progress = {
    label: t('doneOfTotal', { doneCount: doneRuns.length, totalCount: runs.length }),
    onPress: () => router.navigate('/checklists'),
  };
  const hasDepartment = member.departmentIds.length > 0;

  return (
    <>
      {previousRuns.length > 0 && (
        <>
          <SectionHeader title={t('dueToday.previousTitle')} />
          <RowGroup>
            {previousRuns.map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeader title={t('dueToday.title')} action={runs.length > 0 ? progress : undefined} />
      <QueryView
        query={runs.length > 0 ? query : combineQueries(query, templatesQuery)}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {() => (
          <RowGroup>
            {unfinishedRuns.map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
            {onDemandTemplates.map((template) => (
              <OnDemandRow key={template.id} template={template} />
            ))}
            {doneRuns.map((run) => (
              <RunRow key={run.id} run={run} />
            ))}
            {runs.length === 0 && onDemandTemplates.length === 0 && (
              <ListRow
                icon="checkbox-outline"
                iconTone="neutral"
                title={t('dueToday.emptyTitle')}
                subtitle={t(
                  hasDepartment ? 'dueToday.emptyMessage' : 'dueToday.noDepartmentMessage',
                )}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
      {runs.length > 0 && (
        <LoadFailureBanner
          query={templatesQuery}
          message={t('checklists:today.onDemandNotLoaded')}
        />
      )}
    </>
  );
}
