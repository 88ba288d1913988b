import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {
  hashKey,
  type InfiniteData,
  type QueryClient,
  type QueryFilters,
} from '@tanstack/react-query';

import type {ActivityPage, UserSummary} from '../../types/api';
import {createTaskQueue} from '../../utils/taskQueue';
import {createStoredSchema} from '../migrations';
import type {SnapshotCache} from '../snapshotCache';
import {MAX_VALUE_LENGTH, readCachedValue} from '../storage';
import {friendsSnapshot} from './friendsSnapshot';
import {feedQuery, storedQueries, type StoredQuery} from './storedQueries';

/** Mirrors one user's `storedQueries` to the storage, without former friends' entries. */
export class SocialCache {
  private readonly runExclusively = createTaskQueue();
  private readonly queryClient: QueryClient;
  private readonly snapshots: SnapshotCache;
  private readonly storage: AsyncStorage;
  private readonly keyPrefix: string;
  private lastFriends: ReadonlyMap<string, UserSummary> = new Map();
  private unsubscribeCallbacks: (() => void)[] = [];

  constructor(
    queryClient: QueryClient,
    snapshots: SnapshotCache,
    storage: AsyncStorage,
    keyPrefix: string,
  ) {
    this.queryClient = queryClient;
    this.snapshots = snapshots;
    this.storage = storage;
    this.keyPrefix = keyPrefix;
  }

  /** An unreadable value is skipped, so its screen needs a connection. */
  async load(): Promise<void> {
    for (const {name, queryKey, schema} of storedQueries) {
      const data = await readCachedValue(
        this.storage,
        this.keyPrefix + name,
        createStoredSchema(name, schema),
      );
      this.queryClient.setQueryDefaults(queryKey, {gcTime: Infinity});
      this.queryClient.setQueryData(queryKey, data ?? undefined, {
        updatedAt: 0,
      });
    }
  }

  start(): void {
    const storedQueriesByHash = new Map(
      storedQueries.map(query => [hashKey(query.queryKey), query]),
    );
    this.unsubscribeCallbacks = [
      this.queryClient.getQueryCache().subscribe(event => {
        const query = storedQueriesByHash.get(event.query.queryHash);
        if (
          query &&
          event.type === 'updated' &&
          event.action.type === 'success'
        ) {
          this.persistQuery(query, event.query.state.data);
        }
      }),
      this.snapshots.subscribe(() => this.evictFormerFriends()),
    ];
    this.evictFormerFriends();
  }

  /** Resolves once no write to the storage is running or can start. */
  stop(): Promise<void> {
    this.unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
    return this.runExclusively(async () => {});
  }

  /** Applies a block or a removal that the server has confirmed, with no request. */
  async removeUser(userId: string): Promise<void> {
    this.evictUsers(new Set([userId]));
    await this.snapshots.confirmWrite(editor =>
      editor.setItem(friendsSnapshot, userId, () => undefined),
    );
  }

  /** Drops the entries of `userIds` from the queries of `type`, and cancels their reads. */
  evictUsers(
    userIds: ReadonlySet<string>,
    type: QueryFilters['type'] = 'all',
  ): void {
    for (const {queryKey, omitUsers} of storedQueries) {
      if (omitUsers) {
        const filters = {queryKey, type};
        // A read that began earlier would restore the entries.
        void this.queryClient.cancelQueries(filters);
        this.queryClient.setQueriesData(
          filters,
          (data: unknown) => data && omitUsers(data, userIds),
        );
      }
    }
  }

  private evictFormerFriends(): void {
    const {items: friends, isComplete} =
      this.snapshots.getSnapshot(friendsSnapshot);
    if (!isComplete || friends === this.lastFriends) {
      return;
    }
    // The stored feed may be older than the friends that the last run stored.
    const knownIds = [...this.lastFriends.keys(), ...this.listFeedActorIds()];
    const formerIds = new Set(knownIds.filter(id => !friends.has(id)));
    this.lastFriends = friends;
    if (formerIds.size > 0) {
      this.evictUsers(formerIds);
      for (const {queryKey} of storedQueries) {
        void this.queryClient.invalidateQueries({queryKey});
      }
    }
  }

  private listFeedActorIds(): string[] {
    const feed = this.queryClient.getQueryData<InfiniteData<ActivityPage>>(
      feedQuery.queryKey,
    );
    return (feed?.pages ?? []).flatMap(({items}) =>
      items.map(({actor}) => actor.id),
    );
  }

  /** If `data` cannot be stored, the outdated value is removed. */
  private persistQuery(
    {name, selectStoredData}: StoredQuery,
    data: unknown,
  ): void {
    const key = this.keyPrefix + name;
    const json = JSON.stringify(selectStoredData?.(data) ?? data);
    const removeValue = () => this.storage.removeItem(key);
    this.runExclusively(() =>
      json.length > MAX_VALUE_LENGTH
        ? removeValue()
        : this.storage.setItem(key, json).catch(removeValue),
    ).catch(() => {});
  }
}
