import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';

export interface ToastMessage {
  kind: 'success' | 'error' | 'info';
  text: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
}

/** Kept outside the ToastHosts, so that a toast outlives the sheet that it was shown in. */
export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

export function showSuccessToast(text: string, options: Pick<ToastMessage, 'onUndo'> = {}): void {
  playHaptic('success');
  useToastStore.setState({ toast: { kind: 'success', text, ...options } });
}

export function showErrorToast(text: string): void {
  playHaptic('error');
  useToastStore.setState({ toast: { kind: 'error', text } });
}

export function showInfoToast(text: string): void {
  useToastStore.setState({ toast: { kind: 'info', text } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
