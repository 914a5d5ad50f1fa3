import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './tokenStore';

const TOKEN_KEY = 'upwell.token';
const REFRESH_TOKEN_KEY = 'upwell.refreshToken';

// A refresh that ends after the screen locks must still be able to store its rotated token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceTokenStore(): TokenStore {
  return {
    usesCookie: false,
    async loadTokens() {
      const token = await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS);
      const refreshToken = await SecureStore.getItemAsync(REFRESH_TOKEN_KEY, OPTIONS);
      return token && refreshToken ? { token, refreshToken } : null;
    },
    async saveTokens({ token, refreshToken }) {
      if (refreshToken) await SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, OPTIONS);
      await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    },
    async clearTokens() {
      await SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, OPTIONS);
      await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
    },
  };
}
