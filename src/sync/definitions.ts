// What a feature declares to join the sync engine. See docs/sync.md.
import type {TFunction} from 'i18next';
import type {ZodType} from 'zod';

import type {ApiClient, WriteContext, WriteResult} from '../services/apiClient';

/** A route that returns the user's whole set of one record type as `{items}`. */
export interface SnapshotDefinition<Item = unknown> {
  /** Part of the storage keys and of the query key. */
  name: string;
  path: string;
  itemSchema: ZodType<Item>;
  getKey(item: Item): string;
}

/** Changes the items of snapshots. Callbacks return new objects and never mutate. */
export interface SnapshotEditor {
  /** Replaces the item with the callback's result; undefined stands for no item. */
  setItem<Item>(
    snapshot: SnapshotDefinition<Item>,
    key: string,
    getItem: (current: Item | undefined) => Item | undefined,
  ): void;
  /** Replaces every item. Return the same object for an item that does not change. */
  mapItems<Item>(
    snapshot: SnapshotDefinition<Item>,
    getItem: (current: Item) => Item,
  ): void;
}

export interface OperationDescription {
  /** The name of the place, list or tag. */
  title: string;
  /** What the user did, such as "Logged a visit". */
  action: string;
  /** Everything that the user typed. Blank entries are not shown. */
  texts?: (string | null | undefined)[];
}

/**
 * One type of write. `Payload` is stored as JSON and outlives app updates, so
 * an incompatible change to its shape needs an entry in migrations.ts.
 */
export interface OperationDefinition<Payload = unknown, Result = unknown> {
  type: string;
  /** The ids of the places, lists and tags that the write changes or depends on. */
  getEntityIds(payload: Payload): string[];
  /** Predicts the write's effect. Idempotent, as a snapshot may already contain it. */
  apply(editor: SnapshotEditor, payload: Payload, updatedAt: string): void;
  send(
    api: ApiClient,
    payload: Payload,
    context: WriteContext,
  ): Promise<WriteResult<Result>>;
  /** Stores the response. `apply` is used if this or the response is undefined. */
  merge?(
    editor: SnapshotEditor,
    result: NonNullable<Result>,
    payload: Payload,
  ): void;
  /** Snapshots to refetch after success, for effects that `merge` cannot know. */
  invalidates?: SnapshotDefinition[];
  describe(payload: Payload, t: TFunction): OperationDescription;
  /** What must be sent first if the user applies the write again after this refusal. */
  getPrerequisites?(payload: Payload, errorCode: string): Write[];
}

/** A write that has not been stored in the outbox yet. */
export interface Write {
  /** Generated if omitted. */
  id?: string;
  definition: OperationDefinition;
  payload: unknown;
}

export function createWrite<Payload, Result>(
  definition: OperationDefinition<Payload, Result>,
  payload: NoInfer<Payload>,
): Write {
  return {definition, payload};
}
