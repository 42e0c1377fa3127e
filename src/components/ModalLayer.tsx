import type { PropsWithChildren } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ThemeScope } from '@/theme/ThemeScope';

import { ScreenPaddingContext } from './screenContexts';
import { ToastHost } from './ToastHost';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called by Android's back button. */
  onRequestClose: () => void;
}

/** A transparent native window above the screen, shown while mounted. */
export function ModalLayer({
  label,
  onRequestClose,
  children,
}: PropsWithChildren<ModalLayerProps>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeScope>
          <ScreenPaddingContext value>{children}</ScreenPaddingContext>
          <ToastHost isInModal />
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
