import { hashKey, useMutation, type UseMutationOptions } from '@tanstack/react-query';
import type { AxiosError } from 'axios';
import { useCallback, useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { showErrorToast, showSuccessToast } from '@/components/toast';

import { toApiError } from './ApiError';
import type { ErrorBody } from './generated';
import { invalidateTopics, type Topic } from './topics';
import { type RetryRecoveries, useRetryRecovery } from './useRetryRecovery';

type Form<TFields extends FieldValues> = Pick<UseFormReturn<TFields>, 'getValues' | 'setError'>;

interface ApiMutationOptions<
  TData,
  TVariables,
  TFields extends FieldValues,
> extends UseMutationOptions<TData, AxiosError<ErrorBody>, TVariables> {
  /** The topics to refetch after a success, and after a failure that may have been applied. */
  topics?: Topic[];
  /** Turns the refusal of a retry after a lost reply into a success. */
  retryRecoveries?: NoInfer<RetryRecoveries<TData, TVariables>>;
  /** Receives the server's field errors, matched by field name. */
  form?: Form<TFields>;
  successMessage?: string | ((data: TData) => string);
  /** The error codes that the screen presents itself, or `all`; these get no toast. */
  handledErrorCodes?: string[] | 'all';
}

/** Returns true when `form` has a field for at least one of `fieldErrors`. */
function showFieldErrors<TFields extends FieldValues>(
  form: Form<TFields>,
  fieldErrors: Record<string, string>,
): boolean {
  const matchedErrors = Object.entries(fieldErrors).filter(
    ([name]) => form.getValues(name as Path<TFields>) !== undefined,
  );
  for (const [name, message] of matchedErrors) form.setError(name as Path<TFields>, { message });
  return matchedErrors.length > 0;
}

/**
 * `useMutation` that reports the result and refetches `topics`. `mutate` ignores a repeat of the
 * call in progress, since a second tap can arrive before `isPending` has disabled the button.
 */
export function useApiMutation<
  TData,
  TVariables = void,
  TFields extends FieldValues = FieldValues,
>({
  mutationFn,
  topics = [],
  retryRecoveries = {},
  form,
  successMessage,
  handledErrorCodes = [],
  ...options
}: ApiMutationOptions<TData, TVariables, TFields>) {
  const pendingVariablesHashRef = useRef<string | null>(null);
  const { sendWithRecovery, hasUnconfirmedCall } = useRetryRecovery<TData, TVariables>(
    retryRecoveries,
  );
  const mutation = useMutation<TData, AxiosError<ErrorBody>, TVariables>({
    ...options,
    mutationFn:
      mutationFn &&
      ((variables, context) => sendWithRecovery(variables, () => mutationFn(variables, context))),
    onSuccess(data, ...rest) {
      void invalidateTopics(topics);
      const message = typeof successMessage === 'function' ? successMessage(data) : successMessage;
      if (message) showSuccessToast(message);
      return options.onSuccess?.(data, ...rest);
    },
    onError(error, ...rest) {
      // Also after a refused retry, because the refetch that followed the lost reply can fail too.
      if (hasUnconfirmedCall()) void invalidateTopics(topics);
      const { code = '', message, fieldErrors } = toApiError(error);
      const isShownInForm = form && showFieldErrors(form, fieldErrors);
      const isHandled = handledErrorCodes === 'all' || handledErrorCodes.includes(code);
      if (!isShownInForm && !isHandled) showErrorToast(message);
      return options.onError?.(error, ...rest);
    },
    onSettled(data, error, variables, ...rest) {
      if (pendingVariablesHashRef.current === hashKey([variables])) {
        pendingVariablesHashRef.current = null;
      }
      return options.onSettled?.(data, error, variables, ...rest);
    },
  });

  const { mutate } = mutation;
  const mutateOnce = useCallback<typeof mutate>(
    (...parameters) => {
      const variablesHash = hashKey([parameters[0]]);
      if (pendingVariablesHashRef.current === variablesHash) return;
      pendingVariablesHashRef.current = variablesHash;
      mutate(...parameters);
    },
    [mutate],
  );

  return { ...mutation, mutate: mutateOnce };
}
