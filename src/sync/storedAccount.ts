import type {AsyncStorage} from '@react-native-async-storage/async-storage';

import {zCurrentUserResponse} from '../types/api/zod.gen';
import type {CurrentUser} from '../types/models';
import {createStoredSchema} from './migrations';
import {listKeys, readCachedValue, removeKeys} from './storage';

export const USER_STORAGE_KEY = 'currentUser';

/** Starts every storage key that belongs to `userId`. */
export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}

/** Returns the cached record of the signed-in user, or null if it is missing or unreadable. */
export function readStoredUser(
  storage: AsyncStorage,
): Promise<CurrentUser | null> {
  const schema = createStoredSchema(USER_STORAGE_KEY, zCurrentUserResponse);
  return readCachedValue(storage, USER_STORAGE_KEY, schema);
}

/** Deletes the signed-in user's record, caches, drafts and outbox. Stop the engine first. */
export async function eraseStoredAccount(
  storage: AsyncStorage,
  userId: string,
): Promise<void> {
  await removeKeys(storage, await listKeys(storage, getUserKeyPrefix(userId)));
  // Last, because an interrupted erasure needs the user's id to resume.
  await storage.removeItem(USER_STORAGE_KEY);
}
