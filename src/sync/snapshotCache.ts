import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {
  QueryObserver,
  hashKey,
  queryOptions,
  type QueryClient,
  type QueryState,
} from '@tanstack/react-query';

import type {ApiClient} from '../services/apiClient';
import type {ApiError} from '../services/apiError';
import {fetchSnapshot} from '../services/snapshots';
import type {SnapshotDefinition, SnapshotEditor} from './definitions';
import {snapshotDefinitions} from './registry';
import {
  EMPTY_SNAPSHOT,
  editItems,
  shareEqualItems,
  type Snapshot,
} from './snapshot';
import {SnapshotStorage} from './snapshotStorage';

/** Pass to `invalidateQueries` to refetch a snapshot. */
export function getSnapshotQueryKey(definition: SnapshotDefinition): string[] {
  return ['snapshots', definition.name];
}

function shareSnapshot(previous: unknown, next: unknown): Snapshot {
  const previousSnapshot = (previous ?? EMPTY_SNAPSHOT) as Snapshot;
  const {items, etag, isComplete} = next as Snapshot;
  const sharedItems = shareEqualItems(previousSnapshot.items, items);
  const isEqual =
    sharedItems === previousSnapshot.items &&
    etag === previousSnapshot.etag &&
    isComplete === previousSnapshot.isComplete;
  return isEqual ? previousSnapshot : {items: sharedItems, etag, isComplete};
}

/** One user's confirmed data: held by TanStack Query and mirrored to the storage. */
export class SnapshotCache {
  private readonly api: ApiClient;
  private readonly queryClient: QueryClient;
  private readonly keyPrefix: string;
  private readonly storages: Map<SnapshotDefinition, SnapshotStorage>;
  private readonly queryHashes: Map<SnapshotDefinition, string>;
  private readonly staleDefinitions = new Set<SnapshotDefinition>();
  private unsubscribeCallbacks: (() => void)[] = [];
  private isStopped = false;

  constructor(
    api: ApiClient,
    queryClient: QueryClient,
    storage: AsyncStorage,
    keyPrefix: string,
  ) {
    this.api = api;
    this.queryClient = queryClient;
    this.keyPrefix = keyPrefix;
    this.storages = new Map(
      snapshotDefinitions.map(definition => [
        definition,
        new SnapshotStorage(
          storage,
          `${keyPrefix}${definition.name}/`,
          definition,
        ),
      ]),
    );
    this.queryHashes = new Map(
      snapshotDefinitions.map(definition => [
        definition,
        hashKey(this.getQueryKey(definition)),
      ]),
    );
  }

  getSnapshot<Item>(definition: SnapshotDefinition<Item>): Snapshot<Item> {
    return this.getQueryState(definition)?.data ?? EMPTY_SNAPSHOT;
  }

  getAllSnapshots(): ReadonlyMap<SnapshotDefinition, Snapshot> {
    return new Map(
      snapshotDefinitions.map(definition => [
        definition,
        this.getSnapshot(definition),
      ]),
    );
  }

  /** Returns the failure of the latest read, or null. */
  getError(definition: SnapshotDefinition): ApiError | null {
    return this.getQueryState(definition)?.error ?? null;
  }

  /** Calls `listener` whenever a snapshot or its error may have changed. */
  subscribe(listener: () => void): () => void {
    return this.queryClient.getQueryCache().subscribe(({type, query}) => {
      if (type === 'updated' && query.queryKey.includes(this.keyPrefix)) {
        listener();
      }
    });
  }

  /** Never rejects; `getError` has the outcome. */
  refetch(definition: SnapshotDefinition): Promise<void> {
    const queryKey = this.getQueryKey(definition);
    return this.queryClient.invalidateQueries({queryKey});
  }

  async load(): Promise<void> {
    for (const [definition, storage] of this.storages) {
      const snapshot = await storage.read();
      const {queryKey, ...options} = this.getQueryOptions(definition);
      this.queryClient.setQueryDefaults(queryKey, options);
      this.queryClient.setQueryData(queryKey, snapshot, {updatedAt: 0});
    }
  }

