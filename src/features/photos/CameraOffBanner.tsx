import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useDeviceServices } from '@/device/useDeviceServices';

export function CameraOffBanner() {
  const { t } = useTranslation('photos');
  const device = useDeviceServices();
  return (
    <Banner
      isInline
      icon="camera-outline"
      message={t('cameraOff')}
      action={{ label: t('openSettings'), onPress: () => void device.openSettings() }}
    />
  );
}
