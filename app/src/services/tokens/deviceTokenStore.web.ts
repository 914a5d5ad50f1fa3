import type { StoredTokens, TokenStore } from './tokenStore';

/** Browsers have no secure store: the access token stays in memory, the other in a cookie. */
export function createDeviceTokenStore(): TokenStore {
  let storedTokens: StoredTokens | null = null;
  return {
    usesCookie: true,
    loadTokens: async () => storedTokens,
    async saveTokens(tokens) {
      storedTokens = tokens;
    },
    async clearTokens() {
      storedTokens = null;
    },
  };
}