  /** Observes every snapshot, so that each is kept current with no screen open. */
  start(): void {
    this.unsubscribeCallbacks = [...this.storages].map(
      ([definition, storage]) =>
        new QueryObserver(
          this.queryClient,
          this.getQueryOptions(definition),
        ).subscribe(() => {
          // A failed write leaves the earlier copy, which the next write replaces.
          storage.write(this.getSnapshot(definition)).catch(() => {});
        }),
    );
  }

  /** Resolves once no write to the storage is running or can start. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    await Promise.all(
      [...this.storages.values()].map(storage => storage.waitForWrites()),
    );
  }

  /**
   * Stores a write's result in each snapshot that `edit` addresses. One that has changed since
   * `snapshotsAtRequest` may be newer than the result, so it is marked stale.
   */
  async confirmWrite(
    edit: (editor: SnapshotEditor) => void,
    snapshotsAtRequest = this.getAllSnapshots(),
  ): Promise<void> {
    for (const definition of snapshotDefinitions) {
      const snapshot = this.getSnapshot(definition);
      const items = editItems(definition, snapshot.items, edit);
      if (items !== snapshot.items) {
        this.replaceSnapshot(definition, {...snapshot, items, etag: null});
        if (snapshot.items !== snapshotsAtRequest.get(definition)?.items) {
          this.markStale([definition]);
        }
      }
    }
    await this.persistSnapshots();
  }

  /**
   * Reads and stores every snapshot. It bypasses `fetchQuery`, which would join
   * an older read, and which resolves with the old data if it is cancelled.
   */
  async reload(): Promise<void> {
    for (const definition of snapshotDefinitions) {
      this.replaceSnapshot(definition, await this.downloadSnapshot(definition));
    }
    await this.persistSnapshots();
  }

  markStale(definitions: SnapshotDefinition[] = snapshotDefinitions): void {
    definitions.forEach(definition => this.staleDefinitions.add(definition));
  }

  /** Refetches, in the background, what `markStale` has collected. */
  refetchStale(): void {
    for (const definition of this.staleDefinitions) {
      void this.refetch(definition);
    }
    this.staleDefinitions.clear();
  }

  private getQueryKey(definition: SnapshotDefinition): string[] {
    return [...getSnapshotQueryKey(definition), this.keyPrefix];
  }

  /** Every mounted row calls this on every change, and `getQueryData` rebuilds the options. */
  private getQueryState<Item>(
    definition: SnapshotDefinition<Item>,
  ): QueryState<Snapshot<Item>, ApiError> | undefined {
    const queryHash = this.queryHashes.get(definition) ?? '';
    return this.queryClient.getQueryCache().get<Snapshot<Item>>(queryHash)
      ?.state;
  }

  private getQueryOptions<Item>(definition: SnapshotDefinition<Item>) {
    return queryOptions<Snapshot<Item>>({
      queryKey: this.getQueryKey(definition),
      queryFn: ({signal}) => this.downloadSnapshot(definition, signal),
      structuralSharing: shareSnapshot,
      gcTime: Infinity,
    });
  }

  private replaceSnapshot(
    definition: SnapshotDefinition,
    snapshot: Snapshot,
  ): void {
    this.assertRunning();
    const queryKey = this.getQueryKey(definition);
    // A read that began before the write committed would undo it.
    if (this.queryClient.isFetching({queryKey}) > 0) {
      void this.queryClient.cancelQueries({queryKey});
      this.markStale([definition]);
    }
    this.queryClient.setQueryData(queryKey, snapshot);
  }

  private async persistSnapshots(): Promise<void> {
    this.assertRunning();
    const writes = [...this.storages].map(([definition, storage]) =>
      storage.write(this.getSnapshot(definition)),
    );
    await Promise.all(writes);
  }

  private assertRunning(): void {
    if (this.isStopped) {
      throw new Error(`The snapshot cache "${this.keyPrefix}" is stopped.`);
    }
  }

  private async downloadSnapshot<Item>(
    definition: SnapshotDefinition<Item>,
    signal?: AbortSignal,
  ): Promise<Snapshot<Item>> {
    const cached = this.getSnapshot(definition);
    const body = await fetchSnapshot(this.api, definition, cached.etag, signal);
    if (body === null) {
      return cached;
    }
    const items = new Map(
      body.items.map(item => [definition.getKey(item), item]),
    );
    return {items, etag: body.etag, isComplete: true};
  }
}
