import { type PropsWithChildren, useEffect, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Leaves room above the focused input for its label. */
const LABEL_CLEARANCE = 48;

/** A sheet shrinks above the keyboard, so this scrolls the focused input back into view. */
export function SheetScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    // React Native's Keyboard observes the activity's window on Android, and a sheet has its own.
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} className="gap-3 px-4 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
