import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { toApiError } from './ApiError';

/** Maps the error code with which the server refuses a repeated request to that request's result. */
export type RetryRecoveries<TData, TVariables> = Record<
  string,
  ((variables: TVariables) => TData | Promise<TData>) | undefined
>;

export const DELETION_RECOVERIES = { NOT_FOUND: () => undefined };

/**
 * Tracks the calls whose outcome is unknown. `recoveries` applies only to a retry of such a call
 * with equal `variables`, so the refusal of a first attempt still rejects.
 */
export function useRetryRecovery<TData, TVariables>(
  recoveries: RetryRecoveries<TData, TVariables>,
) {
  const [unconfirmedHashes] = useState(() => new Set<string>());

  async function sendWithRecovery(variables: TVariables, sendRequest: () => Promise<TData>) {
    const variablesHash = hashKey([variables]);
    const result = await sendRequest().catch((error: unknown) => {
      const { code = '', isOutcomeUnknown } = toApiError(error);
      const recoverResult = recoveries[code];
      if (recoverResult && unconfirmedHashes.has(variablesHash)) return recoverResult(variables);
      if (isOutcomeUnknown) unconfirmedHashes.add(variablesHash);
      throw error;
    });
    unconfirmedHashes.delete(variablesHash);
    return result;
  }

  return { sendWithRecovery, hasUnconfirmedCall: () => unconfirmedHashes.size > 0 };
}
