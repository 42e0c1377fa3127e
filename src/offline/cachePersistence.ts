import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { create } from 'zustand';

import { CACHE_MAX_AGE_MS, queryClient } from '@/api/queryClient';
import { getQueryTags } from '@/api/topics';
import type { Unsubscribe } from '@/device/DeviceServices';
import { getMembership, type SessionState, useSessionStore } from '@/store/session';

const KEY_PREFIX = 'cache.';
// Android's AsyncStorage holds 2 MB an entry and 6 MB in all; the rest is left to the write queue.
const MAX_CACHE_BYTES = 1_800_000;

const useRestoredScope = create<string | null>(() => null);

/** Identifies whose data the query cache holds. A change of role starts an empty cache. */
function getCacheScope(state: SessionState): string | null {
  if (state.kiosk) return `kiosk.${state.kiosk.id}`;
  const member = getMembership(state)?.member;
  return member ? `${member.id}.${member.role}` : null;
}

/** Returns the current cache scope once its stored data has been restored, and null until then. */
export function useRestoredCacheScope(): string | null {
  const scope = useSessionStore(getCacheScope);
  return useRestoredScope() === scope ? scope : null;
}

/** Such data belongs to one member, so it is neither stored nor kept for the next member. */
function isReadUnderPin(query: Query): boolean {
  return useSessionStore.getState().kiosk !== null && !getQueryTags(query).includes('kiosk');
}

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_BYTES`. */
function serializeCache({ clientState, ...metadata }: PersistedClient): string {
  const encoder = new TextEncoder();
  let remainingBytes = MAX_CACHE_BYTES;
  const queries = clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      // Data whose refetch failed is restored as ordinary stale data.
      state: { ...state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter((query) => {
      const byteCount = encoder.encode(JSON.stringify(query)).length + 1;
      if (byteCount > remainingBytes) return false;
      remainingBytes -= byteCount;
      return true;
    });
  return JSON.stringify({ ...metadata, clientState: { mutations: [], queries } });
}

/** Deletes the stored caches of every scope except `retainedScopes`. */
async function deleteStoredCaches(retainedScopes: (string | null)[]): Promise<void> {
  const retainedKeys = retainedScopes.map((scope) => `${KEY_PREFIX}${scope}`);
  const keys = await AsyncStorage.getAllKeys();
  const obsoleteKeys = keys.filter(
    (key) => key.startsWith(KEY_PREFIX) && !retainedKeys.includes(key),
  );
  if (obsoleteKeys.length > 0) await AsyncStorage.multiRemove(obsoleteKeys);
}

function persistScope(scope: string): Unsubscribe {
  let isActive = true;
  const persister = createAsyncStoragePersister({
    key: `${KEY_PREFIX}${scope}`,
    serialize: serializeCache,
    // Reads and throttled writes can complete after the scope has changed.
    storage: {
      getItem: (key) => AsyncStorage.getItem(key).then((value) => (isActive ? value : null)),
      setItem: async (key, value) => isActive && AsyncStorage.setItem(key, value),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data !== undefined && !isReadUnderPin(query),
      shouldDehydrateMutation: () => false,
    },
  });
  const markRestored = () => isActive && useRestoredScope.setState(scope);
  // An unreadable cache is discarded, and the app starts with an empty one.
  restoration.then(markRestored, markRestored);

  return () => {
    isActive = false;
    unsubscribe();
    useRestoredScope.setState(null);
  };
}

/** Stores the query cache per member and role, for the active venue and the one before it. */
export function startCachePersistence(): Unsubscribe {
  const initialScope = getCacheScope(useSessionStore.getState());
  let stopScope = initialScope ? persistScope(initialScope) : undefined;

  const unsubscribe = useSessionStore.subscribe((state, previousState) => {
    if (previousState.kioskUnlock && !state.kioskUnlock) {
      queryClient.removeQueries({ predicate: isReadUnderPin });
    }

    const [scope, previousScope] = [getCacheScope(state), getCacheScope(previousState)];
    const isSameUser = state.user?.id === previousState.user?.id;
    if (scope === previousScope && isSameUser) return;

    stopScope?.();
    queryClient.getQueryCache().clear();
    const isVenueSwitch = isSameUser && state.activeVenueId !== previousState.activeVenueId;
    void deleteStoredCaches(isVenueSwitch ? [scope, previousScope] : [scope]);
    stopScope = scope ? persistScope(scope) : undefined;
  });

  return () => {
    unsubscribe();
    stopScope?.();
    queryClient.clear();
  };
}
