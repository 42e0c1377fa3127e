import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * `addRecordId` gives equal bodies the same `id`, so a retry after a lost reply creates no duplicate.
 * An edited body gets a new `id`, because the server would answer a repeated one without the edits.
 * A form that stays open after a success calls `clearRecordIds`.
 */
export function useRecordIds() {
  const [idsByBodyHash] = useState(() => new Map<string, string>());

  function addRecordId<Body extends object>(body: Body): Body & { id: string } {
    const bodyHash = hashKey([body]);
    const id = idsByBodyHash.get(bodyHash) ?? randomUUID();
    idsByBodyHash.set(bodyHash, id);
    return { ...body, id };
  }

  return { addRecordId, clearRecordIds: () => idsByBodyHash.clear() };
}
