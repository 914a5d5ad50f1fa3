import { listAll, postAnswer, postQuestionTo } from '@upwell/server/test-support/content';
import { createHttpClient } from '@upwell/server/test-support/http-client';
import { connectSocket, connectToQuestion } from '@upwell/server/test-support/socket-client';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { expect } from 'vitest';
import { blockWrite, expireJobLocks } from './support/locks.js';
import { test as processTest } from './support/process-test.js';
import { startTcpProxy } from './support/tcp-proxy.js';

const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

const test = processTest
  .extend('proxy', ({ database }) => startTcpProxy(database.url))
  .extend('server', { auto: true }, ({ startServer, proxy }) =>
    startServer({ DATABASE_URL: proxy.url }),
  );

function terminateServerBackends(database) {
  return database.queryRows(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`);
}

test('requests get 503 during an outage and succeed after it', async ({
  server,
  proxy,
  fixture: { alice, bob },
}) => {
  const credentials = { grant: 'password', email: alice.email, password: 'any password' };

  proxy.startOutage();

  expect(await alice.get('/health')).toMatchObject(UNAVAILABLE);
  expect(await alice.get('/questions')).toMatchObject(UNAVAILABLE);
  expect(await alice.post('/auth/token', credentials)).toMatchObject(UNAVAILABLE);
  await expect(connectSocket(server, alice)).rejects.toThrow('unavailable');

  proxy.endOutage();

  expect(await postQuestionTo(alice, [bob])).toMatchObject({ status: 'open' });
});

test('a transaction whose backend is terminated gets 503 and stores nothing', async ({
  database,
  fixture: { alice, bob },
}) => {
  const question = await postQuestionTo(alice, [bob]);
  const { result, unblock } = await blockWrite(database, 'questions', () =>
    bob.post('/answers', { questionId: question.id, text: 'Inserted, but not yet counted' }),
  );

  await terminateServerBackends(database);

  expect(await result).toMatchObject(UNAVAILABLE);
  await unblock();
  await expect.poll(() => listAll(bob, `/questions/${question.id}/answers`)).toEqual([]);
});

test('after an outage, sockets are reset and events cross instances again', async ({
  server,
  proxy,
  database,
  fixture: { alice, bob },
}) => {
  const otherServer = await startTestServer({ databaseUrl: database.url });
  const question = await postQuestionTo(alice, [bob]);
  const staleClient = await connectToQuestion(server, bob, question);

  proxy.startOutage();
  await alice.get('/health');
  proxy.endOutage();

  await expect.poll(() => staleClient.socket.connected).toBe(false);
  const client = await connectToQuestion(server, bob, question);
  const answer = await postAnswer(createHttpClient(otherServer.url, alice.token), question);
  expect(await client.waitForEvent('answer:new')).toMatchObject({ id: answer.id });
  await otherServer.stop();
});

test('a job that an outage interrupted runs again in the same process', async ({
  server,
  proxy,
  database,
  mailbox,
  fixture: { alice, bob },
}) => {
  const { result, unblock } = await blockWrite(database, 'notifications', () =>
    postQuestionTo(alice, [bob]),
  );
  await result;

  proxy.startOutage();
  await expect.poll(() => server.logLines.join()).toContain('Job announce_question failed');
  await unblock();
  await expireJobLocks(database);
  proxy.endOutage();

  await expect.poll(() => mailbox.mails).toMatchObject([{ to: bob.email }]);
});

test('SIGTERM during an outage ends the process', async ({ server, proxy, fixture: { alice } }) => {
  proxy.startOutage();
  await alice.get('/health');

  expect(await server.stop('SIGTERM')).toBe(0);
});
