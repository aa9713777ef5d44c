import { z } from 'zod';

import { createStoredValue } from '../../store/stored-value.ts';

export interface QueuedWrite<Payload = unknown> {
  /** A UUID. A write that creates a resource can use it as that resource's id. */
  id: string;
  kind: string;
  payload: Payload;
  /** When the rider made the write, as an ISO 8601 timestamp. */
  createdAt: string;
  /** Undefined for a guest's write, which goes to the next account that signs in. */
  ownerId?: string;
  /** Why the write was refused, in the rider's words. It then waits for a retry or a discard. */
  refusal?: string;
}

/** One type of write. A change to the payload's format needs a new `name`. */
export interface WriteKind<Payload> {
  name: string;
  /** Names a write in the list of unsent items, such as "Pothole report". */
  describe(payload: Payload): string;
}

export interface WriteHandler<Payload> {
  /** Must be idempotent: it runs again after a lost response or a restart. */
  send(write: QueuedWrite<Payload>): Promise<void>;
  /** Releases what a discarded write holds, such as its file. */
  discard?(write: QueuedWrite<Payload>): Promise<void>;
}

export function filterWrites<Payload>(
  writes: readonly QueuedWrite[],
  kind: WriteKind<Payload>,
): QueuedWrite<Payload>[] {
  return writes.filter((write): write is QueuedWrite<Payload> => write.kind === kind.name);
}

export const storedWrites = createStoredValue<QueuedWrite[]>(
  'write-queue:v1',
  z.array(
    z.object({
      id: z.string(),
      kind: z.string(),
      payload: z.unknown(),
      createdAt: z.string(),
      ownerId: z.string().optional(),
      refusal: z.string().optional(),
    }),
  ),
);
