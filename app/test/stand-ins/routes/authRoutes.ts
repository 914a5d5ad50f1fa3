import {
  ApiError,
  sendCodeSchema,
  setPasswordSchema,
  startSignInSchema,
  tokenRequestSchema,
} from '@upwell/contract';
import { randomInt, randomUUID } from 'node:crypto';
import { parseRequest } from '../fakeResponses';

export const SSO_AUTH_URL = 'https://sso.example.com/authorize';

export function createFakeAuth(database) {
  const findMemberId = email =>
    [...database.members.values()].find(member => member.email === email)?.id;
  const ssoCodes = new Map();
  let sessions = [];

  function findGrantedMemberId(grant) {
    if (grant.grant === 'sso') return ssoCodes.get(grant.code);
    if (grant.grant === 'refresh')
      return sessions.find(session => session.refreshToken === grant.refreshToken)?.memberId;
    return auth.passwords.get(grant.email) === grant.password
      ? findMemberId(grant.email)
      : undefined;
  }

  const auth = {
    isSsoEnabled: false,
    /** Both by email address. */
    passwords: new Map(),
    mailedCodes: new Map(),

    createSession(memberId) {
      const tokens = { token: randomUUID(), refreshToken: randomUUID() };
      sessions.push({ memberId, ...tokens });
      return { ...tokens, expiresIn: 900 };
    },
    /** The code that the identity provider's redirect would carry. */
    createSsoCode(memberId) {
      const code = randomUUID();
      ssoCodes.set(code, memberId);
      return code;
    },
    findMemberIdByToken: token => sessions.find(session => session.token === token)?.memberId,
    getViewerId(token) {
      const session = sessions.find(candidate => candidate.token === token && !candidate.isExpired);
      if (!session) throw new ApiError('unauthenticated');
      return session.memberId;
    },
    /** A refresh still succeeds afterwards. */
    expireAccessTokens() {
      for (const session of sessions) session.isExpired = true;
    },
    /** A refresh is refused afterwards. */
    endSessions(memberId) {
      sessions = sessions.filter(session => session.memberId !== memberId);
    },

    routes: {
      startSignIn(request) {
        parseRequest(startSignInSchema, request);
        return auth.isSsoEnabled ? { mode: 'sso', authUrl: SSO_AUTH_URL } : { mode: 'password' };
      },
      sendCode(request) {
        const { email } = parseRequest(sendCodeSchema, request);
        if (findMemberId(email)) auth.mailedCodes.set(email, String(randomInt(1e7, 1e8)));
      },
      setPassword(request) {
        const { email, code, password } = parseRequest(setPasswordSchema, request);
        if (auth.mailedCodes.get(email) !== code)
          throw ApiError.forFields({ code: { code: 'invalid_code' } });
        auth.mailedCodes.delete(email);
        auth.passwords.set(email, password);
        auth.endSessions(findMemberId(email));
      },
      requestTokens(request) {
        const memberId = findGrantedMemberId(parseRequest(tokenRequestSchema, request));
        if (!memberId) throw new ApiError('unauthenticated');
        return auth.createSession(memberId);
      },
    },
  };
  return auth;
}
