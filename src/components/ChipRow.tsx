import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

/** Lays out chips: scrolling to the screen's edges, or on several lines with `isWrapped`. */
export function ChipRow({
  isWrapped = false,
  children,
}: PropsWithChildren<{ isWrapped?: boolean }>) {
  if (isWrapped) return <View className="flex-row flex-wrap gap-2">{children}</View>;
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4 py-1"
      >
        {children}
      </ScrollView>
    </View>
  );
}
