import { SessionsService } from '@upwell/server';

/** Starts a new session for `member`, and has the server set its refresh cookie in `context`. */
export async function addSessionCookie(context, server, member) {
  const { refreshToken } = await server.app.get(SessionsService).createSession(member.id);
  await context.request.post(`${server.url}/auth/token`, {
    data: { grant: 'refresh', refreshToken, useCookie: true },
    headers: { origin: server.url },
    failOnStatusCode: true,
  });
}
