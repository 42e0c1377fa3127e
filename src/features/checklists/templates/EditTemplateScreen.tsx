import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { NoPermissionView } from '@/components/NoPermissionView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { useTemplates } from '../useTemplates';
import { TemplateEditor } from './TemplateEditor';

export function EditTemplateScreen() {
  const { t } = useTranslation('checklists');
  const params = useLocalSearchParams<{ id: string }>();
  const isManager = useHasRole('manager');
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === params.id);

  if (isManager && template) return <TemplateEditor source={template} />;
  return (
    <Screen title={t('editor.title')}>
      {isManager ? (
        <QueryView query={query}>
          {() => <EmptyView icon="search-outline" tone="neutral" title={t('editor.notFound')} />}
        </QueryView>
      ) : (
        <NoPermissionView />
      )}
    </Screen>
  );
}
