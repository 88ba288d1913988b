import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {createTaskQueue} from '../utils/taskQueue';

import type {SnapshotDefinition} from './definitions';
import {createStoredSchema} from './migrations';
import {EMPTY_SNAPSHOT, type Snapshot} from './snapshot';
import {
  MAX_VALUE_LENGTH,
  listKeys,
  parseStoredValue,
  readCachedValue,
  readValues,
  removeKeys,
} from './storage';

const PART_PATTERN = new RegExp(`[^]{1,${MAX_VALUE_LENGTH}}`, 'gu');

const MANIFEST_NAME = 'manifest';
const APP_VERSION_KEY = 'appVersion';

const zManifest = z.object({
  formatVersion: z.literal(1),
  etag: z.string().nullable(),
  isComplete: z.boolean(),
  /** Reveals a missing or surplus item. */
  itemCount: z.number(),
});

/** Keeps a snapshot on the device, item by item, so that one edit writes one item. */
export class SnapshotStorage {
  private readonly runExclusively = createTaskQueue();
  private readonly storage: AsyncStorage;
  private readonly keyPrefix: string;
  private readonly definition: SnapshotDefinition;
  /** What the storage holds; null if it may hold damaged entries as well. */
  private stored: Snapshot | null = null;

  constructor(
    storage: AsyncStorage,
    keyPrefix: string,
    definition: SnapshotDefinition,
  ) {
    this.storage = storage;
    this.keyPrefix = keyPrefix;
    this.definition = definition;
  }

  /** Returns the readable items. After any damage the ETag is null, which forces a download. */
  async read(): Promise<Snapshot> {
    const values = await readValues(this.storage, this.keyPrefix).catch(
      () => null,
    );
    if (values === null) {
      return EMPTY_SNAPSHOT;
    }
    const items = new Map<string, unknown>();
    const {name, itemSchema} = this.definition;
    const storedSchema = createStoredSchema(name, itemSchema);
    let hasCorruptItem = false;
    for (const json of this.joinParts(values)) {
      const item = parseStoredValue(storedSchema, json);
      if (item === null) {
        hasCorruptItem = true;
      } else {
        items.set(this.definition.getKey(item), item);
      }
    }
    const manifest = parseStoredValue(zManifest, values.get(this.manifestKey));
    if (hasCorruptItem || manifest?.itemCount !== items.size) {
      return {...EMPTY_SNAPSHOT, items};
    }
    this.stored = {items, etag: manifest.etag, isComplete: manifest.isComplete};
    return this.stored;
  }

  /** Writes the items that differ, by identity, from those last read or written. */
  write(snapshot: Snapshot): Promise<void> {
    return this.runExclusively(async () => {
      const {stored} = this;
      if (snapshot === stored) {
        return;
      }
      const entries = {[this.manifestKey]: serializeManifest(snapshot)};
      snapshot.items.forEach((item, key) => {
        if (stored?.items.get(key) !== item) {
          Object.assign(entries, this.serializeItem(key, item));
        }
      });
      const replacedKeys = stored
        ? this.listReplacedKeys(stored, snapshot)
        : await listKeys(this.storage, this.keyPrefix);

      this.stored = null;
      await this.storage.setMany(entries);
      await removeKeys(
        this.storage,
        replacedKeys.filter(key => !(key in entries)),
      );
      this.stored = snapshot;
    });
  }

  /** Resolves once every earlier write has reached the storage or failed. */
  waitForWrites(): Promise<void> {
    return this.runExclusively(async () => {});
  }

  private get manifestKey(): string {
    return `${this.keyPrefix}${MANIFEST_NAME}`;
  }

  private listReplacedKeys(stored: Snapshot, snapshot: Snapshot): string[] {
    const keys: string[] = [];
    stored.items.forEach((item, key) => {
      if (snapshot.items.get(key) !== item) {
        keys.push(...Object.keys(this.serializeItem(key, item)));
      }
    });
    return keys;
  }

  /** Returns the item's JSON in parts, keyed `<keyPrefix><key>/<part index>`. */
  private serializeItem(key: string, item: unknown): Record<string, string> {
    const json = JSON.stringify(item);
    const parts =
      json.length > MAX_VALUE_LENGTH
        ? (json.match(PART_PATTERN) ?? [])
        : [json];
    return Object.fromEntries(
      parts.map((part, index) => [`${this.keyPrefix}${key}/${index}`, part]),
    );
  }

  private joinParts(values: Map<string, string | null>): string[] {
    return [...values.keys()]
      .filter(key => key.endsWith('/0'))
      .map(firstKey => {
        const itemPrefix = firstKey.slice(0, -1);
        let json = '';
        for (let index = 0; values.has(itemPrefix + index); index++) {
          json += values.get(itemPrefix + index);
        }
        return json;
      });
  }
}

function serializeManifest({items, etag, isComplete}: Snapshot): string {
  return JSON.stringify({
    formatVersion: 1,
    etag,
    isComplete,
    itemCount: items.size,
  } satisfies z.infer<typeof zManifest>);
}

/**
 * Clears every stored ETag if `appVersion` differs from the last start's. An earlier
 * version dropped the response fields that it did not know, and a 304 would not add them.
 */
export async function clearEtagsAfterUpdate(
  storage: AsyncStorage,
  appVersion: string,
): Promise<void> {
  if ((await storage.getItem(APP_VERSION_KEY)) === appVersion) {
    return;
  }
  const manifestKeys = (await storage.getAllKeys()).filter(key =>
    key.endsWith(`/${MANIFEST_NAME}`),
  );
  const entries: Record<string, string> = {[APP_VERSION_KEY]: appVersion};
  for (const key of manifestKeys) {
    const manifest = await readCachedValue(storage, key, zManifest);
    if (manifest) {
      entries[key] = JSON.stringify({...manifest, etag: null});
    }
  }
  await storage.setMany(entries);
}
