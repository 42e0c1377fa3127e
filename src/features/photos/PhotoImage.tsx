import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PhotoSize } from '@/api/generated';
import { getSessionHeaders } from '@/api/httpClient';
import { useIsOnline } from '@/api/useIsOnline';
import { useDeviceServices } from '@/device/useDeviceServices';
import { useNow } from '@/lib/useNow';

import { getPhotoUrl } from './photoSource';
import { useUpload } from './uploadStore';

const RETRY_INTERVAL_MS = 20_000;

interface PhotoImageProps {
  photoId: string;
  size: PhotoSize;
  label: string;
  contentFit: ImageContentFit;
  /** Drawn while the photo cannot be loaded. */
  fallback: ReactNode;
}

/** Fills its parent with the local copy of a photo if there is one, otherwise the server's. */
export function PhotoImage({ photoId, size, label, contentFit, fallback }: PhotoImageProps) {
  const { photos } = useDeviceServices();
  const hasLocalCopy = useUpload(photoId) !== undefined;
  const source = useMemo(() => {
    const file = hasLocalCopy ? photos.getPhoto(photoId) : null;
    return file
      ? { uri: file.uri }
      : { uri: getPhotoUrl(photoId, size), headers: getSessionHeaders() };
  }, [hasLocalCopy, photos, photoId, size]);

  // A record can arrive before its photo, so a failed load is retried periodically and on reconnect.
  const attemptKey = [source.uri, useIsOnline(), useNow(RETRY_INTERVAL_MS).getTime()].join();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  if (failedAttemptKey === attemptKey) return fallback;
  return (
    <Image
      source={source}
      accessibilityLabel={label}
      contentFit={contentFit}
      cachePolicy="disk"
      recyclingKey={photoId}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}
