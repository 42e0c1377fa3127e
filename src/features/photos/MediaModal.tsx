import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { ModalLayer } from '@/components/ModalLayer';
import { Text } from '@/components/Text';

interface MediaModalProps {
  title: string;
  footer?: ReactNode;
  onClose: () => void;
}

/** The dark full-screen frame of the camera and the photo viewer. */
export function MediaModal({
  title,
  footer,
  onClose,
  children,
}: PropsWithChildren<MediaModalProps>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View
        className="flex-1 bg-media"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <View className="flex-row items-center gap-3 px-4 py-3">
          <Text
            role="heading"
            variant="heading"
            color="onBrand"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          <IconButton variant="onBrand" icon="close" label={t('actions.close')} onPress={onClose} />
        </View>
        <View className="flex-1 overflow-hidden">{children}</View>
        {footer}
      </View>
    </ModalLayer>
  );
}
