import { useFocusEffect } from 'expo-router';
import { type PropsWithChildren, useCallback, useState } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** The height of the focused screen's header, including the top inset. */
export const useToastAnchorStore = create<{ anchor: { height: number } | null }>(() => ({
  anchor: null,
}));

/** Wraps a screen's header. While that screen is focused, a toast is drawn below `children`. */
export function ToastAnchor({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (height === 0) return;
      const anchor = { height };
      useToastAnchorStore.setState({ anchor });
      // The next screen may set its anchor before this cleanup runs.
      return () =>
        useToastAnchorStore.setState((state) =>
          state.anchor === anchor ? { anchor: null } : state,
        );
    }, [height]),
  );

  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}
