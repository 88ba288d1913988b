import type {ZodType} from 'zod';

import type {Account} from '../sync/accountManager';
import {deviceStorage} from '../sync/deviceStorage';
import {readCachedValue} from '../sync/storage';
import {getUserKeyPrefix} from '../sync/storedAccount';
import {hasSignInEnded} from './deviceTasks';

/** One stored value per user. It is under the sync engine's prefix, so sign-out erases it. */
export function createUserRecord<Value>(name: string, schema: ZodType<Value>) {
  const getKey = ({user}: Account) => getUserKeyPrefix(user.id) + name;
  return {
    readValue: (account: Account): Promise<Value | null> =>
      readCachedValue(deviceStorage, getKey(account), schema),
    async writeValue(account: Account, value: Value): Promise<void> {
      if (!hasSignInEnded(account)) {
        await deviceStorage.setItem(getKey(account), JSON.stringify(value));
      }
    },
  };
}
