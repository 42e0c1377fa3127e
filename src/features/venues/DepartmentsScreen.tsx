import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepartmentRead } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useMembers } from '@/features/team/useMembers';
import { useHasRole } from '@/store/activeVenue';

import { DepartmentSheet } from './DepartmentSheet';
import { DepartmentSuggestions } from './DepartmentSuggestions';
import { getUnusedColor } from './getUnusedColor';
import { useDepartments } from './useDepartments';

export function DepartmentsScreen() {
  const { t } = useTranslation('venues');
  const isManager = useHasRole('manager');
  const query = useDepartments({ includeArchived: isManager });
  const { data: members } = useMembers();
  const [editor, setEditor] = useState<{ department?: DepartmentRead } | null>(null);

  function renderRow(department: DepartmentRead) {
    const count = members?.filter(({ departmentIds }) =>
      departmentIds.includes(department.id),
    ).length;
    return (
      <ListRow
        leading={<Avatar name={department.name} color={department.color} />}
        title={department.name}
        subtitle={count === undefined ? null : t('departments.memberCount', { count })}
        onPress={isManager ? () => setEditor({ department }) : undefined}
      />
    );
  }

  return (
    <Screen
      title={t('departments.title')}
      isScrollable={false}
      footer={
        isManager && (
          <Button label={t('departments.add')} icon="add" onPress={() => setEditor({})} />
        )
      }
    >
      <QueryView query={query}>
        {(departments) => (
          <CardList
            sections={[
              { items: departments.filter(({ archived }) => !archived) },
              {
                title: t('departments.archivedSection'),
                items: departments.filter(({ archived }) => archived),
              },
            ]}
            getKey={({ id }) => id}
            renderItem={renderRow}
            onRefresh={query.refetch}
            empty={
              <EmptyView
                icon="albums-outline"
                title={t('departments.emptyTitle')}
                message={t('departments.emptyMessage')}
              />
            }
            footer={isManager && <DepartmentSuggestions departments={departments} />}
          />
        )}
      </QueryView>
      {editor && (
        <DepartmentSheet
          department={editor.department}
          defaultColor={getUnusedColor(query.data ?? [])}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
