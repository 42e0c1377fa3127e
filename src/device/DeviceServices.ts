import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<LocalFile | null>;
  /** Returns a multipart body with `file` in the field `file`. */
  createFormData(file: LocalFile): Promise<FormData>;
  shareFile(file: { name: string; mimeType: string; content: Uint8Array }): Promise<void>;
  /** Resolves to false when the user cancels. Android does not report that, so it is always true. */
  shareText(text: string): Promise<boolean>;
}

export interface CameraHandle {
  /** Resolves to a temporary URI; pass it to `PhotoService.savePhoto`. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  style?: StyleProp<ViewStyle>;
  onReady(): void;
  /** The camera failed to start, for example because another app is using it. */
  onError(): void;
}

export interface CameraService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface PhotoService {
  /** Resolves to a temporary URI, or to null when the user cancels. */
  pickPhoto(): Promise<string | null>;
  /** Stores a resized JPEG copy of `sourceUri` where the system does not purge it. */
  savePhoto(photoId: string, sourceUri: string): Promise<LocalFile>;
  /** Returns the copy that `savePhoto` stored, or null when there is none. */
  getPhoto(photoId: string): LocalFile | null;
  deletePhoto(photoId: string): void;
  /** Downloads `urls` into the disk cache. Resolves to false if any download fails. */
  prefetchImages(urls: string[], headers: Record<string, string>): Promise<boolean>;
}

/** iOS draws the picker inline; Android opens it as a dialog when it mounts. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and reported in the device's time zone. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onValueChange(value: Date): void;
  onDismiss(): void;
}

export interface NotificationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null in a build that cannot receive pushes, such as Expo Go on Android. */
  getPushToken(): Promise<string | null>;
  /** Reports the data of each opened notification, including the one that launched the app. */
  subscribeToOpen(listener: (data: Record<string, unknown>) => void): Unsubscribe;
}

export interface NetworkService {
  /** Reports the current state, then each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The platform features that the entry point passes to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  files: FileService;
  camera: CameraService;
  photos: PhotoService;
  notifications: NotificationService;
  network: NetworkService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): Unsubscribe;
}
