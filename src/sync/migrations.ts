import {z, type ZodType} from 'zod';

type StoredValue = Record<string, unknown>;

/**
 * Converts what an earlier release stored to the current shape. The key is a snapshot's
 * `name` (for each item), a stored query's `name`, an operation's `type` (for its payload) or
 * `currentUser`. A migration runs on every read, so it must leave a current value unchanged:
 *
 *     savedPlaces: item => ({is_pinned: false, ...item}),
 */
export const migrations: Partial<
  Record<string, (value: StoredValue) => StoredValue>
> = {};

export function migrateValue(name: string, value: unknown): unknown {
  return migrations[name]?.(value as StoredValue) ?? value;
}

/** Returns a schema that migrates a stored value, then validates it with `schema`. */
export function createStoredSchema<Value>(
  name: string,
  schema: ZodType<Value>,
): ZodType<Value> {
  return name in migrations
    ? z.preprocess(value => migrateValue(name, value), schema)
    : schema;
}
