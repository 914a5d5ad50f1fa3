import type { Api } from '../../src/services/api/api';
import { TokenManager } from '../../src/services/tokens/tokenManager';

/** `Api` on the fake server. Tokens go through the app's own `TokenManager`. */
export function createFakeApi(server, network, tokenStore): Api {
  const callPublicRoute = (route, request) =>
    network.sendRequest(route, [request], server.auth.routes[route]);
  const tokenManager = new TokenManager(
    ({ body }) => callPublicRoute('requestTokens', body),
    tokenStore,
  );

  function createMemberRoute(route) {
    return (...args) =>
      tokenManager.runWithToken(token =>
        network.sendRequest(route, args, (...receivedArgs) =>
          server.createRoutes(server.auth.getViewerId(token))[route](...receivedArgs),
        ),
      );
  }

  const memberRoutes = Object.keys(server.createRoutes()).map(route => [
    route,
    createMemberRoute(route),
  ]);
  return {
    ...Object.fromEntries(memberRoutes),
    startSignIn: request => callPublicRoute('startSignIn', request),
    sendCode: request => callPublicRoute('sendCode', request),
    setPassword: request => callPublicRoute('setPassword', request),
    signIn: grant => tokenManager.signIn(grant),
    clearTokens: () => tokenManager.clearTokens(),
  };
}
