import { ApiError } from '@upwell/contract';
import { NetworkError } from '../../src/services/api/errors';

const QUESTION_SCOPED_ROUTE =
  /Answer|Comment|Vote|Dashboard|^(get|update|close|delete|visit)Question/;

const copyAsJson = value => value && JSON.parse(JSON.stringify(value));

/** The link from one app to the fake server, with its switches. Routes go by their `Api` name. */
export function createFakeNetwork() {
  const failures = new Map();
  const replyGates = new Map();

  function findFailureCode(route) {
    if (network.isOffline) return 'offline';
    if (network.isForbidden && QUESTION_SCOPED_ROUTE.test(route)) return 'no_access';
    const failure = failures.get(route);
    if (!failure?.remainingCount) return undefined;
    failure.remainingCount -= 1;
    return failure.code;
  }

  const network = {
    delayMs: 0,
    /** Affects requests only. `setOffline` on a device also drops its socket. */
    isOffline: false,
    /** Refuses every route under a question with 403. */
    isForbidden: false,
    /** Every attempt, as `{ route, args }`. */
    requests: [],

    /** The arguments of each attempt on `route`. */
    getRequests: route =>
      network.requests.filter(request => request.route === route).map(request => request.args),

    /** Fails `route` with an API error code or `offline`. Returns a function that restores it. */
    failRoute(route, code = 'internal', { times = Infinity, ...details } = {}) {
      failures.set(route, { code, details, remainingCount: times });
      return () => void failures.delete(route);
    },

    /** The server handles requests to `route`, but their replies wait for `release` or `drop`. */
    holdReplies(route) {
      let openGate;
      replyGates.set(route, new Promise(resolve => (openGate = resolve)));
      function settleReplies(isDelivered) {
        replyGates.delete(route);
        openGate(isDelivered);
      }
      return { release: () => settleReplies(true), drop: () => settleReplies(false) };
    },

    async sendRequest(route, args, handleRequest) {
      network.requests.push({ route, args });
      await (network.delayMs && new Promise(resolve => setTimeout(resolve, network.delayMs)));
      const code = findFailureCode(route);
      if (code === 'offline') throw new NetworkError(`${route} was not sent`);
      if (code) throw new ApiError(code, failures.get(route)?.details);

      const reply = copyAsJson(handleRequest(...copyAsJson(args)));
      const isDelivered = await (replyGates.get(route) ?? true);
      if (!isDelivered) throw new NetworkError(`The reply to ${route} was lost`);
      return reply;
    },
  };
  return network;
}
