import { queryDatabase } from '@upwell/dev/postgres';
import { openDatabase } from '@upwell/server';
import { castVote, postAnswer, postQuestionTo } from '@upwell/server/test-support/content';
import { connectToQuestion } from '@upwell/server/test-support/socket-client';
import { createTestDatabase } from '@upwell/server/test-support/test-database';
import { startTestServer } from '@upwell/server/test-support/test-server';
import { expect, onTestFinished } from 'vitest';
import { blockWrite } from './support/locks.js';
import { test } from './support/process-test.js';

test('SIGTERM lets a running vote finish and reach other instances, then exits', async ({
  startServer,
  database,
  fixture: { alice, bob },
}) => {
  const server = await startServer();
  const otherServer = await startTestServer({ databaseUrl: database.url });
  const question = await postQuestionTo(alice, [bob]);
  const answer = await postAnswer(alice, question);
  const voterClient = await connectToQuestion(server, bob, question);
  const otherClient = await connectToQuestion(otherServer, alice, question);
  const { result, unblock } = await blockWrite(database, 'votes', () => castVote(bob, answer));

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => voterClient.socket.connected).toBe(false);
  await unblock();

  expect(await result).toMatchObject({ score: 1 });
  expect(await otherClient.waitForEvent('vote:update')).toMatchObject({ answers: [{ score: 1 }] });
  expect(await exitCode).toBe(0);
  await otherServer.stop();
});

test('instances that start together on an empty database migrate it once', async () => {
  const database = await createTestDatabase({ empty: true });
  onTestFinished(database.drop);

  const dataSources = await Promise.all([1, 2, 3].map(() => openDatabase(database.url)));
  await Promise.all(dataSources.map(dataSource => dataSource.destroy()));

  const { rowCount } = await queryDatabase(database.name, 'SELECT FROM migrations');
  expect(rowCount).toBe(dataSources[0].migrations.length);
});
