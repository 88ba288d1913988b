import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {ZodType} from 'zod';

/** In code points, so at most 400 KB of UTF-8. Android cannot read back a value of about 2 MB. */
export const MAX_VALUE_LENGTH = 100_000;

/** Below SQLite's limit of 999 variables in a statement on older Android versions. */
const KEY_BATCH_SIZE = 500;

export async function listKeys(
  storage: AsyncStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

export async function readValues(
  storage: AsyncStorage,
  prefix: string,
): Promise<Map<string, string | null>> {
  const keys = await listKeys(storage, prefix);
  const batches = await Promise.all(
    splitIntoBatches(keys).map(batch => storage.getMany(batch)),
  );
  return new Map(batches.flatMap(batch => Object.entries(batch)));
}

export async function removeKeys(
  storage: AsyncStorage,
  keys: string[],
): Promise<void> {
  for (const batch of splitIntoBatches(keys)) {
    await storage.removeMany(batch);
  }
}

/** Returns null for a value that is missing, corrupt or in another format. */
export function parseStoredValue<Value>(
  schema: ZodType<Value>,
  json: string | null | undefined,
): Value | null {
  try {
    return schema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

/** Like `parseStoredValue`, and also null if the storage cannot read `key`. */
export async function readCachedValue<Value>(
  storage: AsyncStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return parseStoredValue(schema, await storage.getItem(key).catch(() => null));
}

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(keys.length / KEY_BATCH_SIZE)},
    (_, index) =>
      keys.slice(index * KEY_BATCH_SIZE, (index + 1) * KEY_BATCH_SIZE),
  );
}
