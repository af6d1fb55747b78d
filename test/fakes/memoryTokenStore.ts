import type { StoredToken, TokenStore } from '@sunsill/mobile/src/platform/TokenStore';

export function createMemoryTokenStore(storedToken: StoredToken | null = null): TokenStore {
  return {
    readToken: async () => storedToken,
    async writeToken(nextToken) {
      storedToken = nextToken;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
