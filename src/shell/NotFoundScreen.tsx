import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { Screen } from '@/components/Screen';
import { getSessionStage, useSessionStore } from '@/store/session';

import { START_PATH_BY_STAGE } from './startPaths';

export function NotFoundScreen() {
  const { t } = useTranslation('sync');
  const startPath = START_PATH_BY_STAGE[useSessionStore(getSessionStage)];
  return (
    <Screen title={t('notFound.screenTitle')} hasBackButton={false}>
      <EmptyView
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo(startPath) }}
      />
    </Screen>
  );
}
