import { useTranslation } from 'react-i18next';

import { useIsLive } from '@/api/realtime/startLiveUpdates';
import { useIsOnline } from '@/api/useIsOnline';
import { APP_BAR_MAX_FONT_SCALE } from '@/components/AppBar';
import { Text } from '@/components/Text';
import { useVenueFormat } from '@/store/useVenueFormat';

/** Says how current the dashboard is. */
export function LiveStatus({ updatedAtMs }: { updatedAtMs: number }) {
  const { t } = useTranslation('dashboard');
  const { formatTimeOrDateTime } = useVenueFormat();
  const isLive = useIsLive();
  const isOnline = useIsOnline();

  if (isLive) {
    return (
      <Text maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE} variant="captionStrong" color="success">
        {t('status.live')}
      </Text>
    );
  }
  return (
    <Text maxFontSizeMultiplier={APP_BAR_MAX_FONT_SCALE} variant="captionStrong" color="warning">
      {isOnline
        ? t('status.polling')
        : t('status.updatedAt', { time: formatTimeOrDateTime(updatedAtMs) })}
    </Text>
  );
}
