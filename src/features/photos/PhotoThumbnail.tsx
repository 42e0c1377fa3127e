import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/Icon';

import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const WIDE_STYLE = { width: '100%', aspectRatio: 4 / 3 } as const;

interface PhotoThumbnailProps {
  photoId: string;
  /** What the photo shows: its accessible name and the viewer's title. */
  label: string;
  /** The side of a square, or `wide` for the full-size photo across its parent. */
  size?: number | 'wide';
}

/** A tap opens the full-screen viewer. */
export function PhotoThumbnail({ photoId, label, size = 56 }: PhotoThumbnailProps) {
  const { t } = useTranslation('photos');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const isWide = size === 'wide';
  return (
    <>
      <View style={isWide ? WIDE_STYLE : { width: size, height: size }}>
        <Pressable
          role="button"
          aria-label={t('viewPhoto', { label })}
          onPress={() => setIsViewerOpen(true)}
          className="flex-1 items-center justify-center overflow-hidden rounded-control bg-surface-muted active:opacity-70"
        >
          <PhotoImage
            photoId={photoId}
            size={isWide ? 'full' : 'thumbnail'}
            label={label}
            contentFit="cover"
            fallback={<Icon name="image-outline" size={24} color="textMuted" />}
          />
        </Pressable>
      </View>
      {isViewerOpen && (
        <PhotoViewer photoId={photoId} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}
