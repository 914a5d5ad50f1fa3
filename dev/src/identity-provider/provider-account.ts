export interface ProviderAccount {
  username: string;
  password: string;
  /** What the provider asserts about the account, such as `email`, `email_verified` and `name`. */
  claims: { sub: string; [claim: string]: unknown };
}

/** The one client that the provider knows. */
export const LOCAL_CLIENT = { clientId: 'upwell', clientSecret: 'local-provider-client-secret' };
