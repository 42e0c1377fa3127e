import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NoPermissionView } from '@/components/NoPermissionView';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { SopEditor } from './SopEditor';
import { useSop } from './sopQueries';

export function NewSopScreen() {
  const { t } = useTranslation('sops');
  if (useHasRole('manager')) return <SopEditor />;
  return (
    <Screen title={t('editor.newTitle')}>
      <NoPermissionView />
    </Screen>
  );
}

export function EditSopScreen() {
  const { t } = useTranslation('sops');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isManager = useHasRole('manager');
  const query = useSop(id);
  if (isManager && query.data) return <SopEditor sop={query.data} />;
  return (
    <Screen title={t('editor.editTitle')}>
      {isManager ? <QueryView query={query}>{() => null}</QueryView> : <NoPermissionView />}
    </Screen>
  );
}
