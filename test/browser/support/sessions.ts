import { SessionsService } from '@upwell/server';

/** Starts a new session for `member`, and stores its refresh cookie in `context`. */
export async function addSessionCookie(context, server, member) {
  const { refreshToken } = await server.app.get(SessionsService).createSession(member.id);
  await context.addCookies([
    {
      name: 'upwell_refresh',
      value: refreshToken,
      url: server.url,
      httpOnly: true,
      sameSite: 'Strict',
    },
  ]);
}
