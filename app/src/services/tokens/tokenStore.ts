import type { Tokens } from '@upwell/contract';

export type StoredTokens = Pick<Tokens, 'token' | 'refreshToken'>;

export interface TokenStore {
  /** Whether the refresh token lives in an HttpOnly cookie instead of this store. */
  readonly usesCookie: boolean;
  loadTokens(): Promise<StoredTokens | null>;
  saveTokens(tokens: StoredTokens): Promise<void>;
  clearTokens(): Promise<void>;
}
