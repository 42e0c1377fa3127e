import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useDeviceServices } from '@/device/useDeviceServices';
import { PhotoThumbnail } from '@/features/photos/PhotoThumbnail';
import { usePhotoCapture } from '@/features/photos/usePhotoCapture';

import { findAnswer } from '../itemRules';
import { ACTION_SIZE, ItemRow, type ItemRowProps } from './ItemRow';

interface PhotoItemRowProps extends Pick<ItemRowProps, 'run' | 'item'> {
  isReadOnly: boolean;
  onPhoto: (photoId: string) => void;
}

export function PhotoItemRow({ run, item, isReadOnly, onPhoto }: PhotoItemRowProps) {
  const { t } = useTranslation('photos');
  const { openSettings } = useDeviceServices();
  const { takePhoto, isCameraDenied, cameraModal } = usePhotoCapture({
    label: item.label,
    onPhoto,
  });
  const photoId = findAnswer(run, item.id)?.photoId;
  const action = isCameraDenied
    ? ({ icon: 'settings-outline', label: t('openSettings'), onPress: openSettings } as const)
    : ({ icon: 'camera-outline', label: t('takePhoto'), onPress: takePhoto } as const);
  const actions = [
    ...(photoId
      ? [<PhotoThumbnail key="photo" photoId={photoId} label={item.label} size={ACTION_SIZE} />]
      : []),
    ...(isReadOnly ? [] : [<IconButton key="camera" variant="soft" {...action} />]),
  ];

  return (
    <>
      <ItemRow
        run={run}
        item={item}
        warning={isCameraDenied && !isReadOnly && !photoId ? t('cameraOff') : undefined}
        onPress={isReadOnly ? undefined : takePhoto}
        actions={actions}
      />
      {cameraModal}
    </>
  );
}
