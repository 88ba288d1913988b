import type {TokenStorage} from '../../../src/platform';

const STORAGE_KEY = 'forkmark.tokens';

export const browserTokenStorage: TokenStorage = {
  loadTokens: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveTokens: async tokens =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(STORAGE_KEY),
};
