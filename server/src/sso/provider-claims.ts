import { emailSchema } from '@upwell/contract';
import { isGoogleIssuer } from './issuers.js';
import { SsoError } from './sso-error.js';

export interface ProviderClaims {
  sub: string;
  [claim: string]: unknown;
}

interface ProviderIdentity {
  subject: string;
  /** Only the first sign-in needs it. At Entra ID it can be absent, or change. */
  email?: string;
}

/** Checks the claims of `issuer` against the `domains` of the organization that uses it. */
export function readIdentity(
  claims: ProviderClaims,
  issuer: string,
  domains: string[],
): ProviderIdentity {
  // Entra ID omits the claim, so only an explicit false counts. Some providers send it as a string.
  if (String(claims.email_verified) === 'false') throw new SsoError('email_unverified');

  // Google has one issuer for all customers, and a personal account can have a company address.
  if (isGoogleIssuer(issuer) && !domains.some(domain => domain === claims.hd)) {
    throw new SsoError('foreign_domain');
  }
  return { subject: claims.sub, email: emailSchema.safeParse(claims.email).data };
}
