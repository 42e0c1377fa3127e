import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useCallback, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const HasLayoutContext = createContext<(index: number) => boolean>(() => true);

function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const hasLayout = use(HasLayoutContext);
  return <View {...viewProps} onLayout={(event) => hasLayout(index) && onLayout?.(event)} />;
}

/**
 * A FlashList that ignores the layout event of a row that has just been removed, as happens while a
 * search narrows. FlashList itself throws: https://github.com/Shopify/flash-list/issues/2291
 */
export function VirtualList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const hasLayout = useCallback((index: number) => Boolean(listRef.current?.getLayout(index)), []);
  return (
    <HasLayoutContext value={hasLayout}>
      <FlashList {...props} ref={listRef} CellRendererComponent={Cell} />
    </HasLayoutContext>
  );
}
