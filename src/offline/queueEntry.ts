import { z } from 'zod';

import type { OperationName, OperationTypes } from '@/api/generated/operations.gen';
import type { Topic } from '@/api/topics';

type BodyOf<TOperation extends OperationName> = OperationTypes[TOperation]['data']['body'];
type PathOf<TOperation extends OperationName> = OperationTypes[TOperation]['data']['path'];

/** The operations that are safe to repeat, because the client supplies the record's id. */
export type QueuedOperation = {
  [TOperation in OperationName]: BodyOf<TOperation> extends { id: string } ? TOperation : never;
}[OperationName];

/** A write's signed effect on stock, where its `body` does not state it. It is never sent. */
const stockChangeSchema = z.object({ itemId: z.string(), qty: z.number() });

export type StockChange = z.infer<typeof stockChangeSchema>;

export type WriteRequest<TOperation extends QueuedOperation> = {
  operation: TOperation;
  /** The queue adds `id`, `deviceAt`, `deviceId` and `sentAt`. */
  body: Omit<BodyOf<TOperation>, 'id' | 'deviceAt' | 'deviceId' | 'sentAt'> & { id?: string };
  /** The topics that the write changes. */
  topics: Topic[];
  /** Names the write on the sync screen, for example "Waste". */
  title: string;
  /** What the user entered, for example "2 kg of tomatoes, spoiled". */
  detail?: string;
  stockChange?: StockChange;
} & (undefined extends PathOf<TOperation> ? { path?: never } : { path: PathOf<TOperation> });

/** The stored format. A change that old entries do not satisfy needs a new `version`. */
export const queueEntrySchema = z.object({
  version: z.literal(1),
  id: z.string(),
  sequence: z.number(),
  operation: z.string(),
  path: z.record(z.string(), z.unknown()).optional(),
  body: z.looseObject({ id: z.string(), deviceAt: z.string() }),
  topics: z.array(z.string()),
  title: z.string(),
  detail: z.string().optional(),
  stockChange: stockChangeSchema.optional(),
  author: z.object({
    /** A user's id, or a kiosk's when `isKiosk` is true. */
    ownerId: z.string(),
    isKiosk: z.boolean(),
    venueId: z.string(),
    memberId: z.string(),
  }),
  /** A `saved` entry is kept for a while, to cover query data fetched before `settledAt`. */
  status: z.enum(['pending', 'saved', 'pendingReview', 'refused']),
  settledAt: z.number().optional(),
  refusalMessage: z.string().optional(),
});

export type QueueEntry = z.infer<typeof queueEntrySchema>;
export type Author = QueueEntry['author'];

export type TypedQueueEntry<TOperation extends QueuedOperation> = Omit<QueueEntry, 'path'> & {
  body: BodyOf<TOperation>;
  path: PathOf<TOperation>;
};
