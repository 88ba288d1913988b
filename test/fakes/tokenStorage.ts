import type {AuthTokens, TokenStorage} from '../../src/platform';

export function createFakeTokenStorage(
  initialTokens: AuthTokens | null = null,
): TokenStorage {
  let storedTokens = initialTokens;
  return {
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
