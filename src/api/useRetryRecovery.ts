import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';

import { toApiError } from './ApiError';

/** Maps the error code with which the server refuses a repeated request to that request's result. */
export type RetryRecoveries<TData, TVariables> = Record<
  string,
  ((variables: TVariables) => TData | Promise<TData>) | undefined
>;

export const DELETION_RECOVERIES = { NOT_FOUND: () => undefined };

/** `isRefusal` excludes status 401, which is also the status of a refused sign-in. */
function isRecoveryRefused(error: unknown): boolean {
  const { code, isRefusal } = toApiError(error);
  return isRefusal || code === 'INVALID_CREDENTIALS';
}

/**
 * Tracks the calls whose outcome is unknown. `recoveries` applies only to a retry of such a call
 * with equal `variables`, so the refusal of a first attempt still rejects. If the server refuses
 * the recovery too, the earlier call was not applied, and the retry rejects with its own error.
 */
export function useRetryRecovery<TData, TVariables>(
  recoveries: RetryRecoveries<TData, TVariables>,
) {
  const [unconfirmedHashes] = useState(() => new Set<string>());

  async function sendWithRecovery(variables: TVariables, sendRequest: () => Promise<TData>) {
    const variablesHash = hashKey([variables]);
    const result = await sendRequest().catch(async (error: unknown) => {
      const { code = '', isOutcomeUnknown } = toApiError(error);
      const recoverResult = recoveries[code];
      if (recoverResult && unconfirmedHashes.has(variablesHash)) {
        try {
          return await recoverResult(variables);
        } catch (recoveryError) {
          if (!isRecoveryRefused(recoveryError)) throw recoveryError;
          unconfirmedHashes.delete(variablesHash);
        }
      }
      if (isOutcomeUnknown) unconfirmedHashes.add(variablesHash);
      throw error;
    });
    unconfirmedHashes.delete(variablesHash);
    return result;
  }

  return { sendWithRecovery, hasUnconfirmedCall: () => unconfirmedHashes.size > 0 };
}
