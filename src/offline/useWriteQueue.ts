import { createContext, use } from 'react';

import type { WriteQueue } from './WriteQueue';

export const WriteQueueContext = createContext<WriteQueue | null>(null);

export function useWriteQueue(): WriteQueue {
  const queue = use(WriteQueueContext);
  if (!queue) throw new Error('useWriteQueue requires a WriteQueueContext provider.');
  return queue;
}
