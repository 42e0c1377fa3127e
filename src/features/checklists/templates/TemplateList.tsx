import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChecklistTemplateRead } from '@/api/generated';
import { CardList } from '@/components/CardList';
import { EmptyView } from '@/components/EmptyView';
import { ListRow } from '@/components/ListRow';
import { NoMatchesView } from '@/components/NoMatchesView';
import { QueryView } from '@/components/QueryView';
import { SearchField } from '@/components/SearchField';
import { useDepartments } from '@/features/venues/useDepartments';
import { groupBy } from '@/lib/collections';
import { matchesSearch } from '@/lib/search';

import { describeSchedule, getChecklistIcon } from '../descriptions';
import { useTemplates } from '../useTemplates';

export function TemplateList() {
  const { t } = useTranslation('checklists');
  const query = useTemplates();
  const { data: departments = [] } = useDepartments({ includeArchived: true });
  const [searchText, setSearchText] = useState('');

  const getDepartmentName = (departmentId: string) =>
    departments.find(({ id }) => id === departmentId)?.name ?? '';

  function buildSections(templates: ChecklistTemplateRead[]) {
    const matches = templates.filter(({ name }) => matchesSearch(searchText, name));
    const activeGroups = groupBy(
      matches.filter(({ active }) => active),
      ({ departmentId }) => departmentId,
    );
    return [
      ...[...activeGroups]
        .map(([id, items]) => ({ title: getDepartmentName(id), items }))
        .sort((left, right) => left.title.localeCompare(right.title)),
      { title: t('templates.inactive'), items: matches.filter(({ active }) => !active) },
    ];
  }

  const emptyView = searchText ? (
    <NoMatchesView />
  ) : (
    <EmptyView
      icon="checkbox-outline"
      title={t('templates.emptyTitle')}
      message={t('templates.emptyMessage')}
      action={{ label: t('templates.create'), onPress: () => router.navigate('/templates/new') }}
    />
  );

  return (
    <QueryView query={query}>
      {(templates) => (
        <CardList
          sections={buildSections(templates)}
          getKey={(template) => template.id}
          renderItem={(template) => (
            <ListRow
              title={template.name}
              subtitle={describeSchedule(template)}
              icon={getChecklistIcon(template.items)}
              iconTone={template.active ? 'primary' : 'neutral'}
              onPress={() => router.navigate(`/templates/${template.id}`)}
            />
          )}
          header={
            templates.length > 0 && (
              <SearchField
                label={t('templates.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )
          }
          empty={emptyView}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}
