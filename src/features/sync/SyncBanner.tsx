import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/useIsOnline';
import { Banner } from '@/components/Banner';
import { useQueueStore } from '@/offline/queueStore';
import { useUnsyncedEntries } from '@/offline/useUnsyncedEntries';

/** Says nothing during a normal send, so that an online tap does not shift the layout. */
export function SyncBanner({ hasLink = true }: { hasLink?: boolean }) {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const isRetrying = useQueueStore(({ failureCount }) => failureCount > 0);
  const { pendingEntries, refusedEntries } = useUnsyncedEntries();
  const action = hasLink
    ? { label: t('banner.view'), onPress: () => router.navigate('/sync') }
    : undefined;

  if (hasLink && refusedEntries.length > 0) {
    const message = t('banner.refused', { count: refusedEntries.length });
    return <Banner tone="danger" icon="alert-circle-outline" message={message} action={action} />;
  }
  if (pendingEntries.length > 0 && (!isOnline || isRetrying)) {
    const key = isOnline ? 'banner.retrying' : 'banner.offlinePending';
    const message = t(key, { count: pendingEntries.length });
    return <Banner icon="cloud-offline-outline" message={message} action={action} />;
  }
  return isOnline ? null : <Banner icon="cloud-offline-outline" message={t('banner.offline')} />;
}
