import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PermissionGate } from '@/components/PermissionGate';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useHasRole } from '@/store/activeVenue';

import { SopEditor } from './SopEditor';
import { useSop } from './sopQueries';

export function NewSopScreen() {
  const { t } = useTranslation('sops');
  return (
    <PermissionGate title={t('editor.newTitle')} isAllowed={useHasRole('manager')}>
      <SopEditor />
    </PermissionGate>
  );
}

function SopLoader() {
  const { t } = useTranslation('sops');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSop(id);
  if (query.data) return <SopEditor sop={query.data} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function EditSopScreen() {
  const { t } = useTranslation('sops');
  return (
    <PermissionGate title={t('editor.editTitle')} isAllowed={useHasRole('manager')}>
      <SopLoader />
    </PermissionGate>
  );
}
