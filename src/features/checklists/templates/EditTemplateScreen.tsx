import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { useTemplates } from '../useTemplates';
import { TemplateEditor } from './TemplateEditor';

function TemplateLoader() {
  const { t } = useTranslation('checklists');
  const params = useLocalSearchParams<{ id: string }>();
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === params.id);

  if (template) return <TemplateEditor source={template} />;
  return (
    <Screen title={t('editor.title')}>
      <QueryView query={query}>
        {() => <EmptyView icon="search-outline" tone="neutral" title={t('editor.notFound')} />}
      </QueryView>
    </Screen>
  );
}

export function EditTemplateScreen() {
  const { t } = useTranslation('checklists');
  return (
    <PermissionGate title={t('editor.title')} isAllowed={useHasRole('manager')}>
      <TemplateLoader />
    </PermissionGate>
  );
}
