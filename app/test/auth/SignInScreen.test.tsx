import { describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { SSO_AUTH_URL } from '../stand-ins/routes/authRoutes';
import { createFakeDevice, createFixture, renderApp } from '../support';
import { enterText, pressButton, signInWithPassword, submitEmail } from '../support/userActions';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const REDIRECT_URI = 'com.upwell.app://sso-callback';
const NOT_VERIFIED = 'Your company account could not be verified';
const NEW_PASSWORD = 'tidal maple lantern 42';

async function openSignIn({ isSsoEnabled = false } = {}) {
  const { server, alice } = createFixture();
  server.auth.isSsoEnabled = isSsoEnabled;
  const device = createFakeDevice(server);
  await renderApp(device);
  return { server, alice, device };
}

const findHome = () => screen.findByRole('heading', { name: 'Questions' });

describe('with a password', () => {
  test('the right password opens Home', async () => {
    const { alice } = await openSignIn();
    await signInWithPassword(alice);
    expect(await findHome()).toBeOnTheScreen();
  });

  test('an address with spaces and capitals names the same member', async () => {
    const { alice } = await openSignIn();
    await signInWithPassword({ ...alice, email: ` ${alice.email.toUpperCase()} ` });
    expect(await findHome()).toBeOnTheScreen();
  });

  test('a wrong password shows the inline message', async () => {
    const { alice } = await openSignIn();
    await signInWithPassword({ ...alice, password: 'wrong' });
    expect(screen.getByRole('alert')).toHaveTextContent(NOT_VERIFIED);
  });

  test('a malformed address is refused without a request', async () => {
    const { device } = await openSignIn();
    await submitEmail('alice');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid email address');
    expect(device.network.getRequests('startSignIn')).toEqual([]);
  });

  test('an unreachable server is not reported as a refused account', async () => {
    const { alice, device } = await openSignIn();
    device.network.isOffline = true;
    await submitEmail(alice.email);
    expect(screen.getByRole('alert')).toHaveTextContent(/can't be reached/);
  });

  test('changing the address returns to the first step', async () => {
    const { alice } = await openSignIn();
    await submitEmail(alice.email);
    await enterText('Work email', 'alice@other.example.com');
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});

describe('with a mailed code', () => {
  async function requestCode() {
    const { server, alice } = await openSignIn();
    await submitEmail(alice.email);
    await pressButton('First time, or forgot your password?');
    return () => server.auth.mailedCodes.get(alice.email);
  }

  async function submitPassword(code, password) {
    await enterText('Code', code);
    await enterText('New password', password);
    await pressButton('Save and sign in');
  }

  test('setting a password signs the member in', async () => {
    const getMailedCode = await requestCode();
    await submitPassword(getMailedCode(), NEW_PASSWORD);
    expect(await findHome()).toBeOnTheScreen();
  });

  test('a wrong code is refused, and the password stays typed', async () => {
    await requestCode();
    await submitPassword('00000000', NEW_PASSWORD);
    expect(screen.getByRole('alert')).toHaveTextContent('This code is wrong or has expired');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
  });

  test('a short password is refused', async () => {
    const getMailedCode = await requestCode();
    await submitPassword(getMailedCode(), 'too short');
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 15 characters');
  });

  test('the member can request a new code', async () => {
    const getMailedCode = await requestCode();
    const firstCode = getMailedCode();
    await pressButton('Send a new code');
    expect(getMailedCode()).not.toBe(firstCode);
  });
});

describe('with SSO', () => {
  async function openSsoSignIn(redirectQuery = {}) {
    const { server, alice, device } = await openSignIn({ isSsoEnabled: true });
    openAuthSessionAsync.mockImplementation(async () => {
      const [{ state }] = device.network.getRequests('startSignIn').at(-1);
      const query = { state, code: server.auth.createSsoCode(alice.id), ...redirectQuery };
      return { type: 'success', url: `${REDIRECT_URI}?${new URLSearchParams(query)}` };
    });
    return alice;
  }

  test("the company's page opens, and its code leads to Home", async () => {
    const alice = await openSsoSignIn();
    await submitEmail(alice.email);
    expect(await findHome()).toBeOnTheScreen();
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(SSO_AUTH_URL, REDIRECT_URI, {});
  });

  test.each([
    ['a wrong state', { state: 'another-state' }],
    ['an unknown code', { code: 'another-code' }],
    ['an error', { error: 'access_denied' }],
  ])('a redirect with %s shows the inline message', async (_, redirectQuery) => {
    const alice = await openSsoSignIn(redirectQuery);
    await submitEmail(alice.email);
    expect(screen.getByRole('alert')).toHaveTextContent(NOT_VERIFIED);
  });

  test('cancelling returns to the form without a message', async () => {
    const alice = await openSsoSignIn();
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
    await submitEmail(alice.email);
    expect(screen.getByRole('button', { name: 'Continue with company SSO' })).not.toBeBusy();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a blocked popup opens on a second tap', async () => {
    const alice = await openSsoSignIn();
    const error = Object.assign(new Error('Popup blocked'), { code: 'ERR_WEB_BROWSER_BLOCKED' });
    openAuthSessionAsync.mockRejectedValueOnce(error);
    await submitEmail(alice.email);
    await pressButton('Open company sign-in');
    expect(await findHome()).toBeOnTheScreen();
  });
});
