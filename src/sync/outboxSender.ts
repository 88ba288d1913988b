import {ALREADY_APPLIED, type ApiClient} from '../services/apiClient';
import {toApiError} from '../services/apiError';
import {
  findBlockedOperations,
  getBackoffMs,
  getOperationStatus,
  type Operation,
} from './operation';
import type {Outbox} from './outbox';
import {getOperationDefinition} from './registry';
import type {SnapshotCache} from './snapshotCache';

interface Delay {
  reason: 'backoff' | 'undo';
  timer: ReturnType<typeof setTimeout>;
}

/**
 * Sends the outbox in order, one operation at a time. Delays are timers in
 * memory: a restart ends them, and a change of the device's clock does not.
 */
export class OutboxSender {
  private readonly api: ApiClient;
  private readonly outbox: Outbox;
  private readonly snapshots: SnapshotCache;
  private readonly delays = new Map<string, Delay>();
  private lastDrain: Promise<void> = Promise.resolve();
  private sendingOperationId: string | null = null;
  private retryRequestCount = 0;
  private isStopped = false;

  constructor(api: ApiClient, outbox: Outbox, snapshots: SnapshotCache) {
    this.api = api;
    this.outbox = outbox;
    this.snapshots = snapshots;
  }

  /** Resolves once nothing that can be sent now is left. Never rejects. */
  drain(): Promise<void> {
    this.lastDrain = this.lastDrain.then(async () => {
      for (
        let next = this.findNextOperation();
        next;
        next = this.findNextOperation()
      ) {
        await this.attemptOperation(next);
      }
      this.snapshots.refetchStale();
    });
    return this.lastDrain;
  }

  /** Ends every backoff, and with `includeUndo` every offer of Undo, then drains. */
  retryNow({includeUndo = false} = {}): Promise<void> {
    this.retryRequestCount += 1;
    this.delays.forEach(({reason}, operationId) => {
      if (includeUndo || reason === 'backoff') {
        this.clearDelay(operationId);
      }
    });
    return this.drain();
  }

  setDelay(
    operationId: string,
    reason: Delay['reason'],
    durationMs: number,
  ): void {
    this.clearDelay(operationId);
    const timer = setTimeout(() => {
      this.delays.delete(operationId);
      void this.drain();
    }, durationMs);
    this.delays.set(operationId, {reason, timer});
  }

  /** True if the operation is neither being sent nor could have reached the server. */
  isUnsent(operationId: string): boolean {
    return (
      operationId !== this.sendingOperationId &&
      this.outbox.operations.some(
        ({id, attempts}) => id === operationId && attempts === 0,
      )
    );
  }

  stop(): void {
    this.isStopped = true;
    this.delays.forEach((_, operationId) => this.clearDelay(operationId));
  }

  private clearDelay(operationId: string): void {
    clearTimeout(this.delays.get(operationId)?.timer);
    this.delays.delete(operationId);
  }

  /**
   * A rejected, stalled or undoable operation holds back only those that share
   * an entity with it. Any other operation in backoff pauses the whole queue.
   */
  private findNextOperation(): Operation | undefined {
    const {operations} = this.outbox;
    const blockedOperations = new Set(
      findBlockedOperations(operations, operation => {
        const status = getOperationStatus(operation);
        const reason = this.delays.get(operation.id)?.reason;
        return (
          status === 'rejected' ||
          reason === 'undo' ||
          (status === 'stalled' && reason === 'backoff')
        );
      }),
    );
    const next = operations.find(
      operation => !blockedOperations.has(operation),
    );
    const isPaused = next !== undefined && this.delays.has(next.id);
    return this.isStopped || isPaused ? undefined : next;
  }

  private async attemptOperation(operation: Operation): Promise<void> {
    const {retryRequestCount} = this;
    this.sendingOperationId = operation.id;
    try {
      await this.sendOperation(operation);
      await this.outbox.remove(operation.id);
    } catch (error) {
      if (!this.isStopped) {
        // A reconnection during the failed attempt still gets its own attempt.
        const isRetryDue = retryRequestCount !== this.retryRequestCount;
        await this.handleFailure(operation, error, isRetryDue);
      }
    } finally {
      this.sendingOperationId = null;
    }
  }

  private async sendOperation({
    id,
    type,
    payload,
    updatedAt,
  }: Operation): Promise<void> {
    const definition = getOperationDefinition(type);
    const context = {idempotencyKey: id, updatedAt};
    const snapshotsAtRequest = this.snapshots.getAllSnapshots();
    const result = await definition.send(this.api, payload, context);
    if (result === ALREADY_APPLIED) {
      // The write succeeded, so a refused read must not mark it as rejected.
      await this.snapshots.reload().catch(cause => {
        throw toApiError(cause).isRefusal ? toApiError(null) : cause;
      });
      return;
    }
    await this.snapshots.confirmWrite(editor => {
      if (definition.merge && result !== undefined && result !== null) {
        definition.merge(editor, result, payload);
      } else {
        definition.apply(editor, payload, updatedAt);
      }
    }, snapshotsAtRequest);
    this.snapshots.markStale(definition.invalidates ?? []);
  }

  private async handleFailure(
    {id, attempts}: Operation,
    cause: unknown,
    isRetryDue: boolean,
  ): Promise<void> {
    const error = toApiError(cause);
    const startBackoff = () =>
      this.setDelay(id, 'backoff', getBackoffMs(attempts + 1));
    if (error.isRefusal) {
      this.snapshots.markStale();
    } else if (!isRetryDue) {
      startBackoff();
    }
    // If the storage fails, the operation is unchanged and would be resent at once.
    await this.outbox.recordFailure(id, error).catch(startBackoff);
  }
}
