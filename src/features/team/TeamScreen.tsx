import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMemberRead } from '@/api/generated';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { NoMatchesView } from '@/components/NoMatchesView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { DepartmentChips } from '@/features/venues/DepartmentChips';
import { useDepartmentFilter } from '@/features/venues/useDepartmentFilter';
import { useDepartments } from '@/features/venues/useDepartments';
import { matchesSearch } from '@/lib/search';
import { useHasRole } from '@/store/activeVenue';

import { describeAssignment } from './describeAssignment';
import { MemberRow } from './MemberRow';
import { useMembers } from './useMembers';

export function TeamScreen() {
  const { t } = useTranslation('team');
  const isManager = useHasRole('manager');
  const query = useMembers({ includeInactive: isManager });
  const { data: departments = [] } = useDepartments();
  const [searchText, setSearchText] = useState('');
  const { hasFilter, departmentId, setDepartmentId } = useDepartmentFilter(departments);
  const activeCount = query.data?.filter(({ active }) => active).length;

  function matchesFilters(member: TeamMemberRead) {
    const assignment = describeAssignment(member, departments);
    return (
      (departmentId === undefined || member.departmentIds.includes(departmentId)) &&
      matchesSearch(searchText, member.displayName, assignment, member.email, member.payrollId)
    );
  }

  const filters = (
    <>
      <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      {hasFilter && (
        <DepartmentChips
          departments={departments}
          allLabel={t('allDepartments')}
          value={departmentId}
          onChange={setDepartmentId}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('title')}
      subtitle={activeCount ? t('memberCount', { count: activeCount }) : undefined}
      isScrollable={false}
      footer={
        isManager && (
          <Button
            label={t('invite.title')}
            icon="person-add-outline"
            onPress={() => router.navigate('/team/invite')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(members) => {
          const isOnlyMember = members.length === 1;
          const matches = isOnlyMember ? members : members.filter(matchesFilters);
          return (
            <CardList
              header={!isOnlyMember && filters}
              sections={[
                { items: matches.filter(({ active }) => active) },
                { title: t('deactivated'), items: matches.filter(({ active }) => !active) },
              ]}
              getKey={({ id }) => id}
              renderItem={(member) => <MemberRow member={member} departments={departments} />}
              onRefresh={query.refetch}
              empty={<NoMatchesView message={t('noMatchesMessage')} />}
              footer={
                isOnlyMember && (
                  <EmptyView
                    icon="people-outline"
                    title={t('aloneTitle')}
                    message={t('aloneMessage')}
                  />
                )
              }
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
