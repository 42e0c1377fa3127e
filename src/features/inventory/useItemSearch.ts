import { useDeferredValue, useMemo } from 'react';

import type { ItemRead } from '@/api/generated';
import { createSearch } from '@/lib/search';

/** Returns the items whose name or supplier matches. A long list never delays the typing. */
export function useItemSearch(items: readonly ItemRead[], searchText: string): readonly ItemRead[] {
  const deferredText = useDeferredValue(searchText);
  const searchItems = useMemo(
    () => createSearch(items, ({ name, supplier }) => `${name} ${supplier}`),
    [items],
  );
  return useMemo(() => searchItems(deferredText), [searchItems, deferredText]);
}
