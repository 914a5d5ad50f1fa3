import { expect, jest, test } from '@jest/globals';
import { SessionChangedError } from '../../src/services/api/errors';
import { createFixture, toPasswordGrant } from '../support/fixture';
import { flushPromises } from '../support/startStore';

test('concurrent requests with an expired token share one refresh', async () => {
  const { server, device } = createFixture();
  server.auth.expireAccessTokens();
  await Promise.all(Array.from({ length: 5 }, () => device.services.api.getProfile()));
  expect(device.network.getRequests('requestTokens')).toHaveLength(1);
});

test('a second 401 is not retried', async () => {
  const { device } = createFixture();
  device.network.failRoute('getProfile', 'unauthenticated');
  await expect(device.services.api.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(device.network.getRequests('getProfile')).toHaveLength(2);
});

test("a slow request is not retried with the next member's token", async () => {
  const { device, bob } = createFixture();
  const { api } = device.services;
  device.network.delayMs = 1000;
  const slowRequest = api.updateProfile({ emailOptIn: false }).catch(error => error);
  await flushPromises();
  device.network.delayMs = 0;

  await api.signOut();
  await api.signIn(toPasswordGrant(bob));
  await jest.advanceTimersByTimeAsync(1000);
  expect(await slowRequest).toBeInstanceOf(SessionChangedError);
  expect(bob.getProfile().emailOptIn).toBe(true);
});

test('a refresh that ends after sign-out stores no tokens', async () => {
  const { server, device } = createFixture();
  const { api } = device.services;
  server.auth.expireAccessTokens();
  const replies = device.network.holdReplies('requestTokens');
  const request = api.getProfile();
  await flushPromises();

  await api.clearTokens();
  replies.release();
  await expect(request).rejects.toThrow(SessionChangedError);
  await expect(device.createInstance().services.api.getProfile()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
