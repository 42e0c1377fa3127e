import { useTranslation } from 'react-i18next';

import { useIsLive } from '@/api/realtime/startLiveUpdates';
import { useIsOnline } from '@/api/useIsOnline';
import { Text } from '@/components/Text';
import { useVenueFormat } from '@/store/useVenueFormat';

/** Says how current the dashboard is. `updatedAtMs` is 0 until it has loaded. */
export function LiveStatus({ updatedAtMs }: { updatedAtMs: number }) {
  const { t } = useTranslation('dashboard');
  const { formatTimeOrDateTime } = useVenueFormat();
  const isLive = useIsLive();
  const isOnline = useIsOnline();

  if (isLive) {
    return (
      <Text variant="captionStrong" color="success">
        {t('status.live')}
      </Text>
    );
  }
  const hasStaleData = !isOnline && updatedAtMs > 0;
  return (
    <Text variant="captionStrong" color="warning">
      {hasStaleData
        ? t('status.updatedAt', { time: formatTimeOrDateTime(updatedAtMs) })
        : t(isOnline ? 'status.polling' : 'status.offline')}
    </Text>
  );
}
