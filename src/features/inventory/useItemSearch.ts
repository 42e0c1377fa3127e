import { useMemo } from 'react';

import type { ItemRead } from '@/api/generated';
import { createSearch } from '@/lib/search';

/** Returns the items whose name or supplier matches. */
export function useItemSearch(items: readonly ItemRead[], searchText: string): readonly ItemRead[] {
  const searchItems = useMemo(
    () => createSearch(items, ({ name, supplier }) => `${name} ${supplier}`),
    [items],
  );
  return useMemo(() => searchItems(searchText), [searchItems, searchText]);
}
