import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {
  focusManager,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';
import {nanoid} from 'nanoid';

import type {ApiClient} from '../services/apiClient';
import type {Write} from './definitions';
import {DerivedState} from './derivedState';
import {DraftStore} from './drafts';
import {Outbox} from './outbox';
import {OutboxSender} from './outboxSender';
import {SnapshotCache} from './snapshotCache';
import {SocialCache} from './social/socialCache';
import {getUserKeyPrefix} from './storedAccount';

/** How long a screen offers Undo. */
export const UNDO_DURATION_MS = 5000;

/** Covers the time that the offer takes to appear and disappear. */
const UNDO_MARGIN_MS = 1000;

const FLUSH_TIMEOUT_MS = 15_000;

export interface Undoable {
  /** Resolves with false if the write was already sent. */
  undo(): Promise<boolean>;
}

interface SyncEngineOptions {
  userId: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: AsyncStorage;
  /** Milliseconds since the epoch, by the server's clock. */
  getServerTime(): number;
}

/** The outbox, caches and drafts of one signed-in user. See docs/sync.md. */
export class SyncEngine {
  readonly outbox: Outbox;
  readonly snapshots: SnapshotCache;
  readonly derived: DerivedState;
  readonly drafts: DraftStore;
  readonly social: SocialCache;
  private readonly sender: OutboxSender;
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(options: SyncEngineOptions) {
    const {userId, api, queryClient, storage, getServerTime} = options;
    const keyPrefix = getUserKeyPrefix(userId);
    this.outbox = new Outbox(storage, `${keyPrefix}outbox/`, getServerTime);
    this.snapshots = new SnapshotCache(
      api,
      queryClient,
      storage,
      `${keyPrefix}snapshots/`,
    );
    this.derived = new DerivedState(this.snapshots, this.outbox);
    this.drafts = new DraftStore(storage, `${keyPrefix}drafts/`);
    this.social = new SocialCache(
      queryClient,
      this.snapshots,
      storage,
      `${keyPrefix}social/`,
    );
    this.sender = new OutboxSender(api, this.outbox, this.snapshots);
  }

  /** Reads the storage. Needs no connection. */
  async load(): Promise<void> {
    await Promise.all([
      this.outbox.load(),
      this.snapshots.load(),
      this.drafts.load(),
      this.social.load(),
    ]);
  }

  /** Starts sending and fetching, and again on each reconnection and foregrounding. */
  start(): void {
    const retryIfActive = (isActive: boolean): void => {
      if (isActive) {
        void this.retryNow();
      }
    };
    this.unsubscribeCallbacks = [
      onlineManager.subscribe(retryIfActive),
      focusManager.subscribe(retryIfActive),
    ];
    this.social.start();
    this.snapshots.start();
    void this.sender.drain();
  }

  /** Stops permanently. Unsent operations stay in the storage. */
  async stop(): Promise<void> {
    this.unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    this.sender.stop();
    await Promise.all([
      this.snapshots.stop(),
      this.social.stop(),
      this.drafts.waitForWrites(),
    ]);
  }

  /** Resolves once all of `writes` are on the device. Sending follows in the background. */
  async enqueue(...writes: Write[]): Promise<void> {
    await this.outbox.add(writes);
    void this.sender.drain();
  }

  /** Stores `write` at once, and sends it when the offer of Undo has ended. */
  async enqueueUndoable(write: Write): Promise<Undoable> {
    const operationId = nanoid();
    const delayOperation = () =>
      this.sender.setDelay(
        operationId,
        'undo',
        UNDO_DURATION_MS + UNDO_MARGIN_MS,
      );
    delayOperation();
    await this.outbox.add([{...write, id: operationId}]);
    return {
      undo: async () => {
        if (!this.sender.isUnsent(operationId)) {
          return false;
        }
        delayOperation();
        await this.discardOperation(operationId);
        return true;
      },
    };
  }

  /** Attempts every operation in backoff now. */
  retryNow(): Promise<void> {
    return this.sender.retryNow();
  }

  /**
   * Attempts everything except rejected operations, and returns how many remain
   * after that or after `FLUSH_TIMEOUT_MS`.
   */
  async flush(): Promise<number> {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, FLUSH_TIMEOUT_MS);
      void this.sender.retryNow({includeUndo: true}).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
    return this.outbox.operations.length;
  }

  /** Applies a rejected operation again, as a change made now. */
  async reapplyOperation(operationId: string): Promise<void> {
    await this.outbox.requeue(operationId);
    void this.retryNow();
  }

  async discardOperation(operationId: string): Promise<void> {
    await this.outbox.remove(operationId);
    void this.sender.drain();
  }
}
