import {replaceEqualDeep} from '@tanstack/react-query';

import type {SnapshotDefinition, SnapshotEditor} from './definitions';
import type {Operation} from './operation';
import {getOperationDefinition} from './registry';

export interface Snapshot<Item = unknown> {
  items: ReadonlyMap<string, Item>;
  /** Null unless `items` is exactly what the server last returned. */
  etag: string | null;
  /** False until this device has received the whole set once. */
  isComplete: boolean;
}

export const EMPTY_SNAPSHOT: Snapshot<never> = {
  items: new Map<string, never>(),
  etag: null,
  isComplete: false,
};

/**
 * Runs `edit`, applying its changes to `definition`'s items and ignoring those
 * to other snapshots. Returns `items` itself if `edit` addressed none of them.
 */
export function editItems<Item>(
  definition: SnapshotDefinition<Item>,
  items: ReadonlyMap<string, Item>,
  edit: (editor: SnapshotEditor) => void,
): ReadonlyMap<string, Item> {
  let editedItems: Map<string, unknown> | undefined;

  function getDraft<Target>(target: SnapshotDefinition<Target>) {
    if (target.name !== definition.name) {
      return null;
    }
    editedItems ??= new Map(items);
    return editedItems as Map<string, Target>;
  }

  edit({
    setItem(target, key, getItem) {
      const draft = getDraft(target);
      const item = draft ? getItem(draft.get(key)) : undefined;
      if (item === undefined) {
        draft?.delete(key);
      } else {
        draft?.set(key, item);
      }
    },
    mapItems(target, getItem) {
      const draft = getDraft(target);
      draft?.forEach((item, key) => draft.set(key, getItem(item)));
    },
  });
  return (editedItems as Map<string, Item> | undefined) ?? items;
}

/**
 * Returns what screens show. A rejected operation still applies, so that its
 * row stays visible, unless it lost to a more recent change.
 */
export function applyPendingOperations<Item>(
  definition: SnapshotDefinition<Item>,
  items: ReadonlyMap<string, Item>,
  operations: readonly Operation[],
): ReadonlyMap<string, Item> {
  return editItems(definition, items, editor => {
    for (const {type, payload, updatedAt, lastError} of operations) {
      if (lastError?.code !== 'stale_write') {
        getOperationDefinition(type).apply(editor, payload, updatedAt);
      }
    }
  });
}

/**
 * Returns `next` with `previous`'s object for each equal item, so that its row
 * does not render again. TanStack's default compares by index, not by key.
 */
export function shareEqualItems<Item>(
  previous: ReadonlyMap<string, Item>,
  next: ReadonlyMap<string, Item>,
): ReadonlyMap<string, Item> {
  const sharedItems = new Map(next);
  let isEqual = previous.size === next.size;
  next.forEach((item, key) => {
    const previousItem = previous.get(key);
    if (previousItem !== item) {
      const sharedItem = replaceEqualDeep(previousItem, item);
      sharedItems.set(key, sharedItem);
      isEqual &&= sharedItem === previousItem;
    }
  });
  return isEqual ? previous : sharedItems;
}
