import { SsoError } from './sso-error.js';

const MAX_ISSUER_LENGTH = 500;

const ENTRA_HOST = /^(login\.microsoftonline\.(com|us)|(sts|login)\.windows\.net)$/;
const ENTRA_TENANT_ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ENTRA_PERSONAL_ACCOUNTS_TENANT_ID = '9188040d-6c67-4c5b-b112-36a304b66dad';

/** Such an issuer accepts accounts of any tenant, and a tenant can claim any email address. */
function isMultiTenantEntraIssuer({ hostname, pathname }: URL): boolean {
  if (!ENTRA_HOST.test(hostname)) return false;
  const tenant = pathname.split('/')[1] ?? '';
  return !ENTRA_TENANT_ID.test(tenant) || tenant === ENTRA_PERSONAL_ACCOUNTS_TENANT_ID;
}

export function isGoogleIssuer(issuer: string): boolean {
  return new URL(issuer).hostname === 'accounts.google.com';
}

/** The form in which issuers are stored. `http:` is valid only where `publicUrl` uses it too. */
export function normalizeIssuer(text: string, publicUrl: string): string {
  if (!URL.canParse(text)) throw new SsoError('invalid_issuer');
  const url = new URL(text);
  const isValid =
    ['https:', new URL(publicUrl).protocol].includes(url.protocol) &&
    url.href === url.origin + url.pathname &&
    url.href.length <= MAX_ISSUER_LENGTH &&
    // Given a discovery document's URL, openid-client does not verify the issuer in the document.
    !url.pathname.includes('/.well-known/');
  if (!isValid) throw new SsoError('invalid_issuer');
  if (isMultiTenantEntraIssuer(url)) throw new SsoError('multi_tenant_issuer');
  return url.pathname === '/' ? url.origin : url.href;
}
