import { SsoIdentitiesService } from '@upwell/server';
import { describe, expect } from 'vitest';
import { markDeactivated } from '../support/sign-in-test.js';
import { test } from './sso-test.js';

test.beforeEach(({ provider, admin }) => provider.enableSso(admin));

describe('linking', () => {
  test('an address with spaces and capitals is the listed member', async ({
    provider,
    sso,
    bob,
  }) => {
    provider.addAccount(bob.email, { email: ` ${bob.email.toUpperCase()} ` });

    expect(await sso.signIn(bob.email)).toMatchObject({ id: bob.id, displayName: 'Bob Baker' });
  });

  test("the provider's account decides who signs in, not the typed address", async ({
    provider,
    sso,
    alice,
    bob,
  }) => {
    provider.addAccount(bob.email);

    expect(await sso.signIn(alice.email, bob.email)).toMatchObject({ id: bob.id });
  });

  test('concurrent first sign-ins both succeed', async ({ provider, sso, alice }) => {
    provider.addAccount(alice.email);

    const results = await Promise.all([sso.signIn(alice.email), sso.signIn(alice.email)]);

    expect(results).toMatchObject([{ id: alice.id }, { id: alice.id }]);
  });

  test("another subject with a linked member's address is refused", async ({
    provider,
    sso,
    alice,
  }) => {
    provider.addAccount(alice.email);
    await sso.signIn(alice.email);

    provider.addAccount(alice.email);

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'identity_mismatch' });
  });

  test('unlinking a member admits a recreated account and ends the old sessions', async ({
    server,
    provider,
    sso,
    auth,
    alice,
  }) => {
    provider.addAccount(alice.email);
    const oldSession = await sso.signIn(alice.email);
    provider.addAccount(alice.email);

    await server.app.get(SsoIdentitiesService).unlinkMember(alice.id);

    expect(await sso.signIn(alice.email)).toMatchObject({ id: alice.id });
    expect((await auth.getProfile(oldSession)).status).toBe(401);
  });

  test("unlinking an organization keeps other organizations' links", async ({
    server,
    provider,
    sso,
    admin,
    outsider,
  }) => {
    await provider.enableSso(outsider);
    for (const { email } of [admin, outsider]) {
      await sso.signIn(email);
      provider.addAccount(email);
    }

    await server.app.get(SsoIdentitiesService).unlinkOrganization(admin.orgId);

    expect(await sso.signIn(admin.email)).toMatchObject({ id: admin.id });
    expect(await sso.signIn(outsider.email)).toEqual({ refusal: 'identity_mismatch' });
  });

  test('a deactivated member is refused', async ({ server, provider, sso, alice }) => {
    provider.addAccount(alice.email);
    await sso.signIn(alice.email);

    await markDeactivated(server, alice);

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'member_deactivated' });
  });
});

describe('other organizations', () => {
  test("a provider cannot assert another organization's address", async ({
    provider,
    sso,
    alice,
    outsider,
  }) => {
    provider.addAccount(alice.email, { email: outsider.email });

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'foreign_domain' });
  });

  test('an identity that is linked in another organization with the same issuer is refused', async ({
    provider,
    sso,
    alice,
    outsider,
  }) => {
    await provider.enableSso(outsider);
    await sso.signIn(outsider.email);

    expect(await sso.signIn(alice.email, outsider.email)).toEqual({ refusal: 'foreign_domain' });
  });
});

test('an unlisted address is refused by default', async ({ provider, sso, organization }) => {
  const { username } = provider.addAccount(`new@${organization.domain}`);

  expect(await sso.signIn(username)).toEqual({ refusal: 'member_not_listed' });
});

describe('with createsMembers on', () => {
  test.beforeEach(async ({ ssoSettings, organization }) => {
    const { connection } = await ssoSettings.getSettings(organization.id);
    await ssoSettings.saveSettings(organization.id, { ...connection, createsMembers: true });
  });

  test('an unlisted address becomes a member', async ({ provider, sso, organization }) => {
    const { username } = provider.addAccount(`new@${organization.domain}`, { name: 'Nia Novak' });

    expect(await sso.signIn(username)).toMatchObject({
      displayName: 'Nia Novak',
      email: username,
      role: 'member',
      organization: { id: organization.id },
    });
  });

  test('the address replaces a name that cannot be stored', async ({
    provider,
    sso,
    organization,
  }) => {
    const { username } = provider.addAccount(`new@${organization.domain}`, { name: 'Nia\0' });

    expect(await sso.signIn(username)).toMatchObject({ displayName: username });
  });

  test('the new member joins open organization-wide questions', async ({
    provider,
    sso,
    organization,
    alice,
  }) => {
    const { body: question } = await alice.post('/questions', {
      title: 'What should we improve?',
      anonymous: false,
      audience: 'org',
    });

    await sso.signIn(provider.addAccount(`new@${organization.domain}`).username);

    const { body } = await alice.get(`/questions/${question.id}`);
    expect(body.inviteeCount).toBe(question.inviteeCount + 1);
  });

  test('a foreign domain is still refused', async ({ provider, sso, alice }) => {
    provider.addAccount(alice.email, { email: 'new@foreign.example' });

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'foreign_domain' });
  });

  test('a deactivated member is not created again', async ({ server, provider, sso, alice }) => {
    provider.addAccount(alice.email);
    await markDeactivated(server, alice);

    expect(await sso.signIn(alice.email)).toEqual({ refusal: 'member_deactivated' });
  });
});
