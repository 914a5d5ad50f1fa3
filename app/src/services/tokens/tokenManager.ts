import { ApiError, type TokenRequest, tokensSchema } from '@upwell/contract';
import type { SignInGrant } from '../api/api';
import { hasErrorCode, SessionChangedError } from '../api/errors';
import type { HttpTransport } from '../api/httpTransport';
import type { StoredTokens, TokenStore } from './tokenStore';

/** Replaced at each sign-in and sign-out, so that a late request cannot use the next one's tokens. */
interface Session {
  /** `undefined` until read from the token store. */
  tokens?: StoredTokens | null;
  pendingRefresh?: Promise<string>;
}

export class TokenManager {
  private session: Session = {};

  constructor(
    private readonly transport: HttpTransport,
    private readonly tokenStore: TokenStore,
  ) {}

  async signIn(grant: SignInGrant): Promise<void> {
    this.session = { tokens: null };
    await this.requestTokens(this.session, grant);
  }

  async clearTokens(): Promise<void> {
    this.session = { tokens: null };
    await this.tokenStore.clearTokens();
  }

  /** Runs `operation` with the access token. After a 401, refreshes it and retries once. */
  async runWithToken<Result>(operation: (token: string) => Promise<Result>): Promise<Result> {
    const { session } = this;
    if (session.tokens === undefined) {
      const storedTokens = await this.tokenStore.loadTokens();
      session.tokens ??= storedTokens;
    }
    const token = session.tokens?.token;
    if (token) {
      try {
        return await operation(token);
      } catch (error) {
        if (!hasErrorCode(error, 'unauthenticated')) throw error;
      }
    }
    return operation(await this.replaceToken(session, token));
  }

  /** Concurrent callers share one refresh, and a late caller reuses its result. */
  private async replaceToken(session: Session, rejectedToken?: string): Promise<string> {
    this.assertCurrent(session);
    const { tokens } = session;
    if (tokens && tokens.token !== rejectedToken) return tokens.token;
    if (!tokens && !this.tokenStore.usesCookie) throw new ApiError('unauthenticated');

    const request = { grant: 'refresh', refreshToken: tokens?.refreshToken } as const;
    session.pendingRefresh ??= this.requestTokens(session, request).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  }

  private async requestTokens(session: Session, request: TokenRequest): Promise<string> {
    const body = { ...request, useCookie: this.tokenStore.usesCookie };
    const tokens = tokensSchema.parse(
      await this.transport({ method: 'POST', path: '/auth/token', body }),
    );
    this.assertCurrent(session);
    session.tokens = tokens;
    await this.tokenStore.saveTokens(tokens);
    return tokens.token;
  }

  private assertCurrent(session: Session): void {
    if (session !== this.session) throw new SessionChangedError();
  }
}
