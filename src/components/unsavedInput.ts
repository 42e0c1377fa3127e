import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** One handler for each mounted form or sheet that is dirty. */
const discardHandlers = new Set<() => void>();

/** Holds the resolver of the `confirmDiscard` call that `DiscardDialogHost` is presenting. */
export const useDiscardRequest = create<{ resolve?: (isConfirmed: boolean) => void }>(() => ({}));

/** Makes `confirmDiscard` ask while `isDirty`, and call `onDiscard` if the user confirms. */
export function useUnsavedInput(isDirty: boolean, onDiscard: () => void): void {
  const handleDiscard = useEffectEvent(onDiscard);
  useEffect(() => {
    if (!isDirty) return undefined;
    const handler = () => handleDiscard();
    discardHandlers.add(handler);
    return () => {
      discardHandlers.delete(handler);
      // A save or the end of the session can remove the last form while the dialog is open.
      if (discardHandlers.size === 0) settleDiscardRequest(true);
    };
  }, [isDirty]);
}

export function settleDiscardRequest(isConfirmed: boolean): void {
  const { resolve } = useDiscardRequest.getState();
  useDiscardRequest.setState({ resolve: undefined });
  if (isConfirmed) discardHandlers.forEach((handler) => handler());
  resolve?.(isConfirmed);
}

/**
 * Resolves to true once no input is unsaved, or the user agrees to discard it. Await it before a
 * push, a link or a change of session, venue or role. A later call resolves a pending one to false.
 */
export async function confirmDiscard(): Promise<boolean> {
  settleDiscardRequest(false);
  if (discardHandlers.size === 0) return true;
  return new Promise((resolve) => useDiscardRequest.setState({ resolve }));
}
