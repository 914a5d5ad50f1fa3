import { expect, jest, test } from '@jest/globals';
import { NetworkError } from '../../src/services/api/errors';
import { createHttpTransport } from '../../src/services/api/httpTransport';

function sendRequest(fetchResponse) {
  globalThis.fetch = fetchResponse;
  return createHttpTransport('https://upwell.example.com')({ method: 'GET', path: '/me' });
}

test('a request without a reply is aborted after 15 seconds', async () => {
  const onFailure = jest.fn();
  sendRequest(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  ).catch(onFailure);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFailure).toHaveBeenCalledWith(expect.any(NetworkError));
});

test.each([
  [200, '<html>Wi-Fi login</html>'],
  [401, '{"error":"Proxy login required"}'],
  [502, ''],
])('status %i from something other than the API counts as no answer', async (status, body) => {
  await expect(sendRequest(async () => new Response(body, { status }))).rejects.toThrow(
    NetworkError,
  );
});

test('a refusal keeps its code and Retry-After', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Too many requests' });
  const response = new Response(body, { status: 429, headers: { 'Retry-After': '7' } });
  await expect(sendRequest(async () => response)).rejects.toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: 7,
  });
});
