import type { MemberRead } from '@/api/generated';
import type {
  OperationName,
  operationRoutes,
  OperationTypes,
} from '@/api/generated/operations.gen';

export type FakeRequest<TName extends OperationName> = {
  body: OperationTypes[TName]['data']['body'];
  path: OperationTypes[TName]['data']['path'];
  /** Values arrive as strings, as they do in a URL; only `true` and `false` are converted. */
  query: NonNullable<OperationTypes[TName]['data']['query']>;
  headers: Record<string, string | undefined>;
  /** The caller's membership. Reading it refuses a request that has no valid token. */
  member: MemberRead;
};

export type Handler<TName extends OperationName> = (
  request: FakeRequest<TName>,
) => OperationTypes[TName]['response'];

/** One handler for every operation with the OpenAPI tag `TTag`. */
export type Handlers<TTag extends string> = {
  [
    TName in OperationName as (typeof operationRoutes)[TName]['tag'] extends TTag ? TName : never
  ]: Handler<TName>;
};

export type Fault =
  | { kind: 'delay'; durationMs: number }
  /** Handles the request at once, so the reply is out of date when it arrives. */
  | { kind: 'delayReply'; durationMs: number }
  | { kind: 'fail'; status?: number }
  | { kind: 'refuse'; code: string; message: string; status?: number; fieldErrors?: FieldErrors }
  | { kind: 'timeout' }
  /** The handler runs, and its reply never arrives. */
  | { kind: 'loseReply' }
  | { kind: 'wifiLoginPage' };

type FieldErrors = Record<string, string>;

/** A handler throws this to answer with the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status = 409,
    readonly fieldErrors?: FieldErrors,
  ) {
    super(message);
  }
}

/** Returns the record with `id`. A creation handler answers a repeated `id` with it. */
export function findRecord<TRecord extends { id: string }>(
  records: TRecord[],
  id: string | undefined,
): TRecord | undefined {
  return records.find((record) => record.id === id);
}

/** Returns the record with `id`, or refuses with 404. */
export function getRecord<TRecord extends { id: string }>(records: TRecord[], id: string): TRecord {
  const record = findRecord(records, id);
  if (!record)
    throw new Refusal('NOT_FOUND', "We couldn't find that. It may have been removed.", 404);
  return record;
}
