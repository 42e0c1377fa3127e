import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps, CameraService } from '../DeviceServices';

function CameraPreview({ ref, style, onReady, onError }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted camera preview.');
      const picture = await cameraRef.current.takePictureAsync();
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Preview: CameraPreview,
};
