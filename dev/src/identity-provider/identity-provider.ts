import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Configuration, interactionPolicy, Provider } from 'oidc-provider';
import { createLoginMiddleware, renderPage } from './login-page.js';
import { LOCAL_CLIENT, type ProviderAccount } from './provider-account.js';

const TTL_SECONDS = 3600;

interface IdentityProviderOptions {
  companyName: string;
  /** Read on each request, so accounts can be added later. */
  accounts: ProviderAccount[];
  redirectUri: string;
  listenHost?: string;
  /** The host in the issuer's URL. */
  publicHost?: string;
  port?: number;
  /** By default the ID token has only `sub`, and the other claims come from userinfo. */
  hasClaimsInIdToken?: boolean;
}

export interface IdentityProvider {
  issuer: string;
  /** Tests add middleware to it, to observe requests or to alter responses. */
  oidcProvider: Provider;
  close(): Promise<void>;
}

/** Shows the login page on every sign-in, so that one browser can try several accounts. */
function createAlwaysLoginPolicy(): interactionPolicy.Prompt[] {
  const policy = interactionPolicy.base();
  const check = new interactionPolicy.Check(
    'always_login',
    'Every authorization request needs a login',
    context => !context.oidc.result?.login,
  );
  policy.get('login')?.checks.add(check);
  return policy;
}

function buildConfiguration(options: IdentityProviderOptions): Configuration {
  const { companyName, accounts, redirectUri, hasClaimsInIdToken = false } = options;
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    clients: [
      {
        client_id: LOCAL_CLIENT.clientId,
        client_secret: LOCAL_CLIENT.clientSecret,
        token_endpoint_auth_method: 'client_secret_post',
        redirect_uris: [redirectUri],
      },
    ],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    conformIdTokenClaims: !hasClaimsInIdToken,
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    interactions: { policy: createAlwaysLoginPolicy() },
    ttl: {
      AccessToken: TTL_SECONDS,
      Grant: TTL_SECONDS,
      IdToken: TTL_SECONDS,
      Interaction: TTL_SECONDS,
      Session: TTL_SECONDS,
    },
    findAccount(_context, accountId) {
      const account = accounts.find(({ claims }) => claims.sub === accountId);
      return account && { accountId, claims: () => account.claims };
    },
    renderError(context, { error, error_description: description }) {
      context.type = 'html';
      context.body = renderPage({ companyName, error: description ?? error });
    },
  };
}

/** Starts a real OpenID provider that stands in for a company's. It keeps its state in memory. */
export async function startIdentityProvider(
  options: IdentityProviderOptions,
): Promise<IdentityProvider> {
  const { listenHost = '127.0.0.1', publicHost = '127.0.0.1', port = 0 } = options;
  const server = createServer().listen(port, listenHost);
  await once(server, 'listening');

  const issuer = `http://${publicHost}:${(server.address() as AddressInfo).port}`;
  const provider = new Provider(issuer, buildConfiguration(options));
  provider.use(createLoginMiddleware(provider, options));
  // The handler is composed for each request, so that middleware added later takes effect.
  server.on('request', (request, response) => provider.callback()(request, response));

  return {
    issuer,
    oidcProvider: provider,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
