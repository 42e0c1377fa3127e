import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SopRead } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { useDepartments } from '@/features/venues/useDepartments';
import { joinDetails } from '@/lib/joinDetails';
import { useActiveVenue, useHasRole } from '@/store/activeVenue';

import { SopFilterChips } from './SopFilterChips';
import { filterSops, groupSops, isUnread, type SopFilter } from './sopFilters';
import { useSops } from './sopQueries';

const openEditor = () => router.navigate('/sops/new');

/** The app bar action of a screen that shows the library. */
export function AddSopButton() {
  const { t } = useTranslation('sops');
  return <IconButton icon="add" label={t('library.add')} onPress={openEditor} />;
}

function SopRow({ sop, isMarkedUnread }: { sop: SopRead; isMarkedUnread: boolean }) {
  const { t } = useTranslation('sops');
  return (
    <ListRow
      icon={sop.archived ? 'archive-outline' : 'book-outline'}
      iconTone={sop.archived ? 'neutral' : 'primary'}
      title={sop.title}
      subtitle={joinDetails(
        t('stepCount', { count: sop.steps.length }),
        t('version', { version: sop.version }),
      )}
      trailing={isMarkedUnread && <Badge tone="warning" label={t('library.unread')} />}
      onPress={() => router.navigate(`/sops/${sop.id}`)}
    />
  );
}

function SopList({ sops, onRefresh }: { sops: SopRead[]; onRefresh: () => unknown }) {
  const { t } = useTranslation('sops');
  const { member } = useActiveVenue();
  const isManager = useHasRole('manager');
  const departmentsQuery = useDepartments({ includeArchived: true });
  const departments = departmentsQuery.data ?? [];
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<SopFilter>('all');
  const hasSops = sops.some((sop) => isManager || !sop.archived);
  const groups = groupSops(filterSops(sops, filter, searchText, member), departments, member);

  function showAll() {
    setSearchText('');
    setFilter('all');
  }

  const header = (
    <>
      <SearchField label={t('library.search')} value={searchText} onChangeText={setSearchText} />
      <SopFilterChips sops={sops} departments={departments} value={filter} onChange={setFilter} />
    </>
  );

  const empty =
    hasSops && (searchText || filter !== 'all') ? (
      <EmptyView
        icon="search-outline"
        title={t('library.noMatchesTitle')}
        message={t('library.noMatchesMessage')}
        action={{ label: t('library.showAll'), variant: 'secondary', onPress: showAll }}
      />
    ) : (
      <EmptyView
        icon="book-outline"
        title={t('library.emptyTitle')}
        message={t(isManager ? 'library.emptyManagerMessage' : 'library.emptyStaffMessage')}
        action={isManager ? { label: t('library.add'), onPress: openEditor } : undefined}
      />
    );

  return (
    <CardList
      sections={groups.map(({ department, items }) => ({
        // Without `departmentsQuery.data`, one group holds the SOPs of every department.
        title: departmentsQuery.data && (department?.name ?? t('wholeVenue')),
        items,
      }))}
      getKey={(sop) => sop.id}
      renderItem={(sop) => <SopRow sop={sop} isMarkedUnread={isUnread(sop, member)} />}
      header={hasSops && header}
      empty={empty}
      onRefresh={onRefresh}
    />
  );
}

/** The content of a Screen with `isScrollable={false}`. */
export function SopLibrary() {
  const query = useSops();
  return (
    <QueryView query={query}>
      {(sops) => <SopList sops={sops} onRefresh={query.refetch} />}
    </QueryView>
  );
}
