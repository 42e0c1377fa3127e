import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/api/useApiMutation';
import { Banner } from '@/components/Banner';
import { useDeviceServices } from '@/device/useDeviceServices';

import { useNotificationPermission } from './permissionStore';

export function NotificationsOffBanner() {
  const { t } = useTranslation('notifications');
  const device = useDeviceServices();
  const isDenied = useNotificationPermission() === 'denied';

  // The system shows its prompt only once or twice; after that only its settings can allow them.
  async function enableNotifications() {
    const permission = await device.notifications.requestPermission();
    useNotificationPermission.setState(permission);
    if (permission !== 'granted') await device.openSettings();
  }

  const permissionRequest = useApiMutation({ mutationFn: enableNotifications });
  if (!isDenied) return null;

  return (
    <Banner
      icon="notifications-off-outline"
      message={t('banner.message')}
      action={{ label: t('banner.action'), onPress: () => permissionRequest.mutate() }}
    />
  );
}
