import { useMemo } from 'react';

import { useSessionStore } from '@/store/session';

import { useQueueStore } from './queueStore';
import { canSendEntry } from './sendEntry';

/** Returns the current session's entries that are still waiting, and those that were refused. */
export function useUnsyncedEntries() {
  const entries = useQueueStore((state) => state.entries);
  const session = useSessionStore();

  return useMemo(() => {
    const unlockedMemberId = session.kioskUnlock?.member.id;
    const visibleEntries = entries.filter(
      (entry) =>
        canSendEntry(entry, session) &&
        (!unlockedMemberId || entry.author.memberId === unlockedMemberId),
    );
    return {
      pendingEntries: visibleEntries.filter(({ status }) => status === 'pending'),
      refusedEntries: visibleEntries.filter(({ status }) => status === 'refused'),
    };
  }, [entries, session]);
}
