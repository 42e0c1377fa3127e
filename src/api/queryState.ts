import type { UseQueryResult } from '@tanstack/react-query';

/** The fields of a query result that determine its loading, failure or success view. */
export interface QueryState<Data = unknown> extends Pick<UseQueryResult, 'error' | 'fetchStatus'> {
  data: Data | undefined;
  refetch: () => unknown;
}

/** Returns `query` once it and all `dependencies` have data, else the state of the first without. */
export function combineQueries<Data>(
  query: QueryState<Data>,
  ...dependencies: QueryState[]
): QueryState<Data> {
  const unloadedQueries = [query, ...dependencies].filter(({ data }) => data === undefined);
  const [firstQuery] = unloadedQueries;
  if (!firstQuery) return query;
  return {
    data: undefined,
    error: firstQuery.error,
    fetchStatus: firstQuery.fetchStatus,
    refetch: () => Promise.all(unloadedQueries.map(({ refetch }) => refetch())),
  };
}

/** For a list to which `secondaryQuery` adds rows: its empty state needs the data of both. */
export function combineQueriesIfEmpty<Item>(
  query: QueryState<Item[]>,
  secondaryQuery: QueryState,
): QueryState<Item[]> {
  return query.data?.length ? query : combineQueries(query, secondaryQuery);
}
