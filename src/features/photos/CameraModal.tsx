import { clsx } from 'clsx';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ContentColumn } from '@/components/ContentColumn';
import { FormError } from '@/components/FormFields';
import type { CameraHandle } from '@/device/DeviceServices';
import { useDeviceServices } from '@/device/useDeviceServices';

import { MediaModal } from './MediaModal';

interface CameraModalProps {
  /** Receives the photo's temporary URI. */
  onCapture: (uri: string) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: CameraModalProps) {
  const { t } = useTranslation(['photos', 'common']);
  const { Preview } = useDeviceServices().camera;
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const handleReady = useCallback(() => setStatus('ready'), []);
  // Separate from `status`, because iOS reports a camera as ready after it has failed to start.
  const [hasStartFailed, setHasStartFailed] = useState(false);
  // `status` lags a tap until the next render, and a second tap may come sooner.
  const isCapturingRef = useRef(false);
  const isBusy = status === 'starting' || status === 'capturing';

  function capturePhoto() {
    if (isCapturingRef.current) return;
    isCapturingRef.current = true;
    setStatus('capturing');
    cameraRef.current?.takePhoto().then(onCapture, () => {
      isCapturingRef.current = false;
      setStatus('failed');
    });
  }

  function restartCamera() {
    setStatus('starting');
    setHasStartFailed(false);
  }

  const footer = hasStartFailed ? (
    <ContentColumn className="gap-3 p-5">
      <FormError message={t('startFailed')} />
      <Button label={t('common:actions.retry')} icon="refresh" onPress={restartCamera} />
    </ContentColumn>
  ) : (
    <ContentColumn className="gap-3 p-5">
      {status === 'failed' && <FormError message={t('captureFailed')} />}
      <Pressable
        role="button"
        aria-label={t('shutter')}
        disabled={isBusy}
        onPress={capturePhoto}
        className={clsx(
          'h-[76px] w-[76px] self-center rounded-full border-4 border-on-brand p-1 active:opacity-60',
          isBusy && 'opacity-40',
        )}
      >
        <View className="flex-1 rounded-full bg-on-brand" />
      </Pressable>
    </ContentColumn>
  );

  return (
    <MediaModal title={t('camera')} footer={footer} onClose={onClose}>
      {!hasStartFailed && (
        <Preview
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
          onReady={handleReady}
          onError={() => setHasStartFailed(true)}
        />
      )}
    </MediaModal>
  );
}
