import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, type RefObject, use, useCallback, useRef } from 'react';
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
export function VirtualList<Item>({
  ref,
  ...props
}: FlashListProps<Item> & { ref?: RefObject<FlashListRef<Item> | null> }) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const hasLayout = useCallback(
    (index: number) => Boolean(listRef.current?.getLayout(index)),
    [listRef],
  );
  return (
    <HasLayoutContext value={hasLayout}>
      <FlashList {...props} ref={listRef} CellRendererComponent={Cell} />
    </HasLayoutContext>
  );
}
