import { SSO_PROVIDER_CALLBACK_PATH } from '@upwell/contract';
import {
  type IdentityProvider,
  startIdentityProvider,
} from '../identity-provider/identity-provider.js';
import { SAMPLE_PASSWORD, TIDEWATER } from '../sample-data/organizations.js';
import { type DevOptions, getPublicUrl } from './options.js';

/** Starts the OpenID provider of the sample organization that uses SSO. */
export function startSampleProvider(options: DevOptions): Promise<IdentityProvider> {
  return startIdentityProvider({
    companyName: TIDEWATER.name,
    accounts: TIDEWATER.members.map(({ email, displayName }) => ({
      username: email,
      password: SAMPLE_PASSWORD,
      claims: { sub: email, email, email_verified: true, name: displayName },
    })),
    redirectUri: getPublicUrl(options, 'api') + SSO_PROVIDER_CALLBACK_PATH,
    listenHost: options.listenHost,
    publicHost: options.lanAddress,
    port: options.ports.provider,
  });
}
