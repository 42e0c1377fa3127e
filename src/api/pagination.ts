import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

function listPageItems<Item>({ pages }: InfiniteData<{ items: Item[] }>): Item[] {
  return pages.flatMap(({ items }) => items);
}

/** Spread after a generated `…InfiniteOptions`. The query's data is then every loaded item. */
export const CURSOR_PAGINATION = {
  // The generated query function reads an object as extra request options, and a string as a cursor.
  initialPageParam: {},
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
  select: listPageItems,
};

export function loadNextPage(query: UseInfiniteQueryResult<unknown, unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
