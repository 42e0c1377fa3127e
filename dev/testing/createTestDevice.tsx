import type {
  CameraPreviewProps,
  DateTimePickerProps,
  DeviceServices,
  LocalFile,
  NetworkService,
  PermissionStatus,
} from '@/device/DeviceServices';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

function CameraPreview({ ref, onReady }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(onReady, [onReady]);
  return null;
}

/** Pick a value with `fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', date)`. */
function DateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

function mockPermission() {
  return jest.fn(async (): Promise<PermissionStatus> => 'granted');
}

/** In-memory device services. Every function is a Jest mock, so a test can inspect or replace it. */
export function createTestDevice(network: NetworkService): jest.MockedObjectDeep<DeviceServices> {
  const secrets = new Map<string, string>();
  const photosById = new Map<string, LocalFile>();

  return jest.mocked<DeviceServices>({
    secureStorage: {
      getItem: jest.fn(async (key) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secrets.set(key, value)),
      deleteItem: jest.fn(async (key) => void secrets.delete(key)),
    },
    files: {
      pickFile: jest.fn(async () => null),
      createFormData: jest.fn(async () => new FormData()),
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => true),
    },
    camera: {
      getPermission: mockPermission(),
      requestPermission: mockPermission(),
      Preview: CameraPreview,
    },
    photos: {
      pickPhoto: jest.fn(async () => 'file:///cache/library.jpg'),
      savePhoto: jest.fn(async (photoId) => {
        const name = `${photoId}.jpg`;
        const file = { uri: `file:///photos/${name}`, name, mimeType: 'image/jpeg' };
        photosById.set(photoId, file);
        return file;
      }),
      getPhoto: jest.fn((photoId) => photosById.get(photoId) ?? null),
      deletePhoto: jest.fn((photoId) => void photosById.delete(photoId)),
      prefetchImages: jest.fn(async () => true),
    },
    notifications: {
      getPermission: mockPermission(),
      requestPermission: mockPermission(),
      getPushToken: jest.fn(async () => null),
      subscribeToOpen: jest.fn(() => () => undefined),
    },
    network,
    DateTimePicker,
    openSettings: jest.fn(async () => undefined),
    keepAwake: jest.fn(() => () => undefined),
  });
}
