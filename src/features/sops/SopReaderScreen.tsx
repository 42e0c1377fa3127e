import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useDepartments } from '@/features/venues/useDepartments';
import { joinDetails } from '@/lib/joinDetails';

import { SopAcknowledgement } from './SopAcknowledgement';
import { SopActions } from './SopActions';
import { SopContent } from './SopContent';
import { useSop } from './sopQueries';

export function SopReaderScreen() {
  const { t } = useTranslation('sops');
  const { id, version } = useLocalSearchParams<{ id: string; version?: string }>();
  const query = useSop(id, Number(version) || undefined);
  const departments = useDepartments({ includeArchived: true }).data;
  const sop = query.data;
  const departmentName = sop?.departmentId
    ? departments?.find((department) => department.id === sop.departmentId)?.name
    : t('wholeVenue');
  const isInForce = sop && sop.version === sop.currentVersion && !sop.archived;

  return (
    <Screen
      title={t('reader.title')}
      subtitle={sop && joinDetails(departmentName, t('version', { version: sop.version }))}
      actions={sop && <SopActions sop={sop} />}
      footer={isInForce && <SopAcknowledgement sop={sop} />}
      isScrollable={false}
    >
      <QueryView query={query}>
        {(loadedSop) => <SopContent sop={loadedSop} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
