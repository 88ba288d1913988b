import {z} from 'zod';

const STALLED_ATTEMPT_COUNT = 5;
const MAX_BACKOFF_SECONDS = 60;

export const zOperation = z.object({
  formatVersion: z.literal(1),
  /** Also the `Idempotency-Key` header. */
  id: z.string(),
  /** The position in the queue. */
  sequence: z.number(),
  type: z.string(),
  payload: z.unknown(),
  entityIds: z.array(z.string()),
  updatedAt: z.iso.datetime(),
  /** The number of failed attempts. */
  attempts: z.number(),
  lastError: z
    .object({code: z.string(), message: z.string(), isRefusal: z.boolean()})
    .nullable(),
});

/** A write in the outbox. */
export type Operation = z.infer<typeof zOperation>;

/**
 * - `pending`: waiting, being sent or backing off.
 * - `stalled`: failed five times or more, and still retried.
 * - `rejected`: refused by the server, and kept until the user decides.
 */
type OperationStatus = 'pending' | 'stalled' | 'rejected';

export function isRejected(operation: Operation): boolean {
  return operation.lastError?.isRefusal === true;
}

export function getOperationStatus(operation: Operation): OperationStatus {
  if (isRejected(operation)) {
    return 'rejected';
  }
  return operation.attempts >= STALLED_ATTEMPT_COUNT ? 'stalled' : 'pending';
}

export function getBackoffMs(attempts: number): number {
  return Math.min(2 ** attempts, MAX_BACKOFF_SECONDS) * 1000;
}

/**
 * Returns, in queue order, the operations that match `isBlocker` and the later
 * ones that share an entity with them, directly or through one another.
 */
export function findBlockedOperations(
  operations: readonly Operation[],
  isBlocker: (operation: Operation) => boolean,
): Operation[] {
  const blockedEntityIds = new Set<string>();
  return operations.filter(operation => {
    const isBlocked =
      isBlocker(operation) ||
      operation.entityIds.some(id => blockedEntityIds.has(id));
    if (isBlocked) {
      operation.entityIds.forEach(id => blockedEntityIds.add(id));
    }
    return isBlocked;
  });
}
