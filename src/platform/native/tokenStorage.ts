import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
} from 'react-native-sensitive-info';

import type {TokenStorage} from '../tokenStorage';

// Both tokens share one entry, so a crash cannot store half of a rotated pair.
const KEY = 'tokens';
const SERVICE = 'app.forkmark.auth';

export const nativeTokenStorage: TokenStorage = {
  async loadTokens() {
    try {
      const item = await getItem(KEY, {service: SERVICE});
      return item?.value ? JSON.parse(item.value) : null;
    } catch (error) {
      // An entry restored from another device's backup is permanently unreadable.
      if (isIntegrityViolationError(error) || isKeyInvalidatedError(error)) {
        return null;
      }
      throw error;
    }
  },
  async saveTokens(tokens) {
    // The default access control prompts for biometrics on each read.
    await setItem(KEY, JSON.stringify(tokens), {
      service: SERVICE,
      accessControl: 'none',
    });
  },
  async clearTokens() {
    await deleteItem(KEY, {service: SERVICE});
  },
};
