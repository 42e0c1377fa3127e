import { onlineManager } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { queryClient } from '@/api/queryClient';
import { ContentColumn } from '@/components/ContentColumn';
import { EmptyView } from '@/components/EmptyView';

/** The error boundary's fallback. The write queue runs outside the boundary and keeps syncing. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation('sync');
  useEffect(() => console.error(error), [error]);

  async function retryWithFreshData() {
    // Cached data in an outdated shape would fail in the same way again.
    if (onlineManager.isOnline()) queryClient.getQueryCache().clear();
    await retry();
  }

  return (
    <View className="flex-1 justify-center bg-background">
      <ContentColumn className="p-4">
        <EmptyView
          icon="alert-circle-outline"
          tone="danger"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.action'), icon: 'refresh', onPress: retryWithFreshData }}
        />
      </ContentColumn>
    </View>
  );
}
