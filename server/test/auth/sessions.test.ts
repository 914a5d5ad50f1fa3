import { SessionsService } from '@upwell/server';
import { milliseconds } from 'date-fns/milliseconds';
import { describe, expect } from 'vitest';
import { dumpTables, markDeactivated, test } from '../support/sign-in-test.js';
import { connectSocket } from '../support/socket-client.js';

describe('access tokens', () => {
  test('a missing token, an unknown token and a refresh token are refused', async ({
    auth,
    alice,
  }) => {
    for (const token of [undefined, 'unknown', alice.refreshToken]) {
      expect((await auth.getProfile({ token })).status).toBe(401);
    }
  });

  test('a token expires after an hour', async ({ server, alice }) => {
    server.clock.advance(milliseconds({ hours: 1 }));

    expect((await alice.get('/me')).status).toBe(401);
  });

  test('no token is stored in clear', async ({ server, alice }) => {
    const storedText = await dumpTables(server, 'sessions', 'token_pairs');

    expect(storedText).not.toContain(alice.token);
    expect(storedText).not.toContain(alice.refreshToken);
  });
});

describe('refresh tokens', () => {
  test('a refresh after the access token has expired rotates both tokens', async ({
    server,
    auth,
    alice,
  }) => {
    server.clock.advance(milliseconds({ hours: 2 }));

    const { body: tokens } = await auth.refreshTokens(alice);

    expect(tokens.refreshToken).not.toBe(alice.refreshToken);
    expect((await auth.getProfile(tokens)).body.id).toBe(alice.id);
  });

  test('a token whose successor was lost keeps working', async ({ server, auth, alice }) => {
    await auth.refreshTokens(alice);
    server.clock.advance(milliseconds({ days: 1 }));

    expect((await auth.refreshTokens(alice)).status).toBe(200);
  });

  test("a token works within 60 seconds of its successor's first use", async ({
    server,
    auth,
    alice,
  }) => {
    const { body: successor } = await auth.refreshTokens(alice);
    await auth.refreshTokens(successor);
    server.clock.advance(milliseconds({ seconds: 45 }));

    expect((await auth.refreshTokens(alice)).status).toBe(200);
  });

  test('reuse after the grace period ends the session', async ({ server, auth, alice }) => {
    const { body: successor } = await auth.refreshTokens(alice);
    const { body: latest } = await auth.refreshTokens(successor);
    server.clock.advance(milliseconds({ seconds: 60 }));

    expect((await auth.refreshTokens(alice)).status).toBe(401);
    expect((await auth.getProfile(latest)).status).toBe(401);
    expect((await auth.refreshTokens(latest)).status).toBe(401);
  });

  test('a second use of the successor does not extend the grace period', async ({
    server,
    auth,
    alice,
  }) => {
    const { body: successor } = await auth.refreshTokens(alice);
    await auth.refreshTokens(successor);
    server.clock.advance(milliseconds({ seconds: 30 }));
    await auth.refreshTokens(successor);
    server.clock.advance(milliseconds({ seconds: 30 }));

    expect((await auth.refreshTokens(alice)).status).toBe(401);
  });

  test('two successors of one token cannot both stay in use', async ({ server, auth, alice }) => {
    const { body: firstSuccessor } = await auth.refreshTokens(alice);
    const { body: secondSuccessor } = await auth.refreshTokens(alice);
    await auth.refreshTokens(firstSuccessor);
    server.clock.advance(milliseconds({ seconds: 60 }));

    expect((await auth.refreshTokens(secondSuccessor)).status).toBe(401);
  });

  test('concurrent refreshes each return a working access token', async ({ auth, alice }) => {
    const responses = await Promise.all([auth.refreshTokens(alice), auth.refreshTokens(alice)]);

    for (const { body } of responses) expect((await auth.getProfile(body)).status).toBe(200);
  });

  test('a password session ends after 90 days, whether refreshed or not', async ({
    server,
    auth,
    alice,
  }) => {
    server.clock.advance(milliseconds({ days: 89 }));
    const { status, body: tokens } = await auth.refreshTokens(alice);
    server.clock.advance(milliseconds({ days: 1 }));

    expect(status).toBe(200);
    expect((await auth.refreshTokens(tokens)).status).toBe(401);
  });

  test("a deactivated member's tokens are refused", async ({ server, auth, alice }) => {
    await markDeactivated(server, alice);

    expect((await alice.get('/me')).status).toBe(401);
    expect((await auth.refreshTokens(alice)).status).toBe(401);
  });
});

describe('ending sessions', () => {
  test('sign-out revokes both tokens', async ({ auth, alice }) => {
    expect((await alice.post('/auth/sign-out')).status).toBe(204);

    expect((await alice.get('/me')).status).toBe(401);
    expect((await auth.refreshTokens(alice)).status).toBe(401);
  });

  test('sign-out works with an expired access token', async ({ server, auth, alice }) => {
    server.clock.advance(milliseconds({ hours: 2 }));

    await alice.post('/auth/sign-out');

    expect((await auth.refreshTokens(alice)).status).toBe(401);
  });

  test("sign-out disconnects its own sockets and keeps the member's other session", async ({
    server,
    auth,
    alice,
  }) => {
    const otherSession = await server.app.get(SessionsService).createSession(alice.id);
    const { socket } = await connectSocket(server, alice);
    const { socket: otherSocket } = await connectSocket(server, otherSession);

    await alice.post('/auth/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
    expect((await auth.getProfile(otherSession)).status).toBe(200);
    expect(otherSocket.connected).toBe(true);
  });

  test('endMemberSessions ends every session and socket of the member', async ({
    server,
    auth,
    alice,
  }) => {
    const sessions = server.app.get(SessionsService);
    const otherSession = await sessions.createSession(alice.id);
    const { socket } = await connectSocket(server, otherSession);

    await sessions.endMemberSessions(alice.id);

    await expect.poll(() => socket.connected).toBe(false);
    expect((await auth.getProfile(alice)).status).toBe(401);
    expect((await auth.refreshTokens(otherSession)).status).toBe(401);
  });
});

describe('clean-up', () => {
  test('expired sessions, tokens, codes and counters are deleted', async ({
    server,
    auth,
    alice,
  }) => {
    await auth.receiveCode(alice.email);
    server.clock.advance(milliseconds({ days: 91 }));

    await server.runScheduledJob('delete_expired_auth_rows');

    for (const tableName of ['sessions', 'token_pairs', 'password_codes', 'sign_in_limits']) {
      expect(await server.dataSource.query(`SELECT * FROM ${tableName}`)).toEqual([]);
    }
  });

  test('an idle session is kept until it expires', async ({ server, auth, alice }) => {
    server.clock.advance(milliseconds({ days: 60 }));

    await server.runScheduledJob('delete_expired_auth_rows');

    expect((await auth.refreshTokens(alice)).status).toBe(200);
  });
});
