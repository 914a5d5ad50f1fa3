import { hashPassword } from '@upwell/server';
import { expect } from 'vitest';
import { SIGN_IN_LIMITS } from '../../src/auth/sign-in-throttle.js';
import { createPortalClient, test as portalTest } from './portal-client.js';

const PASSWORD = 'seven lanterns on a pier';

const test = portalTest.extend('visitor', async ({ server, organization }) => {
  await server.dataSource.sql`
    UPDATE members SET password_hash = ${await hashPassword(PASSWORD)}
    WHERE org_id = ${organization.id}`;
  const client = createPortalClient(server);
  await client.openPage('/admin');
  return client;
});

function signIn(visitor, { email }, password = PASSWORD) {
  return visitor.submitForm('/admin/sign-in', { email, password });
}

test('an admin signs in with a password', async ({ visitor, admin }) => {
  expect(await signIn(visitor, admin)).toMatchObject({ status: 200, path: '/admin/members' });
});

test('a wrong password is refused', async ({ visitor, admin }) => {
  const { html } = await signIn(visitor, admin, 'an incorrect password');

  expect(html).toContain('Your company account could not be verified');
  expect(html).not.toContain('an incorrect password');
  expect(visitor.cookies.has('upwell_portal_session')).toBe(false);
});

test('a member who is not an admin is refused', async ({ visitor, alice }) => {
  expect((await signIn(visitor, alice)).html).toContain('Only admins can do this');
  expect(visitor.cookies.has('upwell_portal_session')).toBe(false);
});

test('an unknown address is asked for its password too', async ({ visitor, organization }) => {
  const email = `nobody@${organization.domain}`;

  const { html } = await visitor.submitForm('/admin/sign-in', { email });

  expect(html).toContain('type="password"');
});

test('password guesses are throttled', async ({ visitor, admin }) => {
  for (let count = 0; count < SIGN_IN_LIMITS.passwordFailuresPerAccount.points; count++) {
    await signIn(visitor, admin, 'an incorrect password');
  }

  const { status, html } = await signIn(visitor, admin);

  expect(status).toBe(429);
  expect(html).toContain('Too many attempts');
});

test('signing out ends the session on the server', async ({ portal }) => {
  const token = portal.cookies.get('upwell_portal_session');

  await portal.submitForm('/admin/sign-out');
  portal.cookies.set('upwell_portal_session', token);

  expect((await portal.openPage('/admin/members')).path).toBe('/admin/sign-in');
});
