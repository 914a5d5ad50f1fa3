// Admins and the operator read these. Members see one general message for every failure.
const MESSAGES = {
  invalid_issuer: 'Enter the issuer as an https:// address, without /.well-known/ or a query.',
  multi_tenant_issuer:
    'Use your own tenant’s issuer: https://login.microsoftonline.com/<tenant ID>/v2.0.',
  secret_required: 'Enter the client secret.',
  secret_unreadable: 'The server’s secret key has changed. Enter the client secret again.',
  not_configured: 'Save the provider’s settings first.',
  issuer_not_approved: 'The operator of this server has not approved this issuer yet.',
  test_required: 'Complete a test sign-in first.',
  sso_enabled: 'Switch single sign-on off before you change the provider’s settings.',
  sso_disabled: 'Single sign-on is switched off.',
  discovery_failed: 'The provider could not be reached. Check the issuer.',
  access_denied: 'The sign-in was cancelled, or the provider refused this account.',
  exchange_failed: 'The provider did not confirm the sign-in. Check the client ID and secret.',
  email_missing: 'The provider did not send an email address for this account.',
  email_unverified: 'The provider has not verified this account’s email address.',
  foreign_domain: 'This account is not in one of your organization’s domains.',
  member_not_listed: 'No member has this account’s email address.',
  member_deactivated: 'This account belongs to a deactivated member.',
  identity_mismatch:
    'This member is linked to a different company account. The operator can unlink it.',
  wrong_test_account: 'Use your own company account for the test sign-in.',
};

export type SsoErrorCode = keyof typeof MESSAGES;

export type SsoTestResult = 'passed' | SsoErrorCode;

export function getSsoErrorMessage(code: SsoErrorCode): string {
  return MESSAGES[code];
}

export class SsoError extends Error {
  override readonly name = 'SsoError';

  constructor(
    readonly code: SsoErrorCode,
    options?: ErrorOptions,
  ) {
    super(getSsoErrorMessage(code), options);
  }
}
