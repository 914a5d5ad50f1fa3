import { Eta } from 'eta';
import { text } from 'node:stream/consumers';
import type { InteractionResults, Provider } from 'oidc-provider';
import { LOCAL_CLIENT, type ProviderAccount } from './provider-account.js';

const eta = new Eta({ views: import.meta.dirname });

interface PageData {
  companyName: string;
  form?: { username: string };
  error?: string;
}

export function renderPage(data: PageData): string {
  return eta.render('login-page', data);
}

/** Resolves to null if the credentials are wrong. A company's own app needs no consent page. */
async function evaluateForm(
  provider: Provider,
  accounts: ProviderAccount[],
  form: URLSearchParams,
): Promise<InteractionResults | null> {
  if (form.has('deny')) return { error: 'access_denied' };

  const username = form.get('username')?.trim().toLowerCase();
  const account = accounts.find(candidate => candidate.username === username);
  if (!account || account.password !== form.get('password')) return null;

  const accountId = account.claims.sub;
  const grant = new provider.Grant({ accountId, clientId: LOCAL_CLIENT.clientId });
  grant.addOIDCScope('openid email profile');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

export function createLoginMiddleware(
  provider: Provider,
  { companyName, accounts }: { companyName: string; accounts: ProviderAccount[] },
): Parameters<Provider['use']>[0] {
  return async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();

    const { params } = await provider.interactionDetails(context.req, context.res);
    if (context.method === 'GET') {
      const username = String(params.login_hint ?? '');
      context.body = renderPage({ companyName, form: { username } });
      return;
    }

    const form = new URLSearchParams(await text(context.req));
    const result = await evaluateForm(provider, accounts, form);
    if (result) {
      context.status = 303;
      context.redirect(await provider.interactionResult(context.req, context.res, result));
    } else {
      context.body = renderPage({
        companyName,
        form: { username: form.get('username') ?? '' },
        error: 'The email or password is wrong.',
      });
    }
  };
}
