import { QueryClient } from '@tanstack/react-query';

import { toApiError } from './ApiError';

/** Cached data stays usable for this long without the server. */
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

function shouldRetry(failureCount: number, error: Error): boolean {
  const { code, status = 0 } = toApiError(error);
  return failureCount < 1 && (code === 'UNREACHABLE' || status >= 500);
}

// With `networkMode: 'always'` nothing pauses offline: it fails at once, with a message to show.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      retry: shouldRetry,
    },
    mutations: { networkMode: 'always' },
  },
});
