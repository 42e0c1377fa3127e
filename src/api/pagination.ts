import type { InfiniteData } from '@tanstack/react-query';

export function listPageItems<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Spread after a generated `…InfiniteOptions`; add `select: listPageItems` for a flat list. */
export const CURSOR_PAGINATION = {
  // The generated query function reads an object as extra request options, and a string as a cursor.
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};
