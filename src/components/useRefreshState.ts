import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns pull-to-refresh props whose spinner follows the user's pull, not background refetches. */
export function useRefreshState(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);

  async function handleRefresh() {
    // Offline a refetch can only fail, and the banner already says why.
    if (!onlineManager.isOnline()) return;
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  return { refreshing, onRefresh: refresh && (() => void handleRefresh()) };
}
