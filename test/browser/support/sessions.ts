import { hashPassword, SessionsService } from '@upwell/server';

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

/** Gives `member` a password, and resolves to it. */
export async function assignPassword(server, member) {
  const password = 'violet kettle harbour moss';
  const passwordHash = await hashPassword(password);
  await server.dataSource.sql`
    UPDATE members SET password_hash = ${passwordHash} WHERE id = ${member.id}`;
  return password;
}
