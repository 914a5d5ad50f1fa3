import { createOrganization } from '@upwell/server/test-support/organizations';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { test as baseTest, describe, onTestFinished } from 'vitest';
import { createHttpApi } from '../../app/src/services/api/httpApi';
import { createHttpTransport } from '../../app/src/services/api/httpTransport';
import { SocketRealtime } from '../../app/src/services/realtime/socketRealtime';
import { TokenManager } from '../../app/src/services/tokens/tokenManager';
import { createFakeDevice } from '../../app/test/stand-ins/fakeDevice';
import { createFakeServer } from '../../app/test/stand-ins/fakeServer';
import { createMemoryTokenStore } from '../../app/test/stand-ins/memoryStorage';

// A backend is one new organization. Its clients have the methods of the app's `Api`, and `realtime`.

function createFakeBackend() {
  const server = createFakeServer();
  function createClient(member) {
    const { api, realtime } = createFakeDevice(server, member).services;
    return { ...api, realtime, id: member?.id, email: member?.email };
  }
  return {
    createClient,
    addMember: (displayName, fields) => createClient(server.addMember(displayName, fields)),
    addGroup: server.addGroup,
    readMailedCode: email => server.auth.mailedCodes.get(email),
    waitForJobs() {},
  };
}

async function createRealBackend(server) {
  const organization = await createOrganization(server);
  function createClient(member) {
    const transport = createHttpTransport(server.url);
    const tokenManager = new TokenManager(transport, createMemoryTokenStore(member));
    const realtime = new SocketRealtime(server.url, tokenManager);
    return {
      ...createHttpApi(transport, tokenManager),
      realtime,
      id: member?.id,
      email: member?.email,
    };
  }
  return {
    createClient,
    addMember: async (displayName, fields) =>
      createClient(await organization.addMember(displayName, fields)),
    addGroup: organization.addGroup,
    readMailedCode: email =>
      server.mails.findLast(mail => mail.to === email).text.match(/\b\d{8}\b(?!\.example)/)[0],
    waitForJobs: server.waitForJobs,
  };
}

// eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
const serverTest = baseTest.extend('server', { scope: 'file' }, async ({}, { onCleanup }) => {
  const server = await startTestServer();
  onCleanup(server.stop);
  return server;
});

function addMemberFixtures(test) {
  return test
    .extend('alice', ({ backend }) => backend.addMember('Alice Archer'))
    .extend('bob', ({ backend }) => backend.addMember('Bob Baker'))
    .extend('carol', ({ backend }) => backend.addMember('Carol Chen'));
}

export const realBackendTest = addMemberFixtures(
  serverTest.extend('backend', ({ server }) => createRealBackend(server)),
);
// eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
const fakeBackendTest = addMemberFixtures(baseTest.extend('backend', ({}) => createFakeBackend()));

/** Declares the same tests twice, so that the app's fake cannot drift from the server. */
export function describeContract(declareTests) {
  describe('in-memory fake', () => declareTests(fakeBackendTest));
  describe('real server', () => declareTests(realBackendTest));
}

/** Connects the client's socket and joins `question`. Resolves to a live log of what it receives. */
export async function recordEvents({ realtime }, question) {
  const log = { connectCount: 0, payloads: {} };
  if (question) realtime.joinQuestion(question.id);
  onTestFinished(() => realtime.disconnect());
  await new Promise(resolve => {
    realtime.subscribe({
      onEvent: ({ name, payload }) => (log.payloads[name] ??= []).push(payload),
      onConnect: () => resolve(++log.connectCount),
    });
    realtime.connect();
  });
  return log;
}
