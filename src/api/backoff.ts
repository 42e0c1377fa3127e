const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles from 1 s to 60 s. The jitter keeps a venue's devices from retrying in step. */
export function getBackoffDelay(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.75 + Math.random() / 4);
}
