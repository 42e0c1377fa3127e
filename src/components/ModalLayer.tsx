import { type PropsWithChildren, useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeScope } from '@/theme/ThemeScope';

import { ScreenPaddingContext } from './screenContexts';
import { ToastHost } from './ToastHost';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useIsLayerCovered } from './useIsLayerCovered';

type ModalLayerProps = PropsWithChildren<{
  /** The accessible name. */
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
}>;

type WindowProps = ModalLayerProps & { isHidden: boolean };

/**
 * On iOS a Modal is a view controller: it is not presented while a sibling is open, and stays on
 * screen, blocking all input, when it unmounts together with a nested one. An overlay is a view.
 */
function OverlayWindow({ label, onRequestClose, isHidden, children }: WindowProps) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        aria-label={label}
        style={[StyleSheet.absoluteFill, isHidden && { display: 'none' }]}
        onAccessibilityEscape={onRequestClose}
        // Otherwise a touch bubbles to the Pressable that renders this overlay.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function DialogWindow({ label, onRequestClose, isHidden, children }: WindowProps) {
  return (
    <Modal
      transparent
      visible={!isHidden}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

const NativeWindow = Platform.OS === 'ios' ? OverlayWindow : DialogWindow;

/** Intercepts the second tap of a double tap, which would close the layer or press its button. */
function DoubleTapBlocker() {
  const { isGuardActive } = useDoubleTapGuard({ isInitiallyActive: true });
  if (!isGuardActive) return null;
  return (
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  );
}

/** A transparent native window above the screen, shown while mounted and not covered. */
export function ModalLayer({ children, ...windowProps }: ModalLayerProps) {
  const isHidden = useIsLayerCovered();
  return (
    <NativeWindow {...windowProps} isHidden={isHidden}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <ThemeScope>
          <ScreenPaddingContext value>{children}</ScreenPaddingContext>
          {!isHidden && <ToastHost isInModal />}
        </ThemeScope>
        <DoubleTapBlocker />
      </GestureHandlerRootView>
    </NativeWindow>
  );
}
