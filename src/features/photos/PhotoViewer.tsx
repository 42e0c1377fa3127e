import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import { MediaModal } from './MediaModal';
import { PhotoImage } from './PhotoImage';
import { ZoomView } from './ZoomView';

interface PhotoViewerProps {
  photoId: string;
  label: string;
  onClose: () => void;
}

export function PhotoViewer({ photoId, label, onClose }: PhotoViewerProps) {
  const { t } = useTranslation('photos');
  const fallback = (
    <View className="flex-1 items-center justify-center gap-2 p-6">
      <Icon name="image-outline" size={40} color="onBrandMuted" />
      <Text variant="heading" color="onBrand" className="text-center">
        {t('unavailable')}
      </Text>
      <Text color="onBrandMuted" className="text-center">
        {t('unavailableHint')}
      </Text>
    </View>
  );
  return (
    <MediaModal title={label} onClose={onClose}>
      <ZoomView>
        <PhotoImage
          photoId={photoId}
          size="full"
          label={label}
          contentFit="contain"
          fallback={fallback}
        />
      </ZoomView>
    </MediaModal>
  );
}
