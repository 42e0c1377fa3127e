import Toast from 'react-native-toast-message';

import { playHaptic } from '@/lib/haptics';

export interface ToastOptions {
  /** Adds an Undo button. */
  onUndo?: () => void;
}

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

export function showSuccessToast(message: string, options: ToastOptions = {}): void {
  playHaptic('success');
  const visibilityTime = options.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: options, visibilityTime });
}

export function showErrorToast(message: string): void {
  playHaptic('error');
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
}

export function showInfoToast(message: string): void {
  Toast.show({ type: 'info', text1: message, props: {}, visibilityTime: SHORT_DURATION_MS });
}
