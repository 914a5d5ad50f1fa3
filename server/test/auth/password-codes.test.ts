import { milliseconds } from 'date-fns/milliseconds';
import { expect } from 'vitest';
import {
  countStatuses,
  dumpTables,
  markDeactivated,
  PASSWORD,
  test,
} from '../support/sign-in-test.js';

const INVALID_CODE_RESPONSE = {
  status: 400,
  body: { fieldIssues: { code: { code: 'invalid_code' } } },
};

const getWrongCode = code => (code === '00000000' ? '11111111' : '00000000');

test('a mailed code sets the first password', async ({ auth, alice }) => {
  const code = await auth.receiveCode(alice.email);

  expect((await auth.setPassword(alice.email, code)).status).toBe(204);
  expect((await auth.signIn(alice.email)).status).toBe(200);
});

test('a new password replaces the old one', async ({ auth, alice }) => {
  await auth.setPassword(alice.email, await auth.receiveCode(alice.email));

  await auth.setPassword(alice.email, await auth.receiveCode(alice.email), `new ${PASSWORD}`);

  expect((await auth.signIn(alice.email, PASSWORD)).status).toBe(401);
});

test("setting a password ends that member's sessions only", async ({ auth, alice, bob }) => {
  await auth.setPassword(alice.email, await auth.receiveCode(alice.email));

  expect((await alice.get('/me')).status).toBe(401);
  expect((await auth.refreshTokens(alice)).status).toBe(401);
  expect((await bob.get('/me')).status).toBe(200);
});

test('the mail has no link for a scanner to open, and no code in its subject', async ({
  server,
  auth,
  alice,
}) => {
  const code = await auth.receiveCode(alice.email);
  const mail = server.mails.find(({ to }) => to === alice.email);

  expect(mail.text + mail.html).not.toMatch(/:\/\/|href=|src=/);
  expect(mail.subject).not.toContain(code);
});

test('neither the database nor the log holds the code', async ({ server, auth, alice }) => {
  const code = await auth.receiveCode(alice.email);

  expect(await dumpTables(server, 'password_codes')).not.toContain(code);
  expect(server.logLines.join()).not.toContain(code);
});

test('the password is stored as an Argon2id hash', async ({ server, auth, alice }) => {
  await auth.setPassword(alice.email, await auth.receiveCode(alice.email));

  const [member] = await server.dataSource.sql`SELECT * FROM members WHERE id = ${alice.id}`;
  expect(member.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an unknown address gets the same responses, and no mail', async ({ auth, organization }) => {
  const email = `nobody@${organization.domain}`;

  expect((await auth.post('/auth/code', { email })).status).toBe(204);
  expect(await auth.receiveCode(email)).toBeUndefined();
  expect(await auth.setPassword(email, '12345678')).toMatchObject(INVALID_CODE_RESPONSE);
});

test('a deactivated member gets no mail', async ({ server, auth, alice }) => {
  await markDeactivated(server, alice);

  expect(await auth.receiveCode(alice.email)).toBeUndefined();
});

test('a code works once, also for concurrent requests', async ({ auth, alice }) => {
  const code = await auth.receiveCode(alice.email);

  expect(await countStatuses(4, () => auth.setPassword(alice.email, code))).toEqual({
    204: 1,
    400: 3,
  });
});

test.for([
  [9, 204],
  [10, 400],
])(
  'after %i minutes, a code gets status %i',
  async ([minutes, expectedStatus], { server, auth, alice }) => {
    const code = await auth.receiveCode(alice.email);

    server.clock.advance(milliseconds({ minutes }));

    expect((await auth.setPassword(alice.email, code)).status).toBe(expectedStatus);
  },
);

test.for([
  [4, 204],
  [5, 400],
])(
  'after %i concurrent wrong guesses, the right code gets status %i',
  async ([guessCount, expectedStatus], { auth, alice }) => {
    const code = await auth.receiveCode(alice.email);

    await countStatuses(guessCount, () => auth.setPassword(alice.email, getWrongCode(code)));

    expect((await auth.setPassword(alice.email, code)).status).toBe(expectedStatus);
  },
);

test('a new code replaces the previous one', async ({ auth, alice }) => {
  const firstCode = await auth.receiveCode(alice.email);
  const secondCode = await auth.receiveCode(alice.email);

  expect(await auth.setPassword(alice.email, firstCode)).toMatchObject(INVALID_CODE_RESPONSE);
  expect((await auth.setPassword(alice.email, secondCode)).status).toBe(204);
});

test("one member's code does not work for another", async ({ auth, alice, bob }) => {
  const code = await auth.receiveCode(alice.email);
  await auth.receiveCode(bob.email);

  expect(await auth.setPassword(bob.email, code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test('a change of address voids the code', async ({ server, auth, alice }) => {
  const code = await auth.receiveCode(alice.email);
  const newEmail = `new.${alice.email}`;

  await server.dataSource.sql`UPDATE members SET email = ${newEmail} WHERE id = ${alice.id}`;

  expect(await auth.setPassword(newEmail, code)).toMatchObject(INVALID_CODE_RESPONSE);
});

test.for([
  ['too_short', PASSWORD.slice(0, 14)],
  ['too_long', PASSWORD.padEnd(129, '.')],
  ['common_password', 'passwordpassword'],
  ['common_password', 'Password12345678'],
  ['common_password', '123456789012345'],
  ['common_password', 'qwertyuiopasdfghjkl'],
  ['common_password', 'aaaaaaaaaaaaaaa'],
])(
  '%s refuses the password %s and keeps the code',
  async ([issueCode, password], { auth, alice }) => {
    const code = await auth.receiveCode(alice.email);

    const { body } = await auth.setPassword(alice.email, code, password);

    expect(body.fieldIssues.password.code).toBe(issueCode);
    expect((await auth.setPassword(alice.email, code)).status).toBe(204);
  },
);

test.for([PASSWORD.slice(0, 15), PASSWORD.padEnd(128, '.'), '会议太多了我们需要更多时间写代码'])(
  'the password "%s" is accepted',
  async (password, { auth, alice }) => {
    await auth.setPassword(alice.email, await auth.receiveCode(alice.email), password);

    expect((await auth.signIn(alice.email, password)).status).toBe(200);
  },
);

test('composed and decomposed accents are the same password', async ({ auth, alice }) => {
  const password = 'mañana habrá cigüeñas';
  await auth.setPassword(
    alice.email,
    await auth.receiveCode(alice.email),
    password.normalize('NFC'),
  );

  expect((await auth.signIn(alice.email, password.normalize('NFD'))).status).toBe(200);
});
