import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { APP_SCHEME, getQuestionPath, SSO_REDIRECT_PATH } from '@upwell/contract';
import { Linking } from 'react-native';
import { createFakeDevice, createFixture, postQuestion, renderApp } from '../support';
import { pressButton, signInWithPassword } from '../support/userActions';

const DETAILS = 'We meet too often.';

const findHome = () => screen.findByRole('heading', { name: 'Questions' });

function createLinkFixture() {
  const fixture = createFixture();
  const question = postQuestion(fixture.alice, { details: DETAILS });
  return { ...fixture, path: getQuestionPath(question.id) };
}

async function receiveLink(path) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  await act(async () => listener({ url: `${APP_SCHEME}://${path}` }));
}

test('Back on a linked screen leads to Home', async () => {
  const { device, path } = createLinkFixture();
  await renderApp(device, { path });
  await pressButton('Back');
  expect(await findHome()).toBeOnTheScreen();
});

test('the link that started the app opens after sign-in', async () => {
  const { server, bob, path } = createLinkFixture();
  await renderApp(createFakeDevice(server), { path });
  await signInWithPassword(bob);
  expect(await screen.findByText(DETAILS)).toBeOnTheScreen();
});

test('a link received on Sign-in is not replaced by the SSO redirect', async () => {
  const { server, bob, path } = createLinkFixture();
  await renderApp(createFakeDevice(server));
  await receiveLink(path);
  await receiveLink(`${SSO_REDIRECT_PATH}?error=access_denied`);
  await signInWithPassword(bob);
  expect(await screen.findByText(DETAILS)).toBeOnTheScreen();
});

test('after an expired sign-in, the next member starts at Home', async () => {
  const { server, device, alice, bob, path } = createLinkFixture();
  await renderApp(device, { path });
  server.auth.endSessions(alice.id);
  await act(async () => device.returnFromBackground());
  expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
  await signInWithPassword(bob);
  expect(await findHome()).toBeOnTheScreen();
});

test('a screen that throws offers a way back to Home', async () => {
  const { device, path } = createLinkFixture();
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const api = { ...device.services.api, getDashboard: async () => ({}) };
  await renderApp(device, { path: `${path}/results`, services: { api } });
  consoleError.mockRestore();
  await pressButton('Back to Home');
  expect(await findHome()).toBeOnTheScreen();
});
