/** Chromium logs these itself while a page is offline or its server is down. */
export const CONNECTION_FAILURE = /net::ERR_|WebSocket connection to .* failed/;

// Scripts cannot read the HttpOnly cookie, so this refusal is how the app learns that it has none.
const SIGNED_OUT_REFRESH = /status of 401 .*\/auth\/token/;

/** Collects console errors, console warnings and uncaught exceptions from browser contexts. */
export function createConsoleMonitor() {
  const messages = [];
  const allowedPatterns = [SIGNED_OUT_REFRESH];

  return {
    watchContext(context) {
      context.on('weberror', webError => messages.push(String(webError.error().stack)));
      context.on('console', message => {
        if (!['error', 'warning'].includes(message.type())) return;
        messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    allowMessages: pattern => void allowedPatterns.push(pattern),
    getUnexpectedMessages: () =>
      messages.filter(message => !allowedPatterns.some(pattern => pattern.test(message))),
  };
}
